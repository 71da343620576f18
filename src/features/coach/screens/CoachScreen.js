import { useStore } from 'zustand';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import { hasUserContent } from '../../../domain/coach/thread';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useCoachStore } from '../../../store/storeHooks';
import { AiFeatureGate } from '../../ai-request/components/AiFeatureGate';
import { CoachExample } from '../components/CoachExample';
import { CoachSession } from '../components/CoachSession';
import { ThreadPicker } from '../components/ThreadPicker';

const FEATURE = {
  name: 'AI Coach',
  icon: 'chatbubbles-outline',
  headline: 'An angle, never a script',
  summary:
    'One clear next move, from a coach that knows where you lose people.',
  points: [
    'Pick a match, paste the chat if you like, and ask.',
    'Follow up as it goes on, and log the next step from the answer.',
    'You write every message. Nicknames and contacts are hidden, and we keep nothing.',
  ],
};

/** Shows the thread of the route's optional `matchId`. */
export const CoachScreen = ({ navigation, route }) => {
  const match = useFocusedMatches().find(
    ({ id }) => id === route.params?.matchId,
  );
  const matchId = match?.id ?? null;
  const { getThreadStore, hasAnyThread } = useCoachStore();
  const threadStore = getThreadStore(matchId);
  const hasDraft = useStore(threadStore, state => hasUserContent(state.thread));
  const clearThread = useStore(threadStore, state => state.clearThread);

  return (
    <AiFeatureGate
      feature={FEATURE}
      preview={<CoachExample />}
      hasDraft={hasAnyThread()}
    >
      <CoachSession
        key={matchId}
        threadStore={threadStore}
        match={match}
        header={
          <StackHeader
            title={match ? `Coach: ${match.nickname}` : FEATURE.name}
          >
            {hasDraft && <TextLink label="Clear" onPress={clearThread} />}
          </StackHeader>
        }
        picker={
          <ThreadPicker
            matchId={matchId}
            onChange={id => navigation.setParams({ matchId: id })}
          />
        }
      />
    </AiFeatureGate>
  );
};
