import { isCounted, isEnded } from '../matches/match';
import { hasUpcomingDate } from '../matches/matchStatus';
import { getPreviousStage, makesAttempt } from './attempts';
import { getWindowPeriod, listWindowAttempts } from './funnel';
import { hasReachedIn } from './hasReachedIn';

const MIN_WITHDRAWN_COUNT = 3;

const getGroupName = ({ outcome, match }, now) => {
  switch (outcome) {
    case 'pending':
      return hasUpcomingDate(match, now) ? 'scheduled' : 'pending';
    case 'lost':
      return isEnded(match) ? 'ended' : 'stale';
    case 'excluded':
      return 'withdrawn';
    default:
      return 'converted';
  }
};

/** Groups the matches whose attempt at `stage` started in the window. `stale` and `ended` are the losses. */
export const groupStageMatches = (matches, { stage, now, windowDays }) => {
  const groups = {
    scheduled: [],
    pending: [],
    stale: [],
    ended: [],
    converted: [],
    withdrawn: [],
  };
  for (const attempt of listWindowAttempts(matches, { now, windowDays })) {
    if (attempt.stage === stage) {
      groups[getGroupName(attempt, now)].push(attempt.match);
    }
  }
  return groups;
};

/**
 * Counts the matches that are in no group of `groupStageMatches`, by cause.
 * `earlier` reached `stage` in the window, from an attempt that started before it.
 */
export const countOmittedMatches = (matches, { stage, now, windowDays }) => {
  const period = getWindowPeriod({ now, windowDays });
  const previousStage = getPreviousStage(stage);
  const hasStarted = match => hasReachedIn(match, previousStage, period);
  const started = matches.filter(hasStarted);
  return {
    spam: started.filter(match => !isCounted(match)).length,
    inbound: started.filter(
      match => isCounted(match) && !makesAttempt(match, stage),
    ).length,
    earlier: matches.filter(
      match =>
        isCounted(match) &&
        hasReachedIn(match, stage, period) &&
        !hasStarted(match),
    ).length,
  };
};

/** True when the user withdrew from several of a stage's attempts, and from over half of them. */
export const isMostlyWithdrawn = groups =>
  groups.withdrawn.length >= MIN_WITHDRAWN_COUNT &&
  groups.withdrawn.length * 2 > Object.values(groups).flat().length;
