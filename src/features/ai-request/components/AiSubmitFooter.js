import { AppButton } from '../../../components/AppButton';
import { useAiSubmission } from '../hooks/useAiSubmission';
import { AiConsentSheet } from './AiConsentSheet';
import { AiRequestStatus } from './AiRequestStatus';

/** The submit button of an AI form, with consent, progress and errors. See `useAiSubmission`. */
export const AiSubmitFooter = ({
  slice,
  request,
  validateRequest,
  label,
  pendingLabel,
  tooLargeHint,
}) => {
  const { consentSheet, sendRequest, submitForm } = useAiSubmission({
    slice,
    request,
    validateRequest,
  });

  // Cancel appears above the button, where the second half of a double tap cannot hit it.
  return (
    <>
      <AiRequestStatus slice={slice} tooLargeHint={tooLargeHint} />
      <AppButton
        label={slice.isPending ? pendingLabel : label}
        isBusy={slice.isPending}
        onPress={submitForm}
      />
      <AiConsentSheet sheet={consentSheet} onGranted={sendRequest} />
    </>
  );
};
