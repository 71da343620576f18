const QUESTIONS_BY_STAGE = {
  matched: ['What’s my best next move?', 'How is this going?'],
  opened: ['What could I open on?', 'Is it too late to write?'],
  replied: ['Why did this get no reply?', 'Was it easy to answer?'],
  sustained: ['Why did it stall?', 'What should I follow up on?'],
  asked_out: ['Is it time to ask?', 'What kind of date fits?'],
  met_up: ['How do I firm up the plan?', 'Is this a soft no?'],
};

/** Lists the questions for the focus stage, and one for the next stage of the match at hand. */
export const listSuggestedQuestions = ({ focusStage, nextStage }) =>
  nextStage && nextStage !== focusStage
    ? [QUESTIONS_BY_STAGE[nextStage][0], ...QUESTIONS_BY_STAGE[focusStage]]
    : QUESTIONS_BY_STAGE[focusStage];
