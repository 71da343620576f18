import { listNameWords } from './nameWords';
import { getNameKey } from './tokens';
import { PRONOUN_LABELS } from './wordLists';

/**
 * The ways in which a line names its speaker. Each pattern captures the text
 * before the label, then the label. A messenger wrote an `export` line, a person
 * may have written a `typed` one, and a `heading` has no colon to go by.
 */
const LINE_FORMATS = [
  // [14/01/2027, 21:03] Ana: hi
  [
    'export',
    /^(\[[^\]]{0,30}\d[:.]\d\d[^\]]{0,30}\][\s~]{0,4})([^:：]{1,50})(?::(?!\S)|：)/,
  ],
  // 14/01/2027, 21:03 - Ana: hi
  [
    'export',
    /^(\d[\d/.,\s-]{5,16}[:.]\d\d[^-]{0,9}- [\s~]{0,4})([^:]{1,50}):(?!\S)/,
  ],
  // 21:03<tab>Ana<tab>hi
  ['export', /^(\d\d?:\d\d[^\t]{0,3}\t)([^\t]{1,50})\t/],
  // [Ana] [21:03] hi
  ['export', /^(\[)([^\]]{1,50})\] \[[^\]]{0,9}\d:\d\d/],
  // Ana, [14.01.2027 21:03]
  ['export', /^()([^:,[]{1,50}), \[[^\]]{0,30}\d:\d\d[^\]]{0,9}\]/],
  // Ana (21:03): hi
  ['typed', /^()([^:,([]{1,50})[([][^)\]]{0,30}\d:\d\d[^)\]]{0,9}(?:\):|\])/],
  // Ana — Today at 21:03
  [
    'typed',
    /^()([^:,—–]{1,50})[—–] (?:Today at|Yesterday at|[\d/.,]{0,11}) ?\d\d?:\d\d(?:\s?[AP]M)?$/,
  ],
  // Ana 21:03: hi
  ['typed', /^()([^:,\d]{1,50})\d\d?:\d\d(?:\s?[AP]M)?:(?!\d)/],
  // Ana: hi, after an optional bullet, number or time. The colon of a time, a link or a smiley ends no label.
  [
    'typed',
    /^([\s>*•~-]{0,9}(?:\d\d?[.)] |\(?[\w/., ]{0,24}\d:\d\d(?:\s?[ap]m)?\)?[\s-]{1,3})?)([^:：,!?"“[]{1,50})(?:：|:(?!(?<=\d:)\d|\/|-?[()]|[DP]$))/i,
  ],
  // Ana - hi, or Ana on a line of her own, with or without a time
  [
    'heading',
    /^()([^:,.!?\d]{2,30}?)(?: [-–—] |(?:\d\d?:\d\d(?:\s?[AP]M)?)?$)/,
  ],
];

/** Matches from the bracket in "Ana (26F) cancelled and said". */
const DETAIL_AND_PROSE = /\([^)]*\).*\p{L}.*/u;

const parseLine = ({ 0: line, index }) => {
  const [format, pattern] =
    LINE_FORMATS.find(([, candidate]) => candidate.test(line)) ?? [];
  if (!format) {
    return null;
  }
  const [, prefix, label] = line.match(pattern);
  const words = listNameWords(label.replace(/\(.*/, ''));
  const name = words.join(' ');
  const key = getNameKey(name);
  // The range omits any other text before the colon, which the later rules must see.
  const nameText = PRONOUN_LABELS.has(key)
    ? name
    : label.replace(DETAIL_AND_PROSE, '').trimEnd();
  const start = index + prefix.length + label.indexOf(nameText);
  return { format, words, name, key, start, end: start + nameText.length };
};

/** Lists each line's candidate speaker label, such as "Ana", "Me" or "Update". */
export const listLabels = text =>
  Array.from(text.matchAll(/.+/g), parseLine).filter(label => label?.name);
