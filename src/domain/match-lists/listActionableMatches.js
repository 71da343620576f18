import { DAY_MS, getEndOfDay } from '../calendar/time';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import {
  getScheduledFor,
  getStageReached,
  getUpdatedAt,
  isClosed,
} from '../matches/match';
import { getMatchStatus, isUserTurn } from '../matches/matchStatus';
import { STAGES } from '../matches/stages';

/** A match that has been idle for longer ranks after every other, whatever its stage. */
const LOW_PRIORITY_AFTER_DAYS = 14;

const isIdleFor = (match, dayCount, now) =>
  now - (getScheduledFor(match) ?? getUpdatedAt(match)) > dayCount * DAY_MS;

export const isActionable = (match, now) => {
  if (isIdleFor(match, RECENT_WINDOW_DAYS, now) || isClosed(match)) {
    return false;
  }
  // A date needs confirming from the day before, and its outcome afterwards.
  if (getScheduledFor(match) !== null) {
    return getScheduledFor(match) <= getEndOfDay(now, 1);
  }
  // The log does not record who wrote last in a short chat that went stale.
  if (getStageReached(match) === 'replied') {
    return getMatchStatus(match, now) === 'pending';
  }
  return isUserTurn(match);
};

/** Lists the matches that need an action by the user, by latest stage, then earliest date, then latest update. */
export const listActionableMatches = (matches, now) => {
  const getRank = match =>
    (isIdleFor(match, LOW_PRIORITY_AFTER_DAYS, now) ? STAGES.length : 0) -
    STAGES.indexOf(getStageReached(match));
  return matches
    .filter(match => isActionable(match, now))
    .sort(
      (a, b) =>
        getRank(a) - getRank(b) ||
        (getScheduledFor(a) ?? 0) - (getScheduledFor(b) ?? 0) ||
        getUpdatedAt(b) - getUpdatedAt(a),
    );
};
