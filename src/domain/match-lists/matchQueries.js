import { getScheduledFor, getUpdatedAt } from '../matches/match';
import { getMatchStatus } from '../matches/matchStatus';

/** Among equal times, the match entered last comes first. */
export const sortByLatestUpdate = matches =>
  [...matches].reverse().sort((a, b) => getUpdatedAt(b) - getUpdatedAt(a));

export const sortByScheduledDate = matches =>
  [...matches].sort((a, b) => getScheduledFor(a) - getScheduledFor(b));

/** `status` is a match status or 'all'. */
export const filterByStatus = (matches, status, now) =>
  status === 'all'
    ? matches
    : matches.filter(match => getMatchStatus(match, now) === status);

export const countMatchesByStatus = (matches, now) => {
  const counts = { all: matches.length, pending: 0, stale: 0, closed: 0 };
  for (const match of matches) {
    counts[getMatchStatus(match, now)] += 1;
  }
  return counts;
};
