import { listUpdatedMatches } from '../funnel/funnel';
import { sortByLatestUpdate } from '../match-lists/matchQueries';
import { isEnded } from '../matches/match';

const RECENT_MATCH_COUNT = 10;
const RECENT_DAY_COUNT = 90;

/** Lists the selected match, then those that have a thread, then the latest that have not ended. */
export const listThreadMatches = (matches, { selectedId, hasThread, now }) => {
  const recentMatches = sortByLatestUpdate(
    listUpdatedMatches(matches, { now, windowDays: RECENT_DAY_COUNT }).filter(
      match => !isEnded(match),
    ),
  ).slice(0, RECENT_MATCH_COUNT);
  return [
    ...new Set([
      ...matches.filter(({ id }) => id === selectedId),
      ...sortByLatestUpdate(matches.filter(({ id }) => hasThread(id))),
      ...recentMatches,
    ]),
  ];
};
