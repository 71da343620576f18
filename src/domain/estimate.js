import { diagnoseFunnel, diagnoseMatches } from './diagnosis';
import { evaluateStage } from './leakTest';
import { STAGES, mapRatedStages } from './stages';
import { DAY_MS } from './time';

/**
 * @typedef {'open' | 'confirmed' | 'replaced' | 'expired'} EstimateStatus
 *
 * @typedef {object} Estimate
 * @property {string} id
 * @property {number[]} counts One per stage.
 * @property {number} createdAt
 * @property {EstimateStatus} status The stored status, which is final unless 'open'.
 * @property {EstimateStatus} acknowledgedStatus The last status explained to the user.
 */

const MAX_ESTIMATE_COUNT = 999;
export const ESTIMATE_WINDOW_DAYS = 30;
export const ESTIMATE_LIFETIME_DAYS = 30;

/** From this many recent matches, the log says more than rough counts would. */
const SUFFICIENT_MATCH_COUNT = 10;

export const needsEstimate = ({ source, leakStage, funnel }) =>
  source === 'real' &&
  !leakStage &&
  funnel.matchedCount < SUFFICIENT_MATCH_COUNT;

export const getMaxCount = (counts, index) =>
  index === 0 ? MAX_ESTIMATE_COUNT : counts[index - 1];

/** Caps each count at the one before it. */
export const capCounts = counts =>
  counts.map((_, index) =>
    Math.min(MAX_ESTIMATE_COUNT, ...counts.slice(0, index + 1)),
  );

export const diagnoseCounts = counts => {
  const evaluateCounts = stage => {
    const index = STAGES.indexOf(stage);
    return evaluateStage(stage, {
      observed: counts[index],
      eligible: counts[index - 1],
    });
  };
  const funnel = {
    windowDays: ESTIMATE_WINDOW_DAYS,
    matchedCount: counts[0],
    ...mapRatedStages(evaluateCounts),
  };
  return diagnoseFunnel(funnel, 'estimate');
};

const resolveEstimateStatus = (estimate, { realLeakStage, now }) => {
  if (estimate.status !== 'open') {
    return estimate.status;
  }
  if (realLeakStage) {
    const { leakStage } = diagnoseCounts(estimate.counts);
    return realLeakStage === leakStage ? 'confirmed' : 'replaced';
  }
  const isExpired = now - estimate.createdAt >= ESTIMATE_LIFETIME_DAYS * DAY_MS;
  return isExpired ? 'expired' : 'open';
};

/**
 * Returns the diagnosis that the app shows: the estimate's while that is open,
 * otherwise the log's. `estimateStatus` is null without an estimate, and
 * `realFunnel` is always the log's.
 */
export const getCurrentDiagnosis = ({ matches, estimate, now }) => {
  const real = diagnoseMatches(matches, now);
  const estimateStatus =
    estimate &&
    resolveEstimateStatus(estimate, { realLeakStage: real.leakStage, now });
  const diagnosis =
    estimateStatus === 'open' ? diagnoseCounts(estimate.counts) : real;
  return { ...diagnosis, estimateStatus, realFunnel: real.funnel };
};
