import { version } from '../package.json';
import { createFakeAppLifecycle } from './appLifecycle.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeKeyValueStorage } from './keyValueStorage.fake';
import { createFakeNotifications } from './notifications.fake';

/** The fakes that the browser preview and the Jest tests share. */
export const createFakeServices = ({ fakeState, storage, fetchToken }) => {
  const getNow = () => Date.now() + fakeState.getState().clockOffsetMs;
  return {
    getNow,
    keyValueStorage: createFakeKeyValueStorage(storage),
    billing: createFakeBilling({ fakeState, getNow, fetchToken }),
    notifications: createFakeNotifications({ fakeState, getNow }),
    network: { isOnline: async () => !fakeState.getState().isOffline },
    appLifecycle: createFakeAppLifecycle(),
    isScreenReaderEnabled: async () => false,
    appVersion: version,
  };
};
