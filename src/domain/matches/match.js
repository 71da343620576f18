import { DAY_MS } from '../calendar/time';

/**
 * @typedef {object} StageEvent
 * @property {string} id
 * @property {'reached' | 'ended'} type
 * @property {string} stage The stage reached, or the stage at which the match ended.
 * @property {number} at
 */

/**
 * A match's stage, status and dates are all derived from its events.
 *
 * @typedef {object} Match
 * @property {string} id
 * @property {string} nickname
 * @property {string | null} sourceApp
 * @property {boolean} isInbound The match writes first.
 * @property {StageEvent[]} events One `reached` event per stage, in stage and
 *   time order, then at most one `ended` event.
 */

export const STALE_AFTER_DAYS = 7;
export const STALE_AFTER_MS = STALE_AFTER_DAYS * DAY_MS;

export const getLatestEvent = match => match.events[match.events.length - 1];

export const getStageReached = match => getLatestEvent(match).stage;

export const getMatchedAt = match => match.events[0].at;

export const getUpdatedAt = match => getLatestEvent(match).at;

export const hasEventSince = (matches, time) =>
  matches.some(match => getUpdatedAt(match) >= time);

/** Returns `upperBound` when no match is earlier. */
export const findEarliestMatchedAt = (matches, upperBound) =>
  matches.reduce(
    (earliest, match) => Math.min(earliest, getMatchedAt(match)),
    upperBound,
  );

export const isEnded = match => getLatestEvent(match).type === 'ended';

/** A closed match can neither advance nor end. */
export const isClosed = match =>
  isEnded(match) || getStageReached(match) === 'met_up';

export const canUndo = match => match.events.length > 1;

/** @returns {'pending' | 'stale' | 'closed'} */
export const getMatchStatus = (match, now) => {
  if (isClosed(match)) {
    return 'closed';
  }
  return now - getUpdatedAt(match) > STALE_AFTER_MS ? 'stale' : 'pending';
};

/** Returns the log as it stood just before `time`. */
export const truncateMatches = (matches, time) =>
  matches
    .filter(match => getMatchedAt(match) < time)
    .map(match => ({
      ...match,
      events: match.events.filter(event => event.at < time),
    }));
