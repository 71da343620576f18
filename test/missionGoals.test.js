import { screen } from '@testing-library/react-native';
import { buildMatch, buildMatches, buildMission } from './support/builders';
import { renderApp, restartApp, resumeApp } from './support/renderApp';
import { NOW, shiftNow } from './support/time';
import {
  getButton,
  openTab,
  pressButton,
  pressControl,
} from './support/userActions';

const askMatches = async nicknames => {
  await openTab('Log');
  for (const nickname of nicknames) {
    await pressButton(`Advance ${nickname} to Asked out`);
  }
  await openTab('HQ');
};

describe('a mission with a goal of two asks', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({
      matches: ['Sky', 'Noor', 'Jo'].map(nickname =>
        buildMatch({ nickname, stage: 'sustained', reachedAt: shiftNow(-8) }),
      ),
    });
    await pressButton('Deploy mission');
  });

  test('fills with each logged ask', async () => {
    await askMatches(['Sky']);

    expect(screen.getByText('1 of 2 asks logged')).toBeOnTheScreen();
  });

  test('checks its logging step from the log, also after a restart', async () => {
    await askMatches(['Sky', 'Noor']);

    await restartApp(device);

    expect(
      screen.getByRole('checkbox', { name: /Log it as Asked out/ }),
    ).toBeChecked();
  });

  test('offers Complete with its result once the goal is reached', async () => {
    await askMatches(['Sky', 'Noor']);

    expect(screen.root).toHaveTextContent(
      /Goal reached.*28 days before0 of 3Since it began2 of 2/,
    );
    expect(getButton('Complete')).toBeOnTheScreen();
  });

  test('does not ask whether he did it when overdue with the goal reached', async () => {
    await askMatches(['Sky', 'Noor', 'Jo']);

    await resumeApp(device, shiftNow(6));

    expect(screen.getByText('3 asks logged')).toBeOnTheScreen();
    expect(screen.queryByText('Did you do it?')).toBeNull();
  });

  test('empties when he undoes the ask', async () => {
    await openTab('Log');
    await pressButton('Advance Sky to Asked out');

    await pressButton(/^Undo/);
    await openTab('HQ');

    expect(screen.getByText('0 of 2 asks logged')).toBeOnTheScreen();
  });
});

describe('the steps of an active mission', () => {
  beforeEach(() =>
    renderApp({ missions: [buildMission({ stage: 'matched' })] }),
  );

  test('start with only the next one', () => {
    expect(screen.getByRole('checkbox')).toHaveTextContent(
      /Find soft daylight/,
    );
  });

  test('gain the following one when he checks it', async () => {
    await pressControl('checkbox', /Find soft daylight/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('all show after a tap on the title', async () => {
    await pressButton(/Reshoot your first photo/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });
});

test('Mission HQ offers the mission for the commonest end reason', async () => {
  await renderApp({
    matches: [
      ...buildMatches(5, {
        stage: 'asked_out',
        endedAt: NOW,
        endReason: 'cancelled',
      }),
      buildMatch({ stage: 'asked_out' }),
    ],
  });

  expect(screen.getByText('Confirm the day before')).toBeOnTheScreen();
});
