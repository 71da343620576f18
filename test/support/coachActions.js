import { AI_PROVIDER_NAME } from './createTestDevice';
import { renderApp } from './renderApp';
import { fillField, pressButton } from './userActions';

export const CONVERSATION =
  'Me: how was the pottery class?\nHer: great! Any weekend plans?';
export const QUESTION = 'Is it too soon?';

/** The `renderApp` options of a Pro user who has consented to AI requests. */
export const CONSENTING_PRO = {
  isPro: true,
  settings: { aiConsentProviderName: AI_PROVIDER_NAME },
};

/** Renders the app at the Coach's form, filled in and ready to send. */
export const renderCoachForm = async ({
  conversation = CONVERSATION,
  ...options
} = {}) => {
  const device = await renderApp({ ...CONSENTING_PRO, ...options });
  await pressButton('AI Coach');
  await fillField('The conversation', conversation);
  await fillField('Your question', QUESTION);
  return device;
};

export const askCoach = () => pressButton('Get my next move');
