import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../src/domain/calendar/time';
import { buildMatch } from './support/builders';
import {
  advanceTime,
  launchApp,
  prepareDevice,
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { NOW, parseLocalTime, shiftNow } from './support/time';
import { getButton, pressButton } from './support/userActions';

const NOTICE_TITLE = 'Your sitrep is ready';
const NEXT_DUE_AT = parseLocalTime('2027-02-22T09:00');

/** The options of a user who onboarded, and logged a date, `weekCount` weeks before `NOW`. */
const buildHistory = weekCount => ({
  settings: { onboardedAt: shiftNow(-7 * weekCount) },
  matches: [
    buildMatch({ stage: 'met_up', reachedAt: shiftNow(-7 * weekCount) }),
  ],
});

const pressNotification = (device, weekKey) =>
  runAndSettle(() =>
    device.services.notifications.pressNotification({
      screen: 'Sitrep',
      params: { weekKey },
    }),
  );

const readLatestSitrep = async () => {
  await pressButton('Sitrep');
  await pressButton('Back');
};

const openArchive = async () => {
  await pressButton('Sitrep');
  await pressButton('All sitreps');
};

test('before the first is due, the screen says when it comes', async () => {
  await renderApp();

  await pressButton('Sitrep');

  expect(
    screen.getByText(/It comes on Monday, Feb 22, at 9:00/),
  ).toBeOnTheScreen();
});

describe('the notice on Mission HQ', () => {
  test('appears at 09:00 on Monday', async () => {
    await renderApp({ ...buildHistory(0), now: NEXT_DUE_AT - MINUTE_MS });
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();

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

test('a sitrep opens although its read mark cannot be stored', async () => {
  const device = await renderApp(buildHistory(1));
  device.failSql(/INSERT/);

  await pressButton('Sitrep');

  expect(screen.getByText('You went on a date')).toBeOnTheScreen();
  expect(device.errorLog).toHaveLength(1);
});

describe('a wrong clock', () => {
  test.each([
    ['ahead', 365],
    ['behind', -365],
  ])(
    'a year %s for one visit changes no sitrep or read mark',
    async (_, dayOffset) => {
      const device = await renderApp(buildHistory(2));
      await readLatestSitrep();
      await resumeApp(device, shiftNow(dayOffset));
      await readLatestSitrep();

      jest.setSystemTime(NOW);
      await restartApp(device);
      await openArchive();

      expect(getButton(/Feb 8 to Feb 14/)).not.toHaveTextContent(/Unread/);
      expect(getButton(/Feb 1 to Feb 7/)).toHaveTextContent(
        /You went on a dateUnread/,
      );
    },
  );

  describe('a year ahead at onboarding, then corrected,', () => {
    let device;

    beforeEach(async () => {
      device = await renderApp({
        now: shiftNow(365),
        notificationPermission: 'granted',
      });
      await resumeApp(device, NOW);
    });

    test('does not stop the next sitrep', async () => {
      await resumeApp(device, NEXT_DUE_AT);

      await pressButton('Read it');

      expect(screen.getByText(/^Feb 15 to Feb 21/)).toBeOnTheScreen();
    });

    test('does not stop its notification', () => {
      expect(device.listScheduledNotifications('Sitrep')[0].at).toBe(
        NEXT_DUE_AT,
      );
    });
  });
});

describe('when local time returns to Sunday after he has read Monday’s sitrep', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ ...buildHistory(1), now: NEXT_DUE_AT });
    await readLatestSitrep();
    await resumeApp(device, NEXT_DUE_AT - 17 * HOUR_MS);
  });

  test('it is still the newest', async () => {
    await pressButton('Sitrep');

    expect(screen.getByText(/^Feb 15 to Feb 21/)).toBeOnTheScreen();
  });

  test('it is not announced again on Monday', async () => {
    await resumeApp(device, NEXT_DUE_AT);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
