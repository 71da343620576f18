import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { parseLocalTime, shiftNow } from './support/time';
import { pressButton } from './support/userActions';

const TRIAL_ENDED = 'Your free trial has ended';
const UNVERIFIED = 'Pro couldn’t be checked';

let device;

describe('the banner of a trial that ends at 03:35', () => {
  beforeEach(async () => {
    device = await renderApp({
      now: parseLocalTime('2027-02-19T03:35'),
      isPro: true,
      notificationPermission: 'denied',
    });
    await resumeApp(device, parseLocalTime('2027-02-24T12:00'));
  });

  test('gives the time with AM or PM', () => {
    expect(
      screen.getByText('Your free trial ends on Friday at 3:35 AM'),
    ).toBeOnTheScreen();
  });

  test('says "today" on the last day', async () => {
    await resumeApp(device, parseLocalTime('2027-02-26T01:00'));

    expect(
      screen.getByText('Your free trial ends today at 3:35 AM'),
    ).toBeOnTheScreen();
  });

  test('is outside the scrolling content', () => {
    const scrollView = within(screen.UNSAFE_getByType(ScrollView));

    expect(screen.getByText(/Your free trial ends/)).toBeOnTheScreen();
    expect(scrollView.queryByText(/Your free trial ends/)).toBeNull();
  });
});

describe('a cancelled trial', () => {
  beforeEach(async () => {
    device = await renderApp({ isPro: true });
    await runAndSettle(device.services.billing.cancelSubscription);
  });

  test('has no notice while it runs', () => {
    expect(screen.queryByText(TRIAL_ENDED)).toBeNull();
  });

  test('ends with a notice of what stays free', async () => {
    await resumeApp(device, shiftNow(8));

    expect(screen.getByText(TRIAL_ENDED)).toBeOnTheScreen();
    expect(screen.getByText(/3 missions a week stay free/)).toBeOnTheScreen();
  });

  test('ends with that notice on an offline cold start', async () => {
    device.fakeState.setState({ isOffline: true });
    jest.setSystemTime(shiftNow(8));

    await restartApp(device);

    expect(screen.getByText(TRIAL_ENDED)).toBeOnTheScreen();
  });

  test('links from its notice to the Paywall', async () => {
    await resumeApp(device, shiftNow(8));

    await pressButton('See plans');

    expect(screen.getByText('Subscribe')).toBeOnTheScreen();
  });

  test.each(['Got it', 'See plans'])(
    'has no second notice after %j and a restart',
    async label => {
      await resumeApp(device, shiftNow(8));
      await pressButton(label);

      await restartApp(device);

      expect(screen.queryByText(TRIAL_ENDED)).toBeNull();
    },
  );
});

test('the end of a paid period is not reported as the end of a trial', async () => {
  device = await renderApp({ isPro: true });
  await resumeApp(device, shiftNow(8));

  await runAndSettle(device.services.billing.expireSubscription);

  expect(screen.queryByText(TRIAL_ENDED)).toBeNull();
});

test('a renewal has no notice while its refresh is pending', async () => {
  device = await renderApp({ isPro: true });
  jest
    .spyOn(device.services.billing, 'getEntitlement')
    .mockReturnValue(new Promise(() => {}));

  await resumeApp(device, shiftNow(8));

  expect(screen.queryByText(UNVERIFIED)).toBeNull();
});

describe('offline past a renewal date', () => {
  beforeEach(async () => {
    device = await renderApp({ isPro: true });
    device.fakeState.setState({ isOffline: true });
    await resumeApp(device, shiftNow(8));
  });

  test('Mission HQ says that Pro could not be checked', () => {
    expect(screen.getByText(UNVERIFIED)).toBeOnTheScreen();
  });

  test('Settings says so too', async () => {
    await pressButton('Settings');

    expect(screen.getByText(UNVERIFIED)).toBeOnTheScreen();
  });

  test('the Subscription screen offers no plans', async () => {
    await pressButton('Settings');

    await pressButton(/^Subscription/);

    expect(screen.queryByText('See Pro plans')).toBeNull();
  });

  test('"Check again" reports a missing connection', async () => {
    await pressButton('Check again');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('"Check again" restores Pro once online', async () => {
    device.fakeState.setState({ isOffline: false });

    await pressButton('Check again');

    await pressButton('Settings');
    expect(screen.getByText('Pro, annual')).toBeOnTheScreen();
  });
});
