import { LinkifyIt } from 'linkify-it';
import { findPhoneSpans } from './findPhoneSpans';
import { createSpanFinder, findSpans } from './spans';

// linkify-it knows the country codes and the oldest generic domains.
const NEWER_TLDS = `
  agency app art band bio blog cafe cloud club coach dance design dev digital
  email finance fit fitness gallery icu ink life link live media music online
  page photo photography photos pics site social space store studio tech top
  travel vip website wiki world xyz yoga
`
  .trim()
  .split(/\s+/);

const linkify = new LinkifyIt({ fuzzyLink: true, urlAuth: true }).tlds(
  NEWER_TLDS,
  true,
);

// A missing space, as in "fun.so what", makes a domain of two words.
const JOINED_SENTENCES =
  /^[a-z]{1,8}\.(?:am|as|at|be|by|do|im|in|is|it|my|no|so|to|us)$/i;

const findLinkifySpans = text =>
  (linkify.match(text) ?? [])
    .filter(({ raw }) => !JOINED_SENTENCES.test(raw))
    // linkify-it can take one side of an address that it rejects for a domain.
    .filter(({ lastIndex }) => text[lastIndex] !== '@')
    .map(({ schema, index, lastIndex }) => ({
      type: schema === 'mailto:' ? 'email' : 'link',
      start: index,
      end: lastIndex,
    }));

const FINDERS = [
  // An address in words, as in "ana at gmail dot com" or "ana (at) example.com".
  createSpanFinder(
    'email',
    /(?<![\w.+-])[\w.+-]+ ?(?:[([]at[)\]] ?[\w-]+| at (?:gmail|hotmail|icloud|outlook|yahoo|[\w-]+(?= dot )))(?:(?:\.| dot )[a-z]+)+/gi,
  ),
  findLinkifySpans,
  // "drinks@7:30" and "@8pm" are times.
  createSpanFinder(
    'literal',
    /@\d{1,2}(?:[:.]?\d\d)?(?:[ap]m|ish)?\b(?!\.\w)/gi,
  ),
  // An address after a colon, or without its top-level domain.
  createSpanFinder('email', /(?<![\w.+-])[\w.+-]*\w@\w(?:[\w.-]*\w)?/g),
  createSpanFinder('handle', /@[\w.-]*\w/g),
  // "www." or a path marks a link under any top-level domain.
  createSpanFinder(
    'link',
    /(?<![\w.-])(?:www\.|[\w-]+(?:\.[\w-]+)*\.[a-z]{3,}\/)[\w./?=&%#-]*\w/gi,
  ),
  // A word after a platform's name, when it follows a colon or has a digit or a dot.
  createSpanFinder(
    'handle',
    /\b(?:insta(?:gram)?|ig|snap(?:chat)?|tiktok|telegram|discord|wechat|venmo|username|handle)(?: id)?(?: ?[:=] ?|(?: is| -|'s|,)? (?=[a-z]+(?:\d|\.\w)))([a-z][\w.#]*\w)/gi,
  ),
  // A word with an underscore inside.
  createSpanFinder('handle', /(?<![\w.])(?=[\w.]*[a-z\d]_+[a-z\d])[\w.]*\w/gi),
  findPhoneSpans,
];

const FULL_WIDTH_OFFSET = 0xfee0;

/** Maps `text` to the ASCII that the finders expect, and keeps every offset. */
const convertToAscii = text =>
  text
    .replace(/[！-～]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    // Arabic-Indic, Persian and Devanagari digits.
    .replace(/[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g, '0')
    .replace(/[\u2010-\u2013\u2212]|(?<=\d)ー/g, '-')
    .replace(/’/g, "'")
    // Accented letters, and a handle in another script.
    .replace(/[À-ɏ]|(?<=@)[\u0370-\u1FFF\u3040-\uD7AF]+/g, letters =>
      'x'.repeat(letters.length),
    )
    // Other spaces, emoji and the letters of unspaced scripts all end an address.
    .replace(/[\u00A0\u0E00-\u0E7F\u2000-\u200D\u202F\u2190-\uFFFF]/g, ' ');

/** Finds phone numbers, emails, links and handles. */
export const findContactSpans = text =>
  findSpans(convertToAscii(text), FINDERS);
