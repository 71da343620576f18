import { useIsFocused } from '@react-navigation/native';
import { useSnapshot } from './useSnapshot';

/**
 * Caches the array from `buildItems()`, so that a tap never moves a row. It is rebuilt
 * only on focus, on foreground, at midnight, and when `matchCount` or `filter` changes.
 */
export const useListLayout = (buildItems, { matchCount, filter }) => {
  const isFocused = useIsFocused();
  const buildLayout = previousLayout => {
    const canDefer = !isFocused && matchCount === previousLayout?.matchCount;
    return canDefer ? previousLayout : { matchCount, items: buildItems() };
  };
  return useSnapshot(buildLayout, [matchCount, filter, isFocused]).items;
};
