import { makesAttempt } from '../domain/funnel/attempts';
import { getEndReason, getStageReached } from '../domain/matches/match';
import { getNextStage } from '../domain/matches/stages';
import { STAGE_LABELS } from './stageText';

const END_REASON_LABELS = {
  no_response: 'No answer',
  declined: 'They said no',
  cancelled: 'Date fell through',
  withdrawn: 'I passed',
  spam: 'Not real',
};

const CONVERSATION_STAGES = ['replied', 'sustained'];

export const getEndReasonLabel = (endReason, stageReached) =>
  endReason === 'no_response' && CONVERSATION_STAGES.includes(stageReached)
    ? 'Fizzled out'
    : END_REASON_LABELS[endReason];

const describeLoss = match => {
  const nextStage = getNextStage(getStageReached(match));
  return makesAttempt(match, nextStage)
    ? `Counts as a loss for ${STAGE_LABELS[nextStage]}.`
    : 'They write first, so this isn’t counted as a loss.';
};

/** Says what ending `match` with `endReason` does to the counts. */
export const describeEndEffect = (match, endReason = getEndReason(match)) => {
  switch (endReason) {
    case 'spam':
      return 'Left out of all your numbers.';
    case 'withdrawn':
      return 'Your choice, so it isn’t a loss. The steps so far still count.';
    case 'declined':
      return getStageReached(match) === 'asked_out'
        ? 'You asked, and that is the part you control. It counts for Asked out, and as a loss for Met up.'
        : `Asking is the part you control. ${describeLoss(match)}`;
    default:
      return describeLoss(match);
  }
};
