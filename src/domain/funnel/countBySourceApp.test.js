import { buildMatch } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { countBySourceApp } from './countBySourceApp';

const countRecent = matches =>
  countBySourceApp(matches, { now: NOW, windowDays: 28 });

test.each([
  [
    ['hinge', 'Hinge', 'Hinge', 'HINGE 💜', 'Tinder'],
    ['Hinge', 'Tinder'],
  ],
  [
    ['OkCupid', 'ok cupid', 'OK-Cupid!', 'Café', 'cafe'],
    ['Café', 'OkCupid'],
  ],
  [
    ['🔥', '🐝', '🐝'],
    ['🐝', '🔥'],
  ],
  [
    [null, 'Tinder', 'Bumble'],
    ['Bumble', 'Tinder', null],
  ],
  [['Hinge', 'hinge', null], []],
])('the source apps %j give the rows %j', (sourceApps, expected) => {
  const rows = countRecent(
    sourceApps.map(sourceApp => buildMatch({ sourceApp })),
  );

  expect(rows.map(row => row.sourceApp)).toEqual(expected);
});

test.each([
  ['a spam match', { endedAt: NOW, endReason: 'spam' }],
  ['a match from before the window', { reachedAt: shiftNow(-40) }],
])('%s does not make a second app', (_, options) => {
  const matches = [
    buildMatch({ sourceApp: 'Hinge' }),
    buildMatch({ sourceApp: 'Tinder', ...options }),
  ];

  expect(countRecent(matches)).toEqual([]);
});

test('counts a date in the window from a match before it', () => {
  const [row] = countRecent([
    buildMatch({
      sourceApp: 'Hinge',
      reachedAt: [...Array(5).fill(shiftNow(-40)), NOW],
    }),
    buildMatch({ sourceApp: 'Tinder' }),
  ]);

  expect(row.counts).toEqual({ matched: 0, sustained: 0, met_up: 1 });
});
