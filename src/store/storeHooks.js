import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

const createStoreHook = storeName =>
  function useNamedStore(selector) {
    return useStore(useContext(StoresContext)[storeName], selector);
  };

export const useBenchmarkSharingStore = createStoreHook('benchmarkSharing');
export const useBillingStore = createStoreHook('billing');
export const useClockStore = createStoreHook('clock');
export const useCoachStore = createStoreHook('coach');
export const useErasureStore = createStoreHook('erasure');
export const useEstimateStore = createStoreHook('estimate');
export const useMatchLogStore = createStoreHook('matchLog');
export const useMissionStore = createStoreHook('missions');
export const useNotificationStore = createStoreHook('notifications');
export const useProfileReviewStore = createStoreHook('profileReview');
export const useSettingsStore = createStoreHook('settings');
export const useSitrepStore = createStoreHook('sitreps');
export const useSnackbarStore = createStoreHook('snackbar');

export const useNow = () => useClockStore(state => state.now);
