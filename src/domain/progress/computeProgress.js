import { isDecided, listAttempts } from '../funnel/attempts';
import { countPeriodOutcomes, countPeriodSteps } from '../funnel/countPeriods';
import { findEarliestMatchedAt } from '../matches/match';
import { listPeriods } from '../calendar/periods';
import { getWeek, shiftWeek } from '../calendar/weeks';

const FREE_WEEK_COUNT = 4;

/**
 * Returns the chart data: per period, `matchedCount` and each stage's decided
 * attempts. A free user gets this week and the three before it, and
 * `lockedStages` holds the stages that have older data.
 *
 * @param {{ now: number, isPro: boolean, unit: 'week' | 'month' | 'quarter' }} options
 */
export const computeProgress = (matches, { now, isPro, unit }) => {
  const freeStart = shiftWeek(getWeek(now), 1 - FREE_WEEK_COUNT).start;
  const historyStart = findEarliestMatchedAt(matches, freeStart);
  const range = isPro
    ? { from: historyStart, to: now, unit }
    : { from: freeStart, to: now, unit: 'week' };
  const periods = listPeriods(range);

  const stepCounts = countPeriodSteps(matches, { periods, now });
  const outcomeCounts = countPeriodOutcomes(matches, { periods, now });
  const attempts = listAttempts(matches, now).filter(isDecided);

  const lockedStages = new Set(
    attempts
      .filter(attempt => attempt.decidedAt < periods[0].start)
      .map(attempt => attempt.stage),
  );
  if (historyStart < periods[0].start) {
    lockedStages.add('matched');
  }

  return {
    unit: range.unit,
    historyStart,
    lockedStages,
    points: periods.map((period, index) => ({
      period,
      isCurrent: index === periods.length - 1,
      matchedCount: stepCounts[index].matched,
      counts: outcomeCounts[index],
    })),
  };
};
