import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { DOUBLE_TAP_MS } from '../../src/hooks/usePressCooldown';
import { createEstimateRepository } from '../../src/services/database/createEstimateRepository';
import { createMatchRepository } from '../../src/services/database/createMatchRepository';
import { createMissionRepository } from '../../src/services/database/createMissionRepository';
import { openDatabase } from '../../src/services/database/openDatabase';
import { createTestDevice } from './createTestDevice';
import { NOW } from './time';

const SHEET_CLOSE_MS = 200;

/** Runs `action`, then lets its writes and animations finish on the fake timers. */
export const runAndSettle = async action => {
  await act(async () => {
    action();
  });
  await advanceTime(SHEET_CLOSE_MS);
  await advanceTime(DOUBLE_TAP_MS);
};

/** Returns a device with the given data on it. `isPro` starts an annual trial. */
export const prepareDevice = async ({
  now = NOW,
  matches = [],
  missions = [],
  estimate = null,
  settings = {},
  isPro = false,
  notificationPermission = 'undetermined',
  services = {},
} = {}) => {
  jest.useFakeTimers({ now });
  const device = await createTestDevice();
  device.fakeState.setState({ notificationPermission });

  const database = await openDatabase(device.services.openSqliteDriver);
  await createMatchRepository(database).saveMatches(matches);
  await Promise.all(
    missions.map(createMissionRepository(database).saveMission),
  );
  if (estimate) {
    await createEstimateRepository(database).saveEstimate({
      id: 'estimate',
      createdAt: now,
      status: 'open',
      acknowledgedStatus: 'open',
      ...estimate,
    });
  }
  await device.services.keyValueStorage.setItem(
    'settings',
    JSON.stringify({ onboardedAt: now, ...settings }),
  );
  if (isPro) {
    await device.services.billing.purchase('annual');
  }
  Object.assign(device.services, services);
  return device;
};

export const launchApp = async device => {
  // A new `services` object stands for a new process.
  render(<App services={{ ...device.services }} />);
  await runAndSettle(() => {});
  return device;
};

/** Renders the whole app, past onboarding, with the options of `prepareDevice`. */
export const renderApp = async options =>
  launchApp(await prepareDevice(options));

export const renderFreshInstall = async () => {
  jest.useFakeTimers({ now: NOW });
  return launchApp(await createTestDevice());
};

export const restartApp = device => {
  screen.unmount();
  return launchApp(device);
};

/** Brings the app back from the background at `time`. */
export const resumeApp = (device, time = Date.now()) => {
  jest.setSystemTime(time);
  return runAndSettle(device.services.appLifecycle.emitForeground);
};

/** Lets time pass with the app in the foreground. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
