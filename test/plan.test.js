import { screen } from '@testing-library/react-native';
import { buildMission, buildSpentQuota } from './support/builders';
import { renderApp } from './support/renderApp';
import { enterEstimate, getButton, pressButton } from './support/userActions';

const ASKED_OUT_ESTIMATE = [20, 18, 10, 6, 0, 0];

const renderPlan = async (counts, options) => {
  const device = await renderApp(options);
  await pressButton('Take the quick estimate');
  await enterEstimate(counts);
  await pressButton('Find my leak');
  return device;
};

test('states the date gain of an estimated leak', async () => {
  await renderPlan(ASKED_OUT_ESTIMATE);

  expect(screen.getByText('a date every 5 weeks')).toBeOnTheScreen();
});

test('shows the six counts as a funnel', async () => {
  await renderPlan(ASKED_OUT_ESTIMATE);

  const rows = screen.getAllByText(
    /^(Matched|Opened|Replied|Sustained|Asked out|Met up) \d+$/,
  );

  expect(rows.map(row => row.children.join(''))).toEqual([
    'Matched 20',
    'Opened 18',
    'Replied 10',
    'Sustained 6',
    'Asked out 0',
    'Met up 0',
  ]);
});

test.each([
  [[4, 4, 2, 1, 0, 0], 'No date from 4 matches is normal'],
  [[20, 18, 10, 6, 4, 2], '2 dates from 20 matches'],
])('the counts %j have the headline %j', async (counts, name) => {
  await renderPlan(counts);

  expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('stays open with an error when the plan cannot be saved', async () => {
  const device = await renderPlan(ASKED_OUT_ESTIMATE);
  device.failSql(/INSERT/);

  await pressButton('Start mission 1');

  expect(screen.getByText('Your plan')).toBeOnTheScreen();
  expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
});

describe('with an active mission at the plan’s stage', () => {
  beforeEach(() =>
    renderPlan(ASKED_OUT_ESTIMATE, {
      missions: [buildMission({ stage: 'asked_out' })],
    }),
  );

  test('names that mission, and offers no start', () => {
    expect(
      screen.getByText(/“Have a day and a place” is already running/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Start mission 1')).toBeNull();
  });

  test('saves the estimate without spending quota', async () => {
    await pressButton('Save the plan');

    expect(screen.getByText('Estimate')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 left this week')).toBeOnTheScreen();
  });
});

describe('with the quota spent', () => {
  beforeEach(() =>
    renderPlan(ASKED_OUT_ESTIMATE, { missions: buildSpentQuota() }),
  );

  test('says so before the tap', () => {
    expect(
      screen.getByText(/used this week’s 3 free missions/),
    ).toBeOnTheScreen();
  });

  test('opens the Paywall, and starts after a purchase', async () => {
    await pressButton('Start mission 1');
    await pressButton('Start 7-day free trial');

    await pressButton('Start mission 1');

    expect(screen.getByText('Day 1 of 3')).toBeOnTheScreen();
  });

  test('saves the plan as the next mission', async () => {
    await pressButton('Save it for Monday');

    expect(getButton('Up next')).toHaveTextContent(/Have a day and a place/);
  });
});
