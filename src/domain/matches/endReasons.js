import { getStageReached } from './match';
import { isAtOrAfter } from './stages';

const AVAILABILITY_RULES = {
  no_response: stage => isAtOrAfter(stage, 'opened'),
  declined: stage => isAtOrAfter(stage, 'replied'),
  cancelled: stage => stage === 'asked_out',
  // At `opened` the next step is the user's only when the match wrote first.
  withdrawn: (stage, isInbound) => stage !== 'opened' || isInbound,
  spam: () => true,
};

export const END_REASONS = Object.keys(AVAILABILITY_RULES);

/** Lists the end reasons that are valid at the match's stage. */
export const listEndReasons = match =>
  END_REASONS.filter(reason =>
    AVAILABILITY_RULES[reason](getStageReached(match), match.isInbound),
  );
