import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ALL_TIME, RECENT_WINDOW_DAYS } from '../domain/funnel/funnel';
import { HOUR_MS, MINUTE_MS, countDaysAgo } from '../domain/calendar/time';

export const formatDate = time => format(time, 'MMM d, yyyy');

export const formatMonthDay = time => format(time, 'MMM d');

/** Returns "Today", "Yesterday", "Tue, Jan 5", or "Dec 30, 2026" in another year. */
export const formatDay = (time, now) => {
  const dayCount = countDaysAgo(time, now);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'Today' : 'Yesterday';
  }
  return isSameYear(time, now) ? format(time, 'EEE, MMM d') : formatDate(time);
};

export const formatDaysAgo = (time, now) => {
  const dayCount = countDaysAgo(time, now);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'today' : 'yesterday';
  }
  return `${dayCount} days ago`;
};

/** Returns "today", "tomorrow", "on Saturday", or "on Sat, Feb 27" from a week ahead. */
export const formatUpcomingDay = (time, now) => {
  const dayCount = differenceInCalendarDays(time, now);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'today' : 'tomorrow';
  }
  return `on ${format(time, dayCount < 7 ? 'EEEE' : 'EEE, MMM d')}`;
};

/** Like `formatDaysAgo`, with minutes or hours for today. */
export const formatAge = (time, now) => {
  if (countDaysAgo(time, now) > 0) {
    return formatDaysAgo(time, now);
  }
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  return ageMs < HOUR_MS
    ? `${Math.floor(ageMs / MINUTE_MS)} min ago`
    : `${Math.floor(ageMs / HOUR_MS)} h ago`;
};

/** Returns "Feb 8 to Feb 14", with the year when that is not the current one. */
export const formatWeekRange = (week, now) => {
  const lastInstant = week.end - 1;
  const formatEnd = isSameYear(lastInstant, now) ? formatMonthDay : formatDate;
  return `${formatMonthDay(week.start)} to ${formatEnd(lastInstant)}`;
};

export const formatWindow = (windowDays, source) => {
  if (windowDays === ALL_TIME) {
    return 'all time';
  }
  if (source === 'estimate') {
    return `${windowDays} days you estimated`;
  }
  return windowDays === RECENT_WINDOW_DAYS
    ? 'last 4 weeks'
    : `last ${windowDays} days`;
};
