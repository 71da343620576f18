import { listUniqueBy } from '../common/listUniqueBy';
import { normalizeText } from '../common/text';
import { listLabels } from './listLabels';
import { isInitial, isNameWord, listNameWords } from './nameWords';
import { getNameKey, isCapitalized } from './tokens';
import { PRONOUN_LABELS } from './wordLists';

const MAX_NAME_WORD_COUNT = 4;

/** Each pattern captures a name that is not at the start of its line, or has no colon. */
const MENTION_PATTERNS = [
  /(?:^You (?:liked|replied to)|\bmatched with|\bname(?: is|['’]s)) ([^\s'’.,!?]{1,30})/gim,
  /^(\S{1,30}) (?:liked|replied to|reacted to) your?\b/gm,
  // "Ana said:", "Ana, 28:" and "Ana [Hinge]:"
  /^([^\s,]{1,30})(?: said| wrote| replied|, \d\d| \[\w+\]):/gm,
  // "[Ana]:" and "Her (Ana):"
  /[([]([^\s\d()[\]]{1,30})[)\]]: /g,
  // A chat that lost its line ends.
  /[.!?\]] ([^\s:\d]{1,30}): /g,
];

const listMentionedNames = text =>
  MENTION_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)])
    .map(match => listNameWords(match[1]).join(' '))
    .filter(name => name !== '' && isCapitalized(name) && isNameWord(name));

const canBeName = ({ words }) =>
  words.length <= MAX_NAME_WORD_COUNT && isNameWord(words[0]);

/** True for "Ana", "Jess A" and "Anouk van der Berg". False for "Typical Sunday". */
const hasNameForm = ({ words }) =>
  isCapitalized(words[0]) &&
  isCapitalized(words.at(-1)) &&
  words.every(word => isNameWord(word) || isInitial(word));

/** Lists the names before a line's further colons, as in "Them: [21:03] Ana Lima: hi" or "Me: hi Ana: hey". */
const listInlineSpeakerNames = text =>
  text
    .split('\n')
    .flatMap(line => line.split(': ').slice(1, -1))
    .map(segment => listNameWords(segment.split(/\] | - /).pop()))
    .filter(words => words.length > 0)
    .map(words => (words.every(isCapitalized) ? words : words.slice(-1)))
    .filter(words => hasNameForm({ words }) && canBeName({ words }))
    .map(words => words.join(' '));

const isCertainSpeaker = (label, isRepeated) =>
  ({
    export: label.words.some(isNameWord),
    typed: canBeName(label) && (hasNameForm(label) || isRepeated),
    heading: canBeName(label) && hasNameForm(label) && isRepeated,
  }[label.format]);

/** "freya:" or "Kat from yoga:" on one line is a speaker only when the chat still lacks a party. */
const isMissingParty = (label, { partyCount, typedLabelCount }) =>
  canBeName(label) &&
  (label.words.length === 1
    ? partyCount < 2 && typedLabelCount > 1
    : partyCount === 1 && isCapitalized(label.name));

const listSpeakerLabels = text => {
  const labels = listLabels(text);
  const countsByKey = new Map();
  for (const { key } of labels) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  const isCertain = label =>
    isCertainSpeaker(label, countsByKey.get(label.key) > 1);
  const isTyped = label => label.format === 'typed';
  const parties = labels.filter(
    label => isCertain(label) || PRONOUN_LABELS.has(label.key),
  );
  const counts = {
    partyCount: new Set(parties.map(label => label.key)).size,
    typedLabelCount: labels.filter(isTyped).length,
  };
  return labels.filter(
    label =>
      isCertain(label) || (isTyped(label) && isMissingParty(label, counts)),
  );
};

/** Lists the named people of a pasted chat once each, as `{ key, name }`. */
export const listSpeakers = chatText => {
  const text = normalizeText(chatText);
  const names = [
    ...listSpeakerLabels(text).map(label => label.name),
    ...listInlineSpeakerNames(text),
    ...listMentionedNames(text),
  ];
  return listUniqueBy(
    names.map(name => ({ key: getNameKey(name), name })),
    speaker => speaker.key,
  );
};
