import { BENCHMARK_PERCENTS } from '../funnel/benchmarks';
import { computeFunnel, listStageResults } from '../funnel/funnel';
import { findLargestLossStage, findLeakStage } from '../funnel/stageResult';

/**
 * @typedef {object} Diagnosis
 * @property {'real' | 'estimate'} source
 * @property {string | null} leakStage
 * @property {string} focusStage The stage that missions aim at.
 * @property {import('../funnel/funnel').Funnel} funnel Covers the window that named the leak.
 */

export const RETEST_WINDOW_DAYS = 90;
const RETEST_SHORTFALL_POINTS = 10;
const MIN_MATCHED_COUNT = 5;

export const hasFewMatches = funnel => funnel.matchedCount < MIN_MATCHED_COUNT;

const findFallbackFocusStage = funnel =>
  hasFewMatches(funnel)
    ? 'matched'
    : findLargestLossStage(listStageResults(funnel)) ?? 'matched';

const needsRetest = ({ stage, observed, eligible }) =>
  eligible === 0 ||
  observed * 100 <=
    eligible * (BENCHMARK_PERCENTS[stage] - RETEST_SHORTFALL_POINTS);

/** @returns {Diagnosis} */
export const diagnoseFunnel = (funnel, source) => {
  const leakStage = findLeakStage(listStageResults(funnel));
  const focusStage = leakStage ?? findFallbackFocusStage(funnel);
  return { source, leakStage, focusStage, funnel };
};

/**
 * Tests the last 28 days. Without a candidate there, retests over 90 days each
 * stage that has no recent outcome or is well under its benchmark.
 *
 * @returns {Diagnosis}
 */
export const diagnoseMatches = (matches, now) => {
  const recent = diagnoseFunnel(computeFunnel(matches, { now }), 'real');
  if (recent.leakStage) {
    return recent;
  }
  const funnel = computeFunnel(matches, {
    now,
    windowDays: RETEST_WINDOW_DAYS,
  });
  const leakStage = findLeakStage(
    listStageResults(funnel).filter(({ stage }) =>
      needsRetest(recent.funnel[stage]),
    ),
  );
  return leakStage
    ? { source: 'real', leakStage, focusStage: leakStage, funnel }
    : recent;
};

/** Returns the 90-day result of `stage` when the retest named it as the leak, else null. */
export const findRetestResult = ({ leakStage, funnel }, stage) =>
  leakStage === stage && funnel.windowDays === RETEST_WINDOW_DAYS
    ? funnel[stage]
    : null;

/** Returns the leak stage when logged matches show it, and null for an estimate. */
export const getConfirmedLeakStage = ({ source, leakStage }) =>
  source === 'real' ? leakStage : null;
