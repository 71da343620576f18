import { screen } from '@testing-library/react-native';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMatches,
} from './support/builders';
import { renderApp, resumeApp } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import {
  getButton,
  openTab,
  pressButton,
  pressFirstButton,
  selectOption,
} from './support/userActions';

const renderFunnel = async matches => {
  const device = await renderApp({ matches });
  await openTab('Funnel');
  return device;
};

test('an empty funnel shows zeros', async () => {
  await renderFunnel([]);

  expect(screen.getByLabelText('Matched 0')).toBeOnTheScreen();
  expect(screen.getAllByText('0 of 0')).toHaveLength(5);
});

test('explains why every rate is 100% in the first week', async () => {
  await renderFunnel(buildMatches(3, { stage: 'replied' }));

  expect(
    screen.getByText(/count once they move, end or stay quiet for 7 days/),
  ).toBeOnTheScreen();
});

test('8 days in the background turn pending attempts into a leak', async () => {
  const device = await renderFunnel(buildMatches(3, { stage: 'sustained' }));

  await resumeApp(device, shiftNow(8));

  expect(screen.getByText(/Your leak is Asked out/)).toBeOnTheScreen();
});

test('shows a tap made on the Log since it was last open', async () => {
  await renderFunnel(buildAskedOutLeak());
  await openTab('Log');
  await pressFirstButton(/^Advance .* to Asked out$/);

  await openTab('Funnel');

  expect(getButton('Asked out')).toHaveTextContent(/1 of 3/);
});

test('a tap on the p-value label explains it with his numbers', async () => {
  await renderFunnel(buildAskedOutLeak());

  await pressButton('Early signal · p = 0.064 · last 4 weeks');

  expect(
    screen.getByText(
      /If your true rate were 60%, a run this low would happen 6 times in 100/,
    ),
  ).toBeOnTheScreen();
});

test('a leak from the retest says on its 4-week bar that it shows over 90 days', async () => {
  await renderFunnel(
    buildMatches(3, { stage: 'sustained', reachedAt: shiftNow(-40) }),
  );

  expect(getButton('Asked out')).toHaveTextContent(
    /The leak shows over 90 days: 0 of 3/,
  );
});

test('a tap on a stage lists its pending, converted and lost attempts', async () => {
  await renderFunnel([
    buildMatch({ nickname: 'Sky', stage: 'replied' }),
    buildMatch({ nickname: 'Noor', stage: 'opened', endedAt: NOW }),
    buildMatch({ nickname: 'Jo', stage: 'opened' }),
  ]);

  await pressButton('Replied');

  const lines = screen
    .getAllByText(/^(Sky|Noor|Jo|.* · 1)$/)
    .map(text => text.children.join(''));
  expect(lines).toEqual([
    'Still in play · 1',
    'Jo',
    'Got there · 1',
    'Sky',
    'Lost: ended · 1',
    'Noor',
  ]);
});

test('a leak at p = 0.099 is not explained with the 10 in 100 of noise', async () => {
  await renderFunnel([
    ...buildMatches(3, { stage: 'asked_out' }),
    ...buildMatches(6, { stage: 'sustained', endedAt: NOW }),
  ]);

  await pressButton(/p = 0.099/);

  expect(screen.getByText(/would happen 9 times in 100/)).toBeOnTheScreen();
});

test('early rates are not explained beside a leak', async () => {
  await renderFunnel([
    ...buildMatches(3, { stage: 'sustained', reachedAt: shiftNow(-40) }),
    buildMatch(),
  ]);

  expect(screen.queryByText('Early rates run high')).toBeNull();
});

test('Sources opens the benchmarks’ sources', async () => {
  await renderFunnel([]);

  await pressButton('Sources');

  expect(screen.getByText('Benchmark sources')).toBeOnTheScreen();
});

describe('the all-time range', () => {
  beforeEach(async () => {
    await renderFunnel(buildMatches(2, { reachedAt: shiftNow(-200) }));
    await selectOption('All time, Pro');
  });

  test('stays locked when he closes the Paywall', async () => {
    await pressButton('Close');

    expect(screen.getByLabelText('Matched 0')).toBeOnTheScreen();
  });

  test('is shown as soon as he buys Pro', async () => {
    await pressButton('Start 7-day free trial');

    expect(screen.getByLabelText('Matched 2')).toBeOnTheScreen();
  });
});
