import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

afterEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
});

test('writes to the default instance', async () => {
  await keyValueStorage.setItem('settings', '{}');

  expect(await AsyncStorage.getItem('settings')).toBe('{}');
});

test('reads a stored value', async () => {
  await keyValueStorage.setItem('settings', '{}');

  expect(await keyValueStorage.getItem('settings')).toBe('{}');
});

test('reads a removed key as null', async () => {
  await keyValueStorage.setItem('settings', '{}');

  await keyValueStorage.removeItem('settings');

  expect(await keyValueStorage.getItem('settings')).toBeNull();
});

test('rejects a failed read instead of reporting a missing key', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValue(new Error('I/O error'));

  await expect(keyValueStorage.getItem('settings')).rejects.toThrow(
    'I/O error',
  );
});
