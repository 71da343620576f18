import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { renderApp } from './support/renderApp';
import { NOW } from './support/time';
import {
  addMatch,
  fillField,
  openAddMatch,
  openTab,
  pressButton,
  pressRepeatedly,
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

  test('can repeat that of a match at met_up', async () => {
    const device = await renderApp({
      matches: [buildMatch({ nickname: 'Sam', stage: 'met_up' })],
    });

    await addMatch('Sam');

    expect(await listStoredNicknames(device)).toEqual(['Sam', 'Sam']);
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

test.each([
  ['a failed save', 'Sky', 'That didn’t save'],
  ['a validation error', '', 'Give this match a nickname.'],
])('reopening the form clears %s', async (_, nickname, errorText) => {
  const device = await renderApp();
  device.failSql(/INSERT/);
  await addMatch(nickname);

  await pressButton('Close');
  await pressButton('Add a match');

  expect(screen.queryByText(errorText)).toBeNull();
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
