import { useMemo } from 'react';
import { computeSitrep } from '../../../domain/sitreps/sitrep';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useMissionStore } from '../../../store/storeHooks';

export const useSitrep = ({ start, end }) => {
  const matches = useFocusedMatches();
  const missions = useMissionStore(state => state.missions);
  return useMemo(
    () => computeSitrep({ start, end }, { matches, missions }),
    [start, end, matches, missions],
  );
};
