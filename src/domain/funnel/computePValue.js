const DECIMAL_PLACES = 10;

/**
 * Returns P(X ≤ observed) for X ~ Binomial(eligible, benchmarkRate).
 *
 * Each term is built in log space, because the first one underflows on a large
 * sample. The sum is rounded, so that a p-value of exactly 0.1 compares equal
 * to that threshold.
 */
export const computePValue = ({ observed, eligible, benchmarkRate }) => {
  const logOdds = Math.log(benchmarkRate / (1 - benchmarkRate));
  let logTerm = eligible * Math.log(1 - benchmarkRate);
  let sum = Math.exp(logTerm);
  for (let count = 1; count <= observed; count += 1) {
    logTerm += Math.log((eligible - count + 1) / count) + logOdds;
    sum += Math.exp(logTerm);
  }
  return Math.min(1, Number(sum.toFixed(DECIMAL_PLACES)));
};
