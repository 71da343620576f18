import { screen } from '@testing-library/react-native';
import { buildAskedOutLeak, buildReplyOutcomes } from './support/builders';
import { renderApp } from './support/renderApp';
import { shiftNow } from './support/time';
import { openTab, pressButton, selectOption } from './support/userActions';

const renderProgress = async options => {
  await renderApp(options);
  await openTab('Progress');
};

test('the leak’s chart comes first', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  const [, firstChartHeading] = screen.getAllByRole('heading');
  expect(firstChartHeading).toHaveAccessibleName(/^Asked out, your leak/);
});

test('a tap on a point shows its counts', async () => {
  await renderProgress({
    matches: buildReplyOutcomes({ observed: 2, eligible: 5, at: shiftNow(-7) }),
  });

  await pressButton(/^Replied. Feb 8 to Feb 14/);

  expect(screen.getByText('Feb 8 to Feb 14: 2 of 5')).toBeOnTheScreen();
});

test('there is no lock without older data', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  expect(screen.queryByText('Older')).toBeNull();
});

test('a week before his log began has no match count', async () => {
  await renderProgress({ matches: buildAskedOutLeak() });

  await pressButton(/^New matches. Feb 1 to Feb 7/);

  expect(
    screen.getByText('Feb 1 to Feb 7: before your log began'),
  ).toBeOnTheScreen();
});

test('Pro can group three years by quarter', async () => {
  await renderProgress({
    isPro: true,
    matches: buildReplyOutcomes({
      observed: 2,
      eligible: 5,
      at: shiftNow(-3 * 365),
    }),
  });

  await selectOption('Quarters');

  expect(
    screen.getByLabelText(/^Replied: 2 of 5 over 13 quarters/),
  ).toBeOnTheScreen();
});
