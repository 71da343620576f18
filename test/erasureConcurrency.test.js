import { screen } from '@testing-library/react-native';
import { buildAskedOutLeak, buildMatch } from './support/builders';
import { renderApp, runAndSettle } from './support/renderApp';
import { deleteAllData, openTab, pressButton } from './support/userActions';

const SELECT_USER_DATA =
  'SELECT id FROM matches UNION SELECT id FROM estimates';

let device;

beforeEach(async () => {
  device = await renderApp({
    matches: [buildMatch({ nickname: 'Sky' }), ...buildAskedOutLeak()],
    estimate: { counts: [20, 18, 10, 6, 0, 0] },
  });
});

test('the Log is empty while VACUUM is still running', async () => {
  device.deferSql(/VACUUM/);
  await deleteAllData();

  await pressButton('Back');
  await openTab('Log');

  expect(screen.getByText('No matches logged yet')).toBeOnTheScreen();
});

test('an advance during the deletion does not store the match again', async () => {
  const resumeSql = device.deferSql(/DELETE FROM "matches"/);
  await deleteAllData();
  await pressButton('Back');
  await openTab('Log');

  await pressButton('Advance Sky to Opened');
  await runAndSettle(resumeSql);

  expect(await device.executeSql(SELECT_USER_DATA)).toEqual([]);
});

test.each([/DELETE FROM "matches"/, /VACUUM/])(
  'entering the background during %s does not store the estimate again',
  async pattern => {
    const resumeSql = device.deferSql(pattern);
    await deleteAllData();

    await runAndSettle(device.services.appLifecycle.emitBackground);
    await runAndSettle(resumeSql);

    expect(await device.executeSql(SELECT_USER_DATA)).toEqual([]);
  },
);

test('opens Welcome after he has left Settings', async () => {
  const resumeSql = device.deferSql(/VACUUM/);
  await deleteAllData();
  await pressButton('Back');

  await runAndSettle(resumeSql);

  expect(screen.getByText('Skip and start logging')).toBeOnTheScreen();
});

test('succeeds when the tables cannot be read afterwards', async () => {
  device.failSql(/SELECT[^]*FROM (matches|missions|estimates)/);

  await deleteAllData();

  expect(screen.getByText('Skip and start logging')).toBeOnTheScreen();
});
