import { SwitchRow } from '../../../components/SwitchRow';
import { useSheet } from '../../../hooks/useSheet';
import { useSnackbarStore } from '../../../store/storeHooks';
import { AiConsentSheet } from '../../ai-request/components/AiConsentSheet';
import { useAiConsent } from '../../ai-request/hooks/useAiConsent';

/** Renders nothing in a build without an AI service. */
export const AiConsentRow = () => {
  const { isAiAvailable, aiProviderName, hasConsent, withdrawConsent } =
    useAiConsent();
  const showError = useSnackbarStore(state => state.showError);
  const consentSheet = useSheet();
  if (!isAiAvailable) {
    return null;
  }
  return (
    <>
      <SwitchRow
        icon="sparkles-outline"
        title="Allow AI requests"
        caption={
          hasConsent
            ? `Sent to ${aiProviderName} when you ask`
            : 'Nothing is sent until you agree'
        }
        isOn={hasConsent}
        onChange={isOn =>
          isOn ? consentSheet.open() : withdrawConsent().catch(showError)
        }
      />
      <AiConsentSheet sheet={consentSheet} />
    </>
  );
};
