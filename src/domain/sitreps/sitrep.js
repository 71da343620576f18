import { diagnoseMatches } from '../diagnosis/diagnosis';
import { RETEST_WINDOW_DAYS } from '../diagnosis/retest';
import { countPeriodOutcomes } from '../funnel/countPeriods';
import { listMatchesCreatedIn } from '../funnel/funnel';
import { truncateMatches } from '../matches/match';
import { groupByPeriod, isInPeriod, listPeriods } from '../calendar/periods';
import { RATED_STAGES } from '../matches/stages';
import { getWeekKey, shiftWeek } from '../calendar/weeks';

/**
 * @typedef {{ observed: number, eligible: number }} Counts
 * @typedef {{ stage: string, previous: Counts, current: Counts }} StageDelta
 *
 * @typedef {object} Sitrep
 * @property {string} weekKey
 * @property {boolean} hasActivity
 * @property {{ previous: number, current: number }} matchedCounts
 * @property {StageDelta[]} stageDeltas
 * @property {string[]} completedTemplateIds
 * @property {Counts & { stage: string, windowDays: number } | null} leak
 */

/** No event older than this many weeks can affect a sitrep. */
const LOOKBACK_WEEK_COUNT = Math.ceil(RETEST_WINDOW_DAYS / 7);

const pickCounts = ({ observed, eligible }) => ({ observed, eligible });

const summarizeLeak = ({ leakStage, funnel }) =>
  leakStage && {
    stage: leakStage,
    windowDays: funnel.windowDays,
    ...pickCounts(funnel[leakStage]),
  };

/** Computes the sitrep as of the end of `week`. @returns {Sitrep} */
export const computeSitrep = (week, { matches, missions }) => {
  const previousWeek = shiftWeek(week, -1);
  const log = truncateMatches(matches, week.end);
  const [previousCounts, currentCounts] = countPeriodOutcomes(matches, {
    periods: [previousWeek, week],
    now: week.end,
  });
  return {
    weekKey: getWeekKey(week.start),
    hasActivity: matches.some(({ events }) =>
      events.some(event => isInPeriod(event.at, week)),
    ),
    matchedCounts: {
      previous: listMatchesCreatedIn(log, previousWeek).length,
      current: listMatchesCreatedIn(log, week).length,
    },
    stageDeltas: RATED_STAGES.map(stage => ({
      stage,
      previous: pickCounts(previousCounts[stage]),
      current: pickCounts(currentCounts[stage]),
    })),
    completedTemplateIds: missions
      .filter(
        ({ status, finishedAt }) =>
          status === 'completed' && isInPeriod(finishedAt, week),
      )
      .map(mission => mission.templateId),
    leak: summarizeLeak(diagnoseMatches(log, week.end)),
  };
};

/**
 * Computes a sitrep for each of one or more consecutive `weeks`. Each reads only
 * the matches with an event in its lookback, so the cost is linear in history.
 */
export const computeSitreps = (weeks, { matches, missions }) => {
  const indexedWeeks = listPeriods({
    from: shiftWeek(weeks[0], -LOOKBACK_WEEK_COUNT).start,
    to: weeks[weeks.length - 1].start,
    unit: 'week',
  });
  const entriesByWeek = groupByPeriod(
    matches.flatMap(match => match.events.map(({ at }) => ({ match, at }))),
    indexedWeeks,
    entry => entry.at,
  );
  return weeks.map((week, index) => {
    const entries = entriesByWeek
      .slice(index, index + LOOKBACK_WEEK_COUNT + 1)
      .flat();
    const recentMatches = [...new Set(entries.map(entry => entry.match))];
    return computeSitrep(week, { matches: recentMatches, missions });
  });
};
