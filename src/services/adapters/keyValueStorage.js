import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Stores strings by key. `getItem` resolves to null for a missing key.
 *
 * It uses AsyncStorage's default instance because iOS excludes the instances
 * from `createAsyncStorage` from the device backup.
 */
export const keyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: key => AsyncStorage.removeItem(key),
};
