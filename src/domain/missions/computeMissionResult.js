import { DAY_MS } from '../calendar/time';
import { countPeriods } from '../funnel/countPeriods';

export const RESULT_WINDOW_DAYS = 28;

const countLoggedDays = ({ start, end }, { logStart, now }) =>
  Math.max(
    0,
    Math.round((Math.min(end, now) - Math.max(start, logStart)) / DAY_MS),
  );

/**
 * Counts the mission's stage in the 28 days before it began, and the 28 after. Each
 * side is `{ observed, eligible }`. For `matched` it is `{ matchedCount, dayCount }`,
 * because a count means little without the days that the log covers.
 */
export const computeMissionResult = (
  { stage, startedAt },
  { matches, logStart, now },
) => {
  const windowMs = RESULT_WINDOW_DAYS * DAY_MS;
  const periods = [
    { start: startedAt - windowMs, end: startedAt },
    { start: startedAt, end: startedAt + windowMs },
  ];
  // A screen's `now` can be up to a minute older than `startedAt`.
  const counts = countPeriods(matches, {
    periods,
    now: Math.max(now, startedAt),
  });
  const [before, after] = counts.map(({ stepCounts, outcomeCounts }, index) =>
    stage === 'matched'
      ? {
          matchedCount: stepCounts.matched,
          dayCount: countLoggedDays(periods[index], { logStart, now }),
        }
      : outcomeCounts[stage],
  );
  return { before, after, isFinal: now >= startedAt + windowMs };
};
