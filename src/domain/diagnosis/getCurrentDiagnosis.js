import { getFinalStatus, isExpired, isFinalStatus } from '../estimate/estimate';
import { countDates } from '../funnel/countDates';
import { diagnoseCounts } from './diagnoseCounts';
import { diagnoseMatches } from './diagnosis';

const resolveEstimateStatus = (estimate, { realLeakStage, matches, now }) => {
  if (isFinalStatus(estimate.status)) {
    return estimate.status;
  }
  if (isExpired(estimate, { matches, now })) {
    return 'expired';
  }
  if (!realLeakStage) {
    return 'open';
  }
  return getFinalStatus(
    diagnoseCounts(estimate.counts).leakStage,
    realLeakStage,
  );
};

/**
 * Returns the diagnosis that the app shows: the estimate's while that is open,
 * otherwise the log's. `estimateStatus` is null without an estimate.
 * `realFunnel` (of 28 days) and `dateCounts` are always the log's.
 */
export const getCurrentDiagnosis = ({ matches, estimate, now }) => {
  const real = diagnoseMatches(matches, now);
  const estimateStatus =
    estimate &&
    resolveEstimateStatus(estimate, {
      realLeakStage: real.leakStage,
      matches,
      now,
    });
  const diagnosis =
    estimateStatus === 'open' ? diagnoseCounts(estimate.counts) : real;
  return {
    ...diagnosis,
    estimateStatus,
    realFunnel: real.recentFunnel,
    dateCounts: countDates(matches, now),
  };
};
