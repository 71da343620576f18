import { screen } from '@testing-library/react-native';
import { countDaysAgo } from '../src/domain/calendar/time';
import { renderApp } from './support/renderApp';
import { NOW } from './support/time';
import {
  fillField,
  openAddMatch,
  pressButton,
  selectOption,
  typeField,
} from './support/userActions';

let device;

const listStoredDaysAgo = async () => {
  const rows = await device.executeSql(
    'SELECT at FROM stage_events ORDER BY position',
  );
  return rows.map(row => countDaysAgo(row.at, NOW));
};

beforeEach(async () => {
  device = await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');
  await pressButton('Already talking, or matched earlier?');
  await selectOption('Replied');
});

describe('a match with a later latest step', () => {
  beforeEach(async () => {
    await fillField('Matched, days ago', '5');
    await fillField('Replied, days ago', '2');
  });

  test('gets its stage and the day of its latest step', async () => {
    await pressButton('Add match');

    expect(await listStoredDaysAgo()).toEqual([5, 5, 2]);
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

test.each([
  ['a refused increase', () => pressButton('Increase Replied, days ago')],
  ['a refused typed value', () => fillField('Replied, days ago', '12')],
])(
  'the latest step still follows the match day after %s',
  async (_, exceedLimit) => {
    await exceedLimit();
    await typeField('Matched, days ago', '12');

    await pressButton('Add match');

    expect(await listStoredDaysAgo()).toEqual([12, 12, 12]);
  },
);

describe.each(['Matched, days ago', 'Replied, days ago'])(
  '-12 in %j',
  label => {
    beforeEach(async () => {
      await typeField(label, '-12');
      await pressButton('Add match');
    });

    test('is not saved', async () => {
      expect(await listStoredDaysAgo()).toEqual([]);
    });

    test('is named beside the button', () => {
      expect(
        screen.getByText('Fix the number of days first.'),
      ).toBeOnTheScreen();
    });

    test('can be corrected', async () => {
      await fillField(label, '0');

      await pressButton('Add match');

      expect(await listStoredDaysAgo()).toEqual([0, 0, 0]);
    });
  },
);
