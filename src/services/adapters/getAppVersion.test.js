import { getAppVersion } from './getAppVersion';

jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getReadableVersion: () => '1.2.3.45',
}));

test('returns the version without the build number', () => {
  expect(getAppVersion()).toBe('1.2.3');
});
