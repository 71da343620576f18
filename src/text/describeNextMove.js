import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import {
  getScheduledFor,
  getStageReached,
  isClosed,
} from '../domain/matches/match';
import { getMatchStatus } from '../domain/matches/matchStatus';
import { formatDaysAgo } from './formatDates';

/** Keyed by the stage reached, then by the match's status. */
const OUTBOUND_MOVES = {
  matched: {
    pending: 'Open on one profile detail',
    stale: 'Not too late to write first',
  },
  opened: {
    pending: 'Their turn. Give it time',
    stale: 'No answer so far. Leave it with them',
  },
  replied: {
    pending: 'Pick up on what they said',
    stale: 'Gone quiet. If it’s your turn, answer',
  },
  sustained: {
    pending: 'A good chat. Time to ask',
    stale: 'Quiet, but you can still ask',
  },
  asked_out: {
    pending: 'If it’s a yes, pick a day',
    stale: 'No date yet. If it wasn’t a yes, leave it there',
  },
};

const INBOUND_MOVES = {
  ...OUTBOUND_MOVES,
  matched: {
    pending: 'They write first. Nothing to do yet',
    stale: 'They haven’t written. Nothing to do',
  },
  opened: {
    pending: 'They wrote. Answer today',
    stale: 'Not too late to answer them',
  },
};

const describeDateMove = (scheduledFor, now) => {
  const daysAhead = differenceInCalendarDays(scheduledFor, now);
  if (daysAhead < 0) {
    return `Your date was ${formatDaysAgo(scheduledFor, now)}. Did you meet?`;
  }
  if (daysAhead === 0) {
    return 'Your date is today. Enjoy it';
  }
  return daysAhead === 1
    ? 'Your date is tomorrow. Confirm it today'
    : 'Confirm your date the day before';
};

/** Returns one line of guidance, without its full stop. Returns null for a closed match. */
export const describeNextMove = (match, now) => {
  if (isClosed(match)) {
    return null;
  }
  const scheduledFor = getScheduledFor(match);
  if (scheduledFor !== null) {
    return describeDateMove(scheduledFor, now);
  }
  const moves = match.isInbound ? INBOUND_MOVES : OUTBOUND_MOVES;
  return moves[getStageReached(match)][getMatchStatus(match, now)];
};
