import { useRef, useState } from 'react';
import { FormScreen } from '../../../components/FormScreen';
import { TextLink } from '../../../components/TextLink';
import {
  COACH_FIELD_LIMITS,
  findInvalidField,
} from '../../../domain/coach/coachRequest';
import { countCodePoints } from '../../../domain/common/text';
import { AiSubmitFooter } from '../../ai-request/components/AiSubmitFooter';
import { TOO_LARGE_HINT } from '../answerText';
import { describeFieldViolation } from '../describeFieldViolation';
import { ConversationField } from './ConversationField';
import { HelplineLink } from './HelplineLink';
import { QuestionField } from './QuestionField';
import { RedactionCard } from './RedactionCard';
import { RefusalNotice } from './RefusalNotice';

export const CoachForm = ({ session, header, picker }) => {
  const inputRefs = { conversation: useRef(null), question: useRef(null) };
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { thread, redactedFields, response, isPending, setIsEditing } = session;

  const validateRequest = () => {
    const invalidField = findInvalidField(redactedFields);
    setWasSubmitted(Boolean(invalidField));
    inputRefs[invalidField]?.current.focus();
    return !invalidField;
  };

  const getFieldProps = field => ({
    ref: inputRefs[field],
    length: countCodePoints(redactedFields[field]),
    lengthLimit: COACH_FIELD_LIMITS[field],
    errorMessage: describeFieldViolation(field, {
      thread,
      redactedFields,
      wasSubmitted,
    }),
    readOnly: isPending,
    value: thread[field],
  });

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {response?.refused && <RefusalNotice />}
          {session.error && <HelplineLink />}
          <AiSubmitFooter
            slice={session}
            validateRequest={validateRequest}
            label={response?.refused ? 'Ask again' : 'Get my next move'}
            pendingLabel="Reading your chat…"
            tooLargeHint={TOO_LARGE_HINT}
          />
        </>
      }
    >
      {thread.exchanges.length === 0 ? (
        picker
      ) : (
        <TextLink
          label="Return to your answers"
          icon="chatbubbles-outline"
          onPress={() => setIsEditing(false)}
        />
      )}
      <ConversationField session={session} {...getFieldProps('conversation')} />
      <RedactionCard session={session} />
      <QuestionField
        match={session.match}
        hasAnswers={thread.exchanges.length > 0}
        funnelSummary={session.funnelSummary}
        updateThread={session.updateThread}
        {...getFieldProps('question')}
      />
    </FormScreen>
  );
};
