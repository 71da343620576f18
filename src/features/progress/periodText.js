import { format } from 'date-fns/format';
import { formatWeekRange } from '../../text/formatDates';

const AXIS_PATTERNS = { week: 'MMM d', month: 'MMM', quarter: 'QQQ' };

export const formatAxisLabel = ({ period, isCurrent }, { unit, hasYear }) => {
  const label = isCurrent
    ? 'So far'
    : format(period.start, AXIS_PATTERNS[unit]);
  return hasYear ? `${label}\n${format(period.start, 'yyyy')}` : label;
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
