import { screen } from '@testing-library/react-native';
import { buildMatch } from './builders';
import { AI_PROVIDER_NAME } from './createTestDevice';
import { renderApp } from './renderApp';
import { fillField, openMatch, pressButton } from './userActions';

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

export const openMatchCoach = async nickname => {
  await openMatch(nickname);
  await pressButton(/Get an angle from the AI Coach/);
};

/** Renders the app at the thread of Sky, who has the `buildMatch` options in `match`. */
export const renderMatchCoach = async (
  match,
  { matches = [], ...options } = {},
) => {
  const device = await renderApp({
    ...CONSENTING_PRO,
    matches: [...matches, buildMatch({ nickname: 'Sky', ...match })],
    ...options,
  });
  await openMatchCoach('Sky');
  return device;
};

export const askQuestion = async (question = QUESTION) => {
  await fillField('Your question', question);
  await askCoach();
};

export const askFollowUp = async question => {
  await fillField('Your follow-up', question);
  await pressButton('Send');
};

export const getConversation = () =>
  screen.getByLabelText('The conversation').props.value;

export const appendToConversation = text =>
  fillField('The conversation', getConversation() + text);

export const getLastRequest = device => device.server.requests.at(-1).body;

export const queueAnswer = (device, fields) =>
  device.server.queueResponses({
    data: {
      answer: 'Give it a day.',
      moveType: 'wait',
      funnelNote: null,
      ...fields,
    },
  });
