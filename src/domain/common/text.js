// Control characters other than whitespace, the zero-width space, and the
// directional marks that messaging apps add to copied text.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000E-\u001F\u007F\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// U+2800, the blank Braille pattern, is a symbol that draws nothing.
export const hasVisibleText = text =>
  /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

export const countCodePoints = text => Array.from(text).length;

/** Trims `text`, composes it (NFC), and makes every line end `\n`. */
export const normalizeText = text =>
  text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

/** Like `normalizeText`, and also collapses each run of whitespace to one space. */
export const normalizeLine = text => normalizeText(text).replace(/\s+/g, ' ');

/**
 * Returns a comparison key that ignores case, the apostrophe's style and emoji
 * presentation selectors. Upper-casing makes ß equal to ss, and ς to σ.
 */
export const foldText = text =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/\uFE0F/g, '')
    .replace(/İ/g, 'I')
    .toUpperCase();

// Unicode gives these letters no decomposition.
const BASE_LETTERS = {
  Æ: 'AE',
  Ð: 'D',
  Ø: 'O',
  Þ: 'TH',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Œ: 'OE',
  Ŧ: 'T',
};

/** Like `foldText`, and also ignores accents, strokes and character width. */
export const getSearchKey = text =>
  /^[ -~]*$/.test(text)
    ? text.toUpperCase()
    : foldText(text.normalize('NFKD'))
        .replace(/[\u0300-\u036F]/g, '')
        .replace(/[Æ-Ŧ]/g, letter => BASE_LETTERS[letter] ?? letter);
