import { RATED_STAGES } from '../matches/stages';
import { hasLiveChat } from '../missions/buildSelectionContext';

/**
 * Returns the stage of the mission to suggest after `sitrep`, or null for none.
 * Profile work does not follow a week with an ask or a date: a `matched` focus
 * then is replaced by the live chat that is nearest a date.
 */
export const selectMissionStage = (
  { stepCounts },
  { focusStage, matches, now },
) => {
  if (
    focusStage !== 'matched' ||
    stepCounts.asked_out + stepCounts.met_up === 0
  ) {
    return focusStage;
  }
  return (
    RATED_STAGES.findLast(stage => hasLiveChat(matches, { stage, now })) ?? null
  );
};
