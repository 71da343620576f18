import { findLeakCounts } from '../../domain/coach/buildFunnelSummary';
import { formatWindow } from '../../text/formatDates';
import { formatFraction, formatMatchCount } from '../../text/formatNumbers';
import { STAGE_LABELS } from '../../text/stageText';

/** Returns the numbers that the coach receives, as one sentence. */
export const describeFunnelSummary = summary => {
  const { source, windowDays, matchedCount } = summary;
  if (source === 'none') {
    return 'No recent numbers, so the coach goes by the chat alone.';
  }
  const basis =
    source === 'estimate'
      ? 'by your estimate'
      : `in the ${formatWindow(windowDays, source)}`;
  const leak = findLeakCounts(summary);
  return leak
    ? `Leak: ${STAGE_LABELS[leak.stage]}, ${formatFraction(leak)} ${basis}.`
    : `${formatMatchCount(matchedCount)} ${basis}, and no confirmed leak.`;
};
