import { useMemo } from 'react';
import { buildSelectionContext } from '../../../domain/missions/buildSelectionContext';
import { selectNextTemplate } from '../../../domain/missions/missionSelection';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useMissionStore, useNow } from '../../../store/storeHooks';

/** Returns the template to start next at `stage`. */
export const useNextTemplate = stage => {
  const matches = useFocusedMatches();
  const missions = useMissionStore(state => state.missions);
  const now = useNow();
  return useMemo(
    () =>
      selectNextTemplate(
        stage,
        missions,
        buildSelectionContext(matches, { stage, now }),
      ),
    [stage, missions, matches, now],
  );
};
