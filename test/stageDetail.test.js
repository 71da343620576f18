import { screen } from '@testing-library/react-native';
import { buildMatch, buildMission, buildSpentQuota } from './support/builders';
import {
  buildEndedMatches,
  buildMetUpLeakLog,
  buildOlderLosses,
} from './support/diagnosisLogs';
import { renderApp, runAndSettle } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import {
  getButton,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

const renderStage = async (stageLabel, options) => {
  await renderApp(options);
  await openTab('Funnel');
  await pressButton(new RegExp(`^${stageLabel}`));
};

const listSectionTitles = () =>
  screen
    .getAllByRole('heading', { name: / · \d+$/ })
    .map(heading => heading.children.join('').replace(/\s/g, ' '));

describe('a leak at met_up', () => {
  beforeEach(() => renderStage('Met up', { matches: buildMetUpLeakLog() }));

  test('counts the losses by end reason', () => {
    const labels = screen
      .getAllByLabelText(/: \d+$/)
      .map(row => row.props['aria-label']);

    expect(labels).toEqual([
      'Date fell through: 5',
      'They said no: 1',
      'You haven’t said: 2',
    ]);
  });

  test('explains the commonest end reason', () => {
    expect(screen.getByText(/the plan fell apart/)).toBeOnTheScreen();
  });

  test('states the scheduled and withdrawn matches as not counted', () => {
    expect(
      screen.getByText('Not counted: 2 dates coming up, 1 you passed on.'),
    ).toBeOnTheScreen();
  });

  test('lists the open matches first', () => {
    expect(listSectionTitles().slice(0, 4)).toEqual([
      'Coming up · 2',
      'Gone quiet · 1',
      'Got there · 1',
      'Ended · 7',
    ]);
  });

  test('opens a batch update of the losses without a reason', async () => {
    await pressButton('Catch up on 2 without a reason');

    expect(
      screen.getAllByText(/^(Maya|Lena|Jess|Noor|Match \w+)$/),
    ).toHaveLength(2);
  });

  test('starts a mission for the stage', async () => {
    await pressButton('Deploy: Confirm the day before');

    expect(screen.getByText('Confirm the day before')).toBeOnTheScreen();
    expect(screen.getByText(/^Day 1 of/)).toBeOnTheScreen();
  });
});

test('the leak on Mission HQ opens its stage', async () => {
  await renderApp({ matches: buildMetUpLeakLog() });

  await pressButton('last 4 weeks');

  expect(screen.getByText('Why they ended')).toBeOnTheScreen();
});

test('states the spam, inbound and earlier matches as not counted', async () => {
  await renderStage('Replied', {
    matches: [
      ...buildEndedMatches(2, { stage: 'opened', endReason: 'spam' }),
      buildMatch({ stage: 'opened', isInbound: true }),
      buildMatch({ reachedAt: [shiftNow(-30), shiftNow(-30), NOW] }),
    ],
  });

  expect(screen.getByText(/^Not counted/)).toHaveTextContent(
    'Not counted: 2 not real, 1 where they write first, 1 that got here from a step before this range.',
  );
});

test.each([
  [3, false],
  [4, true],
])(
  '%d withdrawn beside 3 lost: the remark is %s',
  async (withdrawnCount, expected) => {
    await renderStage('Asked out', {
      matches: [
        ...buildEndedMatches(3, { stage: 'sustained' }),
        ...buildEndedMatches(withdrawnCount, {
          stage: 'sustained',
          endReason: 'withdrawn',
        }),
      ],
    });

    expect(screen.queryByText('You passed on most of these') !== null).toBe(
      expected,
    );
  },
);

test('a leak from the retest lists its matches of 90 days', async () => {
  await renderStage('Asked out', {
    matches: [
      ...buildOlderLosses(3),
      ...buildEndedMatches(1, { stage: 'sustained' }),
    ],
  });

  expect(listSectionTitles()).toEqual(['Ended · 4']);
  expect(screen.queryByText(/noise/i)).toBeNull();
});

test('a stage with an active mission links to it', async () => {
  await renderStage('Replied', {
    missions: [buildMission({ stage: 'replied' })],
  });

  await pressButton('Open your mission for this stage');

  expect(getButton('Complete')).toBeOnTheScreen();
});

test('starting a mission with the quota spent opens the Paywall', async () => {
  await renderStage('Replied', { missions: buildSpentQuota() });

  await pressButton(/^Deploy: /);

  expect(screen.getByText('Dateward Pro')).toBeOnTheScreen();
});

describe('an all-time page that is open when Pro expires', () => {
  beforeEach(async () => {
    const device = await renderApp({
      isPro: true,
      matches: [buildMatch({ nickname: 'Sky', reachedAt: shiftNow(-200) })],
    });
    await openTab('Funnel');
    await selectOption('All time');
    await pressButton('Opened');
    await runAndSettle(device.services.billing.expireSubscription);
  });

  test('locks', () => {
    expect(screen.getByText('All time is part of Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Sky')).toBeNull();
  });

  test('offers the recent window', async () => {
    await pressButton('Show the last 4 weeks');

    expect(screen.getByText('No outcome yet')).toBeOnTheScreen();
  });
});
