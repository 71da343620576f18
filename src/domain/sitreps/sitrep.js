import { isInPeriod } from '../calendar/periods';
import { DAY_MS } from '../calendar/time';
import { shiftWeek } from '../calendar/weeks';
import { RETEST_WINDOW_DAYS } from '../diagnosis/retest';
import { countPeriods } from '../funnel/countPeriods';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { getMatchedAt } from '../matches/match';
import { getTimeoutAt } from '../matches/matchStatus';
import { RATED_STAGES } from '../matches/stages';
import { diagnoseWeek } from './diagnoseWeek';

/**
 * @typedef {import('../funnel/countPeriods').Counts} Counts
 * @typedef {{ stage: string, previous: Counts, current: Counts }} StageDelta
 *
 * @typedef {object} Sitrep
 * @property {import('../calendar/periods').Period} week
 * @property {boolean} hasActivity The week has a `StageEvent`.
 * @property {Object<string, number>} stepCounts Per stage, the matches that reached it in the week.
 * @property {Object<string, number>} recentStepCounts The same, over the 28 days to its end.
 * @property {StageDelta[]} stageDeltas
 * @property {import('../missions/missions').Mission[]} completedMissions
 * @property {import('./diagnoseWeek').Leak | null} leak
 * @property {import('./diagnoseWeek').FormerLeak | null} formerLeak
 */

/** Computes the sitrep as of the end of `week`. @returns {Sitrep} */
export const computeSitrep = (week, { matches: allMatches, missions }) => {
  // No other match is in a window of this week.
  const earliestTime = week.start - RETEST_WINDOW_DAYS * DAY_MS;
  const matches = allMatches.filter(
    match =>
      getMatchedAt(match) < week.end && getTimeoutAt(match) >= earliestTime,
  );
  const [previous, current] = countPeriods(matches, {
    periods: [shiftWeek(week, -1), week],
    now: week.end,
  });
  const [recent] = countPeriods(matches, {
    periods: [{ start: week.end - RECENT_WINDOW_DAYS * DAY_MS, end: week.end }],
    now: week.end,
  });
  return {
    week,
    hasActivity: matches.some(({ events }) =>
      events.some(event => isInPeriod(event.at, week)),
    ),
    stepCounts: current.stepCounts,
    recentStepCounts: recent.stepCounts,
    stageDeltas: RATED_STAGES.map(stage => ({
      stage,
      previous: previous.outcomeCounts[stage],
      current: current.outcomeCounts[stage],
    })),
    completedMissions: missions.filter(
      ({ status, finishedAt }) =>
        status === 'completed' && isInPeriod(finishedAt, week),
    ),
    ...diagnoseWeek(week, { matches, outcomeCounts: current.outcomeCounts }),
  };
};

export const isEmptyWeek = ({ hasActivity, completedMissions }) =>
  !hasActivity && completedMissions.length === 0;
