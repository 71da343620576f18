import { useMemo } from 'react';
import { findEarliestMatchedAt } from '../domain/matches/match';
import { useSettingsStore } from '../store/storeHooks';
import { useFocusedMatches } from './useFocusedMatches';

/** Returns the time of onboarding, or of an earlier match. Before it, a count is unknown, not 0. */
export const useLogStart = () => {
  const matches = useFocusedMatches();
  const onboardedAt = useSettingsStore(state => state.settings.onboardedAt);
  return useMemo(
    () => findEarliestMatchedAt(matches, onboardedAt),
    [matches, onboardedAt],
  );
};
