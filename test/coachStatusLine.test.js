import { screen } from '@testing-library/react-native';
import {
  appendToConversation,
  askCoach,
  askFollowUp,
  askQuestion,
  getConversation,
  getLastRequest,
  renderMatchCoach,
} from './support/coachActions';
import { resumeApp } from './support/renderApp';
import { shiftNow } from './support/time';
import { fillField, pressButton, selectOption } from './support/userActions';

const STATUS_LINE = 'Where it stands: a good chat, last step 3 days ago.';

describe('for a match at Sustained since 3 days', () => {
  let device;

  beforeEach(async () => {
    device = await renderMatchCoach({
      stage: 'sustained',
      reachedAt: shiftNow(-3),
    });
  });

  test('the status line is enough to ask with', async () => {
    await selectOption('Is it time to ask?');

    await askCoach();

    expect(getLastRequest(device).conversation).toBe(STATUS_LINE);
  });

  test('the field’s status line follows the clock, and keeps his text', async () => {
    await appendToConversation('Me: hi');

    await resumeApp(device, shiftNow(2));

    expect(getConversation()).toBe(
      'Where it stands: a good chat, last step 5 days ago.\nMe: hi',
    );
  });

  test('a follow-up has the stage that he logged since', async () => {
    await askQuestion();
    await pressButton('I asked: log Asked out');

    await askFollowUp('And now?');

    expect(getLastRequest(device).conversation).toBe(
      'Where it stands: asked out, last step today.',
    );
  });

  test.each([
    ['an edited', 'Where it stands: we spoke on the phone.'],
    ['a removed', 'Me: hi'],
  ])('%s status line stays as he left it', async (_, conversation) => {
    await fillField('The conversation', conversation);
    await resumeApp(device, shiftNow(2));

    await askQuestion();

    expect(getLastRequest(device).conversation).toBe(conversation);
  });

  test('an edited status line can be restored', async () => {
    await fillField('The conversation', 'Where it stands: unsure.\nMe: hi');

    await pressButton('Take “Where it stands” from my log');

    expect(getConversation()).toBe(`${STATUS_LINE}\nMe: hi`);
  });

  test.each(['Me', 'Them'])('a button starts a line for %s', async speaker => {
    await pressButton(`+ ${speaker}`);

    expect(getConversation()).toBe(`${STATUS_LINE}\n${speaker}: `);
  });
});

test.each([
  [{ stage: 'matched' }, 'What could I open on?'],
  [{ stage: 'opened', isInbound: true }, 'Is it too late to answer?'],
  [
    {
      stage: 'asked_out',
      extensions: [{ at: shiftNow(0), scheduledFor: shiftNow(2) }],
    },
    'Should I confirm?',
  ],
])('the suggestions for %j include "%s"', async (match, name) => {
  await renderMatchCoach(match);

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test('the status line names an extension', async () => {
  await renderMatchCoach({
    stage: 'sustained',
    reachedAt: shiftNow(-20),
    extensions: [{ at: shiftNow(-1) }],
  });

  expect(getConversation()).toContain(
    'last step 20 days ago, still talking as of yesterday.',
  );
});
