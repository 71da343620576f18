import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SplitRow } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { useSheet } from '../../../hooks/useSheet';
import { REQUEST_TIMEOUT_MS } from '../../../services/api/createApiClient';
import { useAiConsent } from '../hooks/useAiConsent';
import { AiConsentSheet } from './AiConsentSheet';

/**
 * Sends `request` through an AI request `slice`, with consent, progress and errors.
 * `validateRequest` returns whether to go ahead, and `tooLargeHint` says what to shorten.
 */
export const AiSubmitFooter = ({
  slice,
  request,
  validateRequest,
  label,
  pendingLabel,
  tooLargeHint,
}) => {
  const navigation = useNavigation();
  const { hasConsent } = useAiConsent();
  const consentSheet = useSheet();
  const { isPending, error, submitRequest, resetRequest } = slice;

  const sendRequest = async () => {
    const failure = await submitRequest(request);
    if (failure?.code === 'not_entitled' && navigation.isFocused()) {
      resetRequest();
      navigation.navigate('Paywall', { reason: 'rejected_token' });
    }
  };

  const submitForm = () => {
    if (!validateRequest()) {
      return;
    }
    Keyboard.dismiss();
    if (hasConsent) {
      sendRequest();
    } else {
      consentSheet.open();
    }
  };

  // Cancel appears above the button, where the second half of a double tap cannot hit it.
  return (
    <>
      <ErrorNotice
        error={error}
        body={error?.code === 'request_too_large' ? tooLargeHint : null}
      />
      {isPending && (
        <SplitRow>
          <Caption>
            This takes up to {REQUEST_TIMEOUT_MS / 1000} seconds.
          </Caption>
          <TextLink label="Cancel" onPress={resetRequest} />
        </SplitRow>
      )}
      <AppButton
        label={isPending ? pendingLabel : label}
        isBusy={isPending}
        onPress={submitForm}
      />
      <AiConsentSheet sheet={consentSheet} onGranted={sendRequest} />
    </>
  );
};
