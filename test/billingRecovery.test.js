import { screen } from '@testing-library/react-native';
import { FREE_ENTITLEMENT } from '../src/domain/billing/entitlement';
import { buildAskedOutLeak } from './support/builders';
import {
  launchApp,
  prepareDevice,
  renderApp,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { shiftNow } from './support/time';
import {
  openPaywall,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

let device;

const openSubscription = async () => {
  await pressButton('Settings');
  await pressButton(/^Subscription/);
};

const startTrial = async () => {
  await pressButton('See Pro plans');
  await pressButton('Start 7-day free trial');
};

/** Leaves the next call of a billing method pending, and returns the function that resolves it. */
const deferBillingCall = methodName => {
  let resolveCall;
  jest
    .spyOn(device.services.billing, methodName)
    .mockReturnValueOnce(new Promise(resolve => (resolveCall = resolve)));
  return entitlement => runAndSettle(() => resolveCall(entitlement));
};

describe('a purchase', () => {
  beforeEach(async () => {
    device = await renderApp();
    await openSubscription();
  });

  test('clears the error of a failed restore', async () => {
    await pressButton('Restore purchases');

    await startTrial();

    expect(screen.getByText('What you have')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });

  describe('after an older refresh responds', () => {
    beforeEach(async () => {
      const resolveRefresh = deferBillingCall('getEntitlement');
      await resumeApp(device);
      await startTrial();
      await resolveRefresh(FREE_ENTITLEMENT);
    });

    test('stays in effect', () => {
      expect(screen.getByText('What you have')).toBeOnTheScreen();
    });

    test('stays in the cache', async () => {
      device.fakeState.setState({ isOffline: true });

      await restartApp(device);

      await openSubscription();
      expect(screen.getByText('What you have')).toBeOnTheScreen();
    });
  });

  test('is not undone by an older restore', async () => {
    const resolveRestore = deferBillingCall('restore');
    await pressButton('Restore purchases');
    await startTrial();

    await resolveRestore(FREE_ENTITLEMENT);

    expect(screen.getByText('What you have')).toBeOnTheScreen();
  });
});

describe('the Paywall after an offline first launch', () => {
  const reconnectAndRetry = () => {
    device.fakeState.setState({ isOffline: false });
    return pressButton('Try again');
  };

  beforeEach(async () => {
    device = await prepareDevice();
    device.fakeState.setState({ isOffline: true });
    await launchApp(device);
    await openPaywall();
  });

  test('offers the trial on a retry', async () => {
    await reconnectAndRetry();

    expect(screen.getByText('Start 7-day free trial')).toBeOnTheScreen();
  });

  test('clears the error of a failed restore on a retry', async () => {
    await pressButton('Restore purchases');

    await reconnectAndRetry();

    expect(screen.queryByText('Needs a connection')).toBeNull();
  });

  test('offers nothing while trial eligibility is unknown', async () => {
    deferBillingCall('getEntitlement');

    await reconnectAndRetry();

    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    expect(screen.queryByText('Subscribe')).toBeNull();
  });
});

describe('the Paywall of an unverified subscriber', () => {
  beforeEach(async () => {
    device = await renderApp({ isPro: true, matches: buildAskedOutLeak() });
    device.fakeState.setState({ isOffline: true });
    await resumeApp(device, shiftNow(8));
    await openTab('Funnel');
    await selectOption('All time, Pro');
  });

  test('says that Pro could not be checked', () => {
    expect(screen.getByText('Pro couldn’t be checked')).toBeOnTheScreen();
  });

  test('closes once a retry confirms the renewal', async () => {
    device.fakeState.setState({ isOffline: false });

    await pressButton('Try again');

    expect(screen.queryByText('Dateward Pro')).toBeNull();
  });
});
