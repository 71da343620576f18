import { useState } from 'react';
import {
  buildBatchQueue,
  listOutdatedMatches,
} from '../../../domain/match-lists/batchUpdate';
import { getLastActivityAt } from '../../../domain/matches/inactivity';
import {
  useMatchLogStore,
  useNow,
  useSettingsStore,
} from '../../../store/storeHooks';

const PAGE_SIZE = 20;

/** Returns the matches in the order of `matchIds`, without any that were deleted. */
const selectMatches = (matches, matchIds) => {
  const selection = new Map(matchIds.map(id => [id, null]));
  for (const match of matches) {
    if (selection.has(match.id)) {
      selection.set(match.id, match);
    }
  }
  return [...selection.values()].filter(Boolean);
};

/**
 * Pages through `matchIds`, or without them through the outdated matches. The order
 * is fixed on mount, and no page mixes reviewed matches with unreviewed ones.
 */
export const useBatchQueue = matchIds => {
  const matches = useMatchLogStore(state => state.matches);
  const settings = useSettingsStore(state => state.settings);
  const now = useNow();

  const [queue] = useState(() => {
    const lastActivityAt = getLastActivityAt(matches, settings);
    return buildBatchQueue(
      matchIds
        ? selectMatches(matches, matchIds)
        : listOutdatedMatches(matches, { lastActivityAt, now }),
      { reviewKeys: settings.reviewKeys, now },
    );
  });
  const [visibleCount, setVisibleCount] = useState(
    Math.min(PAGE_SIZE, queue.unreviewedCount),
  );

  const isReviewed = visibleCount >= queue.unreviewedCount;
  const remainingCount =
    (isReviewed ? queue.matchIds.length : queue.unreviewedCount) - visibleCount;
  const pageSize = Math.min(PAGE_SIZE, remainingCount);

  return {
    matches: selectMatches(matches, queue.matchIds.slice(0, visibleCount)),
    nextPage: {
      isReviewed,
      remainingCount,
      size: pageSize,
      show: () => setVisibleCount(visibleCount + pageSize),
    },
  };
};
