import { RETEST_WINDOW_DAYS } from '../../../domain/diagnosis/retest';
import { formatFraction } from '../../../text/formatNumbers';
import { CONVERSION_NOUNS } from '../../../text/stageText';

export const describeRetest = retestResult => {
  const counts = formatFraction(retestResult);
  return `Over ${RETEST_WINDOW_DAYS} days it’s ${counts}, so it’s still a leak.`;
};

/** Returns "2 more asks clear it", or null without a `remainingConversionCount`. */
export const describeRemainingConversions = ({
  leakStage,
  remainingConversionCount: count,
}) => {
  if (count === null) {
    return null;
  }
  const noun = CONVERSION_NOUNS[leakStage];
  return count === 1
    ? `1 more ${noun} clears it`
    : `${count} more ${noun}s clear it`;
};

/** Says what the log shows at an estimated leak. A plan's diagnosis has no `realFunnel`. */
export const describeEstimateEvidence = ({ leakStage, realFunnel }) => {
  const result = realFunnel?.[leakStage];
  return result?.eligible > 0
    ? `Your log, at ${formatFraction(result)}, doesn’t confirm it so far.`
    : 'Log real matches to confirm it.';
};
