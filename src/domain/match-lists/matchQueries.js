import { makesAttempt } from '../funnel/attempts';
import { RECENT_WINDOW_DAYS } from '../funnel/funnel';
import { getStageReached, getUpdatedAt, isClosed } from '../matches/match';
import { STALE_AFTER_DAYS, getMatchStatus } from '../matches/matchStatus';
import { USER_INITIATED_STAGES, getNextStage } from '../matches/stages';
import { getSearchKey, normalizeLine } from '../common/text';
import { DAY_MS } from '../calendar/time';

/** Among equal times, the match entered last comes first. */
export const sortByLatestUpdate = matches =>
  [...matches].reverse().sort((a, b) => getUpdatedAt(b) - getUpdatedAt(a));

/**
 * Lists matches by status, then by latest update. `status` is a match status or
 * 'all'. `query` is part of a nickname or a whole source app, in any case.
 */
export const searchMatches = (matches, { status, query, now }) => {
  const queryKey = getSearchKey(normalizeLine(query));
  const containsQuery = ({ nickname, sourceApp }) =>
    queryKey === '' ||
    getSearchKey(nickname).includes(queryKey) ||
    getSearchKey(sourceApp ?? '') === queryKey;
  const results = sortByLatestUpdate(matches.filter(containsQuery));
  const statuses = status === 'all' ? ['pending', 'stale', 'closed'] : [status];
  return statuses.flatMap(listedStatus =>
    results.filter(match => getMatchStatus(match, now) === listedStatus),
  );
};

export const countMatchesByStatus = (matches, now) => {
  const counts = { all: matches.length, pending: 0, stale: 0, closed: 0 };
  for (const match of matches) {
    counts[getMatchStatus(match, now)] += 1;
  }
  return counts;
};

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
