import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = {
  clockOffsetMs: 0,
  isOffline: false,
  /** 'undetermined', 'granted' or 'denied'. */
  notificationPermission: 'undetermined',
  scheduledNotifications: [],
  subscription: null,
  shouldFailPurchases: false,
};

/** The state of the world outside the app, shared by every fake and kept in `storage`. */
export const createFakeState = storage =>
  createStore(
    persist(() => INITIAL_STATE, {
      name: 'dev-state',
      storage: createJSONStorage(() => storage),
    }),
  );
