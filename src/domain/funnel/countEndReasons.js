import { findMaxBy } from '../common/findMaxBy';
import { getEndReason, getStageReached } from '../matches/match';
import { getPreviousStage } from './attempts';
import { listWindowAttempts } from './funnel';

/** The end reasons that count as a loss. */
const LOSS_REASONS = ['no_response', 'declined', 'cancelled'];

/** Lists the matches that were lost at `stage`, among the attempts that started in the window. */
export const listLostMatches = (matches, { stage, now, windowDays }) => {
  const previousStage = getPreviousStage(stage);
  const unconvertedMatches = matches.filter(
    match => getStageReached(match) === previousStage,
  );
  return listWindowAttempts(unconvertedMatches, { now, windowDays })
    .filter(attempt => attempt.stage === stage && attempt.outcome === 'lost')
    .map(attempt => attempt.match);
};

/** `unspecified` counts the timeouts, and the endings without a reason. */
export const countEndReasons = lostMatches => {
  const counts = { no_response: 0, declined: 0, cancelled: 0, unspecified: 0 };
  for (const match of lostMatches) {
    counts[getEndReason(match) ?? 'unspecified'] += 1;
  }
  return counts;
};

/** Returns null when no loss has a reason. */
export const findCommonestEndReason = counts => {
  const reason = findMaxBy(LOSS_REASONS, name => counts[name]);
  return counts[reason] > 0 ? reason : null;
};
