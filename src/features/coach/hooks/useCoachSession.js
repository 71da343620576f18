import { useMemo } from 'react';
import { useStore } from 'zustand';
import { redactThread } from '../../../domain/coach/coachRequest';
import { refreshStatusLine } from '../../../domain/coach/thread';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import {
  useCoachStore,
  useMatchLogStore,
  useNow,
} from '../../../store/storeHooks';
import { buildStatusLine } from '../buildStatusLine';
import { useFunnelSummary } from './useFunnelSummary';

const useNicknameIndex = () => {
  const matches = useFocusedMatches();
  const formerNicknames = useMatchLogStore(state => state.formerNicknames);
  const getNicknameIndex = useCoachStore(state => state.getNicknameIndex);
  return useMemo(
    () => getNicknameIndex({ matches, formerNicknames }),
    [getNicknameIndex, matches, formerNicknames],
  );
};

/**
 * Returns the state and actions of `threadStore`, with a current status line and
 * the result of `redactThread`. That result is only shown: the store redacts what it sends.
 */
export const useCoachSession = (threadStore, match) => {
  const state = useStore(threadStore);
  const now = useNow();
  const nicknameIndex = useNicknameIndex();
  const funnelSummary = useFunnelSummary();
  const statusLine = buildStatusLine(match, now);
  const thread = refreshStatusLine(state.thread, statusLine);
  return {
    ...state,
    ...redactThread(thread, nicknameIndex),
    funnelSummary,
    match,
    thread,
    setConversation: conversation =>
      state.updateThread({ conversation, statusLine }),
  };
};
