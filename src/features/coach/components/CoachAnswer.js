import { AppButton } from '../../../components/AppButton';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useCoachStore } from '../../../store/storeHooks';
import { FocusNumbersCard } from './FocusNumbersCard';
import { QuestionAndAnswer } from './QuestionAndAnswer';

export const CoachAnswer = ({ answer, diagnosis }) => {
  const { draft, startNextQuestion, clearDraftWithUndo } = useCoachStore();
  return (
    <Screen
      header={<StackHeader title="AI Coach" />}
      footer={
        <>
          <AppButton
            label="Ask more about this chat"
            variant="tinted"
            onPress={startNextQuestion}
          />
          <AppButton
            label="Start with another chat"
            variant="text"
            onPress={clearDraftWithUndo}
          />
        </>
      }
    >
      <QuestionAndAnswer question={draft.question} answer={answer} />
      <FocusNumbersCard diagnosis={diagnosis} />
    </Screen>
  );
};
