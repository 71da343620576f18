import fc from 'fast-check';
import { countCodePoints, normalizeText } from '../common/text';
import contractCases from './contract-cases.json';
import { createRedactor } from './createRedactor';
import { listSpeakers } from './listSpeakers';
import { buildNicknameIndex } from './nameIndex';
import { truncateStart } from './truncateStart';
import variedCases from './varied-cases.json';

const createTestRedactor = (
  text,
  { nicknames = [], sourceApp, ...options } = {},
) =>
  createRedactor({
    nicknameIndex: buildNicknameIndex(
      nicknames.map(nickname => ({ nickname, sourceApp })),
    ),
    speakers: listSpeakers(text),
    ...options,
  });

const redactText = (text, options) =>
  createTestRedactor(text, options).redactText(text);

const buildTextArbitrary = parts =>
  fc
    .array(fc.constantFrom(...parts), { maxLength: 30, size: 'max' })
    .map(chosen => chosen.join(''));

test.each([...contractCases, ...variedCases])(
  'handles $name',
  ({ nicknames, text, hidden, kept }) => {
    const redactedText = redactText(text, { nicknames });

    expect(
      [...hidden, ...kept].filter(part => redactedText.includes(part)),
    ).toEqual(kept);
  },
);

describe('redactText', () => {
  test.each([
    ['ignores case', ['Sky'], 'SKY, sky', '[name], [name]'],
    [
      'matches whole words only',
      ['Sky'],
      'husky Skyline Skyé',
      'husky Skyline Skyé',
    ],
    ['matches initials', ['J.R.'], 'J.R, JR or JxRx', '[name], [name] or JxRx'],
    ['composes accents first', ['Zoë'], 'Zoe\u0308!', '[name]!'],
    [
      'prefers the longest nickname',
      ['Ann', 'Ann Lee'],
      'Ann Lee and Ann',
      '[name] and [name]',
    ],
    ['matches across any whitespace', ['Red bike'], 'red \r\n bike', '[name]'],
    ['matches either apostrophe', ["D'Arcy"], 'D’Arcy', '[name]'],
    ['matches beside an emoji', ['Sky'], '❤️Sky🙂', '❤️[name]🙂'],
    ['matches in text without spaces', ['小美'], '小美你好', '[name]你好'],
    ['matches before a pasted timestamp', ['Sky'], 'Sky10:42', '[name]10:42'],
    ['ignores accents', ['Zoë'], 'Zoe', '[name]'],
    [
      'matches without the nickname’s emoji',
      ['Noor 👍🏽'],
      'Noor: hi',
      '[name]: hi',
    ],
    [
      'matches without the nickname’s bracketed detail',
      ['Dee (art)', '[work] Jess'],
      'Dee, Jess and art',
      '[name], [name] and art',
    ],
    ['keeps the word I', ['I'], 'I think so', 'I think so'],
    [
      'does not redact its own placeholder',
      ['Sky', 'name'],
      'Sky [name]',
      '[name] [name]',
    ],
    ['normalizes line ends', [], ' a\r\nb\rc\n', 'a\nb\nc'],
    [
      'keeps two speakers distinct',
      [],
      'Ana: hi Tom\nTom: hi Ana',
      '[name]: hi [name 2]\n[name 2]: hi [name]',
    ],
    [
      'keeps two speakers with one first name distinct',
      [],
      'Alex K: hi\nAlex M: hey',
      '[name]: hi\n[name 2]: hey',
    ],
    [
      'gives [name] to the speaker who is in the log',
      ['Ana 2'],
      'Tom: hi\nAna: hey',
      '[name 2]: hi\n[name]: hey',
    ],
    [
      'gives each kind of contact its placeholder',
      [],
      '07700 900123 a@example.com example.com/a @ana',
      '[phone] [email] [link] [handle]',
    ],
  ])('%s', (_, nicknames, text, expected) => {
    expect(redactText(text, { nicknames })).toBe(expected);
  });

  test('matches a nickname without its match’s own source app', () => {
    expect(
      redactText('dana from salsa', {
        nicknames: ['Dana Salsa'],
        sourceApp: 'Salsa',
      }),
    ).toBe('[name] from salsa');
  });

  test('labels the user’s own lines Me', () => {
    expect(
      redactText('Tom Reed: hi\nAna: hi Tom', { ownSpeakerKey: 'TOM REED' }),
    ).toBe('Me: hi\n[name]: hi [my name]');
  });

  test('keeps a restored word, and only that word', () => {
    expect(
      redactText('coffee with Ana', {
        nicknames: ['Coffee', 'Ana'],
        restoredKeys: ['coffee'],
      }),
    ).toBe('coffee with [name]');
  });

  test('a restored lower-case word does not restore the name', () => {
    expect(
      redactText('Sky: look at the sky, says Sky', {
        nicknames: ['Sky'],
        restoredKeys: ['sky'],
      }),
    ).toBe('[name]: look at the sky, says [name]');
  });

  test('does not number a restored label as a speaker', () => {
    expect(
      redactText('Twist: none\nAna: hi', { restoredKeys: ['TWIST'] }),
    ).toBe('Twist: none\n[name]: hi');
  });
});

test('the segments of any text concatenate to it', () => {
  const parts = [
    'Ana',
    'Tom: ',
    'Me: ',
    '\n',
    ' ',
    '.',
    '@',
    'a.com',
    '0770090',
    '[9:03] ',
    '小',
    '🙂',
    '(',
    '’s',
    '[name]',
    '\u200E',
  ];

  fc.assert(
    fc.property(buildTextArbitrary(parts), text => {
      const segments = createTestRedactor(text, {
        nicknames: ['Ana 🙂', '...', '小'],
      }).splitSegments(text);

      expect(segments.map(segment => segment.text).join('')).toBe(
        normalizeText(text),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('truncateStart', () => {
  const redactor = createTestRedactor('', {
    nicknames: ['Jo', 'Sky', 'Wilhelmina'],
  });

  test.each([
    ['never cuts inside a nickname', 'Wilhelmina left', 8, ' left'],
    ['never cuts inside a phone number', '07700 900123 ok', 8, ' ok'],
    ['drops a partial first line', 'Me: one two\nHer: three', 14, 'Her: three'],
    ['keeps a whole first line', 'Me: a\nHer: b\nMe: c', 12, 'Her: b\nMe: c'],
  ])('%s', (_, text, maxLength, expected) => {
    expect(truncateStart(text, maxLength, redactor)).toBe(expected);
  });

  test('fits the limit once redacted', () => {
    const textArbitrary = buildTextArbitrary([
      'Jo',
      'husky',
      'Wilhelmina',
      '🙂',
      ' ',
      '\n',
    ]);

    fc.assert(
      fc.property(textArbitrary, fc.nat(40), (text, maxLength) => {
        const suffix = truncateStart(text, maxLength, redactor);

        expect(
          countCodePoints(redactor.redactText(suffix)),
        ).toBeLessThanOrEqual(maxLength);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
