import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getPeriod } from './periods';

/** Returns the ISO week, in local time, that contains `time`. */
export const getWeek = time => getPeriod(time, 'week');

export const shiftWeek = (week, weekCount) =>
  getWeek(addWeeks(week.start, weekCount));

/** Returns a key such as `2026-W53`. Keys sort in time order. */
export const getWeekKey = time => format(time, "RRRR-'W'II");

export const parseWeekKey = weekKey => getWeek(parseISO(weekKey));
