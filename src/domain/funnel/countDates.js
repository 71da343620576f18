import { getStageReached } from '../matches/match';
import { hasUpcomingDate } from '../matches/matchStatus';
import { RECENT_WINDOW_DAYS, listUpdatedMatches } from './funnel';

/** Counts the dates of the last 28 days, whenever their attempts started, and the scheduled ones. */
export const countDates = (matches, now) => ({
  recent: listUpdatedMatches(matches, {
    now,
    windowDays: RECENT_WINDOW_DAYS,
  }).filter(match => getStageReached(match) === 'met_up').length,
  upcoming: matches.filter(match => hasUpcomingDate(match, now)).length,
});
