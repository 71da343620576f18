import { useLayoutEffect } from 'react';
import { useDiagnosis } from '../../../hooks/useDiagnosis';
import { useCoachStore } from '../../../store/storeHooks';
import { AiFeatureGate } from '../../ai-request/components/AiFeatureGate';
import { CoachAnswer } from '../components/CoachAnswer';
import { CoachForm } from '../components/CoachForm';
import { FocusNumbersCard } from '../components/FocusNumbersCard';

const FEATURE = {
  name: 'AI Coach',
  icon: 'chatbubbles-outline',
  headline: 'An angle, never a script',
  summary:
    'One clear next move for the chat in front of you, from a coach that knows where you lose people.',
  points: [
    'Paste a conversation and ask your question.',
    'The coach reads it beside your own numbers, and says what to do and why.',
    'You write the message. Nicknames are taken out first, and we keep nothing.',
  ],
};

export const CoachScreen = ({ route }) => {
  const { matchId = null, nextStage } = route.params ?? {};
  const diagnosis = useDiagnosis();
  const response = useCoachStore(state => state.response);
  const selectMatch = useCoachStore(state => state.selectMatch);

  useLayoutEffect(() => selectMatch(matchId), [matchId, selectMatch]);

  return (
    <AiFeatureGate
      feature={FEATURE}
      preview={<FocusNumbersCard diagnosis={diagnosis} />}
    >
      {response && !response.refused ? (
        <CoachAnswer answer={response.answer} diagnosis={diagnosis} />
      ) : (
        <CoachForm diagnosis={diagnosis} nextStage={nextStage} />
      )}
    </AiFeatureGate>
  );
};
