import fc from 'fast-check';
import { createRedactor } from './createRedactor';
import { countCodePoints } from '../common/text';

describe('redactText', () => {
  test.each([
    ['ignores case', ['Sky'], 'SKY, sky', '[name], [name]'],
    [
      'matches whole words only',
      ['Sky'],
      'husky Skyline Skyé',
      'husky Skyline Skyé',
    ],
    ['takes punctuation literally', ['J.R.'], 'J.R. or JxRx', '[name] or JxRx'],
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
    ['skips a one-character nickname', ['I'], 'I think so', 'I think so'],
    ['does not redact its own placeholder', ['Sky', 'name'], 'Sky', '[name]'],
    ['normalizes line ends', [], ' a\r\nb\rc\n', 'a\nb\nc'],
  ])('%s', (_, nicknames, text, expected) => {
    expect(createRedactor(nicknames).redactText(text)).toBe(expected);
  });
});

describe('truncateStart', () => {
  const { redactText, truncateStart } = createRedactor([
    'Jo',
    'Sky',
    'Wilhelmina',
  ]);

  test('never cuts inside a nickname', () => {
    expect(truncateStart('Wilhelmina left', 8)).toBe(' left');
  });

  test('always fits the limit once redacted', () => {
    const textArbitrary = fc
      .array(fc.constantFrom('Jo', 'husky', 'Wilhelmina', '🙂', ' ', '\n'), {
        maxLength: 30,
      })
      .map(parts => parts.join(''));

    fc.assert(
      fc.property(textArbitrary, fc.nat(40), (text, maxLength) => {
        expect(
          countCodePoints(redactText(truncateStart(text, maxLength))),
        ).toBeLessThanOrEqual(maxLength);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
