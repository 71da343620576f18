import { screen, within } from '@testing-library/react-native';
import { Polygon } from 'react-native-svg';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMatches,
} from './support/builders';
import { buildTwoAppLog } from './support/diagnosisLogs';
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
  expect(screen.getAllByText(/^0 of 0/)).toHaveLength(5);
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

  await pressButton('Early signal · p = 0.064');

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

  expect(getButton('Asked out')).toHaveTextContent(/Leak over 90 days: 0 of 3/);
});

test('draws a segment per stage, which narrows by its rate', async () => {
  await renderFunnel([
    buildMatch({ endedAt: NOW }),
    buildMatch({ stage: 'met_up' }),
  ]);

  const polygons = screen.UNSAFE_getAllByType(Polygon);

  expect(polygons).toHaveLength(6);
  expect(polygons[1].props.points).toBe('0,0 100,0 78.5,100 21.5,100');
});

test('a rate just under its benchmark does not read as equal to it', async () => {
  await renderFunnel([
    ...buildMatches(26, { stage: 'opened' }),
    ...buildMatches(3, { endedAt: NOW }),
  ]);

  expect(getButton('Opened')).toHaveTextContent(
    /Noise26 of 29 · 89\.7% · benchmark 90%/,
  );
});

test('a rate of 0% has an empty bar', async () => {
  await renderFunnel(buildAskedOutLeak());

  const queryFill = name =>
    within(getButton(name)).queryByTestId('rate-bar-fill', {
      includeHiddenElements: true,
    });

  expect(queryFill('Sustained')).toHaveStyle({ width: '100%' });
  expect(queryFill('Asked out')).toBeNull();
});

test('counts matches, sustained chats and dates per source app', async () => {
  await renderFunnel(buildTwoAppLog());

  expect(
    screen.getByLabelText('Hinge: 10 matches, 5 good chats, 3 dates'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Tinder: 11 matches, 1 good chat, 0 dates'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Small counts differ by luck/)).toBeOnTheScreen();
});

test('two spellings of one source app make no table', async () => {
  await renderFunnel(
    ['Hinge', 'hinge'].map(sourceApp => buildMatch({ sourceApp })),
  );

  expect(screen.queryByText('By app')).toBeNull();
});

test('says when the all-time leak differs from the diagnosis', async () => {
  await renderApp({
    isPro: true,
    matches: [
      ...buildAskedOutLeak(),
      ...buildMatches(9, { reachedAt: shiftNow(-200) }),
    ],
  });
  await openTab('Funnel');

  await selectOption('All time');

  expect(
    screen.getByText(/Your leak is Asked out, over the last 4 weeks/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Over all time, the leak is Opened/),
  ).toBeOnTheScreen();
});

test('early rates are not explained before there is a rate', async () => {
  await renderFunnel([buildMatch()]);

  expect(screen.queryByText('Early rates run high')).toBeNull();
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

test('names a recent date whose attempt started before the window', async () => {
  await renderApp({
    matches: [
      buildMatch({ reachedAt: [-30, -30, -30, -30, -30, -2].map(shiftNow) }),
    ],
  });

  await openTab('Funnel');

  expect(screen.getByText(/Met up leaves out 1 date/)).toBeOnTheScreen();
});
