import { BENCHMARK_PERCENTS } from '../funnel/benchmarks';
import { evaluateStage, isCandidate } from '../funnel/stageResult';
import { USER_INITIATED_STAGES } from '../matches/stages';

export const RETEST_WINDOW_DAYS = 90;
const RETEST_SHORTFALL_POINTS = 10;
const MAX_REMAINING_CONVERSION_COUNT = 10;

/** True for a 28-day result that has no outcome, or is well under its benchmark. */
export const needsRetest = ({ stage, observed, eligible }) =>
  eligible === 0 ||
  observed * 100 <=
    eligible * (BENCHMARK_PERCENTS[stage] - RETEST_SHORTFALL_POINTS);

/** True when a stage is a candidate over 28 days, or on its retest over 90. */
export const isFlagged = (recentResult, retestResult) =>
  isCandidate(recentResult) ||
  (needsRetest(recentResult) && isCandidate(retestResult));

const addConversions = ({ stage, observed, eligible }, count) =>
  evaluateStage(stage, {
    observed: observed + count,
    eligible: eligible + count,
  });

/**
 * Returns the fewest conversions after which a flagged stage is not flagged.
 * Returns null above 10, and for a stage that the user does not initiate.
 */
export const countRemainingConversions = (recentResult, retestResult) => {
  if (!USER_INITIATED_STAGES.includes(recentResult.stage)) {
    return null;
  }
  for (let count = 1; count <= MAX_REMAINING_CONVERSION_COUNT; count += 1) {
    if (
      !isFlagged(
        addConversions(recentResult, count),
        addConversions(retestResult, count),
      )
    ) {
      return count;
    }
  }
  return null;
};
