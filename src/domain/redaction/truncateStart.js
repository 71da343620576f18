import { countCodePoints } from '../common/text';

/** A cut moves on to the next line start within this many characters, so the first line keeps its speaker. */
const MAX_PARTIAL_LINE_LENGTH = 500;

/** Returns the end of `text` that fits `maxLength` once redacted. Never cuts inside a name, a contact or a word. */
export const truncateStart = (text, maxLength, redactor) => {
  const units = redactor.splitSegments(text).flatMap(segment =>
    segment.type === 'literal'
      ? (segment.text.match(/\w{1,40}|[^]/gu) ?? []).map(unit => ({
          text: unit,
          redactedText: unit,
        }))
      : segment,
  );
  let remainingLength = maxLength;
  const lastCutIndex = units.findLastIndex(unit => {
    remainingLength -= countCodePoints(unit.redactedText);
    return remainingLength < 0;
  });
  const suffix = units
    .slice(lastCutIndex + 1)
    .map(unit => unit.text)
    .join('');
  const isMidLine = lastCutIndex >= 0 && units[lastCutIndex].text !== '\n';
  const nextLineStart = suffix.indexOf('\n') + 1;
  return isMidLine && nextLineStart <= MAX_PARTIAL_LINE_LENGTH
    ? suffix.slice(nextLineStart)
    : suffix;
};
