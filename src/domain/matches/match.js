/**
 * @typedef {object} StageEvent
 * @property {string} id
 * @property {'reached' | 'extended' | 'ended'} type
 * @property {string} stage The stage reached, or the stage that the match was at.
 * @property {number} at
 * @property {number | null} scheduledFor The day of the date, on an `extended` event.
 * @property {string | null} endReason Optional, on an `ended` event.
 */

/**
 * A match's stage, status and dates are all derived from its events.
 *
 * @typedef {object} Match
 * @property {string} id
 * @property {string} nickname
 * @property {string | null} sourceApp
 * @property {boolean} isInbound The match writes first.
 * @property {StageEvent[]} events In written order, which is also time order: per
 *   stage one `reached` event and any `extended` events, then at most one `ended` event.
 */

export const getLatestEvent = match => match.events[match.events.length - 1];

/** Returns the `reached` event of the match's current stage. */
export const getLatestStep = match =>
  match.events.findLast(event => event.type === 'reached');

export const getStageReached = match => getLatestEvent(match).stage;

export const getMatchedAt = match => match.events[0].at;

export const getUpdatedAt = match => getLatestEvent(match).at;

export const getEndReason = match => getLatestEvent(match).endReason;

/** Returns null without a set date, and once any later event is recorded. */
export const getScheduledFor = match => getLatestEvent(match).scheduledFor;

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

/** A match ended as `spam` is in no count. */
export const isCounted = match => getEndReason(match) !== 'spam';

export const canUndo = match => match.events.length > 1;

/** An extension or a withdrawal states what was true of its stage all along. */
const isRetroactive = ({ type, endReason }) =>
  type === 'extended' || endReason === 'withdrawn';

/** Returns the counted matches as they were just before `time`, with the retroactive events of that stage. */
export const truncateMatches = (matches, time) =>
  matches
    .filter(match => isCounted(match) && getMatchedAt(match) < time)
    .map(match => {
      const { stage } = match.events.findLast(event => event.at < time);
      const events = match.events.filter(
        event =>
          event.at < time || (event.stage === stage && isRetroactive(event)),
      );
      return { ...match, events };
    });
