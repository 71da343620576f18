import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds the `{ stores, actions }` that `loadApp` creates. */
export const StoresContext = createContext(null);

const createStoreHook = storeName =>
  function useNamedStore(selector) {
    return useStore(useContext(StoresContext).stores[storeName], selector);
  };

export const useBillingStore = createStoreHook('billingStore');
export const useClockStore = createStoreHook('clockStore');
export const useCoachStore = createStoreHook('coachStore');
export const useEstimateStore = createStoreHook('estimateStore');
export const useMatchLogStore = createStoreHook('matchLogStore');
export const useMissionStore = createStoreHook('missionStore');
export const useNotificationStore = createStoreHook('notificationStore');
export const useProfileReviewStore = createStoreHook('profileReviewStore');
export const useSettingsStore = createStoreHook('settingsStore');
export const useSitrepStore = createStoreHook('sitrepStore');
export const useSnackbarStore = createStoreHook('snackbarStore');

export const useActions = () => useContext(StoresContext).actions;

export const useNow = () => useClockStore(state => state.now);
