import { hasUpcomingDate } from '../matches/matchStatus';
import { RECENT_WINDOW_DAYS, getWindowPeriod } from './funnel';
import { hasReachedIn } from './hasReachedIn';

/** Counts the dates of the last 28 days, whenever their attempts started, and the scheduled ones. */
export const countDates = (matches, now) => {
  const period = getWindowPeriod({ now, windowDays: RECENT_WINDOW_DAYS });
  return {
    recent: matches.filter(match => hasReachedIn(match, 'met_up', period))
      .length,
    upcoming: matches.filter(match => hasUpcomingDate(match, now)).length,
  };
};
