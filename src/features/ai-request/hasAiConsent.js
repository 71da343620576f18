/** Consent names a provider, so it lapses when the provider changes. */
export const hasAiConsent = (settings, aiProviderName) =>
  Boolean(aiProviderName) && settings.aiConsentProviderName === aiProviderName;
