import { useMemo } from 'react';
import {
  findFirstEntryAt,
  getLatestSitrepWeek,
} from '../../../domain/sitreps/sitrepSchedule';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import {
  useMissionStore,
  useNow,
  useSettingsStore,
  useSitrepStore,
} from '../../../store/storeHooks';

/** Returns `latestWeek`, and the times that decide which weeks up to it have a sitrep. */
export const useSitrepSchedule = () => {
  const matches = useFocusedMatches();
  const missions = useMissionStore(state => state.missions);
  const onboardedAt = useSettingsStore(state => state.settings.onboardedAt);
  const readWeekKeys = useSitrepStore(state => state.readWeekKeys);
  const now = useNow();
  const firstEntryAt = useMemo(
    () => findFirstEntryAt({ matches, missions }),
    [matches, missions],
  );
  return {
    latestWeek: getLatestSitrepWeek({ readWeekKeys, now }),
    onboardedAt,
    firstEntryAt,
    now,
  };
};
