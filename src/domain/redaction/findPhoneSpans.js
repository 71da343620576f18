import { createSpanFinder, findSpans } from './spans';

// The lookarounds keep a date or an amount from matching inside a longer number, such as 06.39.98.41.27.
const NON_PHONE_PATTERNS = {
  time: /(?<!\d)[0-2]?\d(?:(?::\d\d){1,2}(?!\d)|(?:\.\d\d)? ?[ap]m\b|h\d\d)/gi,
  decimal: /(?<![\d.])\d{1,2}\.\d\d(?!\.?\d)/g,
  isoDate: /(?<!\d[./-]?)(?:19|20)\d\d[./-][01]?\d[./-][0-3]?\d(?![./]?\d)/g,
  date: /(?<!\d[./-]?|\d{3} )[0-3]?\d[.-][0-3]?\d[.-](?:19|20)?\d\d(?![./-]?\d)/g,
  slashDate: /(?<![\d/])[0-3]?\d\/[0-3]?\d(?:\/(?:19|20)?\d\d)?(?!\/?\d)/g,
  yearRange: /(?<!\d[ -]?)(?:19|20)\d\d ?[-/] ?(?:19|20)\d\d(?!-?\d)/g,
  roundRange:
    /(?<![\d)][ -]?)(?!\d{3}-\d{4})\d{1,3}[035]0 ?- ?\d{1,3}[035]0(?![ -]?\d)/g,
  price: /[$£€¥₹₩] ?\d+(?:[.,]\d+)*/g,
  amount:
    /(?<![\d.,])\d+(?:[.,]\d+)* ?(?:€|(?:usd|eur|gbp|dollars|euros|pounds|yen|won|pesos|rupees)\b)/gi,
  millions:
    /(?<![\d+)][ .-]?)(?:[1-9]\d?(?:\.\d{3}){2}|[1-9]\d? \d{3} 000)(?![ .]?\d)/g,
};

// Seven digits or more. A full stop with a space after it ends a sentence, so it ends the number too.
const PHONE_PATTERN =
  /(?:\(?\+ ?|\()?\d(?:(?:\.|\)? {0,2}(?:[-/] ?)?\(?)\d){6,}/g;

const FINDERS = [
  ...Object.values(NON_PHONE_PATTERNS).map(pattern =>
    createSpanFinder('literal', pattern),
  ),
  createSpanFinder('phone', PHONE_PATTERN),
];

/** Finds every long run of digits that is no time, date or price. */
export const findPhoneSpans = text =>
  findSpans(text, FINDERS).filter(span => span.type === 'phone');
