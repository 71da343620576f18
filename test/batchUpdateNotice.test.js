import { screen } from '@testing-library/react-native';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMatches,
  buildNamedMatches,
} from './support/builders';
import {
  listTexts,
  selectBatchDay,
  selectBatchOutcome,
} from './support/loggingActions';
import { renderApp, restartApp, resumeApp } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import { pressButton } from './support/userActions';

const INACTIVITY_TITLE = 'Anything new?';
const LOSSES_TITLE = /really lost\?$/;

describe('the notice after inactivity', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ matches: buildNamedMatches(['Sky', 'Noor']) });
  });

  test.each([
    [2, []],
    [3, [INACTIVITY_TITLE]],
  ])('after %i days is %j', async (dayCount, expected) => {
    await resumeApp(device, shiftNow(dayCount));

    expect(listTexts(INACTIVITY_TITLE)).toEqual(expected);
  });

  test('is hidden by "Not now"', async () => {
    await resumeApp(device, shiftNow(3));

    await pressButton('Not now');

    expect(screen.queryByText(INACTIVITY_TITLE)).toBeNull();
  });

  test('is hidden by a backdated entry', async () => {
    await resumeApp(device, shiftNow(4));
    await pressButton('Catch up');
    await selectBatchOutcome('Sky', 'Opened');
    await selectBatchDay('Sky', 'Wed');

    await restartApp(device);

    expect(screen.queryByText(INACTIVITY_TITLE)).toBeNull();
  });

  test('stays after he logs one match', async () => {
    await resumeApp(device, shiftNow(3));

    await pressButton('Advance Sky to Opened');

    expect(screen.getByText('1 match to check.')).toBeOnTheScreen();
  });

  test('asks again about a skipped match once it is stale', async () => {
    await resumeApp(device, shiftNow(3));
    await pressButton('Catch up');
    await pressButton('Done');

    await resumeApp(device, shiftNow(8));

    expect(screen.getByText('2 matches to check.')).toBeOnTheScreen();
  });

  test('later asks about an updated match, and not about a skipped one', async () => {
    await resumeApp(device, shiftNow(3));
    await pressButton('Catch up');
    await selectBatchOutcome('Sky', 'Opened');
    await pressButton('Done');

    await resumeApp(device, shiftNow(6));
    await pressButton('Catch up');

    expect(listTexts(/^(Sky|Noor)$/)).toEqual(['Sky']);
  });
});

describe('the notice on a leak', () => {
  test('counts its stale losses, and those without a reason', async () => {
    const options = { stage: 'sustained', endedAt: NOW };
    await renderApp({
      matches: [
        ...buildAskedOutLeak(),
        ...buildMatches(2, options),
        buildMatch({ ...options, endReason: 'no_response' }),
      ],
    });

    expect(screen.getByText('Are these 5 really lost?')).toBeOnTheScreen();
  });

  test('leads to those matches only', async () => {
    await renderApp({ matches: [...buildAskedOutLeak(), buildMatch()] });

    await pressButton('Catch up');

    expect(screen.getAllByLabelText(/^Where .* stands$/)).toHaveLength(3);
  });

  test('lets an ended match take a reason', async () => {
    await renderApp({
      matches: buildNamedMatches(['Bot', 'Promo'], { endedAt: NOW }),
    });
    await pressButton('Catch up');

    await selectBatchOutcome('Bot', 'Not real');
    await pressButton('Done');

    expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
  });

  test.each([[['Yes, lost']], [['Catch up', 'Done']]])(
    'does not return after %j and a restart',
    async labels => {
      const device = await renderApp({ matches: buildAskedOutLeak() });
      for (const label of labels) {
        await pressButton(label);
      }

      await restartApp(device);

      expect(screen.queryByText(LOSSES_TITLE)).toBeNull();
    },
  );
});
