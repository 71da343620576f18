const integerFormat = new Intl.NumberFormat('en-US');

export const formatInteger = value => integerFormat.format(value);

/** Rounds `value` to `decimalCount` places. A value under `limit` never rounds up to it. */
export const roundBelow = (value, { limit, decimalCount }) => {
  const scale = 10 ** decimalCount;
  const maxUnits = value < limit ? Math.round(limit * scale) - 1 : Infinity;
  return Math.min(Math.round(value * scale), maxUnits) / scale;
};

/** Only a rate of exactly 0 or 1 reads "0%" or "100%". */
export const formatPercent = rate => {
  const percent = roundBelow(rate * 100, { limit: 100, decimalCount: 0 });
  return `${rate > 0 ? Math.max(1, percent) : percent}%`;
};

/** Like `formatPercent`, with a decimal place for a rate that would round up to its benchmark. */
export const formatRate = ({ rate, benchmarkRate }) =>
  rate < benchmarkRate && formatPercent(rate) === formatPercent(benchmarkRate)
    ? `${roundBelow(rate * 100, {
        limit: benchmarkRate * 100,
        decimalCount: 1,
      })}%`
    : formatPercent(rate);

/** Returns "1 match" or "2 matches". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

export const formatMatchCount = count => formatCount(count, 'match', 'matches');

export const formatFraction = ({ observed, eligible }) =>
  `${formatInteger(observed)} of ${formatInteger(eligible)}`;

export const formatOutcomes = counts =>
  counts.eligible === 0 ? 'no outcome' : formatFraction(counts);
