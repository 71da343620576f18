import { RECENT_WINDOW_DAYS } from '../../../domain/funnel/funnel';

const MIN_DATE_GAIN = 0.15;
const WEEK_DAYS = 7;
const MONTH_DAYS = 30;
const MONTH_WEEKS = 4;
const MAX_WEEK_COUNT = 8;

/** Returns "a date every 6 weeks" or "2 dates a month". Returns null for a `dateGain` that is null or too small to state. */
export const formatDateGain = dateGain => {
  if (dateGain === null || dateGain < MIN_DATE_GAIN) {
    return null;
  }
  if (Math.round(dateGain) > 1) {
    return `${Math.round(dateGain)} dates a month`;
  }
  const intervalDays = RECENT_WINDOW_DAYS / dateGain;
  const weekCount = Math.round(intervalDays / WEEK_DAYS);
  if (weekCount === MONTH_WEEKS) {
    return 'a date a month';
  }
  return weekCount <= MAX_WEEK_COUNT
    ? `a date every ${weekCount} weeks`
    : `a date every ${Math.round(intervalDays / MONTH_DAYS)} months`;
};
