import { useServices } from '../../../services/ServicesContext';
import { useSettingsStore } from '../../../store/storeHooks';
import { hasAiConsent } from '../hasAiConsent';

export const useAiConsent = () => {
  const { api, aiProviderName } = useServices();
  const { settings, updateSettings } = useSettingsStore();
  return {
    isAiAvailable: Boolean(api && aiProviderName),
    aiProviderName,
    hasConsent: hasAiConsent(settings, aiProviderName),
    grantConsent: () =>
      updateSettings({ aiConsentProviderName: aiProviderName }),
    withdrawConsent: () => updateSettings({ aiConsentProviderName: null }),
  };
};
