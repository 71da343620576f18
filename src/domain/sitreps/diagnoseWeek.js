import { DAY_MS } from '../calendar/time';
import { diagnoseMatches } from '../diagnosis/diagnosis';
import {
  RETEST_WINDOW_DAYS,
  isFlagged,
  needsRetest,
} from '../diagnosis/retest';
import { RECENT_WINDOW_DAYS, computeFunnel } from '../funnel/funnel';
import { truncateMatches } from '../matches/match';
import { MIN_OUTCOME_COUNT } from './stageDeltas';

/**
 * @typedef {object} Leak
 * @property {string} stage
 * @property {number} observed
 * @property {number} eligible
 * @property {number} windowDays
 * @property {boolean} isRepeat It was the leak a week earlier too.
 *
 * @typedef {object} FormerLeak
 * @property {string} stage The leak at the start of the week, and not at its end.
 * @property {'fixed' | 'overtaken' | 'expired'} resolution
 * @property {import('../funnel/stageResult').StageResult} recentResult Over the 28 days to the end of the week.
 */

/** Tests `stage` in the log as it was at `now`, with windows that reach back from `windowEnd`. */
const isFlaggedAt = (matches, { stage, now, windowEnd }) => {
  const log = truncateMatches(matches, now);
  const offsetDays = (now - windowEnd) / DAY_MS;
  const evaluateWindow = dayCount =>
    computeFunnel(log, { now, windowDays: dayCount + offsetDays })[stage];
  return isFlagged(
    evaluateWindow(RECENT_WINDOW_DAYS),
    evaluateWindow(RETEST_WINDOW_DAYS),
  );
};

/**
 * A week both adds outcomes and drops old ones from the windows. The leak is
 * `fixed` when its 28-day rate is near its benchmark, or when the week's
 * conversions were sufficient to clear it, or necessary.
 */
const findResolution = (recentResult, { week, matches, outcomeCounts }) => {
  const { stage, eligible } = recentResult;
  const { start, end } = week;
  if (isFlaggedAt(matches, { stage, now: end, windowEnd: end })) {
    return 'overtaken';
  }
  if (eligible >= MIN_OUTCOME_COUNT && !needsRetest(recentResult)) {
    return 'fixed';
  }
  if (outcomeCounts[stage].observed === 0) {
    return 'expired';
  }
  const wereSufficient = !isFlaggedAt(matches, {
    stage,
    now: end,
    windowEnd: start,
  });
  const wereNecessary = isFlaggedAt(matches, {
    stage,
    now: start,
    windowEnd: end,
  });
  return wereSufficient || wereNecessary ? 'fixed' : 'expired';
};

const diagnoseAt = (matches, time) =>
  diagnoseMatches(truncateMatches(matches, time), time);

/**
 * Compares the diagnoses at the start and the end of `week`, whose own counts are `outcomeCounts`.
 *
 * @returns {{ leak: Leak | null, formerLeak: FormerLeak | null }}
 */
export const diagnoseWeek = (week, { matches, outcomeCounts }) => {
  const previousStage = diagnoseAt(matches, week.start).leakStage;
  const { leakStage, funnel, recentFunnel } = diagnoseAt(matches, week.end);
  const formerStage = previousStage === leakStage ? null : previousStage;
  return {
    leak: leakStage && {
      stage: leakStage,
      observed: funnel[leakStage].observed,
      eligible: funnel[leakStage].eligible,
      windowDays: funnel.windowDays,
      isRepeat: leakStage === previousStage,
    },
    formerLeak: formerStage && {
      stage: formerStage,
      recentResult: recentFunnel[formerStage],
      resolution: findResolution(recentFunnel[formerStage], {
        week,
        matches,
        outcomeCounts,
      }),
    },
  };
};
