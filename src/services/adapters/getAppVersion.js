import { getVersion } from 'react-native-device-info';

/** Returns `versionName` on Android and `CFBundleShortVersionString` on iOS. */
export const getAppVersion = () => getVersion();
