import { getSearchKey } from '../common/text';

// The alternatives, in order: one Thai, kana, Han or Hangul letter, since those
// scripts put no space after a name; the end of a contraction; a word, with any
// "n't"; a number, a time or "5K"; any other code point, except the separators that
// can stand between the words of a name.
const TOKEN_PATTERN =
  /[\u0E00-\u0E7F\u3040-\u9FFF\uAC00-\uD7AF\uFF66-\uFF9D][\uFF9E\uFF9F]?|\b['’][sSmMdD]\b|(?:(?![\u0E00-\u0E7F\u3040-\u9FFF\uAC00-\uD7AF\uFF66-\uFF9F\uFE0F])[\p{L}\p{M}])+(?:['’][tT]\b)?|\d+(?:[:.,/]\d+)*(?:[A-Za-z]\b)?|[^\s._'’\-\u200C-\u2015\uFE0F]\uFE0F?/gu;

/** Splits `text` into `{ key, start, end }` tokens. Equal keys mean equal words in any case, accent or width. */
export const listTokens = text =>
  Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: token, index }) => ({
    key: getSearchKey(token),
    start: index,
    end: index + token.length,
  }));

export const listTokenKeys = text =>
  (text.match(TOKEN_PATTERN) ?? []).map(getSearchKey);

export const getNameKey = name => listTokenKeys(name).join(' ');

/** A script without case counts as capitalized. */
export const isCapitalized = ([firstCharacter]) =>
  firstCharacter === firstCharacter.toUpperCase();
