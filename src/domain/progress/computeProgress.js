import { listPeriods } from '../calendar/periods';
import { getWeek, shiftWeek } from '../calendar/weeks';
import { countPeriods } from '../funnel/countPeriods';
import { findEarliestMatchedAt } from '../matches/match';
import { RATED_STAGES } from '../matches/stages';

const FREE_WEEK_COUNT = 4;

const listStagesWithOutcome = (matches, { period, now }) => {
  const [{ outcomeCounts }] = countPeriods(matches, { periods: [period], now });
  return RATED_STAGES.filter(stage => outcomeCounts[stage].eligible > 0);
};

/**
 * Returns the chart data: one point per period, with its `PeriodCounts`. A free user
 * gets this week and the three before it. `hasLockedHistory` then says whether
 * he has older matches, and `lockedStages` lists the stages with older outcomes.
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
  const periodCounts = countPeriods(matches, { periods, now });
  const hasLockedHistory = historyStart < range.from;

  return {
    unit: range.unit,
    historyStart,
    hasLockedHistory,
    lockedStages: hasLockedHistory
      ? listStagesWithOutcome(matches, {
          period: { start: historyStart, end: range.from },
          now,
        })
      : [],
    points: periods.map((period, index) => ({
      period,
      isCurrent: index === periods.length - 1,
      ...periodCounts[index],
    })),
  };
};

export const sumPoints = (points, getValue) =>
  points.reduce((sum, point) => sum + getValue(point), 0);
