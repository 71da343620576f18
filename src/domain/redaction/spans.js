/**
 * A range of a text, in UTF-16 offsets. A `literal` span is sent as it is, and
 * only keeps later rules from matching inside it.
 *
 * @typedef {object} Span
 * @property {'literal' | 'label' | 'name' | 'phone' | 'email' | 'link' | 'handle'} type
 * @property {number} start
 * @property {number} end
 * @property {string} [key] Identifies a name in any accent or width. It is in lower case when the text is.
 * @property {string} [speakerKey]
 */

// `normalizeText` removes this character, so no text contains it and no rule matches it.
const MASK_CHARACTER = '\0';

/**
 * Returns a function that finds `pattern` in a text. When `pattern` has a
 * capturing group, which must end the match, the span covers only that group.
 */
export const createSpanFinder = (type, pattern) => text =>
  Array.from(
    text.matchAll(pattern),
    ({ 0: match, 1: group = match, index }) => {
      const end = index + match.length;
      return { type, start: end - group.length, end };
    },
  );

/** Splits `text` at the ordered `spans`, into segments whose `text` concatenates to it. */
export const splitAtSpans = (text, spans) => {
  const segments = [];
  let offset = 0;
  for (const span of spans) {
    segments.push(
      { type: 'literal', text: text.slice(offset, span.start) },
      { ...span, text: text.slice(span.start, span.end) },
    );
    offset = span.end;
  }
  return [...segments, { type: 'literal', text: text.slice(offset) }];
};

const maskSpans = (text, spans) =>
  splitAtSpans(text, spans)
    .map(segment =>
      'start' in segment
        ? MASK_CHARACTER.repeat(segment.text.length)
        : segment.text,
    )
    .join('');

/** Runs each of `finders` on what the earlier ones left, and returns all spans in text order. */
export const findSpans = (text, finders) => {
  let remainingText = text;
  return finders
    .flatMap(findNextSpans => {
      const spans = findNextSpans(remainingText);
      remainingText = maskSpans(remainingText, spans);
      return spans;
    })
    .sort((a, b) => a.start - b.start);
};
