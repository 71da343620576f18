import { buildNicknameIndex } from '../redaction/nameIndex';
import { redactThread, truncateConversation } from './coachRequest';
import { createThread } from './thread';

const STATUS_LINE = 'Where it stands: a good chat, last step today.';

const buildThread = fields => ({ ...createThread(STATUS_LINE), ...fields });

const buildRequest = (thread, nicknames = []) =>
  redactThread(
    thread,
    buildNicknameIndex(nicknames.map(nickname => ({ nickname }))),
  ).buildRequest();

test('a nickname does not alter the status line', () => {
  expect(
    buildRequest(buildThread(), ['Today', 'Good chat', 'Where']).conversation,
  ).toBe(STATUS_LINE);
});

test('the status line comes first when a chat was pasted above it', () => {
  const thread = buildThread({ conversation: `Me: hi\n${STATUS_LINE}` });

  expect(buildRequest(thread).conversation).toBe(`${STATUS_LINE}\nMe: hi`);
});

test('an edited status line is redacted, and is no speaker’s line', () => {
  const thread = buildThread({
    conversation: 'Where it stands: Sky is away.\nMe: hi',
  });

  expect(buildRequest(thread, ['Sky']).conversation).toBe(
    'Where it stands: [name] is away.\nMe: hi',
  );
});

test('history holds the last three exchanges, oldest first', () => {
  const exchanges = ['a', 'b', 'c', 'd'].map(text => ({
    question: text,
    answer: text,
  }));

  expect(buildRequest(buildThread({ exchanges })).history).toEqual(
    exchanges.slice(1),
  );
});

test('history that placeholders push over its limit is cut to it', () => {
  const exchanges = [{ question: 'Jo '.repeat(160), answer: 'Wait.' }];

  expect(
    buildRequest(buildThread({ exchanges }), ['Jo']).history[0].question,
  ).toHaveLength(500);
});

test('an answer in the history hides only the names that the user wrote', () => {
  const exchanges = [{ question: 'And Jo?', answer: 'Offer Jo coffee.' }];

  expect(
    buildRequest(buildThread({ exchanges }), ['Jo', 'Coffee']).history[0]
      .answer,
  ).toBe('Offer [name] coffee.');
});

describe('a truncated conversation', () => {
  const conversation = `${STATUS_LINE}\nTessa: hi\n${'Me: hello?\n'.repeat(
    400,
  )}Me: Tessa?`;
  const request = buildRequest(
    truncateConversation(buildThread({ conversation }), buildNicknameIndex([])),
  );

  test('keeps its status line', () => {
    expect(request.conversation.split('\n', 2)).toEqual([
      STATUS_LINE,
      'Me: hello?',
    ]);
  });

  test('fits the limit', () => {
    expect(request.conversation.length).toBeLessThanOrEqual(4000);
  });

  test('still hides a speaker whose lines were dropped', () => {
    expect(request.conversation).toMatch(/Me: \[name\]\?$/);
  });
});
