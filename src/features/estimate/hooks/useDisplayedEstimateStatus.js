import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useEstimateStore } from '../../../store/storeHooks';

/** Records that the focused screen shows `status`, which `storeDisplayedStatus` requires. */
export const useDisplayedEstimateStatus = status => {
  const recordDisplayedStatus = useEstimateStore(
    state => state.recordDisplayedStatus,
  );
  useFocusEffect(
    useCallback(() => {
      recordDisplayedStatus(status);
    }, [recordDisplayedStatus, status]),
  );
};
