import { listUniqueBy } from '../common/listUniqueBy';
import { countCodePoints, hasVisibleText } from '../common/text';
import { createRedactor, joinRedactedText } from '../redaction/createRedactor';
import { listSpeakers } from '../redaction/listSpeakers';
import { truncateStart } from '../redaction/truncateStart';
import { joinConversation, recordSpeakers, splitConversation } from './thread';

/** In code points, after redaction. */
export const COACH_FIELD_LIMITS = { conversation: 4000, question: 500 };
export const HISTORY_FIELD_LIMITS = { question: 500, answer: 2000 };
export const MAX_HISTORY_COUNT = 3;

const createThreadRedactor = (thread, nicknameIndex) => {
  const { question, formerSpeakers, ownSpeakerKey, restoredKeys } = thread;
  const speakers = listSpeakers(
    `${splitConversation(thread).chatText}\n${question}`,
  );
  const redactor = createRedactor({
    nicknameIndex,
    speakers: listUniqueBy([...speakers, ...formerSpeakers], ({ key }) => key),
    ownSpeakerKey,
    restoredKeys,
  });
  return { speakers, redactor };
};

/** The model knows only the names in the user's own text, so any other in an answer is an ordinary word. */
const buildHistory = (exchanges, { redactor, currentSegments }) => {
  const userKeys = new Set(
    [
      ...currentSegments,
      ...exchanges.flatMap(({ question }) => redactor.splitSegments(question)),
    ].map(segment => segment.key),
  );
  const redactField = (exchange, field) => {
    const redactedText = redactor
      .splitSegments(exchange[field])
      .map(segment =>
        segment.key && !userKeys.has(segment.key)
          ? segment.text
          : segment.redactedText,
      )
      .join('');
    // A nickname that was added after the exchange can make it longer than when it was sent.
    return Array.from(redactedText)
      .slice(0, HISTORY_FIELD_LIMITS[field])
      .join('');
  };
  return exchanges.slice(-MAX_HISTORY_COUNT).map(exchange => ({
    question: redactField(exchange, 'question'),
    answer: redactField(exchange, 'answer'),
  }));
};

/** Lists each name and contact once. Only a name has a `key`, by which it can be restored. */
const listPrivateItems = segments =>
  listUniqueBy(
    segments.filter(segment => segment.type !== 'literal'),
    ({ key, text }) => key ?? text,
  );

/**
 * Redacts the conversation and the question of `thread`, and lists what it found.
 * This runs on each keystroke, so the history waits for a call of `buildRequest`.
 */
export const redactThread = (thread, nicknameIndex) => {
  const { statusLine, chatText } = splitConversation(thread);
  const { speakers, redactor } = createThreadRedactor(thread, nicknameIndex);
  const chatSegments = redactor.splitSegments(chatText);
  const questionSegments = redactor.splitSegments(thread.question);
  const currentSegments = [...chatSegments, ...questionSegments];
  const redactedFields = {
    // The generated status line holds nothing private, and a nickname like "Today" must not alter it.
    conversation: joinConversation({
      statusLine,
      chatText: joinRedactedText(chatSegments),
    }),
    question: joinRedactedText(questionSegments),
  };
  return {
    redactedFields,
    buildRequest: funnelSummary => ({
      ...redactedFields,
      funnelSummary,
      history: buildHistory(thread.exchanges, { redactor, currentSegments }),
    }),
    speakers,
    privateItems: listPrivateItems(currentSegments),
    questionItems: listPrivateItems(questionSegments),
  };
};

/** Lists nobody when the chat has only one speaker. A messenger labels an unsaved contact with her number. */
export const listOwnSpeakerCandidates = ({
  speakers,
  redactedFields,
  thread,
}) => {
  const candidates = speakers.filter(
    ({ key }) => !thread.restoredKeys.includes(key),
  );
  return candidates.length > 1 ||
    redactedFields.conversation.includes('[phone]:')
    ? candidates
    : [];
};

/** Drops the oldest part of the chat, so that the redacted conversation fits its limit. */
export const truncateConversation = (thread, nicknameIndex) => {
  const { statusLine, chatText } = splitConversation(thread);
  const { speakers, redactor } = createThreadRedactor(thread, nicknameIndex);
  const reservedLength = statusLine ? countCodePoints(`${statusLine}\n`) : 0;
  const maxLength = COACH_FIELD_LIMITS.conversation - reservedLength;
  return {
    ...recordSpeakers(thread, speakers),
    conversation: joinConversation({
      statusLine,
      chatText: truncateStart(chatText, maxLength, redactor),
    }),
  };
};

/** @returns {'blank' | 'too_long' | null} */
export const findFieldViolation = (redactedFields, field) => {
  if (!hasVisibleText(redactedFields[field])) {
    return 'blank';
  }
  return countCodePoints(redactedFields[field]) > COACH_FIELD_LIMITS[field]
    ? 'too_long'
    : null;
};

export const findInvalidField = redactedFields =>
  Object.keys(COACH_FIELD_LIMITS).find(field =>
    findFieldViolation(redactedFields, field),
  );
