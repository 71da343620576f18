import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { buildMatch } from './support/builders';
import { launchApp, prepareDevice, runAndSettle } from './support/renderApp';
import { pressButton } from './support/userActions';

let device;

beforeEach(async () => {
  device = await prepareDevice({ matches: [buildMatch()] });
});

afterEach(() => jest.restoreAllMocks());

test('a database that fails to open gets its own screen', async () => {
  jest
    .spyOn(device.services, 'openSqliteDriver')
    .mockRejectedValue(new Error('unable to open database file'));

  await launchApp(device);

  expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
});

test('"Try again" opens the log once reading works', async () => {
  device.failSql(/SELECT/);
  await launchApp(device);
  device.failSql(null);

  await pressButton('Try again');

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
});

describe('a database from a newer version', () => {
  beforeEach(() => device.executeSql('PRAGMA user_version = 99'));

  test('is named as such', async () => {
    await launchApp(device);

    expect(
      screen.getByText('Update Dateward to open your log'),
    ).toBeOnTheScreen();
  });

  test('is not modified', async () => {
    const storedData = device.dumpStoredData();

    await launchApp(device);

    expect(device.dumpStoredData()).toBe(storedData);
  });
});

test('a failed read of the settings is not treated as a fresh install', async () => {
  jest
    .spyOn(device.services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));

  await launchApp(device);

  expect(screen.getByText('Your log didn’t open')).toBeOnTheScreen();
});

test('corrupt settings do not prevent start-up', async () => {
  await device.services.keyValueStorage.setItem('settings', '{"onboardedAt":');

  await launchApp(device);

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
});

test('a render error shows the error boundary’s screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  device.services.appVersion = { isRenderable: false };
  await launchApp(device);

  await pressButton('Settings');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('an invalid setting does not reset the others', async () => {
  await device.services.keyValueStorage.setItem(
    'settings',
    JSON.stringify({ backupStatus: 'off', hasRequestedNotifications: 'maybe' }),
  );

  await launchApp(device);

  await pressButton('Settings');
  expect(screen.getByText('Local only')).toBeOnTheScreen();
});

test.each([
  '{"constructor":1}',
  '{"__proto__":{"onboardedAt":"x"}}',
  '{"benchmarkSharing":{"constructor":1}}',
  '[]',
  '"text"',
])('the stored settings %s do not prevent start-up', async text => {
  await device.services.keyValueStorage.setItem('settings', text);

  await launchApp(device);

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
});

test('a remount while loading opens no second connection', async () => {
  const openDriver = jest.spyOn(device.services, 'openSqliteDriver');
  render(<App services={device.services} />).unmount();

  render(<App services={device.services} />);
  await runAndSettle(() => {});

  expect(openDriver).toHaveBeenCalledTimes(1);
});
