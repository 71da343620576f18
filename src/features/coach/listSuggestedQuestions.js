import { getStageReached, isEnded } from '../../domain/matches/match';
import { hasPastDate, hasUpcomingDate } from '../../domain/matches/matchStatus';
import { getNextStage } from '../../domain/matches/stages';

const GENERAL_QUESTIONS = ['What’s my best next move?', 'How is this going?'];
const UPCOMING_DATE_QUESTIONS = [
  'Should I confirm?',
  'Do I keep chatting till then?',
];
const PAST_DATE_QUESTIONS = [
  'When should I write?',
  'Do I ask for a second date?',
];
const ENDED_QUESTIONS = ['What can I learn from this?', 'Where did it turn?'];

const QUESTIONS_BY_NEXT_STAGE = {
  opened: ['What could I open on?', 'Is it too late to write?'],
  replied: ['Should I follow up?', 'Why did this get no reply?'],
  sustained: ['How do I keep it going?', 'Why did it stall?'],
  asked_out: ['Is it time to ask?', 'What kind of date fits?'],
  met_up: ['How do I firm up the plan?', 'Is this a soft no?'],
};

const INBOUND_QUESTIONS_BY_NEXT_STAGE = {
  ...QUESTIONS_BY_NEXT_STAGE,
  opened: ['Do I just wait?', 'How long do I give it?'],
  replied: ['What should I pick up on?', 'Is it too late to answer?'],
};

/** The questions fit the match's stage or, without a match, the user's leak. */
export const listSuggestedQuestions = ({ match, funnelSummary, now }) => {
  if (!match) {
    return (
      QUESTIONS_BY_NEXT_STAGE[funnelSummary.leakStage] ?? GENERAL_QUESTIONS
    );
  }
  const nextStage = getNextStage(getStageReached(match));
  if (isEnded(match)) {
    return ENDED_QUESTIONS;
  }
  if (hasUpcomingDate(match, now)) {
    return UPCOMING_DATE_QUESTIONS;
  }
  if (hasPastDate(match, now) || nextStage === null) {
    return PAST_DATE_QUESTIONS;
  }
  return match.isInbound
    ? INBOUND_QUESTIONS_BY_NEXT_STAGE[nextStage]
    : QUESTIONS_BY_NEXT_STAGE[nextStage];
};
