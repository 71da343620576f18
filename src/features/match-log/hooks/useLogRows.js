import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { searchMatches } from '../../../domain/match-lists/matchQueries';
import { useClockStore } from '../../../store/storeHooks';

/**
 * Returns the matches to list. A tap changes a row's content, but never which
 * rows are listed or their order: the search runs again only when `inputs` change.
 */
export const useLogRows = (matches, { status, query }) => {
  const { now, foregroundedAt } = useClockStore();
  const inputs = {
    status,
    query,
    foregroundedAt,
    matchCount: matches.length,
    isFocused: useIsFocused(),
    dayStart: startOfDay(now).getTime(),
  };

  const [search, setSearch] = useState({ inputs: null, matchIds: [] });
  if (!shallow(search.inputs, inputs)) {
    const results = searchMatches(matches, { status, query, now });
    setSearch({ inputs, matchIds: results.map(match => match.id) });
  }

  return useMemo(() => {
    const matchesById = new Map(matches.map(match => [match.id, match]));
    return search.matchIds.map(matchId => matchesById.get(matchId));
  }, [search, matches]);
};
