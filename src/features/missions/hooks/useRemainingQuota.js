import { countRemainingQuota } from '../../../domain/missions/missions';
import { useIsPro } from '../../../hooks/useIsPro';
import { useMissionStore, useNow } from '../../../store/storeHooks';

export const useRemainingQuota = () => {
  const now = useNow();
  const isPro = useIsPro();
  return useMissionStore(state =>
    countRemainingQuota(state.missions, { now, isPro }),
  );
};
