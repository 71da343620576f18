import { setHours } from 'date-fns/setHours';
import { listPeriods } from '../calendar/periods';
import { getWeek, parseWeekKey, shiftWeek } from '../calendar/weeks';

const DUE_HOUR = 9;

/** A free user can open this many of the newest sitreps. */
export const FREE_SITREP_COUNT = 4;

/** Returns 09:00 local time on the Monday after `week`. */
export const getSitrepDueAt = week => setHours(week.end, DUE_HOUR).getTime();

/** Lists the consecutive weeks whose sitrep is due and not yet stored. */
export const listDueWeeks = ({ onboardedAt, latestWeekKey, now }) =>
  listPeriods({
    from: latestWeekKey ? parseWeekKey(latestWeekKey).end : onboardedAt,
    to: now,
    unit: 'week',
  }).filter(week => getSitrepDueAt(week) <= now);

/** Lists the next `weekCount` weeks whose sitrep is not yet due. */
export const listUpcomingWeeks = ({ onboardedAt, now, weekCount }) => {
  const currentWeek = getWeek(now);
  return listPeriods({
    from: shiftWeek(currentWeek, onboardedAt < currentWeek.start ? -1 : 0)
      .start,
    to: shiftWeek(currentWeek, weekCount).start,
    unit: 'week',
  })
    .filter(week => getSitrepDueAt(week) > now)
    .slice(0, weekCount);
};
