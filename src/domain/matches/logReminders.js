import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { INACTIVE_AFTER_DAYS } from './inactivity';
import { getScheduledFor } from './match';
import { getMatchStatus, hasUpcomingDate } from './matchStatus';

const EVENING_HOUR = 19;

/** An hour after Monday's sitrep. */
const MORNING_HOUR = 10;

const getLocalTime = (time, { dayCount, hour }) =>
  setHours(startOfDay(addDays(time, dayCount)), hour).getTime();

/** Returns the third evening after `lastActivityAt`, or null when no match awaits an update by then. */
export const findInactivityReminderAt = (matches, lastActivityAt) => {
  const at = getLocalTime(lastActivityAt, {
    dayCount: INACTIVE_AFTER_DAYS,
    hour: EVENING_HOUR,
  });
  const awaitsUpdate = match =>
    getMatchStatus(match, at) === 'pending' && !hasUpcomingDate(match, at);
  return matches.some(awaitsUpdate) ? at : null;
};

/** Lists the morning after each set date, without duplicates. */
export const listDateReminderTimes = matches => {
  const times = matches
    .map(getScheduledFor)
    .filter(scheduledFor => scheduledFor !== null)
    .map(day => getLocalTime(day, { dayCount: 1, hour: MORNING_HOUR }));
  return [...new Set(times)];
};
