import { useMatchLogStore } from '../../../store/storeHooks';

/** Returns undefined for a deleted match. The search starts at the newest, which are used most. */
export const useMatch = matchId =>
  useMatchLogStore(state => state.matches.findLast(({ id }) => id === matchId));
