import { useAnswerAnnouncement } from '../hooks/useAnswerAnnouncement';
import { useCoachSession } from '../hooks/useCoachSession';
import { CoachForm } from './CoachForm';
import { ThreadView } from './ThreadView';

/**
 * One thread: its form until the first answer and while it is edited, otherwise its
 * answers. `header` and `picker` are elements, so a keystroke does not render them.
 */
export const CoachSession = ({ threadStore, match, header, picker }) => {
  const session = useCoachSession(threadStore, match);
  const { exchanges } = session.thread;
  const Content =
    exchanges.length === 0 || session.isEditing ? CoachForm : ThreadView;
  useAnswerAnnouncement(exchanges.at(-1));

  return <Content session={session} header={header} picker={picker} />;
};
