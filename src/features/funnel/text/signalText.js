import {
  P_VALUE_LIMITS,
  getSignalStrength,
} from '../../../domain/funnel/stageResult';
import { STALE_AFTER_DAYS } from '../../../domain/matches/matchStatus';
import {
  formatCount,
  formatPercent,
  roundBelow,
} from '../../../text/formatNumbers';

const SIGNAL_LABELS = {
  strong: 'Strong signal',
  clear: 'Clear signal',
  early: 'Early signal',
};

export const PENDING_EXPLANATION = `Matches still in play count once they move, end or stay quiet for ${STALE_AFTER_DAYS} days.`;

export const getSignalLabel = pValue =>
  SIGNAL_LABELS[getSignalStrength(pValue)];

/** Never rounds `pValue` up into a weaker signal. */
const roundPValue = (pValue, decimalCount) =>
  roundBelow(pValue, {
    limit: P_VALUE_LIMITS[getSignalStrength(pValue)],
    decimalCount,
  });

/** Has no-break spaces, so that it wraps as one word. */
export const formatPValue = pValue => {
  const relation =
    pValue < 0.001 ? ['<', '0.001'] : ['=', roundPValue(pValue, 3).toFixed(3)];
  return ['p', ...relation].join('\u00A0');
};

const explainPValue = ({ pValue, benchmarkRate }) => {
  const count = Math.round(roundPValue(pValue, 2) * 100);
  const frequency =
    count === 0 ? 'less than 1 time' : formatCount(count, 'time');
  const benchmark = formatPercent(benchmarkRate);
  return `If your true rate were ${benchmark}, a run this low would happen ${frequency} in 100.`;
};

export const explainVerdict = result => {
  switch (result.verdict) {
    case 'candidate':
      return `${explainPValue(result)} That is rare enough to count as a leak.`;
    case 'noise':
      return `${explainPValue(result)} That could be luck, so it is noise.`;
    case 'on_track':
      return 'You’re at or above the estimated benchmark.';
    default:
      return PENDING_EXPLANATION;
  }
};
