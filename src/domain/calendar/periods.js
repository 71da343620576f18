import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';

/**
 * @typedef {object} Period
 * @property {number} start Inclusive.
 * @property {number} end Exclusive.
 */

const CALENDAR_UNITS = {
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
  quarter: { getStart: startOfQuarter, addUnits: addQuarters },
};

export const isInPeriod = (time, { start, end }) => time >= start && time < end;

/** Returns the local week, month or quarter that contains `time`. */
export const getPeriod = (time, unit) => {
  const { getStart, addUnits } = CALENDAR_UNITS[unit];
  const start = getStart(time);
  return {
    start: start.getTime(),
    end: getStart(addUnits(start, 1)).getTime(),
  };
};

/** Lists the consecutive periods from the one that contains `from` to the one that contains `to`. */
export const listPeriods = ({ from, to, unit }) => {
  const periods = [];
  let period = getPeriod(from, unit);
  while (period.start <= to) {
    periods.push(period);
    period = getPeriod(period.end, unit);
  }
  return periods;
};

/**
 * Returns the index of the one of consecutive `periods` that contains `time`, or -1.
 * It interpolates first, so it takes constant time for periods of similar length.
 */
export const findPeriodIndex = (periods, time) => {
  const { start } = periods[0];
  const { end } = periods[periods.length - 1];
  if (time < start || time >= end) {
    return -1;
  }
  let index = Math.floor((periods.length * (time - start)) / (end - start));
  while (!isInPeriod(time, periods[index])) {
    index += time < periods[index].start ? -1 : 1;
  }
  return index;
};
