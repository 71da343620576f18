import { useMemo } from 'react';
import { listLostMatches } from '../../../domain/funnel/countEndReasons';
import { omitReviewedMatches } from '../../../domain/match-lists/batchUpdate';
import { getEndReason } from '../../../domain/matches/match';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow, useSettingsStore } from '../../../store/storeHooks';

/** Returns the matches lost at `stage` that have no end reason and have not been reviewed. A null `stage` has none. */
export const useUnconfirmedLosses = ({ stage, windowDays }) => {
  const matches = useFocusedMatches();
  const now = useNow();
  const reviewKeys = useSettingsStore(state => state.settings.reviewKeys);
  return useMemo(() => {
    if (stage === null) {
      return [];
    }
    const losses = listLostMatches(matches, { stage, now, windowDays }).filter(
      match => getEndReason(match) === null,
    );
    return omitReviewedMatches(losses, { reviewKeys, now });
  }, [matches, stage, now, windowDays, reviewKeys]);
};
