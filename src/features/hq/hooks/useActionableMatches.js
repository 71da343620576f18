import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { getEndOfDay } from '../../../domain/calendar/time';
import { listActionableMatches } from '../../../domain/match-lists/listActionableMatches';
import { useClockStore } from '../../../store/storeHooks';

const MAX_ROW_COUNT = 3;

/**
 * Returns the first actionable matches. They are selected again only when `key`
 * changes, so a tap changes a row's content and never moves another row under it.
 */
export const useActionableMatches = matches => {
  const { now, foregroundedAt } = useClockStore();
  const key = [
    useIsFocused(),
    foregroundedAt,
    getEndOfDay(now, 0),
    matches.length,
  ].join();
  const [selection, setSelection] = useState({ key: null, matchIds: [] });
  if (selection.key === key) {
    return selection.matchIds.map(id =>
      matches.findLast(match => match.id === id),
    );
  }
  const selected = listActionableMatches(matches, now).slice(0, MAX_ROW_COUNT);
  setSelection({ key, matchIds: selected.map(match => match.id) });
  return selected;
};
