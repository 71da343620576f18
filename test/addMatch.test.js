import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { renderApp, restartApp } from './support/renderApp';
import { NOW } from './support/time';
import {
  addMatch,
  fillField,
  getButton,
  openAddMatch,
  openTab,
  pressButton,
  pressRepeatedly,
  selectOption,
} from './support/userActions';

const listStoredNicknames = async device =>
  (await device.executeSql('SELECT nickname FROM matches')).map(
    row => row.nickname,
  );

describe('the nickname', () => {
  test('" sky " is refused beside "Sky"', async () => {
    const device = await renderApp({
      matches: [buildMatch({ nickname: 'Sky' })],
    });

    await addMatch(' sky ');

    expect(
      screen.getByText(/already have a match called Sky\./),
    ).toBeOnTheScreen();
    expect(await listStoredNicknames(device)).toEqual(['Sky']);
  });

  test('can repeat that of an ended match', async () => {
    const device = await renderApp({
      matches: [buildMatch({ nickname: 'Sky', endedAt: NOW })],
    });

    await addMatch('Sky');

    expect(await listStoredNicknames(device)).toEqual(['Sky', 'Sky']);
  });

  test('cannot be only spaces', async () => {
    await renderApp();

    await addMatch('   ');

    expect(screen.getByText('Give this match a nickname.')).toBeOnTheScreen();
  });

  test('of 29 letters and an emoji with a skin tone is refused whole, and kept in the field', async () => {
    const nickname = `${'a'.repeat(29)}👍🏽`;
    const device = await renderApp();

    await addMatch(nickname);

    expect(screen.getByText(/That is too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(nickname);
    expect(await listStoredNicknames(device)).toEqual([]);
  });

  test('is stored as typed when it has quotes and %', async () => {
    const nickname = `100% "Jo"'); --`;
    const device = await renderApp();

    await addMatch(nickname);

    expect(await listStoredNicknames(device)).toEqual([nickname]);
  });

  test('survives closing the sheet', async () => {
    await renderApp();
    await openAddMatch();
    await fillField('Nickname', 'Sky');

    await pressButton('Close');
    await pressButton('Add a match');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Sky');
  });
});

test('remembers the last source app after a restart', async () => {
  const device = await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');
  await selectOption('Tinder');
  await pressButton('Add match');

  await restartApp(device);
  await openAddMatch();

  expect(screen.getByRole('radio', { name: 'Tinder' })).toBeChecked();
});

test('choosing Bumble turns on "They write first"', async () => {
  await renderApp();
  await openAddMatch();

  await selectOption('Bumble');

  expect(
    screen.getByRole('switch', { name: 'They write first' }),
  ).toBeChecked();
});

test('typing " bumble " as another app turns on "They write first"', async () => {
  await renderApp();
  await openAddMatch();
  await selectOption('Other');

  await fillField('App or place', ' bumble ');

  expect(
    screen.getByRole('switch', { name: 'They write first' }),
  ).toBeChecked();
});

describe('a match already under way', () => {
  beforeEach(async () => {
    await renderApp();
    await openAddMatch();
    await fillField('Nickname', 'Sky');
    await pressButton('Already talking, or matched earlier?');
    await selectOption('Replied');
    await fillField('Matched, days ago', '5');
    await fillField('Replied, days ago', '2');
  });

  test('gets its stage and the day of its latest step', async () => {
    await pressButton('Add match');

    expect(getButton('Sky')).toHaveTextContent(/Replied · 2 days ago/);
  });

  test('says what it passes to the next match', async () => {
    await pressButton('Add and enter another');

    expect(
      screen.getByText('Next one: matched 5 days ago, at Replied'),
    ).toBeOnTheScreen();
  });

  test('does not pass the day of its latest step to the next match', async () => {
    await pressButton('Add and enter another');

    await fillField('Matched, days ago', '20');

    expect(screen.getByLabelText('Replied, days ago')).toHaveDisplayValue('20');
  });
});

test('"Add and enter another" leaves the form open and empty', async () => {
  await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');

  await pressButton('Add and enter another');

  expect(screen.getByText('Sky added. Who’s next?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
});

test('a double tap adds one match', async () => {
  const device = await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');

  await pressRepeatedly('Add match', 2);

  expect(await listStoredNicknames(device)).toEqual(['Sky']);
});

test('a failed save is shown, and keeps the nickname', async () => {
  const device = await renderApp();
  device.failSql(/INSERT/);

  await addMatch('Sky');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Sky');
});

test('"Log your first match" on the empty Funnel opens the form', async () => {
  await renderApp();
  await openTab('Funnel');

  await pressButton('Log your first match');

  expect(screen.getByLabelText('Nickname')).toBeOnTheScreen();
});

test.each([
  ['(work) jess', 'W'],
  ['🌸🌼', '🌸'],
])('the avatar of %j shows %j', async (nickname, expectedInitial) => {
  await renderApp();

  await addMatch(nickname);

  expect(
    screen.getByText(expectedInitial, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
