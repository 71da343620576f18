import { screen } from '@testing-library/react-native';
import { buildMatch, buildMatches } from './support/builders';
import {
  renderLog,
  selectBatchDay,
  selectBatchOutcome,
} from './support/loggingActions';
import { shiftNow } from './support/time';
import { getButton, pressButton } from './support/userActions';

const renderBatchUpdate = async stage => {
  const device = await renderLog([
    buildMatch({ nickname: 'Sky', stage, reachedAt: shiftNow(-9) }),
  ]);
  await pressButton('Catch up');
  return device;
};

const finishAndGetRow = async () => {
  await pressButton('Done');
  return getButton('Sky');
};

test.each([
  ['matched', 'Sustained', /Sustained · just now/],
  ['matched', 'Ended', /Ended at Matched/],
  ['replied', 'Still talking', /Still talking · just now/],
  ['replied', 'I passed', /I passed/],
])('at %s, "%s" is one tap', async (stage, label, expected) => {
  await renderBatchUpdate(stage);

  await selectBatchOutcome('Sky', label);

  expect(screen.getByRole('radio', { name: label })).toBeChecked();
  expect(await finishAndGetRow()).toHaveTextContent(expected);
});

describe('an update', () => {
  let device;

  beforeEach(async () => {
    device = await renderBatchUpdate('matched');
    await selectBatchOutcome('Sky', 'Asked out');
  });

  test('takes an optional day', async () => {
    await selectBatchDay('Sky', 'Mon');

    expect(await finishAndGetRow()).toHaveTextContent(/Asked out · 2 days ago/);
  });

  test('to Asked out takes a date', async () => {
    await pressButton('Date is set');
    await pressButton('Saturday, February 20');

    expect(await finishAndGetRow()).toHaveTextContent(/Date on Saturday/);
  });

  test('is replaced by another choice', async () => {
    await selectBatchOutcome('Sky', 'Opened');

    expect(await finishAndGetRow()).toHaveTextContent(/Opened · just now/);
  });

  test('is reverted by one Undo, after any corrections', async () => {
    await selectBatchDay('Sky', 'Mon');
    await selectBatchOutcome('Sky', 'Not real');

    await pressButton('Undo Sky');

    expect(await finishAndGetRow()).toHaveTextContent(/Matched · 9 days ago/);
  });

  test('keeps its day when it is replaced', async () => {
    await selectBatchDay('Sky', 'Mon');

    await selectBatchOutcome('Sky', 'Opened');

    expect(await finishAndGetRow()).toHaveTextContent(/Opened · 2 days ago/);
  });

  test('can be undone after Done', async () => {
    await pressButton('Done');

    await pressButton('Undo 1 match updated');

    expect(getButton('Sky')).toHaveTextContent(/Matched · 9 days ago/);
  });

  test('is saved without Done', async () => {
    await pressButton('Back');

    expect(getButton('Sky')).toHaveTextContent(/Asked out · just now/);
  });

  test('stays selected when its replacement fails to save', async () => {
    device.failSql(/INSERT INTO stage_events/);

    await selectBatchOutcome('Sky', 'Opened');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Asked out' })).toBeChecked();
  });
});

test('at Asked out, "Date is set" asks for the day', async () => {
  await renderBatchUpdate('asked_out');

  await selectBatchOutcome('Sky', 'Date is set');
  await pressButton('Saturday, February 20');

  expect(await finishAndGetRow()).toHaveTextContent(/Date on Saturday/);
});

describe('a skipped match', () => {
  beforeEach(async () => {
    await renderBatchUpdate('matched');
    await pressButton('Done');
    await pressButton('Catch up');
  });

  test('is not listed again', () => {
    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('is listed on request', async () => {
    await pressButton('Show 1 skipped');

    expect(screen.getByLabelText('Where Sky stands')).toBeOnTheScreen();
  });
});

describe('with 300 stale matches', () => {
  beforeEach(async () => {
    await renderLog(buildMatches(300, { reachedAt: shiftNow(-100) }));
    await pressButton('Catch up');
  });

  test('each page adds 20', async () => {
    await pressButton('Show 20 more');

    expect(screen.getByText(/^260 older matches/)).toBeOnTheScreen();
  });

  test('Done skips only the first page', async () => {
    await pressButton('Done');
    await pressButton('Catch up');

    expect(screen.getByText(/^260 older matches/)).toBeOnTheScreen();
  });
});
