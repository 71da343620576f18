import { screen } from '@testing-library/react-native';
import { buildMatch, buildMatches } from './support/builders';
import {
  renderApp,
  renderFreshInstall,
  restartApp,
  resumeApp,
  runAndSettle,
} from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import {
  openMatch,
  openTab,
  pressButton,
  startPlan,
} from './support/userActions';

const ASKED_OUT_ESTIMATE = [20, 18, 10, 6, 0, 0];

const renderWithEstimate = async options => {
  const device = await renderApp(options);
  await pressButton('Take the quick estimate');
  await startPlan(ASKED_OUT_ESTIMATE);
  return device;
};

test.each([[[3, 3, 1, 0, 0, 0]], [[0, 0, 0, 0, 0, 0]]])(
  'the counts %j lead to a profile mission',
  async counts => {
    await renderFreshInstall();

    await startPlan(counts);

    expect(screen.getByText('Reshoot your first photo')).toBeOnTheScreen();
    expect(screen.getByText('Day 1 of 3')).toBeOnTheScreen();
  },
);

test('Welcome does not return after Skip and a restart', async () => {
  const device = await renderFreshInstall();
  await pressButton('Skip and start logging');

  await restartApp(device);

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
});

describe('a tap that makes the estimated stage the real leak', () => {
  let device;

  const pressOnSky = async label => {
    await openMatch('Sky');
    await pressButton(label);
    await pressButton('Back');
    await openTab('HQ');
  };

  beforeEach(async () => {
    device = await renderWithEstimate({
      matches: [
        ...buildMatches(2, { stage: 'sustained', endedAt: NOW }),
        buildMatch({ nickname: 'Sky', stage: 'sustained' }),
      ],
    });
    await pressOnSky('Ended here');
  });

  test('confirms the estimate at once', () => {
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
    expect(screen.getByText('Your estimate was right')).toBeOnTheScreen();
  });

  test('restores the estimate when it is undone', async () => {
    await pressOnSky('Undo');

    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });

  test('is final once he has left the app', async () => {
    await runAndSettle(device.services.appLifecycle.emitBackground);
    await resumeApp(device);

    await pressOnSky('Undo');

    expect(screen.getByText('No confirmed leak')).toBeOnTheScreen();
  });

  test('is not stored when it is undone before he leaves the app', async () => {
    await openMatch('Sky');
    await pressButton('Undo');

    await runAndSettle(device.services.appLifecycle.emitBackground);

    expect(await device.executeSql('SELECT status FROM estimates')).toEqual([
      { status: 'open' },
    ]);
  });

  test('is not stored at launch', async () => {
    await restartApp(device);

    await pressOnSky('Undo');

    expect(screen.getByText('Estimate')).toBeOnTheScreen();
  });

  test('is final when the process ends in the background', async () => {
    await runAndSettle(device.services.appLifecycle.emitBackground);
    // By then the matches are outside every window, and the log has no leak.
    jest.setSystemTime(shiftNow(100));

    await restartApp(device);

    expect(await device.executeSql('SELECT status FROM estimates')).toEqual([
      { status: 'confirmed' },
    ]);
  });

  test('is explained only once', async () => {
    await pressButton('Got it');

    await restartApp(device);

    expect(screen.queryByText('Your estimate was right')).toBeNull();
  });
});

describe('a real leak at another stage', () => {
  beforeEach(async () => {
    const device = await renderWithEstimate({
      matches: buildMatches(5, { stage: 'opened' }),
    });
    await resumeApp(device, shiftNow(8));
  });

  test('replaces the estimate', () => {
    expect(screen.getByRole('heading', { name: 'Replied' })).toBeOnTheScreen();
    expect(
      screen.getByText('Your log replaced your estimate'),
    ).toBeOnTheScreen();
  });

  test('leaves the active mission running', () => {
    expect(screen.getByText('Have a day and a place')).toBeOnTheScreen();
  });
});

test('an open estimate says what the log shows at its stage', async () => {
  await renderWithEstimate({ matches: buildMatches(4, { stage: 'met_up' }) });

  expect(
    screen.getByText(/Your log, at 4 of 4, doesn’t confirm it so far\./),
  ).toBeOnTheScreen();
});

test('no estimate is offered beside ten recent matches', async () => {
  await renderApp({ matches: buildMatches(10) });

  expect(screen.queryByText('Take the quick estimate')).toBeNull();
});

test('a mistyped estimate can be redone', async () => {
  await renderWithEstimate();
  await pressButton('Redo the quick estimate');

  await startPlan([20, 18, 2, 1, 1, 1]);

  expect(screen.getByRole('heading', { name: 'Replied' })).toBeOnTheScreen();
});

test('an estimate is open until it is 30 days old', async () => {
  const device = await renderWithEstimate();

  await resumeApp(device, shiftNow(29.99));

  expect(screen.getByText('Estimate')).toBeOnTheScreen();
});

test('an estimate expires after 30 days', async () => {
  const device = await renderWithEstimate();

  await resumeApp(device, shiftNow(30.01));

  expect(screen.getByText('Your estimate has expired')).toBeOnTheScreen();
  expect(screen.queryByText('Estimate')).toBeNull();
});
