import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { endFromLog } from './support/loggingActions';
import { renderApp, restartApp, resumeApp } from './support/renderApp';
import { shiftNow } from './support/time';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

const NICKNAME_PATTERN = /^(Sky|Zoë|Noor|100% "Jo")$/;

const listNicknames = () =>
  screen.queryAllByText(NICKNAME_PATTERN).map(text => text.props.children);

let device;

beforeEach(async () => {
  device = await renderApp({
    matches: [
      buildMatch({ nickname: 'Sky', reachedAt: shiftNow(-1) }),
      buildMatch({ nickname: 'Zoë', reachedAt: shiftNow(-8) }),
      buildMatch({ nickname: 'Noor', reachedAt: shiftNow(-9) }),
      buildMatch({
        nickname: '100% "Jo"',
        stage: 'met_up',
        reachedAt: shiftNow(-10),
      }),
    ],
  });
  await openTab('Log');
});

describe('an outcome', () => {
  test('takes one tap on Advance', async () => {
    await pressButton('Advance Sky to Opened');

    expect(getButton('Sky')).toHaveTextContent(/Opened · just now/);
  });

  test('is reversed by the snackbar’s Undo', async () => {
    await pressButton('Advance Sky to Opened');

    await pressButton('Undo');

    expect(getButton('Sky')).toHaveTextContent(/Matched · yesterday/);
  });

  test('can be "Ended here" through the row’s screen reader action', async () => {
    await endFromLog('Sky');

    expect(screen.getByText('Sky: Ended at Matched')).toBeOnTheScreen();
  });

  test('that closes a match leaves its row no screen reader action', async () => {
    await endFromLog('Sky');

    expect(getButton('Sky')).toHaveProp('accessibilityActions', []);
  });

  test('does not reorder the rows', async () => {
    await pressButton('Advance Noor to Opened');

    expect(listNicknames()).toEqual(['Sky', 'Zoë', 'Noor', '100% "Jo"']);
  });

  test('does not remove its row from the open filter', async () => {
    await selectOption('Quiet 2');

    await pressButton('Advance Zoë to Opened');

    expect(listNicknames()).toEqual(['Zoë', 'Noor']);
  });
});

describe('a write that fails halfway', () => {
  beforeEach(async () => {
    device.failSql(/INSERT INTO stage_events/);
    await pressButton('Advance Sky to Opened');
    device.failSql(null);
  });

  test('is reported, with the row unchanged', () => {
    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
    expect(getButton('Sky')).toHaveTextContent(/Matched · yesterday/);
  });

  test('leaves the stored match whole', async () => {
    await restartApp(device);
    await openTab('Log');

    expect(getButton('Sky')).toHaveTextContent(/Matched · yesterday/);
  });

  test('does not block the next tap', async () => {
    await pressButton('Advance Sky to Opened');

    expect(getButton('Sky')).toHaveTextContent(/Opened/);
  });
});

test.each([
  ['In play 1', ['Sky']],
  ['Quiet 2', ['Zoë', 'Noor']],
  ['Done 1', ['100% "Jo"']],
])('the filter "%s" lists %j', async (label, expected) => {
  await selectOption(label);

  expect(listNicknames()).toEqual(expected);
});

test.each([
  [' SKY ', ['Sky']],
  ['zoe', ['Zoë']],
  ['%', ['100% "Jo"']],
  ['"', ['100% "Jo"']],
  ["'", []],
])('a search for %j finds %j', async (query, expected) => {
  await pressButton('Search');

  await fillField('Search nicknames', query);

  expect(listNicknames()).toEqual(expected);
});

test('opens on all matches again after a visit to another tab', async () => {
  await selectOption('Done 1');

  await openTab('Funnel');
  await openTab('Log');

  expect(listNicknames()).toHaveLength(4);
});

test('8 days in the background make a match stale', async () => {
  await resumeApp(device, shiftNow(8));

  expect(getButton('Sky')).toHaveTextContent(/9 days ago.*Quiet/);
});
