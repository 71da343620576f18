import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import {
  QUESTION,
  appendToConversation,
  askCoach,
  askFollowUp,
  askQuestion,
  getConversation,
  getLastRequest,
  queueAnswer,
  renderMatchCoach,
} from './support/coachActions';
import { COACH_MOVE } from './support/createFakeApiServer';
import { runAndSettle } from './support/renderApp';
import { pressButton, selectOption } from './support/userActions';

const FOLLOW_UP = 'What if Saturday is out?';

let device;

const expectFirstAnswer = () =>
  expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();

beforeEach(async () => {
  device = await renderMatchCoach(
    { stage: 'sustained' },
    { matches: [buildMatch({ nickname: 'Maya' })] },
  );
  await appendToConversation('Them: any plans?');
  await askQuestion();
});

test('a follow-up stacks under the first answer', async () => {
  queueAnswer(device, { answer: 'Offer one other day.' });

  await askFollowUp(FOLLOW_UP);

  expectFirstAnswer();
  expect(screen.getByText('Offer one other day.')).toBeOnTheScreen();
});

test('a follow-up carries the conversation and the earlier exchange', async () => {
  await askFollowUp(FOLLOW_UP);

  expect(getLastRequest(device)).toMatchObject({
    conversation: expect.stringContaining('Them: any plans?'),
    question: FOLLOW_UP,
    history: [
      { question: QUESTION, answer: expect.stringContaining(COACH_MOVE) },
    ],
  });
});

test('a blank follow-up is named, and not sent', async () => {
  await askFollowUp(' ');

  expect(screen.getByText('Type a question first.')).toBeOnTheScreen();
  expect(device.server.requests).toHaveLength(1);
});

test('new lines extend the conversation', async () => {
  await pressButton('Add what’s new');
  await appendToConversation('Them: Sunday works');

  await askQuestion();

  expect(getLastRequest(device).conversation).toMatch(
    /Them: any plans\?\nThem: Sunday works$/,
  );
  expect(screen.getAllByText(COACH_MOVE)).toHaveLength(2);
});

test('a follow-up to a conversation over the limit opens the form', async () => {
  await pressButton('Add what’s new');
  await appendToConversation('n'.repeat(4000));
  await pressButton('Return to your answers');

  await askFollowUp(FOLLOW_UP);

  expect(
    screen.getByText('Keep the newest 4,000 characters'),
  ).toBeOnTheScreen();
});

test('he can leave the form without asking', async () => {
  await pressButton('Add what’s new');

  await pressButton('Return to your answers');

  expectFirstAnswer();
});

test.each([
  ['Maya', 'Where it stands: matched, no message yet, last step today.\n'],
  ['No match', ''],
])('%s has a thread of its own', async (option, expectedConversation) => {
  await selectOption(option);

  expect(getConversation()).toBe(expectedConversation);
});

test('another thread’s request has none of this history', async () => {
  await selectOption('Maya');

  await askQuestion();

  expect(getLastRequest(device).history).toEqual([]);
});

test('an answer that arrives while another thread is open goes to its own', async () => {
  const sendResponse = device.server.deferResponse();
  await askFollowUp(FOLLOW_UP);
  await selectOption('Maya');
  await runAndSettle(sendResponse);
  expect(screen.queryByText(COACH_MOVE)).toBeNull();

  await selectOption('Sky');

  expect(screen.getAllByText(COACH_MOVE)).toHaveLength(2);
});

test('the thread survives navigation', async () => {
  await pressButton('Back');

  await pressButton(/Get an angle from the AI Coach/);

  expectFirstAnswer();
});

test.each([
  ['an error', { status: 504 }, 'Try again'],
  ['a refusal', { data: { refused: true } }, 'We held that answer back'],
])('the thread and the follow-up survive %s', async (_, response, message) => {
  device.server.queueResponses(response);

  await askFollowUp(FOLLOW_UP);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expectFirstAnswer();
  expect(screen.getByDisplayValue(FOLLOW_UP)).toBeOnTheScreen();
});

test('the thread survives the Paywall', async () => {
  device.server.queueResponses({ status: 401 }, { status: 401 });
  await askFollowUp(FOLLOW_UP);

  await pressButton('Close');

  expectFirstAnswer();
});

test('Clear leaves only the status line', async () => {
  await pressButton('Clear');

  expect(getConversation()).toBe(
    'Where it stands: a good chat, last step today.\n',
  );
});

test('Undo brings a cleared thread back', async () => {
  await pressButton('Clear');

  await pressButton('Undo');

  expectFirstAnswer();
});

test('deleting the match aborts its thread’s request', async () => {
  device.server.deferResponse();
  await askFollowUp(FOLLOW_UP);
  await pressButton('Back');

  await pressButton('Delete');
  await pressButton('Delete match');

  expect(device.server.requests[1].signal.aborted).toBe(true);
});

test('an edit after Clear removes its Undo', async () => {
  await pressButton('Clear');

  await appendToConversation('Them: a new chat');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('an extended conversation needs no typed question', async () => {
  await pressButton('Add what’s new');
  await appendToConversation('Them: Sunday works');

  await askCoach();

  expect(getLastRequest(device).question).toBe('What now?');
});

test('an empty thread says that Pro ended while another has content', async () => {
  await selectOption('Maya');

  await runAndSettle(device.services.billing.expireSubscription);

  expect(screen.getByText('Your Pro has ended')).toBeOnTheScreen();
});
