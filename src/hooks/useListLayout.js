import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { getEndOfDay } from '../domain/calendar/time';
import { useClockStore } from '../store/storeHooks';

/**
 * Caches the array from `buildItems()`, so that a tap never moves a row. It is rebuilt
 * only on focus, on foreground, at midnight, and when `matchCount` or `filter` changes.
 */
export const useListLayout = (buildItems, { matchCount, filter }) => {
  const { now, foregroundedAt } = useClockStore();
  const isFocused = useIsFocused();
  const inputs = {
    matchCount,
    filter,
    foregroundedAt,
    isFocused,
    dayEnd: getEndOfDay(now, 0),
  };
  const [layout, setLayout] = useState({ inputs: null, items: [] });
  if (shallow(layout.inputs, inputs)) {
    return layout.items;
  }
  const canDefer = !isFocused && matchCount === layout.inputs?.matchCount;
  const items = canDefer ? layout.items : buildItems();
  setLayout({ inputs, items });
  return items;
};
