import { findMaxBy } from '../common/findMaxBy';
import { computeRate } from './attempts';
import { BENCHMARK_PERCENTS, getBenchmarkRate } from './benchmarks';
import { computePValue } from './computePValue';

/**
 * @typedef {object} StageResult
 * @property {string} stage
 * @property {number} observed
 * @property {number} eligible
 * @property {number} pendingCount
 * @property {number | null} rate
 * @property {number} benchmarkRate
 * @property {number} pValue
 * @property {number} expectedLoss eligible × (benchmarkRate − rate).
 * @property {'candidate' | 'noise' | 'on_track' | null} verdict Null without an outcome.
 */

const CANDIDATE_P_VALUE = 0.1;

/** The exclusive upper bound of each signal strength's p-value, ascending. */
export const P_VALUE_LIMITS = {
  strong: 0.01,
  clear: 0.05,
  early: CANDIDATE_P_VALUE,
};

const getVerdict = ({ eligible, pValue, expectedLoss }) => {
  if (eligible === 0) {
    return null;
  }
  if (pValue < CANDIDATE_P_VALUE) {
    return 'candidate';
  }
  return expectedLoss > 0 ? 'noise' : 'on_track';
};

/** @returns {StageResult} */
export const evaluateStage = (
  stage,
  { observed, eligible, pendingCount = 0 },
) => {
  const benchmarkRate = getBenchmarkRate(stage);
  const pValue = computePValue({ observed, eligible, benchmarkRate });
  const expectedLoss =
    (eligible * BENCHMARK_PERCENTS[stage] - observed * 100) / 100;
  return {
    stage,
    observed,
    eligible,
    pendingCount,
    rate: computeRate({ observed, eligible }),
    benchmarkRate,
    pValue,
    expectedLoss,
    verdict: getVerdict({ eligible, pValue, expectedLoss }),
  };
};

/** @returns {'strong' | 'clear' | 'early'} */
export const getSignalStrength = pValue => {
  if (pValue < P_VALUE_LIMITS.strong) {
    return 'strong';
  }
  return pValue < P_VALUE_LIMITS.clear ? 'clear' : 'early';
};

export const isCandidate = result => result.verdict === 'candidate';

/** Returns the stage of the candidate with the largest expected loss, or null. A tie goes to the earlier result. */
export const findLeakStage = results =>
  findMaxBy(results.filter(isCandidate), result => result.expectedLoss)
    ?.stage ?? null;
