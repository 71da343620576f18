import { AccessibilityInfo } from 'react-native';
import { GradientView } from './adapters/GradientView';
import { appLifecycle } from './adapters/appLifecycle';
import { createId } from './adapters/createId';
import { createNetworkStatus } from './adapters/createNetworkStatus';
import { createNotificationService } from './adapters/createNotificationService';
import { getAppVersion } from './adapters/getAppVersion';
import { keyValueStorage } from './adapters/keyValueStorage';
import { logError } from './adapters/logError';
import { openSqliteDriver } from './adapters/openSqliteDriver';
import { photoLibrary } from './adapters/photoLibrary';

/**
 * The services that a phone provides. An entry calls this once, at its top
 * level, and adds `billing`, `api` and `aiProviderName`.
 */
export const createDeviceServices = () => ({
  openSqliteDriver,
  keyValueStorage,
  notifications: createNotificationService(),
  network: createNetworkStatus(),
  photoLibrary,
  appLifecycle,
  isScreenReaderEnabled: AccessibilityInfo.isScreenReaderEnabled,
  getNow: Date.now,
  createId,
  logError,
  appVersion: getAppVersion(),
  GradientView,
});
