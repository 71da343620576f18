import { screen } from '@testing-library/react-native';
import { AppError } from '../src/domain/common/AppError';
import { MINUTE_MS } from '../src/domain/calendar/time';
import {
  advanceTime,
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { shiftNow } from './support/time';
import {
  openPaywall,
  pressButton,
  pressRepeatedly,
  selectOption,
} from './support/userActions';

describe('on the Paywall', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await openPaywall();
  });

  test('starting the trial returns to the Coach, unlocked', async () => {
    await pressButton('Start 7-day free trial');

    expect(screen.getByLabelText('The conversation')).toBeOnTheScreen();
  });

  test('starting the trial is confirmed', async () => {
    await pressButton('Start 7-day free trial');

    expect(screen.getByText('Pro, free trial')).toBeOnTheScreen();
  });

  test('the selected plan is the one bought', async () => {
    await selectOption('Monthly');

    await pressButton('Start 7-day free trial');

    expect(await device.services.billing.getEntitlement()).toMatchObject({
      plan: 'monthly',
    });
  });

  test('the diagnosis is said to stay free', () => {
    expect(screen.getByText('Your diagnosis stays free:')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('%s opens its page', async (label, title) => {
    await pressButton(label);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('a double tap buys once', async () => {
    const purchase = jest.spyOn(device.services.billing, 'purchase');

    await pressRepeatedly('Start 7-day free trial', 2);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a failed purchase is reported', async () => {
    device.fakeState.setState({ shouldFailPurchases: true });

    await pressButton('Start 7-day free trial');

    expect(
      screen.getByText('The purchase didn’t go through'),
    ).toBeOnTheScreen();
  });

  test('a purchase that he cancels shows no error', async () => {
    jest
      .spyOn(device.services.billing, 'purchase')
      .mockRejectedValue(
        new AppError('purchase_cancelled', 'the purchase sheet was dismissed'),
      );

    await pressButton('Start 7-day free trial');

    expect(screen.getByText('Dateward Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });

  test('restore without a subscription says so', async () => {
    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('a trial', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ isPro: true });
  });

  test('becomes a paid plan when it ends', async () => {
    await resumeApp(device, shiftNow(8));

    await pressButton('Settings');
    expect(screen.getByText('Pro, annual')).toBeOnTheScreen();
  });

  test('keeps Pro when it renews with the app open', async () => {
    jest.setSystemTime(shiftNow(7));

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Unlimited with Pro')).toBeOnTheScreen();
  });

  test('keeps Pro after it is cancelled', async () => {
    await runAndSettle(device.services.billing.cancelSubscription);

    await pressButton('Settings');
    expect(
      screen.getByText(/Ends on Feb 24, 2027 at 12:00 PM. You cancelled/),
    ).toBeOnTheScreen();
  });

  test('that was cancelled expires at its end', async () => {
    await runAndSettle(device.services.billing.cancelSubscription);

    await resumeApp(device, shiftNow(8));

    expect(screen.getByText('3 of 3 left this week')).toBeOnTheScreen();
  });

  test('is not offered a second time', async () => {
    await runAndSettle(device.services.billing.expireSubscription);

    await openPaywall();

    expect(screen.getByText('Subscribe')).toBeOnTheScreen();
    expect(screen.queryByText(/trial|days free/)).toBeNull();
  });

  test('can be followed by a purchase after it expired', async () => {
    await runAndSettle(device.services.billing.expireSubscription);
    await openPaywall();

    await pressButton('Subscribe');

    expect(screen.getByLabelText('The conversation')).toBeOnTheScreen();
  });

  test('can be restored on a new phone', async () => {
    await runAndSettle(device.services.billing.removeFromDevice);
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByLabelText('The conversation')).toBeOnTheScreen();
  });

  test('works offline from the cache', async () => {
    device.fakeState.setState({ isOffline: true });

    await restartApp(device);

    expect(screen.getByText('Unlimited with Pro')).toBeOnTheScreen();
  });

  test('stops working offline at expiresAt', async () => {
    device.fakeState.setState({ isOffline: true });

    await resumeApp(device, shiftNow(7));

    expect(screen.getByText('3 of 3 left this week')).toBeOnTheScreen();
  });
});
