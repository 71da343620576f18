import { countAttempts, listAttempts } from './attempts';
import { evaluateStage } from './stageResult';
import {
  getEndReason,
  getMatchedAt,
  getUpdatedAt,
  isCounted,
} from '../matches/match';
import { isInPeriod } from '../calendar/periods';
import { RATED_STAGES, mapRatedStages } from '../matches/stages';
import { DAY_MS } from '../calendar/time';

/**
 * `windowDays`, `matchedCount`, and a `StageResult` under each rated stage.
 * A funnel of logged matches also has `inboundCount` and `withdrawnCount`.
 *
 * @typedef {object} Funnel
 */

export const RECENT_WINDOW_DAYS = 28;

/** The `windowDays` value for all time. */
export const ALL_TIME = null;

/** The window has no end, so an event dated after `now` still counts. */
export const getWindowPeriod = ({ now, windowDays }) => ({
  start: windowDays === ALL_TIME ? -Infinity : now - windowDays * DAY_MS,
  end: Infinity,
});

const listMatchesCreatedIn = (matches, period) =>
  matches.filter(
    match => isCounted(match) && isInPeriod(getMatchedAt(match), period),
  );

/** Lists the matches with an event in the window. No other match affects its counts. */
export const listUpdatedMatches = (matches, { now, windowDays }) => {
  const { start } = getWindowPeriod({ now, windowDays });
  return matches.filter(match => getUpdatedAt(match) >= start);
};

/**
 * Lists the attempts that started in the window. By decision time, losses would
 * outlast successes by a week, and a break from dating would produce a leak.
 */
export const listWindowAttempts = (matches, { now, windowDays }) => {
  const { start } = getWindowPeriod({ now, windowDays });
  const updatedMatches = listUpdatedMatches(matches, { now, windowDays });
  return listAttempts(updatedMatches, now).filter(
    attempt => attempt.startedAt >= start,
  );
};

/** @returns {Funnel} */
export const computeFunnel = (
  allMatches,
  { now, windowDays = RECENT_WINDOW_DAYS },
) => {
  const matches = listUpdatedMatches(allMatches, { now, windowDays });
  const newMatches = listMatchesCreatedIn(
    matches,
    getWindowPeriod({ now, windowDays }),
  );
  const counts = countAttempts(
    listWindowAttempts(matches, { now, windowDays }),
  );
  return {
    windowDays,
    matchedCount: newMatches.length,
    inboundCount: newMatches.filter(match => match.isInbound).length,
    withdrawnCount: newMatches.filter(
      match => getEndReason(match) === 'withdrawn',
    ).length,
    ...mapRatedStages(stage => evaluateStage(stage, counts[stage])),
  };
};

export const listStageResults = funnel =>
  RATED_STAGES.map(stage => funnel[stage]);

export const hasFunnelData = funnel =>
  funnel.matchedCount > 0 ||
  listStageResults(funnel).some(({ eligible }) => eligible > 0);

/** True when there are rates, all are 100%, and pending attempts can still lower them. */
export const isAwaitingFirstLoss = funnel => {
  const results = listStageResults(funnel);
  return (
    results.some(({ eligible }) => eligible > 0) &&
    results.every(({ observed, eligible }) => observed === eligible) &&
    results.some(({ pendingCount }) => pendingCount > 0)
  );
};
