import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/domain/calendar/time';
import {
  advanceTime,
  launchApp,
  prepareDevice,
  renderApp,
  restartApp,
  runAndSettle,
} from './support/renderApp';
import {
  NEXT_DUE_AT,
  NOTICE_TITLE,
  buildHistory,
  openArchive,
} from './support/sitrepActions';
import { shiftNow } from './support/time';
import { getButton, pressButton } from './support/userActions';

const pressNotification = (device, weekKey) =>
  runAndSettle(() =>
    device.services.notifications.pressNotification({
      screen: 'Sitrep',
      params: { weekKey },
    }),
  );

test('before the first is due, the screen says when it comes', async () => {
  await renderApp();

  await pressButton('Sitrep');

  expect(
    screen.getByText(/It comes on Monday, Feb 22, at 9:00/),
  ).toBeOnTheScreen();
});

describe('the notice on Mission HQ', () => {
  test('is absent at 08:59 on Monday', async () => {
    await renderApp({ ...buildHistory(0), now: NEXT_DUE_AT - MINUTE_MS });

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('appears at 09:00 on Monday', async () => {
    await renderApp({ ...buildHistory(0), now: NEXT_DUE_AT - MINUTE_MS });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('is gone once he has read the sitrep, also after a restart', async () => {
    const device = await renderApp(buildHistory(1));
    await pressButton('Read it');

    await restartApp(device);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('does not announce a backdated week to a new user', async () => {
    await renderApp({ matches: buildHistory(1).matches });

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});

describe('a notification', () => {
  test('of an older week opens that week', async () => {
    const device = await renderApp(buildHistory(3));

    await pressNotification(device, '2027-W05');

    expect(screen.getByText(/^Feb 1 to Feb 7/)).toBeOnTheScreen();
  });

  test('opens its week at 09:00 sharp, before the app has refreshed its clock', async () => {
    const device = await renderApp({
      ...buildHistory(3),
      now: NEXT_DUE_AT - MINUTE_MS / 2,
    });
    jest.setSystemTime(NEXT_DUE_AT);

    await pressNotification(device, '2027-W07');

    expect(screen.getByText(/^Feb 15 to Feb 21/)).toBeOnTheScreen();
  });

  test('of the fifth newest week is locked for a free user', async () => {
    const device = await renderApp(buildHistory(5));

    await pressNotification(device, '2027-W02');

    expect(
      screen.getByText(/This one is older, and opens with Pro/),
    ).toBeOnTheScreen();
  });

  test('of a future week opens the newest', async () => {
    const device = await renderApp(buildHistory(3));

    await pressNotification(device, '2028-W05');

    expect(screen.getByText(/^Feb 8 to Feb 14/)).toBeOnTheScreen();
  });
});

describe('the archive of five weeks', () => {
  test('lets a free user open the fourth newest', async () => {
    await renderApp(buildHistory(5));
    await openArchive();

    await pressButton(/Jan 18 to Jan 24/);

    expect(
      screen.getByRole('heading', { name: 'No activity logged' }),
    ).toBeOnTheScreen();
  });

  test('offers a free user Pro for the fifth', async () => {
    await renderApp(buildHistory(5));
    await openArchive();

    expect(getButton('Unlock older weeks with Pro')).toHaveTextContent(
      /1 earlier sitrep/,
    );
  });

  test('lets Pro open the oldest', async () => {
    await renderApp({ ...buildHistory(5), isPro: true });
    await openArchive();

    await pressButton(/Jan 11 to Jan 17/);

    expect(
      screen.getByRole('heading', { name: 'You went on a date' }),
    ).toBeOnTheScreen();
  });
});

test('year-old settings without a log give one sitrep', async () => {
  await renderApp({ settings: { onboardedAt: shiftNow(-365) } });

  await pressButton('Sitrep');

  expect(screen.getByText('No activity logged')).toBeOnTheScreen();
  expect(screen.queryByLabelText('All sitreps')).toBeNull();
});

test('start-up writes nothing when a year of sitreps is due', async () => {
  const device = await prepareDevice(buildHistory(52));
  const expectedRows = await device.executeSql('SELECT total_changes()');

  await launchApp(device);

  expect(await device.executeSql('SELECT total_changes()')).toEqual(
    expectedRows,
  );
});

describe('a read mark that cannot be stored', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp(buildHistory(1));
    device.failSql(/INSERT/);
    await pressButton('Sitrep');
  });

  test('does not block the sitrep', () => {
    expect(screen.getByText('You went on a date')).toBeOnTheScreen();
  });

  test('is logged', () => {
    expect(device.errorLog).toHaveLength(1);
  });
});
