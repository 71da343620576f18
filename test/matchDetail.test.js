import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { advanceTime, renderApp } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import {
  addMatch,
  fillField,
  getButton,
  openMatch,
  pressButton,
  selectOption,
} from './support/userActions';

const renderDetail = async (options, otherMatches = []) => {
  const device = await renderApp({
    matches: [buildMatch({ nickname: 'Sky', ...options }), ...otherMatches],
  });
  await openMatch('Sky');
  return device;
};

test.each([
  ['at Met up', { stage: 'met_up' }],
  ['that has ended', { endedAt: NOW }],
])('Advance is disabled for a match %s', async (_, options) => {
  await renderDetail(options);

  expect(getButton('Advance')).toBeDisabled();
});

test('a match who writes first has its own definition of Opened', async () => {
  await renderDetail({ isInbound: true });

  expect(
    screen.getByText('Opened: They sent the first message'),
  ).toBeOnTheScreen();
});

test('correcting the source from Bumble turns off "They write first"', async () => {
  await renderDetail({ sourceApp: 'Bumble', isInbound: true });
  await pressButton('Rename or edit');

  await selectOption('Hinge');

  expect(
    screen.getByRole('switch', { name: 'They write first' }),
  ).not.toBeChecked();
});

test('Undo is disabled at Matched', async () => {
  await renderDetail();

  expect(getButton('Undo')).toBeDisabled();
});

test('Undo reopens an ended match', async () => {
  await renderDetail({ stage: 'opened' });
  await pressButton('Ended here');

  await pressButton('Undo');

  expect(getButton('Advance to Replied')).toBeEnabled();
});

describe('undo of "Ended here" after the nickname was reused', () => {
  beforeEach(async () => {
    await renderDetail({ stage: 'opened' });
    await pressButton('Ended here');
    await pressButton('Back');
    await addMatch('sky');
    await selectOption('Done 1');
    await pressButton('Sky');
    await pressButton('Undo');
  });

  test('asks for a new nickname', () => {
    expect(screen.getByText('Pick a new nickname')).toBeOnTheScreen();
  });

  test('reopens the match under the new nickname', async () => {
    await fillField('Nickname', 'Sky from Hinge');
    await pressButton('Rename and reopen');

    expect(
      screen.getByRole('heading', { name: 'Sky from Hinge' }),
    ).toBeOnTheScreen();
    expect(getButton('Advance to Replied')).toBeEnabled();
  });
});

test('undo of met_up after the nickname was reused reopens the match under a new one', async () => {
  await renderApp({
    matches: [
      buildMatch({ nickname: 'Sam', stage: 'met_up' }),
      buildMatch({ nickname: 'sam' }),
    ],
  });
  await openMatch('Sam');
  await pressButton('Undo');

  await fillField('Nickname', 'Sam (gym)');
  await pressButton('Rename and reopen');

  expect(getButton('Advance to Met up')).toBeEnabled();
});

test('a rename may change only the case', async () => {
  await renderDetail();
  await pressButton('Rename or edit');
  await fillField('Nickname', 'SKY');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'SKY' })).toBeOnTheScreen();
});

test('a rename to another open match’s nickname is refused', async () => {
  await renderDetail({}, [buildMatch({ nickname: 'Noor' })]);
  await pressButton('Rename or edit');
  await fillField('Nickname', 'Noor');

  await pressButton('Save');

  expect(
    screen.getByText(/already have a match called Noor/),
  ).toBeOnTheScreen();
});

test('a step’s day can be corrected', async () => {
  await renderDetail({ stage: 'opened' });
  await pressButton('Matched: Today. Change day');
  await fillField('Matched, days ago', '3');

  await pressButton('Save day');

  expect(getButton('Matched: Sun, Feb 14. Change day')).toBeOnTheScreen();
});

test('correcting a day names the other steps that would move', async () => {
  await renderDetail({ stage: 'replied' });
  await pressButton('Replied: Today. Change day');

  await fillField('Replied, days ago', '3');

  expect(
    screen.getByText(/this also moves: Matched, Opened/),
  ).toBeOnTheScreen();
});

test('a day that is not a whole number cannot be saved', async () => {
  await renderDetail();
  await pressButton('Matched: Today. Change day');

  await fillField('Matched, days ago', '-12');

  expect(getButton('Save day')).toBeDisabled();
});

describe('a mistyped day that moved the earlier steps', () => {
  const listHistory = () =>
    screen
      .getAllByLabelText(/Change day$/)
      .map(row => row.props.accessibilityLabel);
  let expectedHistory;

  beforeEach(async () => {
    await renderDetail({ reachedAt: [-20, -15, -10].map(shiftNow) });
    expectedHistory = listHistory();
    await pressButton(/^Replied: /);
    await fillField('Replied, days ago', '120');
    await pressButton('Save day');
  });

  test('is saved', () => {
    expect(listHistory()).toContain('Matched: Oct 20, 2026. Change day');
  });

  test('is reverted by the snackbar’s Undo', async () => {
    await pressButton('Undo Day changed');

    expect(listHistory()).toEqual(expectedHistory);
  });

  test('is reverted by the footer’s Undo, after the snackbar has gone', async () => {
    await advanceTime(10000);

    await pressButton('Undo');

    expect(listHistory()).toEqual(expectedHistory);
  });
});

test('an open match shows its guidance', async () => {
  await renderDetail({ stage: 'sustained' });

  expect(screen.getByText('A good chat. Time to ask')).toBeOnTheScreen();
});

test.each([
  ['an open', {}],
  ['an ended', { endedAt: NOW }],
])('the Coach is one tap from %s match', async (_, options) => {
  await renderDetail(options);

  await pressButton(/Get an angle from the AI Coach/);

  expect(screen.getByRole('heading', { name: 'AI Coach' })).toBeOnTheScreen();
});

describe('a deleted match', () => {
  let device;

  beforeEach(async () => {
    device = await renderDetail({ stage: 'replied', sourceApp: 'Hinge' });
    await pressButton('Delete');
    await pressButton('Delete match');
  });

  test('leaves the Log', () => {
    expect(screen.getByText('No matches logged yet')).toBeOnTheScreen();
  });

  test('keeps a row with deletedAt, and no events', async () => {
    expect(await device.executeSql('SELECT deleted_at FROM matches')).toEqual([
      { deleted_at: expect.any(Number) },
    ]);
    expect(await device.executeSql('SELECT * FROM stage_events')).toEqual([]);
  });

  test('has its nickname and source nowhere in the stored bytes', () => {
    expect(device.dumpStoredData()).not.toMatch(/Sky|Hinge/);
  });
});
