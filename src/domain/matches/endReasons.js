import { getEndReason, getStageReached } from './match';
import { isAtOrAfter } from './stages';

const AVAILABILITY_RULES = {
  no_response: stage => isAtOrAfter(stage, 'opened'),
  declined: stage => isAtOrAfter(stage, 'replied'),
  cancelled: stage => stage === 'asked_out',
  // At `opened` the next step is the user's only when the match wrote first.
  withdrawn: (stage, isInbound) => stage !== 'opened' || isInbound,
  spam: () => true,
};

const END_REASONS = Object.keys(AVAILABILITY_RULES);

/** Lists the end reasons that are valid at the match's stage. */
export const listEndReasons = match =>
  END_REASONS.filter(reason =>
    AVAILABILITY_RULES[reason](getStageReached(match), match.isInbound),
  );

/** True for a refusal before `asked_out`: it may answer a proposal that was never logged. */
export const isDeclinedBeforeAsking = match =>
  getEndReason(match) === 'declined' && getStageReached(match) !== 'asked_out';

/** The outcome that records the missing `asked_out` step of such a refusal. */
export const DECLINED_PROPOSAL = {
  type: 'ended',
  stage: 'asked_out',
  endReason: 'declined',
};
