const integerFormat = new Intl.NumberFormat('en-US');

export const formatInteger = value => integerFormat.format(value);

export const formatPercent = rate => `${Math.round(rate * 100)}%`;

/** Returns "1 match" or "2 matches". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

export const formatMatchCount = count => formatCount(count, 'match', 'matches');

export const formatFraction = ({ observed, eligible }) =>
  `${formatInteger(observed)} of ${formatInteger(eligible)}`;

export const formatOutcomes = counts =>
  counts.eligible === 0 ? 'no outcome' : formatFraction(counts);

export const formatPValue = pValue =>
  pValue < 0.001 ? 'p < 0.001' : `p = ${pValue.toFixed(3)}`;
