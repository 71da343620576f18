import { useMemo } from 'react';
import { computeFunnel } from '../../../domain/funnel/funnel';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow } from '../../../store/storeHooks';

/** Returns the log's funnel over `windowDays`. It reuses the one in `diagnosis` when the windows are equal. */
export const useFunnel = (diagnosis, windowDays) => {
  const matches = useFocusedMatches();
  const now = useNow();
  const { realFunnel } = diagnosis;
  return useMemo(
    () =>
      realFunnel.windowDays === windowDays
        ? realFunnel
        : computeFunnel(matches, { now, windowDays }),
    [realFunnel, matches, now, windowDays],
  );
};
