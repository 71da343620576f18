import { useState } from 'react';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import {
  buildCoachRequest,
  isValidCoachRequest,
} from '../../../domain/coachRequest';
import { useSheet } from '../../../hooks/useSheet';
import { useCoachStore, useSnackbarStore } from '../../../store/storeHooks';
import { AiSubmitFooter } from '../../ai-request/components/AiSubmitFooter';
import { describeFunnelSummary } from '../describeFunnelSummary';
import { useRedactor } from '../hooks/useRedactor';
import { listSuggestedQuestions } from '../listSuggestedQuestions';
import { CoachFields } from './CoachFields';
import { RequestPreviewSheet } from './RequestPreviewSheet';

export const CoachForm = ({ diagnosis, nextStage }) => {
  const coach = useCoachStore();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const previewSheet = useSheet();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const redactor = useRedactor();
  const { draft, response } = coach;
  const request = buildCoachRequest(draft, { redactor, diagnosis });

  const validateRequest = () => {
    setWasSubmitted(true);
    return isValidCoachRequest(request);
  };

  const clearWithUndo = () => {
    coach.clearDraft();
    setWasSubmitted(false);
    showMessage({
      title: 'Conversation cleared',
      onUndo: async () => coach.updateDraft(draft),
    });
  };

  return (
    <FormScreen
      header={
        <StackHeader title="AI Coach">
          {draft.conversation !== '' && (
            <TextLink label="Clear" onPress={clearWithUndo} />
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
      <CoachFields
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
