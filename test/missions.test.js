import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/domain/calendar/time';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMission,
  buildSpentQuota,
} from './support/builders';
import {
  advanceTime,
  renderApp,
  renderFreshInstall,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { parseLocalTime, shiftNow } from './support/time';
import {
  getButton,
  pressButton,
  pressControl,
  pressRepeatedly,
  selectOption,
  startPlan,
} from './support/userActions';

const renderWithActiveMission = () =>
  renderApp({
    matches: buildAskedOutLeak(),
    missions: [buildMission({ stage: 'asked_out' })],
  });

test('a checked step stays checked after a restart', async () => {
  const device = await renderWithActiveMission();
  await pressControl('checkbox', /Pick two easy public spots/);

  await restartApp(device);
  await pressButton(/Have a day and a place/);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
    /Pick two easy public spots/,
  );
});

test('completing mission 1 offers the plan’s mission 2', async () => {
  await renderFreshInstall();
  await startPlan([20, 18, 10, 6, 0, 0]);

  await pressButton('Complete');

  expect(screen.getByText('Spot the moment')).toBeOnTheScreen();
});

test('a finished mission shows its stage’s counts before it and since', async () => {
  await renderApp({
    matches: [...buildAskedOutLeak(), buildMatch({ stage: 'asked_out' })],
    missions: [buildMission({ stage: 'asked_out', startedAt: shiftNow(-0.5) })],
  });

  await pressButton('Complete');

  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('completing a mission can be undone', async () => {
  await renderWithActiveMission();
  await pressButton('Complete');

  await pressButton('Undo');

  expect(screen.getByText('Day 1 of 3')).toBeOnTheScreen();
});

test('Abandon warns that the quota is not refunded', async () => {
  await renderWithActiveMission();

  await pressButton('Abandon');

  expect(screen.getByText(/isn’t refunded/)).toBeOnTheScreen();
});

test('abandoning a mission does not refund the quota', async () => {
  await renderWithActiveMission();
  await pressButton('Abandon');

  await pressButton('Abandon mission');

  expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 left this week')).toBeOnTheScreen();
});

test('an overdue mission stays active, and asks whether he did it', async () => {
  const device = await renderWithActiveMission();

  await resumeApp(device, shiftNow(4));

  expect(screen.getByText('Did you do it?')).toBeOnTheScreen();
});

test('a mission started with the clock a year ahead is overdue after the correction', async () => {
  await renderApp({
    missions: [buildMission({ stage: 'asked_out', startedAt: shiftNow(365) })],
  });

  expect(screen.getByText('Did you do it?')).toBeOnTheScreen();
});

describe('while the focus stage has an active mission', () => {
  beforeEach(async () => {
    await renderWithActiveMission();
    await pressButton('Deploy another mission');
  });

  test('he can start one for another stage', async () => {
    await pressButton('Deploy Get a second opinion');

    expect(screen.getAllByRole('button', { name: 'Complete' })).toHaveLength(2);
  });

  test('a second one for that stage is refused', async () => {
    await selectOption('Asked out');

    expect(
      screen.getByText('That stage already has a mission'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Deploy')).toBeNull();
  });
});

test('a double tap starts one mission', async () => {
  await renderApp();

  await pressRepeatedly('Deploy mission', 2);

  expect(screen.getByText('2 of 3 left this week')).toBeOnTheScreen();
});

test('the second half of a double tap does not complete the started mission', async () => {
  await renderApp();
  fireEvent.press(getButton('Deploy mission'));
  await advanceTime(150);

  await pressButton('Complete');

  expect(screen.getByText('Day 1 of 3')).toBeOnTheScreen();
});

describe('three missions started on 2026-12-31', () => {
  const renderAt = localTime =>
    renderApp({
      now: parseLocalTime(localTime),
      missions: buildSpentQuota(parseLocalTime('2026-12-31T12:00')),
    });

  test('still fill the quota on 2027-01-02', async () => {
    await renderAt('2027-01-02T12:00');

    expect(screen.getByText('0 of 3 left this week')).toBeOnTheScreen();
  });

  test('leave the quota on 2027-01-04, without a restart', async () => {
    await renderAt('2027-01-03T23:59');

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('3 of 3 left this week')).toBeOnTheScreen();
  });
});

test('Pro can start a fourth mission in a week', async () => {
  await renderApp({ isPro: true, missions: buildSpentQuota() });

  await pressButton('Deploy mission');

  expect(getButton('Complete')).toBeOnTheScreen();
});

describe('when Pro lapses with four missions active', () => {
  beforeEach(async () => {
    const missions = ['matched', 'opened', 'replied', 'sustained'].map(stage =>
      buildMission({ stage }),
    );
    const device = await renderApp({ isPro: true, missions });
    await runAndSettle(device.services.billing.expireSubscription);
  });

  test('all four stay active', () => {
    expect(screen.getAllByRole('button', { name: 'Complete' })).toHaveLength(4);
  });

  test('starting a mission opens the Paywall', async () => {
    await pressButton('Deploy another mission');

    expect(
      screen.getByText('You’ve used this week’s free missions'),
    ).toBeOnTheScreen();
  });
});

test('a first profile mission does not report 0 matches for the days before the install', async () => {
  await renderFreshInstall();
  await startPlan([3, 3, 1, 0, 0, 0]);

  await pressButton('Complete');

  expect(screen.root).toHaveTextContent(/28 days beforenothing logged/);
});

test('a committed mission is shown although reads fail', async () => {
  const device = await renderApp();
  device.failSql(/SELECT/);

  await pressButton('Deploy mission');

  expect(getButton('Complete')).toBeOnTheScreen();
});
