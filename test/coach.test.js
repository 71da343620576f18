import { screen } from '@testing-library/react-native';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMatches,
} from './support/builders';
import {
  CONSENTING_PRO,
  CONVERSATION,
  askCoach,
  getConversation,
  getLastRequest,
  renderCoachForm,
} from './support/coachActions';
import { COACH_MOVE } from './support/createFakeApiServer';
import { renderApp } from './support/renderApp';
import { NOW } from './support/time';
import {
  fillField,
  openTab,
  pressButton,
  pressRepeatedly,
  selectOption,
} from './support/userActions';

test.each([{ api: null }, { aiProviderName: null }])(
  'a build with %j says that the Coach is unavailable',
  async services => {
    await renderApp({ ...CONSENTING_PRO, services });

    await pressButton('AI Coach');

    expect(screen.getByText('AI Coach is unavailable')).toBeOnTheScreen();
  },
);

test.each(['HQ', 'Log'])(
  'the Coach is one tap from the %s tab',
  async tabName => {
    await renderApp(CONSENTING_PRO);
    await openTab(tabName);

    await pressButton('AI Coach');

    expect(screen.getByLabelText('The conversation')).toBeOnTheScreen();
  },
);

test('the request counts the end reasons of the leak', async () => {
  const endedMatches = buildMatches(2, {
    stage: 'sustained',
    endedAt: NOW,
    endReason: 'no_response',
  });
  const device = await renderCoachForm({
    matches: [...buildAskedOutLeak(), ...endedMatches],
  });

  await askCoach();

  expect(getLastRequest(device).funnelSummary.endReasonCounts).toEqual({
    no_response: 2,
    declined: 0,
    cancelled: 0,
    unspecified: 3,
  });
});

describe('with a leak at Asked out', () => {
  let device;

  beforeEach(async () => {
    device = await renderCoachForm({
      matches: [...buildAskedOutLeak(), buildMatch({ nickname: 'Sky' })],
    });
  });

  test('the form shows the numbers that the coach will use', () => {
    expect(
      screen.getByText(
        'Coaching with your numbers. Leak: Asked out, 0 of 3 in the last 4 weeks.',
      ),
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

  test('the answer cannot be selected', async () => {
    await askCoach();

    expect(screen.getByText(COACH_MOVE)).toHaveProp('selectable', false);
    expect(screen.getByText('She asked about your weekend.')).toHaveProp(
      'selectable',
      false,
    );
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

  test('comes back with Undo after the cut', async () => {
    await renderCoachForm({ conversation });
    await pressButton('Keep the newest 4,000 characters');

    await pressButton('Undo');

    expect(getConversation()).toBe(conversation);
  });
});

test('a chat that placeholders push over the limit says so', async () => {
  await renderCoachForm({
    matches: [buildMatch({ nickname: 'Jo' })],
    conversation: `Jo ${'n'.repeat(3997)}`,
  });

  expect(
    screen.getByText(
      'That is 4 characters over the limit. Placeholders like [name] made it longer.',
    ),
  ).toBeOnTheScreen();
});

test.each(['\u200D', '\u3164', '\u2800'])(
  'a question of the invisible character %j is blank',
  async question => {
    await renderCoachForm();
    await fillField('Your question', question);

    await askCoach();

    expect(screen.getByText('Type a question first.')).toBeOnTheScreen();
  },
);
