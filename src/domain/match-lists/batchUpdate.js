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

/** A review holds until the match has a new event, or times out and becomes a loss. */
export const getReviewKey = (match, now) =>
  `${getLatestEvent(match).id}:${getMatchStatus(match, now)}`;

export const omitReviewedMatches = (matches, { reviewKeys, now }) => {
  const keys = new Set(reviewKeys);
  return matches.filter(match => !keys.has(getReviewKey(match, now)));
};

/** Adds the keys of `reviewedMatches`, and drops each key that no longer belongs to one of `matches`. */
export const addReviewKeys = (
  reviewKeys,
  { matches, reviewedMatches, now },
) => {
  const listKeys = list => list.map(match => getReviewKey(match, now));
  const keys = new Set([...reviewKeys, ...listKeys(reviewedMatches)]);
  return listKeys(matches).filter(key => keys.has(key));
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
export const buildBatchQueue = (matches, { reviewKeys, now }) => {
  const sorted = sortByLatestUpdate(matches);
  const unreviewed = omitReviewedMatches(sorted, { reviewKeys, now });
  const pastDates = unreviewed.filter(match => hasPastDate(match, now));
  const queue = new Set([...pastDates, ...unreviewed, ...sorted]);
  return {
    matchIds: [...queue].map(match => match.id),
    unreviewedCount: unreviewed.length,
  };
};
