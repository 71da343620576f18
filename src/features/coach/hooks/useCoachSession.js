import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { redactThread } from '../../../domain/coach/coachRequest';
import {
  hasUserContent,
  refreshStatusLine,
} from '../../../domain/coach/thread';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import {
  useCoachStore,
  useMatchLogStore,
  useNow,
} from '../../../store/storeHooks';
import { buildStatusLine } from '../buildStatusLine';
import { useFunnelSummary } from './useFunnelSummary';

/** Indexing a large log is slow, so an empty thread is painted first. */
const useNicknameIndex = thread => {
  const isNeeded = useDeferredValue(true, hasUserContent(thread));
  const matches = useFocusedMatches();
  const formerNicknames = useMatchLogStore(state => state.formerNicknames);
  const getNicknameIndex = useCoachStore(state => state.getNicknameIndex);
  return useMemo(
    () =>
      isNeeded ? getNicknameIndex({ matches, formerNicknames }) : new Map(),
    [isNeeded, getNicknameIndex, matches, formerNicknames],
  );
};

/**
 * Returns the state and actions of `threadStore`, with a current status line and
 * the result of `redactThread`. That result is only shown: the store redacts what it sends.
 */
export const useCoachSession = (threadStore, match) => {
  const state = useStore(threadStore);
  const now = useNow();
  const nicknameIndex = useNicknameIndex(state.thread);
  const funnelSummary = useFunnelSummary();
  const statusLine = buildStatusLine(match, now);
  // A keystroke is painted before the text is redacted again.
  const deferredThread = useDeferredValue(state.thread);
  const redaction = useMemo(
    () =>
      redactThread(
        refreshStatusLine(deferredThread, statusLine),
        nicknameIndex,
      ),
    [deferredThread, statusLine, nicknameIndex],
  );
  return {
    ...state,
    ...redaction,
    funnelSummary,
    match,
    thread: refreshStatusLine(state.thread, statusLine),
    setConversation: conversation =>
      state.updateThread({ conversation, statusLine }),
  };
};
