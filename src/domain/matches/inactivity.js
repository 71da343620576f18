import { countDaysAgo } from '../calendar/time';
import { getUpdatedAt } from './match';

export const INACTIVE_AFTER_DAYS = 3;

/**
 * Returns a time on the last day that the user wrote to or reviewed the log. Event times
 * alone would miss a backdated entry, and `settings` alone a restored database.
 */
export const getLastActivityAt = (matches, { lastActivityAt, onboardedAt }) =>
  matches.reduce(
    (latest, match) => Math.max(latest, getUpdatedAt(match)),
    lastActivityAt ?? onboardedAt ?? 0,
  );

export const isInactive = (lastActivityAt, now) =>
  countDaysAgo(lastActivityAt, now) >= INACTIVE_AFTER_DAYS;
