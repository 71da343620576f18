import { useMemo } from 'react';
import { getCurrentDiagnosis } from '../domain/diagnosis/getCurrentDiagnosis';
import { useEstimateStore, useNow } from '../store/storeHooks';
import { useFocusedMatches } from './useFocusedMatches';

export const useDiagnosis = () => {
  const matches = useFocusedMatches();
  const estimate = useEstimateStore(state => state.estimate);
  const now = useNow();
  return useMemo(
    () => getCurrentDiagnosis({ matches, estimate, now }),
    [matches, estimate, now],
  );
};
