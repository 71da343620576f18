import { DAY_MS } from '../calendar/time';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { getUpdatedAt } from '../matches/match';
import { getMatchStatus, isUserTurn } from '../matches/matchStatus';

/** Among equal times, the match entered last comes first. */
export const sortByLatestUpdate = matches =>
  [...matches].reverse().sort((a, b) => getUpdatedAt(b) - getUpdatedAt(a));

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

/** True when the next step of an open match is the user's, and its last update is within four weeks. */
export const isStillActionable = (match, now) =>
  isUserTurn(match) && now - getUpdatedAt(match) <= RECENT_WINDOW_DAYS * DAY_MS;
