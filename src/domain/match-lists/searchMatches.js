import { getSearchKey, normalizeLine } from '../common/text';
import { groupIntoSections } from './logSections';

/** The ways in which a match can fit a query, best first. */
const RANKING_RULES = [
  (query, nickname) => nickname === query,
  (query, nickname) => ` ${nickname} `.includes(` ${query} `),
  (query, nickname) => ` ${nickname}`.includes(` ${query}`),
  (query, nickname) => nickname.includes(query),
  (query, _, sourceApp) => sourceApp === query,
];

/**
 * Lists the matches that fit `query`, best fit first, then in the order of the sections.
 * `query` is part of a nickname or a whole source app, in any case.
 */
export const searchMatches = (matches, { query, now }) => {
  const queryKey = getSearchKey(normalizeLine(query));
  const matchesByRank = RANKING_RULES.map(() => []);
  for (const match of matches) {
    const nicknameKey = getSearchKey(match.nickname);
    const sourceAppKey = getSearchKey(match.sourceApp ?? '');
    const rank = RANKING_RULES.findIndex(fitsQuery =>
      fitsQuery(queryKey, nicknameKey, sourceAppKey),
    );
    matchesByRank[rank]?.push(match);
  }
  return matchesByRank
    .flatMap(results => groupIntoSections(results, now))
    .flatMap(section => section.matches);
};
