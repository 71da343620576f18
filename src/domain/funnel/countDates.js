import { getStageReached } from '../matches/match';
import {
  getMatchStatus,
  hasPastDate,
  hasUpcomingDate,
} from '../matches/matchStatus';
import { RECENT_WINDOW_DAYS, listUpdatedMatches } from './funnel';

/** Counts the dates of the last 28 days, whenever their attempts started, the upcoming ones, and the past ones without an outcome. */
export const countDates = (matches, now) => ({
  recent: listUpdatedMatches(matches, {
    now,
    windowDays: RECENT_WINDOW_DAYS,
  }).filter(match => getStageReached(match) === 'met_up').length,
  upcoming: matches.filter(match => hasUpcomingDate(match, now)).length,
  unanswered: matches.filter(
    match =>
      hasPastDate(match, now) && getMatchStatus(match, now) === 'pending',
  ).length,
});
