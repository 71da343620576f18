import { hasVisibleText } from '../../domain/common/text';
import { groupIntoSections } from '../../domain/match-lists/logSections';
import { filterByStatus } from '../../domain/match-lists/matchQueries';
import { searchMatches } from '../../domain/match-lists/searchMatches';

/** `addedMatchIds` are listed first, so that a match entered with an old day is in view too. */
const listSections = (matches, { status, query, addedMatchIds }, now) => {
  const listed = filterByStatus(matches, status, now);
  if (hasVisibleText(query)) {
    return [
      { name: 'results', matches: searchMatches(listed, { query, now }) },
    ];
  }
  const isAdded = match => addedMatchIds.includes(match.id);
  return [
    { name: 'added', matches: listed.filter(isAdded).reverse() },
    ...groupIntoSections(
      listed.filter(match => !isAdded(match)),
      now,
    ),
  ];
};

/**
 * Flattens the Log into headers, `{ key, sectionName, matchCount }`, and rows,
 * `{ key, sectionName, matchIndex }`. An index stays valid until a match is added or deleted.
 */
export const buildLogItems = (matches, filter, now) => {
  const indexesByMatch = new Map(matches.map((match, index) => [match, index]));
  return listSections(matches, filter, now)
    .filter(section => section.matches.length > 0)
    .flatMap(({ name: sectionName, matches: sectionMatches }) => [
      { key: sectionName, sectionName, matchCount: sectionMatches.length },
      ...sectionMatches.map(match => ({
        key: match.id,
        sectionName,
        matchIndex: indexesByMatch.get(match),
      })),
    ]);
};
