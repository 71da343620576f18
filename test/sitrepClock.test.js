import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../src/domain/calendar/time';
import { renderApp, restartApp, resumeApp } from './support/renderApp';
import {
  NEXT_DUE_AT,
  NOTICE_TITLE,
  buildHistory,
  openArchive,
} from './support/sitrepActions';
import { NOW, shiftNow } from './support/time';
import { getButton, pressButton } from './support/userActions';

const readLatestSitrep = async () => {
  await pressButton('Sitrep');
  await pressButton('Back');
};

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
