import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { formatWeekRange } from '../../text/formatDates';

const AXIS_PATTERNS = { week: 'MMM d', month: 'MMM', quarter: 'QQQ' };

/** A period of an earlier year has that year on a second line. */
export const formatAxisLabel = ({ period, isCurrent }, { unit, now }) => {
  if (isCurrent) {
    return 'So far';
  }
  const label = format(period.start, AXIS_PATTERNS[unit]);
  return isSameYear(period.start, now)
    ? label
    : `${label}\n${format(period.start, 'yyyy')}`;
};

export const formatPeriod = ({ period, isCurrent }, { unit, now }) => {
  if (isCurrent) {
    return `This ${unit} so far`;
  }
  if (unit === 'week') {
    return formatWeekRange(period, now);
  }
  return format(period.start, unit === 'month' ? 'MMMM yyyy' : 'QQQ yyyy');
};
