import { screen } from '@testing-library/react-native';
import { buildAskedOutLeak, buildMatch } from './support/builders';
import {
  CONSENTING_PRO,
  CONVERSATION,
  askCoach,
  renderCoachForm,
} from './support/coachActions';
import { COACH_MOVE } from './support/createFakeApiServer';
import { renderApp } from './support/renderApp';
import {
  fillField,
  openMatch,
  pressButton,
  pressRepeatedly,
  selectOption,
} from './support/userActions';

test('a free user sees what the Coach does before the Paywall', async () => {
  await renderApp();

  await pressButton('AI Coach');

  expect(screen.getByText('An angle, never a script')).toBeOnTheScreen();
});

test.each([{ api: null }, { aiProviderName: null }])(
  'a build with %j says that the Coach is unavailable',
  async services => {
    await renderApp({ ...CONSENTING_PRO, services });

    await pressButton('AI Coach');

    expect(screen.getByText('AI Coach is unavailable')).toBeOnTheScreen();
  },
);

describe('with a leak at Asked out', () => {
  let device;

  beforeEach(async () => {
    device = await renderCoachForm({
      matches: [...buildAskedOutLeak(), buildMatch({ nickname: 'Sky' })],
    });
  });

  test('the form shows the numbers that the coach will use', () => {
    expect(
      screen.getByText('Leak: Asked out, 0 of 3 · last 4 weeks'),
    ).toBeOnTheScreen();
  });

  test('a suggested question fills the field', async () => {
    await fillField('Your question', '');

    await selectOption('Is it time to ask?');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      'Is it time to ask?',
    );
  });

  test('the request names the leak', async () => {
    await askCoach();

    expect(device.server.requests[0].body.funnelSummary).toMatchObject({
      source: 'real',
      leakStage: 'asked_out',
    });
  });

  test('the answer leads with the move', async () => {
    await askCoach();

    expect(screen.getByRole('heading', { name: COACH_MOVE })).toBeOnTheScreen();
  });

  test('the answer sits beside his numbers', async () => {
    await askCoach();

    expect(screen.getByText('Your numbers: Asked out')).toBeOnTheScreen();
  });

  test('the answer cannot be selected', async () => {
    await askCoach();

    expect(screen.getByText(COACH_MOVE)).toHaveProp('selectable', false);
    expect(screen.getByText('She asked about your weekend.')).toHaveProp(
      'selectable',
      false,
    );
  });

  test('another question reuses the conversation', async () => {
    await askCoach();
    await pressButton('Ask more about this chat');
    await fillField('Your question', 'Where should we go?');

    await askCoach();

    expect(device.server.requests[1].body).toMatchObject({
      conversation: CONVERSATION,
      question: 'Where should we go?',
    });
  });

  test('the last answer can be read while he writes the next question', async () => {
    await askCoach();
    await pressButton('Ask more about this chat');

    await pressButton('See your last answer');

    expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();
  });

  test('Clear removes the last answer', async () => {
    await askCoach();
    await pressButton('Ask more about this chat');

    await pressButton('Clear');

    expect(screen.queryByText('See your last answer')).toBeNull();
  });

  test('opening the Coach from a match says that the chat is an earlier one', async () => {
    await askCoach();
    await pressButton('Back');
    await openMatch('Sky');

    await pressButton('Get an angle from the AI Coach');

    expect(
      screen.getByText('This is the chat you entered earlier.'),
    ).toBeOnTheScreen();
  });

  test('"Start with another chat" can be undone', async () => {
    await askCoach();
    await pressButton('Start with another chat');

    await pressButton('Undo');

    expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();
  });

  test('a double tap sends once', async () => {
    await pressRepeatedly('Get my next move', 2);

    expect(device.server.requests).toHaveLength(1);
  });

  test('Clear can be undone', async () => {
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByLabelText('The conversation')).toHaveProp(
      'value',
      CONVERSATION,
    );
  });
});

test('a blank conversation is named, and not sent', async () => {
  const device = await renderCoachForm({ conversation: ' \n ' });

  await askCoach();

  expect(
    screen.getByText('Paste or type the conversation first.'),
  ).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

describe('a pasted chat over the limit', () => {
  const newestText = 'n'.repeat(4000);
  const conversation = `old ${newestText}`;

  test('is kept, and not sent', async () => {
    const device = await renderCoachForm({ conversation });

    await askCoach();

    expect(
      screen.getByText('That is 4 characters over the limit.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('The conversation')).toHaveProp(
      'value',
      conversation,
    );
    expect(device.server.requests).toEqual([]);
  });

  test('is cut to its newest 4,000 characters by one tap', async () => {
    await renderCoachForm({ conversation });

    await pressButton('Keep the newest 4,000 characters');

    expect(screen.getByLabelText('The conversation')).toHaveProp(
      'value',
      newestText,
    );
  });
});
