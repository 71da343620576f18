import { createStore } from 'zustand/vanilla';
import {
  redactThread,
  truncateConversation,
} from '../../../domain/coach/coachRequest';
import {
  appendExchange,
  createThread,
  recordSpeakers,
  refreshStatusLine,
} from '../../../domain/coach/thread';
import { getLatestEvent } from '../../../domain/matches/match';
import { createAiRequestSlice } from '../../ai-request/store/createAiRequestSlice';
import { buildStatusLine } from '../buildStatusLine';

/** One thread and its request. `getMatch` returns null for the thread without a match. */
export const createThreadStore = ({
  api,
  getNow,
  aiRequestDependencies,
  snackbarStore,
  getNicknameIndex,
  getFunnelSummary,
  getMatch,
}) =>
  createStore((set, get) => {
    const requestSlice = createAiRequestSlice(api?.askCoach, {
      ...aiRequestDependencies,
      set,
      get,
    });
    const getStatusLine = () => buildStatusLine(getMatch(), getNow());
    const getCurrentThread = () =>
      refreshStatusLine(get().thread, getStatusLine());

    let undoMessage = null;

    const replaceThreadWithUndo = (title, nextThread) => {
      const { thread, updateThread } = get();
      updateThread(nextThread);
      undoMessage = { title, onUndo: async () => updateThread(thread) };
      snackbarStore.getState().showMessage(undoMessage);
    };

    /** An undo after a later change would discard that change. */
    const dismissUndo = () => {
      const { message, dismissMessage } = snackbarStore.getState();
      if (message && message === undoMessage) {
        dismissMessage();
      }
    };

    return {
      ...requestSlice,
      thread: createThread(getStatusLine()),
      /** True while a thread that has answers shows its form. */
      isEditing: false,

      setIsEditing: isEditing => set({ isEditing }),

      updateThread(changes) {
        dismissUndo();
        get().resetRequest();
        set({ thread: { ...get().thread, ...changes } });
      },

      /** Replaces the slice's action and takes no request, so unredacted text cannot be sent. */
      async submitRequest() {
        dismissUndo();
        const match = getMatch();
        const thread = getCurrentThread();
        const { buildRequest, speakers } = redactThread(
          thread,
          getNicknameIndex(),
        );
        const request = buildRequest(getFunnelSummary());
        const failure = await requestSlice.submitRequest(request);
        const { response } = get();
        if (response && !response.refused) {
          set({
            thread: appendExchange(
              recordSpeakers(thread, speakers),
              response,
              match && getLatestEvent(match).id,
            ),
            response: null,
            isEditing: false,
          });
        }
        return failure;
      },

      truncateThread: () =>
        replaceThreadWithUndo(
          'Oldest part removed',
          truncateConversation(getCurrentThread(), getNicknameIndex()),
        ),

      clearThread: () =>
        replaceThreadWithUndo(
          'Conversation cleared',
          createThread(getStatusLine()),
        ),
    };
  });
