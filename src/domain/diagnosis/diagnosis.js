import { findMaxBy } from '../common/findMaxBy';
import { computeFunnel, listStageResults } from '../funnel/funnel';
import { findLeakStage } from '../funnel/stageResult';
import { RATED_STAGES } from '../matches/stages';
import { computeDateGain } from './computeDateGain';
import {
  RETEST_WINDOW_DAYS,
  countRemainingConversions,
  needsRetest,
} from './retest';

/**
 * @typedef {object} Diagnosis
 * @property {'real' | 'estimate'} source
 * @property {string | null} leakStage
 * @property {string} focusStage The stage that missions aim at.
 * @property {number | null} dateGain The focus stage's. Null for `matched`.
 * @property {number | null} remainingConversionCount
 * @property {import('../funnel/funnel').Funnel} funnel Covers the window that named the leak.
 * @property {import('../funnel/funnel').Funnel} recentFunnel Equals `funnel`, unless the retest named the leak.
 */

const MIN_MATCHED_COUNT = 5;

export const hasFewMatches = funnel => funnel.matchedCount < MIN_MATCHED_COUNT;

const findFallbackFocusStage = funnel => {
  const shortfalls = listStageResults(funnel).filter(
    result => result.expectedLoss > 0,
  );
  return hasFewMatches(funnel) || shortfalls.length === 0
    ? 'matched'
    : findMaxBy(shortfalls, ({ stage }) => computeDateGain(funnel, stage))
        .stage;
};

/** @returns {Diagnosis} */
export const buildDiagnosis = ({ source, funnel, leakStage }) => {
  const focusStage = leakStage ?? findFallbackFocusStage(funnel);
  return {
    source,
    leakStage,
    focusStage,
    dateGain:
      focusStage === 'matched' ? null : computeDateGain(funnel, focusStage),
    remainingConversionCount: null,
    funnel,
    recentFunnel: funnel,
  };
};

/**
 * Tests the last 28 days. Without a candidate there, retests over 90 days each
 * stage that has no recent outcome or is well under its benchmark.
 *
 * @returns {Diagnosis}
 */
export const diagnoseMatches = (matches, now) => {
  const recentFunnel = computeFunnel(matches, { now });
  const retestStages = RATED_STAGES.filter(stage =>
    needsRetest(recentFunnel[stage]),
  );
  // Without a stage to retest, no result depends on the 90-day counts.
  const retestFunnel =
    retestStages.length > 0
      ? computeFunnel(matches, { now, windowDays: RETEST_WINDOW_DAYS })
      : recentFunnel;
  const retestResults = retestStages.map(stage => retestFunnel[stage]);
  const recentLeakStage = findLeakStage(listStageResults(recentFunnel));
  const leakStage = recentLeakStage ?? findLeakStage(retestResults);
  const funnel = leakStage === recentLeakStage ? recentFunnel : retestFunnel;
  return {
    ...buildDiagnosis({ source: 'real', funnel, leakStage }),
    recentFunnel,
    remainingConversionCount:
      leakStage &&
      countRemainingConversions(
        recentFunnel[leakStage],
        retestFunnel[leakStage],
      ),
  };
};

/** Returns the 90-day result of `stage` when the retest named it as the leak, else null. */
export const findRetestResult = ({ leakStage, funnel }, stage) =>
  leakStage === stage && funnel.windowDays === RETEST_WINDOW_DAYS
    ? funnel[stage]
    : null;

/** Returns the leak stage when logged matches show it, and null for an estimate. */
export const getConfirmedLeakStage = ({ source, leakStage }) =>
  source === 'real' ? leakStage : null;
