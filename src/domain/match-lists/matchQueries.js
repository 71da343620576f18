import { makesAttempt } from '../funnel/attempts';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { getStageReached, getUpdatedAt, isClosed } from '../matches/match';
import {
  STALE_AFTER_DAYS,
  getMatchStatus,
  isUserTurn,
} from '../matches/matchStatus';
import { USER_INITIATED_STAGES, getNextStage } from '../matches/stages';
import { DAY_MS } from '../calendar/time';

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

/**
 * Lists the matches whose next step is `stage`. A stale match is listed
 * only when the user initiates that stage.
 */
export const listWaitingMatches = (matches, { stage, now }) => {
  const maxAgeDays = USER_INITIATED_STAGES.includes(stage)
    ? RECENT_WINDOW_DAYS
    : STALE_AFTER_DAYS;
  const isWaiting = match =>
    now - getUpdatedAt(match) <= maxAgeDays * DAY_MS &&
    !isClosed(match) &&
    getNextStage(getStageReached(match)) === stage &&
    makesAttempt(match, stage);
  return sortByLatestUpdate(matches.filter(isWaiting));
};
