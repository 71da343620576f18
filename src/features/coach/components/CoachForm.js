import { useRef, useState } from 'react';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/FormScreen';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import {
  buildCoachRequest,
  findInvalidField,
} from '../../../domain/coach/coachRequest';
import { useSheet } from '../../../hooks/useSheet';
import { useCoachStore } from '../../../store/storeHooks';
import { AiSubmitFooter } from '../../ai-request/components/AiSubmitFooter';
import { PreviousResultLink } from '../../ai-request/components/PreviousResultLink';
import { describeFunnelSummary } from '../describeFunnelSummary';
import { useRedactor } from '../hooks/useRedactor';
import { listSuggestedQuestions } from '../listSuggestedQuestions';
import { CoachFields } from './CoachFields';
import { QuestionAndAnswer } from './QuestionAndAnswer';
import { RequestPreviewSheet } from './RequestPreviewSheet';

export const CoachForm = ({ diagnosis, nextStage }) => {
  const coach = useCoachStore();
  const inputRefs = { conversation: useRef(null), question: useRef(null) };
  const previewSheet = useSheet();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const redactor = useRedactor();
  const { draft, response, previousResult } = coach;
  const request = buildCoachRequest(draft, { redactor, diagnosis });

  const validateRequest = () => {
    setWasSubmitted(true);
    const invalidField = findInvalidField(request);
    inputRefs[invalidField]?.current.focus();
    return !invalidField;
  };

  const clearForm = () => {
    coach.clearDraftWithUndo();
    setWasSubmitted(false);
  };

  return (
    <FormScreen
      header={
        <StackHeader title="AI Coach">
          {draft.conversation !== '' && (
            <TextLink label="Clear" onPress={clearForm} />
          )}
        </StackHeader>
      }
      footer={
        <>
          {response?.refused && (
            <Notice
              role="alert"
              icon="hand-left-outline"
              title="That answer was a script, so we held it back"
              body="Dateward never writes your messages. Ask about the approach, not the words."
            />
          )}
          <AiSubmitFooter
            slice={coach}
            request={request}
            validateRequest={validateRequest}
            label={response?.refused ? 'Ask again' : 'Get my next move'}
            pendingLabel="Reading your chat…"
            tooLargeHint="Shorten the conversation or your question, then ask again."
          />
        </>
      }
    >
      <Card tone="accent">
        <ListRow
          icon="funnel-outline"
          iconTone="plain"
          title={
            request.funnelSummary.source === 'none'
              ? 'Coaching without numbers'
              : 'Coaching with your numbers'
          }
          caption={describeFunnelSummary(request.funnelSummary)}
          onPress={previewSheet.open}
        />
      </Card>
      {coach.isDraftInherited && (
        <Notice tone="warning" body="This is the chat you entered earlier.">
          <TextLink
            label="Start a new one for this match"
            onPress={clearForm}
          />
        </Notice>
      )}
      {previousResult && (
        <PreviousResultLink resultName="answer">
          <QuestionAndAnswer
            question={previousResult.draft.question}
            answer={previousResult.response.answer}
          />
        </PreviousResultLink>
      )}
      <CoachFields
        inputRefs={inputRefs}
        request={request}
        redactor={redactor}
        suggestedQuestions={listSuggestedQuestions({
          focusStage: diagnosis.focusStage,
          nextStage,
        })}
        wasSubmitted={wasSubmitted}
      />
      <Column>
        <Caption>
          Processed, then discarded. Nicknames are taken out first.
        </Caption>
        <TextLink
          label="See what gets sent"
          icon="shield-checkmark-outline"
          onPress={previewSheet.open}
        />
      </Column>
      <RequestPreviewSheet sheet={previewSheet} request={request} />
    </FormScreen>
  );
};
