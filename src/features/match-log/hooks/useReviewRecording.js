import { addReviewKeys } from '../../../domain/match-lists/batchUpdate';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useNow, useSettingsStore } from '../../../store/storeHooks';

/** Returns `recordReview(reviewedMatches, otherSettings)`. The app does not ask about those matches again until they change. */
export const useReviewRecording = () => {
  const matches = useFocusedMatches();
  const now = useNow();
  const { settings, updateSettings } = useSettingsStore();
  return (reviewedMatches, otherSettings) =>
    updateSettings({
      ...otherSettings,
      lastActivityAt: now,
      reviewKeys: addReviewKeys(settings.reviewKeys, {
        matches,
        reviewedMatches,
        now,
      }),
    });
};
