import { countCodePoints, getSearchKey } from '../common/text';
import { isInitial, isNameWord, isStopWord, listNameWords } from './nameWords';
import { isCapitalized } from './tokens';
import { AMBIGUOUS_NAMES } from './wordLists';

/**
 * One way in which a text can write a name.
 *
 * @typedef {object} Spelling
 * @property {string} text
 * @property {boolean} requiresCapital It is no name in lower case.
 * @property {string} [speakerKey] The speaker whom it names.
 */

const BRACKETED_TEXT = /\([^)]*\)?|\[[^\]]*\]?|【[^】]*】?/g;
const MIN_POSSESSIVE_STEM_LENGTH = 4;

const isOrdinaryWord = word =>
  isInitial(word) ||
  isStopWord(word) ||
  AMBIGUOUS_NAMES.has(getSearchKey(word));

const createSpelling = text => ({
  text,
  requiresCapital: isOrdinaryWord(text),
});

const createCapitalizedSpelling = text => ({ text, requiresCapital: true });

/** Covers a possessive without its apostrophe, as in "Sarahs". */
const listPossessives = words =>
  words
    .filter(
      word =>
        word.length >= MIN_POSSESSIVE_STEM_LENGTH && !isOrdinaryWord(word),
    )
    .map(word => createCapitalizedSpelling(`${word}s`));

/** "I", "A", one digit and one emoji occur in any chat. */
const isDistinctive = text =>
  countCodePoints(text) > 1 ||
  (listNameWords(text).length === 1 && !isStopWord(text));

/** @returns {Spelling[]} */
export const listNicknameSpellings = ({ nickname, sourceApp }) => {
  const name = nickname.normalize('NFKC');
  const nameWithoutDetail = name.replace(BRACKETED_TEXT, ' ').trim() || name;
  const words = listNameWords(nameWithoutDetail, sourceApp);
  const coreWords = words.every(isInitial)
    ? words
    : words.filter(word => !isInitial(word));
  // "Mary-Jane 2" is also "Mary Jane" and "MaryJane".
  const wholeNames = [
    nickname,
    coreWords.join(' '),
    coreWords.join('').replace(/['’]/g, ''),
  ];
  // A script without case gives no sign that a word in brackets is a name.
  const isName = word =>
    coreWords.includes(word)
      ? word === coreWords[0] || isCapitalized(word)
      : word !== word.toLowerCase();
  const parts = listNameWords(name, sourceApp).filter(
    word => isName(word) && !isInitial(word) && !isStopWord(word),
  );
  return [
    ...[...new Set(wholeNames)].filter(isDistinctive).map(createSpelling),
    ...parts.map(createCapitalizedSpelling),
    ...listPossessives(parts),
  ];
};

/** @returns {Spelling[]} */
export const listSpeakerSpellings = ({ name, key }) => {
  const parts = name
    .split(' ')
    .filter(word => isNameWord(word) && !isInitial(word));
  // A particle such as "de" or "van" is no name by itself.
  const names = parts.some(isCapitalized) ? parts.filter(isCapitalized) : parts;
  return [
    ...[name, ...names].filter(isDistinctive).map(createSpelling),
    ...listPossessives(names),
  ].map(spelling => ({ ...spelling, speakerKey: key }));
};
