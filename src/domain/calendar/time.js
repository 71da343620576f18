import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';

// Every instant in the app is a number of epoch milliseconds.
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the same local time of day, `dayCount` calendar days before `time`. */
export const subtractDays = (time, dayCount) =>
  subDays(time, dayCount).getTime();

/** Counts local calendar days. A `time` after `now` gives 0. */
export const countDaysAgo = (time, now) =>
  Math.max(0, differenceInCalendarDays(now, time));
