import { screen } from '@testing-library/react-native';
import {
  buildMatch,
  buildMatches,
  buildScheduledMatch,
} from './support/builders';
import {
  buildEndedMatches,
  buildLowAskRateLog,
  buildMetUpLeakLog,
  buildOlderLosses,
  buildSparseLog,
} from './support/diagnosisLogs';
import { renderApp } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import { getButton, openTab, pressButton } from './support/userActions';

describe('1 of 6 asked out, with 6 older losses', () => {
  const convertBoth = async () => {
    await pressButton('Advance Ana to Asked out');
    await pressButton('Advance Bea to Asked out');
  };

  beforeEach(() =>
    renderApp({ matches: [...buildOlderLosses(6), ...buildLowAskRateLog()] }),
  );

  test.each(['HQ', 'Funnel'])('%s states the date gain', async tabName => {
    await openTab(tabName);

    expect(
      screen.getByText(/Estimated cost: a date every 7 weeks\./),
    ).toBeOnTheScreen();
  });

  test('each conversion lowers the remaining count', async () => {
    expect(screen.getByText('5 more asks clear it')).toBeOnTheScreen();

    await convertBoth();

    expect(screen.getByText('3 more asks clear it')).toBeOnTheScreen();
  });

  test('the rate keeps rising when the retest takes over', async () => {
    expect(screen.getByText('You 17%')).toBeOnTheScreen();
    await pressButton('Advance Ana to Asked out');
    expect(screen.getByText('You 29%')).toBeOnTheScreen();

    await pressButton('Advance Bea to Asked out');

    expect(screen.getByText('You 38%')).toBeOnTheScreen();
  });

  test('the 90-day counts explain why the leak is open', async () => {
    await convertBoth();

    expect(
      screen.getByText(
        /3 of 8 good chats\. Over 90 days it’s 3 of 14, so it’s still a leak/,
      ),
    ).toBeOnTheScreen();
  });

  test('the retest does not label the signal as stronger', async () => {
    await convertBoth();

    expect(getButton(/signal/)).toHaveTextContent(
      /^90-day signal · p = 0\.004/,
    );
  });
});

test('a conversion does not raise the stated date gain when the retest takes over', async () => {
  await renderApp({
    matches: [...buildOlderLosses(20), ...buildLowAskRateLog()],
  });
  await pressButton('Advance Ana to Asked out');
  expect(screen.getByText('a date every 8 weeks')).toBeOnTheScreen();

  await pressButton('Advance Bea to Asked out');

  expect(screen.getByText('a date every 2 months')).toBeOnTheScreen();
});

test('the last remaining conversion closes the leak', async () => {
  await renderApp({ matches: buildLowAskRateLog() });
  await pressButton('Advance Ana to Asked out');
  expect(screen.getByText('1 more ask clears it')).toBeOnTheScreen();

  await pressButton('Advance Bea to Asked out');

  expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
});

test('a leak without recent outcomes leads with its 90-day counts', async () => {
  await renderApp({ matches: buildOlderLosses(3) });

  expect(getButton(/^Asked out/)).toHaveTextContent(/last 90 days/);
  expect(
    screen.getByText('You asked for a date in 0 of 3 good chats.'),
  ).toBeOnTheScreen();
});

test('a stage that the user does not initiate has no remaining count', async () => {
  await renderApp({ matches: buildMetUpLeakLog() });

  expect(screen.getByRole('heading', { name: 'Met up' })).toBeOnTheScreen();
  expect(screen.queryByText(/clears? it/)).toBeNull();
});

describe('without a leak', () => {
  test.each([
    ['Dates start with matches', []],
    ['No date from 4 matches is normal', buildSparseLog()],
    ['No date yet from 19 matches', buildMatches(19)],
    ['You have 1 date coming up', [buildScheduledMatch({ daysAhead: 3 })]],
    [
      'You had 1 date in 4 weeks',
      [buildMatch({ reachedAt: [...Array(5).fill(shiftNow(-40)), NOW] })],
    ],
  ])('the headline is %j', async (name, matches) => {
    await renderApp({ matches });

    expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('the card states the matches per date at the benchmarks', async () => {
    await renderApp({ matches: buildSparseLog() });

    expect(
      screen.getByText(/about 19 matches make one date/),
    ).toBeOnTheScreen();
  });

  test('the focus stage has the largest date gain, not the largest loss', async () => {
    await renderApp({
      matches: [
        ...buildEndedMatches(9, { stage: 'opened' }),
        ...buildEndedMatches(3, { stage: 'sustained' }),
        buildMatch({ stage: 'asked_out' }),
      ],
    });

    expect(
      screen.getByText(
        /Best guess: Asked out, at 1 of 4\..* a date every 4 months/,
      ),
    ).toBeOnTheScreen();
  });
});
