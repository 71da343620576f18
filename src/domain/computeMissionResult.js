import { countAttemptsDecidedIn, listAttempts } from './attempts';
import { RECENT_WINDOW_DAYS, listMatchesCreatedIn } from './funnel';
import { DAY_MS } from './time';

/**
 * Counts the mission's stage in the 28 days before it began, and since. Each
 * side is `{ observed, eligible }`, or `{ matchedCount }` for `matched`.
 */
export const computeMissionResult = (
  { stage, startedAt },
  { matches, now },
) => {
  const attempts = listAttempts(matches, now);
  const countStage = period =>
    stage === 'matched'
      ? { matchedCount: listMatchesCreatedIn(matches, period).length }
      : countAttemptsDecidedIn(attempts, period)[stage];
  return {
    before: countStage({
      start: startedAt - RECENT_WINDOW_DAYS * DAY_MS,
      end: startedAt,
    }),
    since: countStage({ start: startedAt, end: Infinity }),
  };
};
