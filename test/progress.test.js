import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAskedOutLeak,
  buildMatch,
  buildReplyOutcomes,
} from './support/builders';
import { renderApp } from './support/renderApp';
import { shiftNow } from './support/time';
import { openTab, pressButton, selectOption } from './support/userActions';

/** Five first messages, two of which led to a date, `ageDays` days ago. */
const buildReplies = ageDays =>
  buildReplyOutcomes({ observed: 2, eligible: 5, at: shiftNow(-ageDays) });

const renderProgress = async options => {
  await renderApp(options);
  await openTab('Progress');
};

test('leads with the totals of dates, asks and matches', async () => {
  await renderProgress({ matches: buildReplies(7) });

  expect(screen.root).toHaveTextContent(
    /ProgressSince Jan 25, 20272dates2asks5matches/,
  );
});

test('a tap on a week shows its totals', async () => {
  await renderProgress({ matches: buildReplies(7) });

  await pressButton(/^Totals. Feb 8 to Feb 14/);

  expect(
    screen.getByText('Feb 8 to Feb 14: 2 dates, 2 asks, 5 matches'),
  ).toBeOnTheScreen();
});

test('the leak’s chart comes first among the stages', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  const [firstChartHeading] = screen.getAllByRole('heading', {
    name: /estimated benchmark/,
  });
  expect(firstChartHeading).toHaveAccessibleName(/^Asked out, your leak/);
});

test('a tap on a point shows its counts', async () => {
  await renderProgress({
    matches: [...buildReplies(7), ...buildReplies(0)],
  });

  await pressButton(/^Replied. Feb 8 to Feb 14/);

  expect(screen.getByText('Feb 8 to Feb 14: 2 of 5')).toBeOnTheScreen();
});

test('there is no lock without older data', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  expect(screen.queryByLabelText(/older weeks/i)).toBeNull();
});

test('a week before his log began has no match count', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  await pressButton(/^Totals. Feb 1 to Feb 7/);

  expect(
    screen.getByText('Feb 1 to Feb 7: before your log began'),
  ).toBeOnTheScreen();
});

test('Pro can group three years by quarter', async () => {
  await renderProgress({
    isPro: true,
    matches: buildReplies(3 * 365),
  });

  await selectOption('Quarters');

  expect(
    screen.getByLabelText(/^Replied: 2 of 5 over 13 quarters/),
  ).toBeOnTheScreen();
});

test('older history has one lock card, and a marker on each of the six charts', async () => {
  await renderProgress({
    matches: [...buildReplies(40), buildMatch({ stage: 'opened' })],
  });

  expect(screen.getAllByRole('button', { name: /older weeks/i })).toHaveLength(
    1,
  );
  expect(screen.getAllByLabelText('Older weeks are locked')).toHaveLength(6);
});

describe('with an outcome at one stage only', () => {
  beforeEach(() =>
    renderProgress({ matches: [buildMatch({ stage: 'opened' })] }),
  );

  test('another stage is one line, without a chart', () => {
    expect(screen.getByLabelText(/^Replied/)).toHaveTextContent(
      'RepliedNo outcome yet',
    );
  });

  test('its chart has a drawn legend', () => {
    expect(screen.getByLabelText(/^Opened:/)).toContainElement(
      screen.getByTestId('benchmark-legend-line', {
        includeHiddenElements: true,
      }),
    );
  });
});

describe('a chart of 8 weeks', () => {
  const resizeCharts = async width => {
    await renderProgress({
      isPro: true,
      matches: [buildMatch({ reachedAt: shiftNow(-49) })],
    });
    for (const plot of screen.getAllByTestId('chart-plot')) {
      fireEvent(plot, 'layout', { nativeEvent: { layout: { width } } });
    }
  };

  test('has a hint when only 7 fit', async () => {
    await resizeCharts(316);

    expect(screen.getAllByText('Swipe for earlier weeks')).toHaveLength(2);
  });

  test('has no hint when all fit', async () => {
    await resizeCharts(356);

    expect(screen.queryByText('Swipe for earlier weeks')).toBeNull();
  });
});
