import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/domain/calendar/time';
import { buildNamedMatches } from './support/builders';
import {
  endFromLog,
  renderLog,
  selectBatchDay,
  selectBatchOutcome,
} from './support/loggingActions';
import {
  advanceTime,
  renderApp,
  restartApp,
  resumeApp,
} from './support/renderApp';
import { shiftNow } from './support/time';
import {
  fillField,
  getButton,
  openAddMatch,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

/** Each of these logs has a leak without the outcomes that its steps record. */
const SCENARIOS = {
  'two spam matches and two opened ones': async () => {
    const device = await renderLog(
      buildNamedMatches(['Bot', 'Promo', 'Sky', 'Noor']),
    );
    for (const nickname of ['Bot', 'Promo']) {
      await endFromLog(nickname);
      await pressButton('Add reason');
      await pressButton('Not real');
    }
    await pressButton('Advance Sky to Opened');
    await pressButton('Advance Noor to Opened');
    return device;
  },

  'day 8 of five proposals, three with a date on day 10': async () => {
    const device = await renderLog([
      ...buildNamedMatches(['Sky', 'Noor', 'Jo'], { stage: 'sustained' }),
      ...buildNamedMatches(['Lena', 'Kit'], { stage: 'asked_out' }),
    ]);
    for (const nickname of ['Sky', 'Noor', 'Jo']) {
      await pressButton(`Advance ${nickname} to Asked out`);
      await pressButton('Date is set');
      await pressButton('Saturday, February 27');
    }
    await resumeApp(device, shiftNow(8));
    return device;
  },

  'four matches logged 8 days late, in 10 taps': async () => {
    const device = await renderApp({
      matches: buildNamedMatches(['Sky', 'Noor', 'Jo', 'Kit']),
    });
    await resumeApp(device, shiftNow(8));
    await pressButton('Catch up');
    for (const [nickname, outcome, day] of [
      ['Sky', 'Opened', 'Feb 17'],
      ['Noor', 'Opened', 'Feb 18'],
      ['Jo', 'Replied', 'Sat'],
      ['Kit', 'Sustained', 'Mon'],
    ]) {
      await selectBatchOutcome(nickname, outcome);
      await selectBatchDay(nickname, day);
    }
    await pressButton('Done');
    return device;
  },
};

test.each(Object.entries(SCENARIOS))(
  'no leak, also after a restart: %s',
  async (_, runScenario) => {
    const device = await runScenario();

    await openTab('HQ');
    expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
    await restartApp(device);
    expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
  },
);

test.each([
  ['7', /\+3 in play/],
  ['28', /0 of 3/],
])(
  'matches added as %s days ago give the same funnel a minute later',
  async (daysAgo, expected) => {
    await renderApp();
    await openAddMatch();
    await pressButton('Already talking, or matched earlier?');
    for (const nickname of ['Sky', 'Noor', 'Jo']) {
      await fillField('Nickname', nickname);
      await selectOption('Sustained');
      await fillField('Matched, days ago', daysAgo);
      await pressButton('Add and enter another');
    }
    await pressButton('Close');
    await openTab('Funnel');
    expect(getButton(/^Asked out/)).toHaveTextContent(expected);

    await advanceTime(2 * MINUTE_MS);

    expect(getButton(/^Asked out/)).toHaveTextContent(expected);
  },
);
