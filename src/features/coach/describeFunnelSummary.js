import { formatWindow } from '../../text/formatDates';
import { formatFraction, formatMatchCount } from '../../text/formatNumbers';
import { STAGE_LABELS } from '../../text/stageText';

/** Returns the one-line form of the numbers that the coach receives. */
export const describeFunnelSummary = ({
  source,
  windowDays,
  matchedCount,
  leakStage,
  stages,
}) => {
  if (source === 'none') {
    return 'No recent numbers, so it goes by the chat alone';
  }
  const basis =
    source === 'estimate' ? 'your estimate' : formatWindow(windowDays, source);
  const leak = stages.find(({ stage }) => stage === leakStage);
  return leak
    ? `Leak: ${STAGE_LABELS[leakStage]}, ${formatFraction(leak)} · ${basis}`
    : `${formatMatchCount(matchedCount)}, no confirmed leak · ${basis}`;
};
