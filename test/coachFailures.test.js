import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  CONVERSATION,
  QUESTION,
  askCoach,
  renderCoachForm,
} from './support/coachActions';
import { COACH_MOVE } from './support/createFakeApiServer';
import { advanceTime, runAndSettle } from './support/renderApp';
import { fillField, getButton, pressButton } from './support/userActions';

const expectInputKept = () => {
  expect(screen.getByLabelText('The conversation')).toHaveProp(
    'value',
    CONVERSATION,
  );
  expect(screen.getByLabelText('Your question')).toHaveProp('value', QUESTION);
};

let server;

beforeEach(async () => {
  ({ server } = await renderCoachForm());
});

describe.each([
  ['a proxy’s 500', { status: 500, isOutsideContract: true }, 'Try again'],
  ['a 504', { status: 504 }, 'Try again'],
  [
    'a captive portal’s HTML',
    { data: '<html>Sign in</html>', isOutsideContract: true },
    'Try again',
  ],
  ['an empty object', { data: {}, isOutsideContract: true }, 'Try again'],
  ['a null body', { data: null, isOutsideContract: true }, 'Try again'],
  [
    'a 429',
    { status: 429, headers: { 'retry-after': '1450' } },
    'Come back in 25 minutes.',
  ],
  ['a 400', { status: 400 }, 'We couldn’t read that'],
  ['a 413', { status: 413 }, /Shorten the conversation or your question/],
  ['a refusal', { data: { refused: true } }, /We held that answer back/],
])('%s', (_, response, expectedText) => {
  beforeEach(async () => {
    server.queueResponses(response);
    await askCoach();
  });

  test('is explained', () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps his input', expectInputKept);
});

test.each([
  ['an answer', {}, COACH_MOVE],
  ['a refusal', { data: { refused: true } }, 'We held that answer back'],
  ['an error', { status: 504 }, 'Try again'],
])('the screen reader announces %s', async (_, response, expectedText) => {
  server.queueResponses(response);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await askCoach();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining(expectedText)],
  ]);
});

test('he can ask again after a refusal', async () => {
  server.queueResponses({ data: { refused: true } });
  await askCoach();

  await pressButton('Ask again');

  expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();
});

test('rewording the question clears the refusal note', async () => {
  server.queueResponses({ data: { refused: true } });
  await askCoach();

  await fillField('Your question', 'What approach fits?');

  expect(screen.queryByText(/We held that answer back/)).toBeNull();
});

test('an expired token is replaced without a visit to the Paywall', async () => {
  server.queueResponses({ status: 401 });

  await askCoach();

  expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();
  expect(server.requests[1].authorization).not.toBe(
    server.requests[0].authorization,
  );
});

describe.each([401, 403])('a %d for a refreshed token too', status => {
  beforeEach(async () => {
    server.queueResponses({ status }, { status });
    await askCoach();
  });

  test('opens the Paywall', () => {
    expect(screen.getByText('Dateward Pro')).toBeOnTheScreen();
  });

  test('keeps his input', async () => {
    await pressButton('Close');

    expectInputKept();
  });
});

describe('a slow response', () => {
  let sendResponse;

  beforeEach(async () => {
    sendResponse = server.deferResponse();
    await askCoach();
  });

  test('still shows progress after 14 s', async () => {
    await advanceTime(14000);

    expect(getButton('Reading your chat…')).toBeBusy();
  });

  test('needs a connection after 15 s', async () => {
    await advanceTime(15000);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('keeps his input after the timeout', async () => {
    await advanceTime(15000);

    expectInputKept();
  });

  test('is aborted by Cancel', async () => {
    await pressButton('Cancel');

    expect(server.requests[0].signal.aborted).toBe(true);
  });

  test('is ignored when it arrives after Cancel', async () => {
    await pressButton('Cancel');

    await runAndSettle(sendResponse);

    expect(screen.queryByText(COACH_MOVE)).toBeNull();
    expectInputKept();
  });
});

test.each([429, 502])('a %d offers a helpline', async status => {
  server.queueResponses({ status });

  await askCoach();

  expect(getButton('In crisis? Find a helpline')).toBeOnTheScreen();
});
