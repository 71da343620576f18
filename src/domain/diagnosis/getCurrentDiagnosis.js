import { DAY_MS } from '../calendar/time';
import { ESTIMATE_LIFETIME_DAYS } from '../estimate/estimate';
import { diagnoseCounts } from './diagnoseCounts';
import { diagnoseMatches } from './diagnosis';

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
