import { useMemo } from 'react';
import { buildFunnelSummary } from '../../../domain/coach/buildFunnelSummary';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useEstimateStore, useNow } from '../../../store/storeHooks';

export const useFunnelSummary = () => {
  const matches = useFocusedMatches();
  const estimate = useEstimateStore(state => state.estimate);
  const now = useNow();
  return useMemo(
    () => buildFunnelSummary({ matches, estimate, now }),
    [matches, estimate, now],
  );
};
