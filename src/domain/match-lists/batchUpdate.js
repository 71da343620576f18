import { DAY_MS } from '../calendar/time';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { getLatestEvent, isClosed } from '../matches/match';
import {
  getMatchStatus,
  getTimeoutAt,
  hasPastDate,
  hasUpcomingDate,
} from '../matches/matchStatus';
import { sortByLatestUpdate } from './matchQueries';

// A match is reviewed while its latest event is in `reviewedEventIds`, so any new event lets the app ask again.

export const omitReviewedMatches = (matches, reviewedEventIds) => {
  const reviewedIds = new Set(reviewedEventIds);
  return matches.filter(match => !reviewedIds.has(getLatestEvent(match).id));
};

/** Adds `reviewedMatches`, and drops each id that is no longer the latest event of one of `matches`. */
export const addReviewedEventIds = (
  reviewedEventIds,
  { matches, reviewedMatches },
) => {
  const listLatestIds = list => list.map(match => getLatestEvent(match).id);
  const ids = new Set([...reviewedEventIds, ...listLatestIds(reviewedMatches)]);
  return listLatestIds(matches).filter(id => ids.has(id));
};

/** An updated match that is pending can still change, so it is not marked as reviewed. */
export const listReviewedMatches = (entries, now) =>
  entries
    .filter(
      ({ match, update }) =>
        !update || getMatchStatus(match, now) !== 'pending',
    )
    .map(entry => entry.match);

/** Lists the open matches that were pending in the four weeks before `lastActivityAt`, except those with an upcoming date. */
export const listOutdatedMatches = (matches, { lastActivityAt, now }) =>
  matches.filter(
    match =>
      !isClosed(match) &&
      getTimeoutAt(match) >= lastActivityAt - RECENT_WINDOW_DAYS * DAY_MS &&
      !hasUpcomingDate(match, now),
  );

/** Orders `matches` for a batch update: past dates first, then by latest update, and the reviewed ones last. */
export const buildBatchQueue = (matches, { reviewedEventIds, now }) => {
  const sorted = sortByLatestUpdate(matches);
  const unreviewed = omitReviewedMatches(sorted, reviewedEventIds);
  const pastDates = unreviewed.filter(match => hasPastDate(match, now));
  const queue = new Set([...pastDates, ...unreviewed, ...sorted]);
  return {
    matchIds: [...queue].map(match => match.id),
    unreviewedCount: unreviewed.length,
  };
};
