import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import { hasUserContent } from '../../../domain/coach/thread';
import { useAnswerAnnouncement } from '../hooks/useAnswerAnnouncement';
import { useCoachSession } from '../hooks/useCoachSession';
import { CoachForm } from './CoachForm';
import { ThreadView } from './ThreadView';

/** One thread: its form until the first answer and while it is edited, otherwise its answers. */
export const CoachSession = ({ threadStore, match, picker }) => {
  const session = useCoachSession(threadStore, match);
  const { thread, isEditing, clearThread } = session;
  const Content =
    thread.exchanges.length === 0 || isEditing ? CoachForm : ThreadView;
  useAnswerAnnouncement(thread.exchanges.at(-1));

  return (
    <Content
      session={session}
      picker={picker}
      header={
        <StackHeader title={match ? `Coach: ${match.nickname}` : 'AI Coach'}>
          {hasUserContent(thread) && (
            <TextLink label="Clear" onPress={clearThread} />
          )}
        </StackHeader>
      }
    />
  );
};
