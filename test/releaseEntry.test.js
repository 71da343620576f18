// Renders index.js with its real adapters. Only the native libraries under them are fakes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { open } from '@op-engineering/op-sqlite';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../dev/createSqlJsDriver';
import { logError } from '../src/services/adapters/logError';
import { runAndSettle } from './support/renderApp';
import { NOW } from './support/time';
import { addMatch, pressButton } from './support/userActions';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('../src/services/adapters/notifee.fake'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));
jest.mock('../src/services/adapters/logError');
// These tests describe a build without an API, whatever the publisher has configured.
jest.mock('../src/constants/releaseConfig', () => ({
  releaseConfig: {
    ...jest.requireActual('../src/constants/releaseConfig').releaseConfig,
    apiBaseUrl: null,
  },
}));

let ReleaseApp;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  ReleaseApp = getComponent();
});

beforeEach(async () => {
  const { Database } = await initSqlJs();
  const driver = createSqlJsDriver(new Database());
  open.mockReturnValue({
    execute: async (sql, parameters) => ({
      rows: await driver.execute(sql, parameters),
    }),
  });
  await AsyncStorage.setItem('settings', JSON.stringify({ onboardedAt: NOW }));
  jest.useFakeTimers({ now: NOW });
  render(<ReleaseApp />);
  await runAndSettle(() => {});
});

test('starts without an error', () => {
  expect(screen.getByRole('heading', { name: 'Mission HQ' })).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('adds a match', async () => {
  await addMatch('Sky');

  expect(screen.getByText('Sky')).toBeOnTheScreen();
});

test.each(['AI Coach', 'Profile review'])('%s is unavailable', async name => {
  await pressButton(name);

  expect(screen.getByText(`${name} is unavailable`)).toBeOnTheScreen();
});

describe('Settings', () => {
  beforeEach(() => pressButton('Settings'));

  test('shows the native version', () => {
    expect(screen.getByText('Dateward 1.2.3')).toBeOnTheScreen();
  });

  test('says that benchmark sharing is unavailable', () => {
    expect(screen.getByText('Unavailable in this version')).toBeOnTheScreen();
  });

  test('has no AI consent switch', () => {
    expect(screen.queryByText('Allow AI requests')).toBeNull();
  });

  test.each(['See Pro plans', 'Restore purchases'])(
    '%j says that Pro is not on sale',
    async label => {
      await pressButton(/^Subscription/);

      await pressButton(label);

      expect(screen.getByText('Pro isn’t on sale yet')).toBeOnTheScreen();
    },
  );
});
