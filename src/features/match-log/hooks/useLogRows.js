import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { searchMatches } from '../../../domain/matchQueries';
import { useClockStore } from '../../../store/storeHooks';

/**
 * Returns the matches to list. A tap changes a row's content but never which
 * rows are listed or their order: those are chosen again only when `orderKey` changes.
 */
export const useLogRows = (matches, { status, query }) => {
  const { now, foregroundedAt } = useClockStore();
  const isFocused = useIsFocused();
  const orderKey = JSON.stringify([
    status,
    query,
    matches.length,
    isFocused,
    foregroundedAt,
    startOfDay(now),
  ]);

  const [order, setOrder] = useState({ key: null, indexes: [] });
  if (order.key !== orderKey) {
    const indexesByMatch = new Map(
      matches.map((match, index) => [match, index]),
    );
    const results = searchMatches(matches, { status, query, now });
    setOrder({
      key: orderKey,
      indexes: results.map(match => indexesByMatch.get(match)),
    });
  }

  return useMemo(
    () => order.indexes.map(index => matches[index]),
    [order, matches],
  );
};
