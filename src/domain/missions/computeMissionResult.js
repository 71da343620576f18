import { countPeriodOutcomes } from '../funnel/countPeriods';
import { RECENT_WINDOW_DAYS, listMatchesCreatedIn } from '../funnel/funnel';
import { DAY_MS } from '../calendar/time';

const countLoggedDays = ({ start, end }, { logStart, now }) =>
  Math.max(
    0,
    Math.round((Math.min(end, now) - Math.max(start, logStart)) / DAY_MS),
  );

/**
 * Counts the mission's stage in the 28 days before it began, and since. Each
 * side is `{ observed, eligible }`. For `matched` it is `{ matchedCount, dayCount }`,
 * because a count means little without the days that the log covers.
 */
export const computeMissionResult = (
  { stage, startedAt },
  { matches, logStart, now },
) => {
  const countStage = period =>
    stage === 'matched'
      ? {
          matchedCount: listMatchesCreatedIn(matches, period).length,
          dayCount: countLoggedDays(period, { logStart, now }),
        }
      : countPeriodOutcomes(matches, { periods: [period], now })[0][stage];
  return {
    before: countStage({
      start: startedAt - RECENT_WINDOW_DAYS * DAY_MS,
      end: startedAt,
    }),
    since: countStage({ start: startedAt, end: Infinity }),
  };
};
