import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { getEndOfDay } from '../../../domain/calendar/time';
import {
  listOutdatedMatches,
  omitReviewedMatches,
} from '../../../domain/match-lists/batchUpdate';
import {
  getLastActivityAt,
  isInactive,
} from '../../../domain/matches/inactivity';
import { getUpdatedAt } from '../../../domain/matches/match';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import {
  useClockStore,
  useNow,
  useSettingsStore,
} from '../../../store/storeHooks';

/** Returns the last activity as of his return or his last review, so that logging one match keeps the offer. */
const useActivityBeforeVisit = (matches, settings) => {
  const { now, foregroundedAt } = useClockStore();
  const inputs = [foregroundedAt, getEndOfDay(now, 0), settings.reviewKeys];
  const [snapshot, setSnapshot] = useState({ inputs: null });
  if (shallow(snapshot.inputs, inputs)) {
    return snapshot.lastActivityAt;
  }
  const lastActivityAt = getLastActivityAt(matches, settings);
  setSnapshot({ inputs, lastActivityAt });
  return lastActivityAt;
};

/** Lists the matches to ask about after a period without logging. An active user has none. */
export const useOutdatedMatches = () => {
  const matches = useFocusedMatches();
  const now = useNow();
  const settings = useSettingsStore(state => state.settings);
  const lastActivityAt = useActivityBeforeVisit(matches, settings);
  if (!isInactive(lastActivityAt, now)) {
    return [];
  }
  const outdatedMatches = listOutdatedMatches(matches, {
    lastActivityAt,
    now,
  }).filter(match => getUpdatedAt(match) <= lastActivityAt);
  return omitReviewedMatches(outdatedMatches, {
    reviewKeys: settings.reviewKeys,
    now,
  });
};
