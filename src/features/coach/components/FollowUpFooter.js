import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppIconButton } from '../../../components/AppIconButton';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Layout';
import { TextField } from '../../../components/TextField';
import { TextLink } from '../../../components/TextLink';
import { SIZE, SPACE } from '../../../constants/theme';
import { findInvalidField } from '../../../domain/coach/coachRequest';
import { useColors } from '../../../hooks/useColors';
import { useSheet } from '../../../hooks/useSheet';
import { AiConsentSheet } from '../../ai-request/components/AiConsentSheet';
import { AiRequestStatus } from '../../ai-request/components/AiRequestStatus';
import { useAiSubmission } from '../../ai-request/hooks/useAiSubmission';
import { TOO_LARGE_HINT } from '../answerText';
import { describeFieldViolation } from '../describeFieldViolation';
import { HelplineLink } from './HelplineLink';
import { PrivateItemList } from './PrivateItemList';
import { RefusalNotice } from './RefusalNotice';
import { RequestPreviewSheet } from './RequestPreviewSheet';

export const FollowUpFooter = ({ session }) => {
  const {
    thread,
    redactedFields,
    response,
    questionItems,
    isPending,
    updateThread,
  } = session;
  const colors = useColors();
  const previewSheet = useSheet();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { consentSheet, sendRequest, submitForm } = useAiSubmission({
    slice: session,
    validateRequest: () => {
      const invalidField = findInvalidField(redactedFields);
      setWasSubmitted(Boolean(invalidField));
      // Only the form has the field in which to correct the conversation.
      session.setIsEditing(invalidField === 'conversation');
      return !invalidField;
    },
  });
  const hiddenTexts = questionItems
    .filter(({ key }) => !thread.restoredKeys.includes(key))
    .map(item => item.text);

  return (
    <>
      {response?.refused && <RefusalNotice />}
      {session.error && <HelplineLink />}
      <AiRequestStatus slice={session} tooLargeHint={TOO_LARGE_HINT} />
      {hiddenTexts.length > 0 && !isPending && (
        <TextLink
          label={`Hidden before sending: ${hiddenTexts[0]}${
            hiddenTexts.length > 1 ? ' and more' : ''
          }`}
          icon="chevron-forward"
          onPress={previewSheet.open}
        />
      )}
      <FieldError
        message={describeFieldViolation('question', {
          thread,
          redactedFields,
          wasSubmitted,
        })}
      />
      <Row gap="sm">
        <Column isFlexible>
          <TextField
            label="Your follow-up"
            placeholder="Ask a follow-up"
            enterKeyHint="send"
            readOnly={isPending}
            value={thread.question}
            onChangeText={question => updateThread({ question })}
            onSubmitEditing={submitForm}
          />
        </Column>
        <Column style={styles.sendSlot}>
          {isPending ? (
            <ActivityIndicator
              aria-label="Reading your chat…"
              color={colors.accent}
            />
          ) : (
            <AppIconButton
              icon="arrow-up"
              label="Send"
              variant="primary"
              onPress={submitForm}
            />
          )}
        </Column>
      </Row>
      <AiConsentSheet sheet={consentSheet} onGranted={sendRequest} />
      <RequestPreviewSheet sheet={previewSheet} session={session}>
        <PrivateItemList session={session} />
      </RequestPreviewSheet>
    </>
  );
};

const styles = StyleSheet.create({
  // The top padding matches the space that the field leaves for its label.
  sendSlot: { width: SIZE.touchTarget, paddingTop: SPACE.sm },
});
