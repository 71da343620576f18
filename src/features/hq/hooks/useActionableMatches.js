import { listActionableMatches } from '../../../domain/match-lists/listActionableMatches';
import { useListLayout } from '../../../hooks/useListLayout';
import { useNow } from '../../../store/storeHooks';

const MAX_ROW_COUNT = 3;

/** Returns the first actionable matches. A tap changes their content, and not the selection. */
export const useActionableMatches = matches => {
  const now = useNow();
  const matchIds = useListLayout(
    () =>
      listActionableMatches(matches, now)
        .slice(0, MAX_ROW_COUNT)
        .map(match => match.id),
    { matchCount: matches.length },
  );
  return matchIds.map(id => matches.findLast(match => match.id === id));
};
