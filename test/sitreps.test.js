import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/domain/calendar/time';
import {
  buildMatch,
  buildMission,
  buildReplyOutcomes,
} from './support/builders';
import {
  advanceTime,
  renderApp,
  restartApp,
  resumeApp,
} from './support/renderApp';
import { NOW, parseLocalTime, shiftNow } from './support/time';
import {
  addMatch,
  getButton,
  openMatch,
  openTab,
  pressButton,
} from './support/userActions';

const LAST_WEEK = shiftNow(-7);

const renderAfterFirstWeek = options =>
  renderApp({ settings: { onboardedAt: LAST_WEEK }, ...options });

test('before the first is due, the screen says when it comes', async () => {
  await renderApp();

  await pressButton('Sitrep');

  expect(
    screen.getByText(/It comes on Monday, Feb 22, at 9:00/),
  ).toBeOnTheScreen();
});

describe('at 08:59 on Monday', () => {
  beforeEach(() =>
    renderApp({
      now: parseLocalTime('2027-02-22T08:59'),
      settings: { onboardedAt: NOW },
    }),
  );

  test('the sitrep is not due', () => {
    expect(screen.queryByText('Your sitrep is ready')).toBeNull();
  });

  test('the sitrep appears one minute later', async () => {
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Your sitrep is ready')).toBeOnTheScreen();
  });
});

test('reading a sitrep clears its mark on Mission HQ', async () => {
  await renderAfterFirstWeek();

  await pressButton('Your sitrep is ready');
  await pressButton('Back');

  expect(screen.queryByText('Your sitrep is ready')).toBeNull();
});

describe('five weeks away', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await resumeApp(device, shiftNow(35));
  });

  test('gives five sitreps, once each', async () => {
    await resumeApp(device);
    await restartApp(device);

    const rows = await device.executeSql(
      'SELECT week_key FROM sitreps ORDER BY week_key',
    );
    expect(rows.map(row => row.week_key)).toEqual([
      '2027-W07',
      '2027-W08',
      '2027-W09',
      '2027-W10',
      '2027-W11',
    ]);
  });

  test('leaves no future sitrep when the clock is corrected', async () => {
    await resumeApp(device, shiftNow(7));

    expect(await device.executeSql('SELECT week_key FROM sitreps')).toEqual([
      { week_key: '2027-W07' },
    ]);
  });

  test('lets a free user open the fourth newest', async () => {
    await pressButton('Sitrep');
    await pressButton('Earlier sitreps');

    await pressButton('Feb 22 to Feb 28');

    expect(screen.getByRole('heading', { name: 'Sitrep' })).toBeOnTheScreen();
    expect(screen.getByText('Feb 22 to Feb 28')).toBeOnTheScreen();
  });

  test('sends a free user to the Paywall for the fifth', async () => {
    await pressButton('Sitrep');
    await pressButton('Earlier sitreps');

    await pressButton('Feb 15 to Feb 21');

    expect(screen.getByText('Dateward Pro')).toBeOnTheScreen();
  });
});

test('a week without events says "No activity logged"', async () => {
  await renderAfterFirstWeek();

  await pressButton('Sitrep');

  expect(screen.getByText('No activity logged')).toBeOnTheScreen();
});

test('a rise without an open leak is celebrated, with its counts', async () => {
  await renderAfterFirstWeek({
    matches: [
      ...buildReplyOutcomes({ observed: 2, eligible: 4, at: shiftNow(-14) }),
      ...buildReplyOutcomes({ observed: 3, eligible: 4, at: LAST_WEEK }),
    ],
  });

  await pressButton('Sitrep');

  expect(screen.getByText('Stage improved')).toBeOnTheScreen();
  expect(screen.getByText('Replied: 3 of 4')).toBeOnTheScreen();
});

test('says when last week’s leak has closed', async () => {
  await renderApp({
    settings: { onboardedAt: shiftNow(-14) },
    matches: [
      ...buildReplyOutcomes({ observed: 0, eligible: 4, at: shiftNow(-14) }),
      ...buildReplyOutcomes({ observed: 4, eligible: 4, at: LAST_WEEK }),
    ],
  });

  await pressButton('Sitrep');

  expect(
    screen.getByText('Replied no longer shows as your leak.'),
  ).toBeOnTheScreen();
});

test('counts completed missions, and not abandoned ones', async () => {
  await renderAfterFirstWeek({
    missions: ['completed', 'abandoned'].map(status =>
      buildMission({ stage: 'opened', startedAt: LAST_WEEK, status }),
    ),
  });

  await pressButton('Sitrep');

  expect(screen.getByText('1 mission done')).toBeOnTheScreen();
});

test('its next action starts a mission', async () => {
  await renderAfterFirstWeek({
    matches: [buildMatch({ reachedAt: LAST_WEEK })],
  });
  await pressButton('Sitrep');

  await pressButton('Deploy the next mission');

  expect(getButton('Complete')).toBeOnTheScreen();
});

test('its next action is to update an empty log', async () => {
  await renderAfterFirstWeek();

  await pressButton('Sitrep');

  expect(getButton('Update your log')).toBeOnTheScreen();
});

test('its next action is a mission once he has updated the log', async () => {
  await renderAfterFirstWeek();
  await addMatch('Sky');

  await openTab('HQ');
  await pressButton('Sitrep');

  expect(getButton('Deploy the next mission')).toBeOnTheScreen();
});

test('a stored sitrep does not change with the log', async () => {
  await renderAfterFirstWeek({
    matches: [buildMatch({ nickname: 'Sky', reachedAt: LAST_WEEK })],
  });
  await openMatch('Sky');
  await pressButton('Delete');
  await pressButton('Delete match');

  await openTab('HQ');
  await pressButton('Sitrep');

  expect(screen.getByText('1 new match')).toBeOnTheScreen();
});

test('a sitrep that failed to save can be retried', async () => {
  const device = await renderApp();
  device.failSql(/INSERT INTO sitreps/);
  await resumeApp(device, shiftNow(7));
  await pressButton('Sitrep');
  device.failSql(null);

  await pressButton('Try again');

  expect(screen.getByText('Feb 15 to Feb 21')).toBeOnTheScreen();
});
