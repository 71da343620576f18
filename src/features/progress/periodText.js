import { format } from 'date-fns/format';
import { formatWeekRange } from '../../text/formatDates';

const AXIS_PATTERNS = { week: 'MMM d', month: 'MMM ’yy', quarter: 'QQQ ’yy' };

export const formatAxisLabel = ({ period, isCurrent }, unit) =>
  isCurrent ? 'So far' : format(period.start, AXIS_PATTERNS[unit]);

export const formatPeriod = ({ period, isCurrent }, { unit, now }) => {
  if (isCurrent) {
    return `This ${unit} so far`;
  }
  if (unit === 'week') {
    return formatWeekRange(period, now);
  }
  return format(period.start, unit === 'month' ? 'MMMM yyyy' : 'QQQ yyyy');
};
