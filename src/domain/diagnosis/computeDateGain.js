import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { RATED_STAGES } from '../matches/stages';

/** The weight of the benchmark in a smoothed rate, in attempts. */
const PRIOR_ATTEMPT_COUNT = 5;

/** Rounding makes gains that are mathematically equal compare equal. */
const DECIMAL_PLACES = 12;

const computeSmoothedRate = ({ observed, eligible, benchmarkRate }) =>
  (observed + PRIOR_ATTEMPT_COUNT * benchmarkRate) /
  (eligible + PRIOR_ATTEMPT_COUNT);

/** Estimates the dates per 28 days that lifting `stage` to its benchmark would add. `funnel.windowDays` must be a number. */
export const computeDateGain = (funnel, stage) => {
  const { expectedLoss, eligible } = funnel[stage];
  const smoothedLoss =
    (Math.max(0, expectedLoss) * eligible) / (eligible + PRIOR_ATTEMPT_COUNT);
  const dateCount = RATED_STAGES.slice(RATED_STAGES.indexOf(stage) + 1).reduce(
    (count, laterStage) => count * computeSmoothedRate(funnel[laterStage]),
    smoothedLoss,
  );
  const gain = (dateCount * RECENT_WINDOW_DAYS) / funnel.windowDays;
  return Number(gain.toFixed(DECIMAL_PLACES));
};
