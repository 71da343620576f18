import {
  listOutdatedMatches,
  omitReviewedMatches,
} from '../../../domain/match-lists/batchUpdate';
import {
  getLastActivityAt,
  isInactive,
} from '../../../domain/matches/inactivity';
import { getUpdatedAt } from '../../../domain/matches/match';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { useNow, useSettingsStore } from '../../../store/storeHooks';

/** Lists the matches to ask about after a period without logging. An active user has none. */
export const useOutdatedMatches = () => {
  const matches = useFocusedMatches();
  const now = useNow();
  const settings = useSettingsStore(state => state.settings);
  // As of his return or his last review, so that logging one match keeps the offer.
  const lastActivityAt = useSnapshot(
    () => getLastActivityAt(matches, settings),
    [settings.reviewKeys],
  );
  if (!isInactive(lastActivityAt, now)) {
    return [];
  }
  const outdatedMatches = listOutdatedMatches(matches, {
    lastActivityAt,
    now,
  }).filter(match => getUpdatedAt(match) <= lastActivityAt);
  return omitReviewedMatches(outdatedMatches, {
    reviewKeys: settings.reviewKeys,
    now,
  });
};
