import { createStore } from 'zustand/vanilla';
import { createAiRequestSlice } from '../../ai-request/store/createAiRequestSlice';

const EMPTY_DRAFT = { conversation: '', question: '' };

/** Nothing here is ever written to storage. */
export const createCoachStore = dependencies =>
  createStore((set, get) => ({
    ...createAiRequestSlice(dependencies.api?.askCoach, {
      ...dependencies,
      set,
      get,
    }),
    draft: EMPTY_DRAFT,
    /** The match from which the Coach was last opened, or null. */
    matchId: null,

    updateDraft(changes) {
      get().resetRequest();
      set({ draft: { ...get().draft, ...changes } });
    },

    /** Keeps an answer about one match from appearing under another. */
    selectMatch(matchId) {
      if (matchId !== null && matchId !== get().matchId) {
        get().resetRequest();
      }
      set({ matchId });
    },

    startNextQuestion: () => get().updateDraft({ question: '' }),

    clearDraft: () => get().updateDraft(EMPTY_DRAFT),
  }));
