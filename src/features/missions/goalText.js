import { formatCount, formatInteger } from '../../text/formatNumbers';

const GOAL_NOUNS = { opened: 'first message', asked_out: 'ask' };

export const describeGoal = ({ stage, targetCount }) =>
  `Goal: ${formatCount(
    targetCount,
    GOAL_NOUNS[stage],
  )}, whatever the answer. It fills from your Log.`;

/** Returns "1 of 2 asks logged", or "3 asks logged" above the target. */
export const describeGoalProgress = ({ stage, loggedCount, targetCount }) =>
  loggedCount > targetCount
    ? `${formatCount(loggedCount, GOAL_NOUNS[stage])} logged`
    : `${formatInteger(loggedCount)} of ${formatCount(
        targetCount,
        GOAL_NOUNS[stage],
      )} logged`;
