import { formatCount, formatInteger } from '../../text/formatNumbers';
import { CONVERSION_NOUNS } from '../../text/stageText';

export const describeGoal = ({ stage, targetCount }) =>
  `Goal: ${formatCount(
    targetCount,
    CONVERSION_NOUNS[stage],
  )}, whatever the answer. It fills from your Log.`;

/** Returns "1 of 2 asks logged", or "3 asks logged" above the target. */
export const describeGoalProgress = ({ stage, loggedCount, targetCount }) =>
  loggedCount > targetCount
    ? `${formatCount(loggedCount, CONVERSION_NOUNS[stage])} logged`
    : `${formatInteger(loggedCount)} of ${formatCount(
        targetCount,
        CONVERSION_NOUNS[stage],
      )} logged`;
