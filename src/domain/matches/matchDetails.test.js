import { buildMatch } from '../../../test/support/builders';
import { assertUniqueNicknames, matchDetailsSchema } from './matchDetails';

test.each([
  ['surrounding whitespace', ' Sky\r\n', 'Sky'],
  ['inner whitespace', 'Red \u00A0\n bike', 'Red bike'],
  ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
  ['invisible characters', '\u200ESk\u0000y\u200B', 'Sky'],
])('normalizes a nickname with %s', (_, nickname, expected) => {
  expect(matchDetailsSchema.cast({ nickname }).nickname).toBe(expected);
});

test.each([
  ['30 emoji', '🙂'.repeat(30), true],
  ['30 decomposed letters', 'e\u0308'.repeat(30), true],
  ['31 letters', 'a'.repeat(31), false],
  ['a zero-width space', '\u200B', false],
  ['joiners and fillers', '\u200D\uFE0F\u3164', false],
])('validates a nickname of %s', (_, nickname, expected) => {
  expect(matchDetailsSchema.isValidSync({ nickname, sourceApp: '' })).toBe(
    expected,
  );
});

test.each([
  ['Zoë', 'ZOË'],
  ['D’Arcy', "d'arcy"],
  ['Weiß', 'WEISS'],
])('%s and %s are the same nickname', (...nicknames) => {
  const matches = nicknames.map(nickname => buildMatch({ nickname }));

  expect(() => assertUniqueNicknames(matches)).toThrow('nickname_taken');
});
