import { listUniqueBy } from '../common/listUniqueBy';
import { hasVisibleText } from '../common/text';

/**
 * @typedef {object} Exchange
 * @property {string} question As typed, before redaction.
 * @property {string} answer
 * @property {string} moveType
 * @property {string | null} funnelNote
 * @property {string | null} latestEventId The match's latest event when the question was sent.
 */

/**
 * @typedef {object} Thread
 * @property {string} conversation
 * @property {string} statusLine The generated line as of the last edit of `conversation`. Empty without a match.
 * @property {string} question The draft of the next question.
 * @property {Exchange[]} exchanges Oldest first.
 * @property {string | null} ownSpeakerKey
 * @property {string[]} restoredKeys
 * @property {{ key: string, name: string }[]} formerSpeakers They stay hidden after their lines are removed.
 */

export const STATUS_LINE_LABEL = 'Where it stands:';

/** @returns {Thread} */
export const createThread = statusLine => ({
  conversation: statusLine && `${statusLine}\n`,
  statusLine,
  question: '',
  exchanges: [],
  ownSpeakerKey: null,
  restoredKeys: [],
  formerSpeakers: [],
});

/** Brings the status line up to date, unless the user has edited or removed it. */
export const refreshStatusLine = (thread, statusLine) => ({
  ...thread,
  conversation: thread.conversation.replace(thread.statusLine, statusLine),
  statusLine,
});

/** Returns the conversation with the generated status line in place of an edited or removed one. */
export const restoreStatusLine = ({ conversation, statusLine }) => {
  const chatLines = conversation
    .split('\n')
    .filter(line => !line.startsWith(STATUS_LINE_LABEL));
  return [statusLine, ...chatLines].join('\n');
};

/** Separates the unedited status line, or '' without one, from the user's own text. */
export const splitConversation = ({ conversation, statusLine }) => ({
  statusLine: conversation.includes(statusLine) ? statusLine : '',
  chatText: conversation.replace(statusLine, ''),
});

export const joinConversation = ({ statusLine, chatText }) =>
  [statusLine, chatText].filter(hasVisibleText).join('\n');

export const countChatLines = thread =>
  splitConversation(thread).chatText.split('\n').filter(hasVisibleText).length;

export const hasUserContent = thread =>
  thread.exchanges.length > 0 ||
  hasVisibleText(thread.question + splitConversation(thread).chatText);

export const appendLine = (text, line) =>
  hasVisibleText(text) ? `${text.trimEnd()}\n${line}` : line;

export const recordSpeakers = (thread, speakers) => ({
  ...thread,
  formerSpeakers: listUniqueBy(
    [...thread.formerSpeakers, ...speakers],
    speaker => speaker.key,
  ),
});

export const appendExchange = (
  thread,
  { answer, moveType, funnelNote },
  latestEventId,
) => ({
  ...thread,
  question: '',
  exchanges: [
    ...thread.exchanges,
    {
      question: thread.question.trim(),
      answer,
      moveType,
      funnelNote,
      latestEventId,
    },
  ],
});

export const toggleRestoredKey = ({ restoredKeys }, key) =>
  restoredKeys.includes(key)
    ? restoredKeys.filter(other => other !== key)
    : [...restoredKeys, key];
