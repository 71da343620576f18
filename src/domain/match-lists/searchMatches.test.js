import { buildMatch } from '../../../test/support/builders';
import { NOW } from '../../../test/support/time';
import { searchMatches } from './searchMatches';

const searchNicknames = (matches, query) =>
  searchMatches(matches, { query, now: NOW }).map(match => match.nickname);

test('ranks the whole nickname, a whole word, the start of a word, then any part', () => {
  const expected = ['Ann', 'Mary Ann', 'Anna', 'Joanna'];
  const matches = [...expected, 'Sky'].map(nickname =>
    buildMatch({ nickname }),
  );

  expect(searchNicknames(matches, 'ann')).toEqual(expected);
});

test('ranks a source app after every nickname', () => {
  const matches = [
    buildMatch({ nickname: 'Unhinged' }),
    buildMatch({ nickname: 'Sky', sourceApp: 'Hinge' }),
  ];

  expect(searchNicknames(matches, 'hinge')).toEqual(['Unhinged', 'Sky']);
});

test('ranks an open match before an equally fitting closed one', () => {
  const matches = [
    buildMatch({ nickname: 'Anna' }),
    buildMatch({ nickname: 'Annie', endedAt: NOW }),
  ];

  expect(searchNicknames(matches, 'ann')).toEqual(['Anna', 'Annie']);
});
