import { screen } from '@testing-library/react-native';
import { buildAskedOutLeak } from './support/builders';
import {
  launchApp,
  prepareDevice,
  renderApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { parseLocalTime, shiftNow } from './support/time';
import { openPaywall, pressButton } from './support/userActions';

const TRIAL_BANNER = /Your free trial ends on Wednesday/;
const PRICE_AFTER_TRIAL = /starts then, at \$59\.99 a year, unless you cancel/;

describe('permission', () => {
  test('is not asked at launch', async () => {
    const device = await renderApp();

    expect(device.fakeState.getState().notificationPermission).toBe(
      'undetermined',
    );
  });

  test('is asked when a trial starts', async () => {
    const device = await renderApp();
    await openPaywall();

    await pressButton('Start 7-day free trial');

    expect(device.fakeState.getState().notificationPermission).toBe('granted');
  });

  test('from "Notify me" schedules the next 8 Mondays', async () => {
    const device = await renderApp();
    await pressButton('Sitrep');

    await pressButton('Notify me');

    expect(device.listScheduledNotifications('Sitrep')).toHaveLength(8);
  });

  test('that was refused before leads from Settings to the system’s settings', async () => {
    const device = await renderApp({
      notificationPermission: 'denied',
      settings: { hasRequestedNotifications: true },
    });
    const openSettings = jest.spyOn(
      device.services.notifications,
      'openSettings',
    );
    await pressButton('Settings');

    await pressButton('Notifications');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the sitrep notification', () => {
  test('is scheduled again on each foreground', async () => {
    const device = await renderApp({ notificationPermission: 'granted' });

    await resumeApp(device, shiftNow(70));

    expect(device.listScheduledNotifications('Sitrep')[0].at).toBe(
      parseLocalTime('2027-05-03T09:00'),
    );
  });

  test('names no match, stage or number', async () => {
    const device = await renderApp({
      notificationPermission: 'granted',
      matches: buildAskedOutLeak(),
    });

    const [{ title, body }] = device.listScheduledNotifications('Sitrep');
    expect(title + body).not.toMatch(/\d|match|asked/i);
  });

  test('opens the sitrep from a cold start', async () => {
    const device = await prepareDevice({
      settings: { onboardedAt: shiftNow(-7) },
    });
    device.services.notifications.pressNotification({ screen: 'Sitrep' });

    await launchApp(device);

    expect(screen.getByText('No activity logged')).toBeOnTheScreen();
  });
});

describe('the trial reminder', () => {
  const renderTrial = notificationPermission =>
    renderApp({ isPro: true, notificationPermission });

  test('opens the subscription', async () => {
    const device = await renderTrial('granted');
    const [reminder] = device.listScheduledNotifications('Subscription');

    await runAndSettle(() =>
      device.services.notifications.pressNotification(reminder),
    );

    expect(screen.getByText('To change or cancel')).toBeOnTheScreen();
  });

  test('leads to the price that follows the trial', async () => {
    const device = await renderTrial('granted');
    const [reminder] = device.listScheduledNotifications('Subscription');

    await runAndSettle(() =>
      device.services.notifications.pressNotification(reminder),
    );

    expect(screen.getByText(PRICE_AFTER_TRIAL)).toBeOnTheScreen();
  });

  test('names that price when it is a banner', async () => {
    const device = await renderTrial('denied');

    await resumeApp(device, shiftNow(5));

    expect(screen.getByText(PRICE_AFTER_TRIAL)).toBeOnTheScreen();
  });

  test('is cancelled with the trial', async () => {
    const device = await renderTrial('granted');

    await runAndSettle(device.services.billing.cancelSubscription);

    expect(device.listScheduledNotifications('Subscription')).toEqual([]);
  });

  test('is no banner while over two days remain', async () => {
    const device = await renderTrial('denied');

    await resumeApp(device, shiftNow(4.9));

    expect(screen.queryByText(TRIAL_BANNER)).toBeNull();
  });

  test('is a banner from two days before the end, when permission is denied', async () => {
    const device = await renderTrial('denied');

    await resumeApp(device, shiftNow(5));

    expect(screen.getByText(TRIAL_BANNER)).toBeOnTheScreen();
  });

  test('is not also a banner when it was scheduled', async () => {
    const device = await renderTrial('granted');

    await resumeApp(device, shiftNow(6));

    expect(screen.queryByText(TRIAL_BANNER)).toBeNull();
  });

  describe('for a trial with one day left', () => {
    let device;

    beforeEach(async () => {
      device = await prepareDevice({
        isPro: true,
        notificationPermission: 'granted',
      });
      jest.setSystemTime(shiftNow(6));
      await launchApp(device);
    });

    test('is a banner', () => {
      expect(screen.getByText(TRIAL_BANNER)).toBeOnTheScreen();
    });

    test('is not scheduled', () => {
      expect(device.listScheduledNotifications('Subscription')).toEqual([]);
    });
  });
});
