import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';

// Every instant in the app is a number of epoch milliseconds.
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the last instant of the local day that is `dayCount` days after that of `time`. */
export const getEndOfDay = (time, dayCount) =>
  endOfDay(addDays(time, dayCount)).getTime();

/**
 * Returns the time to store for a step entered by day. With the end of a past
 * day, the step times out or leaves a window at midnight, never during a day.
 */
export const convertDaysAgo = (daysAgo, now) =>
  daysAgo === 0 ? now : getEndOfDay(now, -daysAgo);

/** Counts local calendar days. A `time` after `now` gives 0. */
export const countDaysAgo = (time, now) =>
  Math.max(0, differenceInCalendarDays(now, time));
