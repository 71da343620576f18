import { findMaxBy } from '../common/findMaxBy';
import { getSearchKey } from '../common/text';
import { isCounted } from '../matches/match';
import { getWindowPeriod } from './funnel';
import { hasReachedIn } from './hasReachedIn';

const COUNTED_STAGES = ['matched', 'sustained', 'met_up'];

const MIN_APP_COUNT = 2;

/** Ignores case, accents, spaces, punctuation and emoji, unless the name has nothing else. */
const getAppKey = sourceApp => {
  const key = getSearchKey(sourceApp);
  return key.replace(/[^\p{L}\p{M}\p{N}]/gu, '') || key;
};

const listGroups = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return [...groups.values()];
};

const findCommonestSpelling = matches =>
  findMaxBy(
    listGroups(matches, match => match.sourceApp),
    group => group.length,
  )[0].sourceApp;

/**
 * Returns a `{ sourceApp, counts }` per app, in alphabetical order so that none
 * ranks first, then one with a null `sourceApp` for the matches without an app.
 * `counts` has the steps in the window, under each of `COUNTED_STAGES`.
 * Returns no rows for fewer than two apps.
 */
export const countBySourceApp = (matches, { now, windowDays }) => {
  const period = getWindowPeriod({ now, windowDays });
  const countSteps = (group, stage) =>
    group.filter(match => hasReachedIn(match, stage, period)).length;
  const countedMatches = matches.filter(
    match =>
      isCounted(match) &&
      COUNTED_STAGES.some(stage => hasReachedIn(match, stage, period)),
  );
  const rows = listGroups(
    countedMatches,
    ({ sourceApp }) => sourceApp && getAppKey(sourceApp),
  ).map(group => ({
    sourceApp: findCommonestSpelling(group),
    counts: Object.fromEntries(
      COUNTED_STAGES.map(stage => [stage, countSteps(group, stage)]),
    ),
  }));
  const appRows = rows
    .filter(row => row.sourceApp)
    .sort((a, b) => a.sourceApp.localeCompare(b.sourceApp));
  return appRows.length < MIN_APP_COUNT
    ? []
    : [...appRows, ...rows.filter(row => !row.sourceApp)];
};
