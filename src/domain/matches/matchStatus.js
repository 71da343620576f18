import { DAY_MS, countDaysAgo } from '../calendar/time';
import {
  getLatestEvent,
  getLatestStep,
  getScheduledFor,
  getStageReached,
  isClosed,
} from './match';

export const STALE_AFTER_DAYS = 7;

/** Returns when the attempt that `step` starts times out. `lastEvent` is its last extension, or `step` itself. */
export const computeTimeoutAt = (step, lastEvent) =>
  Math.max(step.at, lastEvent.scheduledFor ?? lastEvent.at) +
  STALE_AFTER_DAYS * DAY_MS;

/** Returns when an open match becomes stale. */
export const getTimeoutAt = match =>
  computeTimeoutAt(getLatestStep(match), getLatestEvent(match));

/** @returns {'pending' | 'stale' | 'closed'} */
export const getMatchStatus = (match, now) => {
  if (isClosed(match)) {
    return 'closed';
  }
  return now > getTimeoutAt(match) ? 'stale' : 'pending';
};

/** True when the day of a set date has passed, and its outcome is not logged. */
export const hasPastDate = (match, now) =>
  getScheduledFor(match) !== null &&
  countDaysAgo(getScheduledFor(match), now) > 0;

/** True when a date is set for today or later. */
export const hasUpcomingDate = (match, now) =>
  getScheduledFor(match) !== null && !hasPastDate(match, now);

/** True when the step after the match's stage is the user's to take. */
export const isUserTurn = match =>
  [match.isInbound ? 'opened' : 'matched', 'replied', 'sustained'].includes(
    getStageReached(match),
  );
