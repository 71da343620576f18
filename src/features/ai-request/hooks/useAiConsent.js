import { useServices } from '../../../services/ServicesContext';
import { useSettingsStore } from '../../../store/storeHooks';

export const useAiConsent = () => {
  const { api, aiProviderName } = useServices();
  const { settings, updateSettings } = useSettingsStore();
  const isAiAvailable = Boolean(api && aiProviderName);
  return {
    isAiAvailable,
    aiProviderName,
    hasConsent:
      isAiAvailable && settings.aiConsentProviderName === aiProviderName,
    grantConsent: () =>
      updateSettings({ aiConsentProviderName: aiProviderName }),
    withdrawConsent: () => updateSettings({ aiConsentProviderName: null }),
  };
};
