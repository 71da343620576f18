import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { listTexts, renderLog } from './support/loggingActions';
import { advanceTime, runAndSettle } from './support/renderApp';
import { fillField, openTab, pressButton } from './support/userActions';

const MESSAGE = 'Sky: Opened';

const showUndoMessage = async services => {
  const device = await renderLog([buildMatch({ nickname: 'Sky' })], {
    services,
  });
  await pressButton('Advance Sky to Opened');
  return device;
};

test('an Undo whose write fails shows only the error', async () => {
  const listResults = () => listTexts(/^(Undone|That didn’t save)$/);
  const device = await showUndoMessage();
  const resumeSql = device.deferSql(/DELETE FROM stage_events/);
  device.failSql(/DELETE FROM stage_events/);

  await pressButton('Undo');
  expect(listResults()).toEqual([]);

  await runAndSettle(resumeSql);
  expect(listResults()).toEqual(['That didn’t save']);
});

test.each([
  ['is dismissed without', false, []],
  ['stays with', true, [MESSAGE]],
])(
  'after 20 s, a message with Undo %s a screen reader',
  async (_, isEnabled, expected) => {
    await showUndoMessage({ isScreenReaderEnabled: async () => isEnabled });

    await advanceTime(20000);

    expect(listTexts(MESSAGE)).toEqual(expected);
  },
);

test.each([
  ['another tab', () => openTab('Funnel')],
  ['a pushed screen', () => pressButton('Sky')],
])('a message is not shown on %s', async (_, navigate) => {
  await showUndoMessage();

  await navigate();

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

describe('when its screen closes', () => {
  beforeEach(async () => {
    await renderLog([buildMatch({ nickname: 'Sky' })]);
    await pressButton('Sky');
  });

  test('a message with Undo is dismissed', async () => {
    await pressButton('Matched: Today. Change day');
    await fillField('Matched, days ago', '3');
    await pressButton('Save day');

    await pressButton('Back');

    expect(screen.queryByText('Day changed')).toBeNull();
  });

  test('the message with its result stays', async () => {
    await pressButton('Delete');
    await pressButton('Delete match');

    expect(screen.getByText('Match deleted')).toBeOnTheScreen();
  });
});
