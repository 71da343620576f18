import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildAskedOutLeak, buildMatches } from './support/builders';
import {
  renderApp,
  renderFreshInstall,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { shiftNow } from './support/time';
import { addMatch, pressButton, startPlan } from './support/userActions';

const estimate = { counts: [20, 18, 10, 6, 0, 0] };

test('the estimate returns when stale matches advance after a cold start', async () => {
  const device = await renderFreshInstall();
  await startPlan(estimate.counts);
  await addMatch('Ana');
  await addMatch('Bea');
  jest.setSystemTime(shiftNow(8));
  await restartApp(device);
  expect(
    screen.getByText('You estimated Asked out. Your log points to Opened.'),
  ).toBeOnTheScreen();

  await pressButton('Advance Ana to Opened');
  await pressButton('Advance Bea to Opened');

  expect(screen.getByText('Estimate')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Asked out' })).toBeOnTheScreen();
});

test('a confirmation’s notice goes when the leak moves to another stage', async () => {
  const device = await renderApp({
    estimate,
    matches: [...buildAskedOutLeak(), ...buildMatches(12, { stage: 'opened' })],
  });
  expect(screen.getByText('Your estimate was right')).toBeOnTheScreen();
  await runAndSettle(device.services.appLifecycle.emitBackground);

  await resumeApp(device, shiftNow(8));

  expect(screen.getByRole('heading', { name: 'Replied' })).toBeOnTheScreen();
  expect(screen.queryByText('Your estimate was right')).toBeNull();
});

test('a replacement’s notice goes when the leak moves to the estimated stage', async () => {
  await renderApp({
    estimate: { ...estimate, status: 'replaced' },
    matches: buildAskedOutLeak(),
  });

  expect(screen.queryByText('Your log replaced your estimate')).toBeNull();
});

test('the next notice appears only once the first is dismissed', async () => {
  await renderApp({ estimate, matches: buildAskedOutLeak() });
  expect(screen.queryByText('Are these 3 really lost?')).toBeNull();

  await pressButton('Got it');

  expect(screen.getByText('Are these 3 really lost?')).toBeOnTheScreen();
});

test('a notice is outside the scroll view', async () => {
  await renderApp({ estimate, matches: buildAskedOutLeak() });

  const scrollView = within(screen.UNSAFE_getByType(ScrollView));

  expect(screen.getByText('Your estimate was right')).toBeOnTheScreen();
  expect(scrollView.queryByText('Your estimate was right')).toBeNull();
});

test('a change is not stored while the billing notice hides its explanation', async () => {
  const device = await renderApp({
    estimate,
    isPro: true,
    notificationPermission: 'denied',
    matches: buildMatches(2, { reachedAt: shiftNow(-3) }),
  });
  await resumeApp(device, shiftNow(6));
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();

  await runAndSettle(device.services.appLifecycle.emitBackground);

  expect(await device.executeSql('SELECT status FROM estimates')).toEqual([
    { status: 'open' },
  ]);
});
