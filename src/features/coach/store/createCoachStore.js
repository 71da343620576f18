import { createStore } from 'zustand/vanilla';
import { createAiRequestSlice } from '../../ai-request/store/createAiRequestSlice';

const EMPTY_DRAFT = { conversation: '', question: '' };

/** Nothing here is ever written to storage. */
export const createCoachStore = ({
  api,
  aiRequestDependencies,
  snackbarStore,
}) =>
  createStore((set, get) => ({
    ...createAiRequestSlice(api?.askCoach, {
      ...aiRequestDependencies,
      set,
      get,
    }),
    draft: EMPTY_DRAFT,
    /** The match from which the Coach was last opened, or null. */
    matchId: null,
    /** True while a match shows a conversation that was entered elsewhere. */
    isDraftInherited: false,

    updateDraft(changes) {
      get().resetRequest();
      set({ draft: { ...get().draft, ...changes }, isDraftInherited: false });
    },

    /** Keeps an answer about one match from appearing under another. */
    selectMatch(matchId) {
      if (matchId !== null && matchId !== get().matchId) {
        get().resetRequest();
        set({
          isDraftInherited: get().draft.conversation !== '',
          previousResult: null,
        });
      }
      set({ matchId });
    },

    startNextQuestion() {
      get().archiveResponse();
      get().updateDraft({ question: '' });
    },

    clearState() {
      get().updateDraft(EMPTY_DRAFT);
      set({ previousResult: null });
    },

    clearDraftWithUndo() {
      const { draft, response, previousResult } = get();
      get().clearState();
      snackbarStore.getState().showMessage({
        title: 'Conversation cleared',
        onUndo: async () => {
          get().updateDraft(draft);
          set({ response, previousResult });
        },
      });
    },
  }));
