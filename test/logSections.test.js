import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/domain/calendar/time';
import {
  buildMatch,
  buildMatches,
  buildNamedMatches,
  buildScheduledMatch,
} from './support/builders';
import { listTexts, renderLog } from './support/loggingActions';
import { advanceTime, resumeApp } from './support/renderApp';
import { shiftNow } from './support/time';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

const listLayout = () =>
  listTexts(
    /^(Dates coming up|Your move|Waiting on them|(Gone quiet|Done) · \d|Sky|Noor|Jo|Lena|Kit)$/,
  );

describe('the sections', () => {
  // prettier-ignore
  const LAYOUT = [
    'Dates coming up', 'Jo',
    'Your move', 'Sky',
    'Waiting on them', 'Noor',
    'Gone quiet · 1', 'Lena',
    'Done · 1', 'Kit',
  ];

  beforeEach(() =>
    renderLog([
      buildMatch({ nickname: 'Kit', stage: 'met_up' }),
      buildMatch({ nickname: 'Sky' }),
      buildMatch({ nickname: 'Lena', reachedAt: shiftNow(-8) }),
      buildScheduledMatch({ nickname: 'Jo', daysAhead: 3 }),
      buildMatch({ nickname: 'Noor', stage: 'opened' }),
    ]),
  );

  test('group the matches by status and turn', () => {
    expect(listLayout()).toEqual(LAYOUT);
  });

  test('keep a row in place after a tap', async () => {
    await pressButton('Advance Sky to Opened');

    expect(listLayout()).toEqual(LAYOUT);
  });

  test('are regrouped on the next visit', async () => {
    await pressButton('Advance Sky to Opened');

    await openTab('Funnel');
    await openTab('Log');

    expect(listLayout().slice(2, 5)).toEqual([
      'Waiting on them',
      'Sky',
      'Noor',
    ]);
  });
});

test('upcoming dates are listed soonest first', async () => {
  await renderLog([
    buildScheduledMatch({ nickname: 'Sky', daysAhead: 2 }),
    buildScheduledMatch({ nickname: 'Jo', daysAhead: 9 }),
  ]);

  expect(listLayout()).toEqual(['Dates coming up', 'Sky', 'Jo']);
});

test('a search lists the exact nickname before 60 newer partial ones', async () => {
  const nicknames = Array.from({ length: 30 }, (_, index) => [
    `Anna ${index}`,
    `Joanna ${index}`,
  ]).flat();
  await renderLog([
    buildMatch({ nickname: 'Ann', reachedAt: shiftNow(-50) }),
    ...buildNamedMatches(nicknames),
  ]);
  await pressButton('Search');

  await fillField('Search nicknames', 'Ann');

  expect(listTexts(/ann/i)[0]).toBe('Ann');
});

test('a match added with an old day is listed above 30 newer ones', async () => {
  await renderLog(buildMatches(30));
  await pressButton('Add a match');
  await fillField('Nickname', 'Sky');
  await pressButton('Already talking, or matched earlier?');
  await fillField('Matched, days ago', '40');

  await pressButton('Add match');

  expect(listTexts(/^(Sky|Match \w+)$/)[0]).toBe('Sky');
});

test('the header opens the Coach', async () => {
  await renderLog([]);

  await pressButton('AI Coach');

  expect(screen.getByRole('heading', { name: 'AI Coach' })).toBeOnTheScreen();
});

describe('ending the stale matches', () => {
  let device;

  beforeEach(async () => {
    const reachedAt = shiftNow(-9);
    device = await renderLog([
      ...buildNamedMatches(['Noor', 'Lena'], { stage: 'opened', reachedAt }),
      buildMatch({ nickname: 'Sky', stage: 'sustained', reachedAt }),
      buildMatch({ nickname: 'Jo', stage: 'opened' }),
    ]);
    await selectOption('Quiet 3');
  });

  test('ends as many as it names', async () => {
    await pressButton('End 2 quiet matches');

    expect(screen.getByText('Done 2')).toBeOnTheScreen();
  });

  test('excludes one that can still be asked out', async () => {
    await pressButton('End 2 quiet matches');

    expect(getButton('Advance Sky to Asked out')).toBeEnabled();
  });

  test('is reversed by one Undo', async () => {
    await pressButton('End 2 quiet matches');

    await pressButton('Undo');

    expect(screen.getByText('Quiet 3')).toBeOnTheScreen();
  });

  test('excludes one that became stale after they were listed', async () => {
    await resumeApp(device, shiftNow(7) - MINUTE_MS);
    await advanceTime(3 * MINUTE_MS);

    await pressButton(/^End \d/);

    expect(screen.getByText('2 matches ended')).toBeOnTheScreen();
  });
});
