import { screen, within } from '@testing-library/react-native';
import { DAY_MS } from '../src/domain/calendar/time';
import {
  buildAskedOutLeak,
  buildMatch,
  buildMatches,
  buildReplyOutcomes,
  buildSpentQuota,
} from './support/builders';
import {
  CONVERSATION,
  QUESTION,
  askCoach,
  renderCoachForm,
} from './support/coachActions';
import { renderApp, renderFreshInstall, resumeApp } from './support/renderApp';
import { shiftNow } from './support/time';
import {
  addMatch,
  deleteAllData,
  enterEstimate,
  getButton,
  openMatch,
  openPaywall,
  openTab,
  pressButton,
  pressFirstButton,
} from './support/userActions';

test('1: the quick estimate leads to an active mission', async () => {
  await renderFreshInstall();

  await enterEstimate([20, 18, 10, 6, 0, 0]);
  await pressButton('Find my leak');

  expect(screen.getByRole('heading', { name: 'Asked out' })).toBeOnTheScreen();
  expect(screen.getByText('Estimate')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d days · /)).toHaveLength(3);

  await pressButton('Start mission 1');

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
  expect(screen.getByText('Have a day and a place')).toBeOnTheScreen();
  expect(screen.getByText('Day 1 of 3')).toBeOnTheScreen();
});

test('2: an added match is at Matched, and the funnel counts it', async () => {
  await renderApp();

  await addMatch('Sky');

  expect(getButton('Sky')).toHaveTextContent(/Matched · just now/);
  await openTab('Funnel');
  expect(screen.getByLabelText('Matched 1')).toBeOnTheScreen();
});

test('3: undo after an advance removes the latest event', async () => {
  const device = await renderApp({
    matches: [buildMatch({ nickname: 'Sky', stage: 'opened' })],
  });
  await openMatch('Sky');
  await pressButton('Advance to Replied');
  expect(screen.getByLabelText('Replied, current stage')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByLabelText('Opened, current stage')).toBeOnTheScreen();
  expect(await device.executeSql('SELECT stage FROM stage_events')).toEqual([
    { stage: 'matched' },
    { stage: 'opened' },
  ]);
});

test('4: 7 of 8 opened is noise, and not the leak', async () => {
  await renderApp({
    matches: [
      ...buildMatches(7, { stage: 'opened' }),
      buildMatch({ reachedAt: shiftNow(-8) }),
    ],
  });

  await openTab('Funnel');

  expect(within(getButton('Opened')).getByText('Noise')).toBeOnTheScreen();
  expect(screen.getByText(/No confirmed leak/)).toBeOnTheScreen();
});

test('5: 0 of 3 asked out is the leak', async () => {
  await renderApp({ matches: buildAskedOutLeak() });

  await openTab('Funnel');

  expect(screen.getByText(/Your leak is Asked out/)).toBeOnTheScreen();
  expect(within(getButton('Asked out')).getByText('Leak')).toBeOnTheScreen();
});

test('6: starting a mission opens the Paywall after three missions in a week', async () => {
  await renderApp({ missions: buildSpentQuota() });

  await pressButton('Deploy mission');

  expect(screen.getByText('Dateward Pro')).toBeOnTheScreen();
});

test('7: Progress shows 4 weeks and a lock, then the full range after a purchase', async () => {
  await renderApp({
    matches: [buildMatch({ stage: 'opened', reachedAt: shiftNow(-40) })],
  });
  await openTab('Progress');
  expect(
    screen.getByLabelText(/^Opened: no outcome over 4 weeks/),
  ).toBeOnTheScreen();

  await pressFirstButton('Unlock older weeks with Pro');
  await pressButton('Start 7-day free trial');

  expect(
    screen.getByLabelText(/^Opened: 1 of 1 over 7 weeks/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unlock older weeks with Pro')).toBeNull();
});

test('8: the AI Coach needs a connection, and keeps the input', async () => {
  const device = await renderCoachForm();
  device.fakeState.setState({ isOffline: true });

  await askCoach();

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('The conversation')).toHaveProp(
    'value',
    CONVERSATION,
  );
  expect(screen.getByLabelText('Your question')).toHaveProp('value', QUESTION);
});

test('9: starting a trial schedules a reminder 2 days before it ends', async () => {
  const device = await renderApp({ notificationPermission: 'granted' });
  await openPaywall();

  await pressButton('Start 7-day free trial');

  const { trialEndsAt } = await device.services.billing.getEntitlement();
  expect(device.listScheduledNotifications('Subscription')).toMatchObject([
    { at: trialEndsAt - 2 * DAY_MS },
  ]);
});

test('10: anonymous benchmarks are off, and a week of use uploads nothing', async () => {
  const device = await renderFreshInstall();
  await pressButton('Skip and start logging');
  await addMatch('Sky');

  for (let dayCount = 1; dayCount <= 7; dayCount += 1) {
    await resumeApp(device, shiftNow(dayCount));
  }

  await openTab('HQ');
  await pressButton('Settings');
  expect(
    screen.getByRole('switch', { name: 'Anonymous benchmarks' }),
  ).not.toBeChecked();
  expect(device.server.requests).toEqual([]);
});

test('11: a sitrep with an open leak leads with it, and does not celebrate a 15-point rise', async () => {
  const finalStage = 'sustained';
  await renderApp({
    settings: { onboardedAt: shiftNow(-6) },
    matches: [
      ...buildReplyOutcomes({
        observed: 2,
        eligible: 4,
        at: shiftNow(-13),
        finalStage,
      }),
      ...buildReplyOutcomes({
        observed: 13,
        eligible: 20,
        at: shiftNow(-6),
        finalStage,
      }),
    ],
  });

  await pressButton('Sitrep');

  const [, leadHeading] = screen.getAllByRole('heading');
  expect(leadHeading).toHaveTextContent('Asked out is your leak');
  expect(screen.getByText('+15 points')).toBeOnTheScreen();
  expect(screen.queryByText('Stage improved')).toBeNull();
});

test('12: Delete all data returns to Welcome with an empty Log', async () => {
  await renderApp({ matches: [buildMatch()] });

  await deleteAllData();

  expect(
    screen.getByText('Where do your matches slip away?'),
  ).toBeOnTheScreen();
  await pressButton('Skip and start logging');
  expect(screen.getByText('No matches logged yet')).toBeOnTheScreen();
});
