import {
  getLatestEvent,
  getScheduledFor,
  getStageReached,
  isClosed,
} from '../matches/match';
import { canExtend, canScheduleDate } from '../matches/matchTransitions';
import { isAtOrAfter } from '../matches/stages';

/** The first action that applies is offered. A date can be set only once Asked out is logged. */
const LOG_ACTIONS_BY_MOVE_TYPE = {
  open: ['opened'],
  deepen: ['extend'],
  follow_up_once: ['extend'],
  wait: ['extend'],
  ask_out: ['asked_out'],
  make_specific: ['asked_out', 'schedule'],
  confirm: ['asked_out', 'schedule'],
  second_date: [],
  stop: ['end'],
  report: ['end'],
  get_help: [],
};

export const MOVE_TYPES = Object.keys(LOG_ACTIONS_BY_MOVE_TYPE);

export const hasEventSinceAnswer = (exchange, match) =>
  getLatestEvent(match).id !== exchange.latestEventId;

/** @returns {'opened' | 'asked_out' | 'schedule' | 'extend' | 'end' | null} */
export const findLogAction = (exchange, match) => {
  if (isClosed(match)) {
    return null;
  }
  const stage = getStageReached(match);
  const isExtendedSinceAnswer =
    hasEventSinceAnswer(exchange, match) &&
    getLatestEvent(match).type === 'extended';
  const applicability = {
    // For an inbound match, `opened` is not the user's step.
    opened: !match.isInbound && !isAtOrAfter(stage, 'opened'),
    asked_out: !isAtOrAfter(stage, 'asked_out'),
    schedule: canScheduleDate(match) && !isExtendedSinceAnswer,
    // An extension would replace a set date.
    extend:
      canExtend(match) &&
      getScheduledFor(match) === null &&
      !isExtendedSinceAnswer,
    end: true,
  };
  return (
    LOG_ACTIONS_BY_MOVE_TYPE[exchange.moveType].find(
      action => applicability[action],
    ) ?? null
  );
};

/** The first paragraph of an answer is the move. */
export const splitCoachAnswer = answer => {
  const [move, ...paragraphs] = answer.trim().split(/\s*\n\s*/);
  return { move, paragraphs };
};
