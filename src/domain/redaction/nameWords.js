import { getSearchKey } from '../common/text';
import {
  DATING_APPS,
  NON_NAME_LABELS,
  PRONOUN_LABELS,
  STOP_WORDS,
  TITLES,
} from './wordLists';

// "D'Arcy" and "O'Neil" are one word each.
const WORD_PATTERN = /(?:[DLNOdlno]['’])?\p{L}[\p{L}\p{M}]*/gu;
// "SarahHinge" and "美咲Tinder" are two words each.
const WORD_BOUNDARY = /([a-z]{2}|[\u3040-\uD7AF])(?=[A-Z])/g;
const MULTI_WORD_APPS =
  /coffee meets bagel|facebook dating|plenty of fish|the league/gi;

const NON_NAME_KEYS = new Set([
  ...STOP_WORDS,
  ...PRONOUN_LABELS,
  ...NON_NAME_LABELS,
]);

const splitWords = text =>
  text.replace(WORD_BOUNDARY, '$1 ').match(WORD_PATTERN) ?? [];

export const isInitial = word =>
  word.length === 1 && word.toLowerCase() !== word.toUpperCase();

export const isStopWord = word => STOP_WORDS.has(getSearchKey(word));

export const isNameWord = word => !NON_NAME_KEYS.has(getSearchKey(word));

/** Lists the words of `name`, without symbols, digits, titles and phrases like "from Hinge". */
export const listNameWords = (name, sourceApp) => {
  const sourceKeys = splitWords(sourceApp ?? '').map(getSearchKey);
  const isAppKey = key => DATING_APPS.has(key) || sourceKeys.includes(key);
  const words = splitWords(name.replace(MULTI_WORD_APPS, ' '));
  const keys = words.map(getSearchKey);
  return words.filter(
    (word, index) =>
      !TITLES.has(keys[index]) &&
      !isAppKey(keys[index]) &&
      !(isAppKey(keys[index + 1]) && isStopWord(word)),
  );
};
