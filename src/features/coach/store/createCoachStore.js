import { createStore } from 'zustand/vanilla';
import { buildFunnelSummary } from '../../../domain/coach/buildFunnelSummary';
import { hasUserContent } from '../../../domain/coach/thread';
import { createNicknameIndexCache } from './createNicknameIndexCache';
import { createThreadStore } from './createThreadStore';

/** Holds a thread store for each match, and one under null for no match. Nothing here is ever written to storage. */
export const createCoachStore = ({
  api,
  getNow,
  aiRequestDependencies,
  estimateStore,
  matchLogStore,
  snackbarStore,
}) => {
  const threadStores = new Map();
  const nicknameIndexCache = createNicknameIndexCache();

  const findMatch = matchId =>
    matchLogStore.getState().matches.find(({ id }) => id === matchId) ?? null;

  const getNicknameIndex = () =>
    nicknameIndexCache.getIndex(matchLogStore.getState());

  const getFunnelSummary = () =>
    buildFunnelSummary({
      matches: matchLogStore.getState().matches,
      estimate: estimateStore.getState().estimate,
      now: getNow(),
    });

  const deleteThreads = shouldDelete => {
    for (const matchId of [...threadStores.keys()].filter(shouldDelete)) {
      threadStores.get(matchId).getState().resetRequest();
      threadStores.delete(matchId);
    }
  };

  matchLogStore.subscribe(() =>
    deleteThreads(matchId => matchId !== null && !findMatch(matchId)),
  );

  return createStore((_set, get) => ({
    getNicknameIndex: nicknameIndexCache.getIndex,

    getThreadStore(matchId) {
      if (!threadStores.has(matchId)) {
        threadStores.set(
          matchId,
          createThreadStore({
            api,
            getNow,
            aiRequestDependencies,
            snackbarStore,
            getNicknameIndex,
            getFunnelSummary,
            getMatch: () => findMatch(matchId),
          }),
        );
      }
      return threadStores.get(matchId);
    },

    hasThread: matchId =>
      threadStores.has(matchId) &&
      hasUserContent(threadStores.get(matchId).getState().thread),

    hasAnyThread: () => [...threadStores.keys()].some(get().hasThread),

    clearState() {
      deleteThreads(() => true);
      nicknameIndexCache.clearIndex();
    },
  }));
};
