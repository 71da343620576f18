import { screen } from '@testing-library/react-native';
import { buildMatch, buildMission } from './support/builders';
import { renderCoachForm } from './support/coachActions';
import { renderApp, restartApp } from './support/renderApp';
import { shiftNow } from './support/time';
import {
  deleteAllData,
  fillField,
  openTab,
  pressButton,
  selectOption,
} from './support/userActions';

test('recording that backup is off shows "Local only"', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Backup');

  await selectOption('Off');
  await pressButton('Close');

  expect(screen.getByText('Local only')).toBeOnTheScreen();
});

test('each benchmark is listed with how sure we are', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Benchmark sources');

  expect(
    screen.getAllByText(/^(A target|From a large study|Low confidence)$/),
  ).toHaveLength(5);
});

describe('Delete all data', () => {
  let device;

  beforeEach(async () => {
    device = await renderCoachForm({
      matches: [buildMatch({ nickname: 'Sky', stage: 'replied' })],
      missions: [buildMission({ stage: 'opened' })],
      settings: { onboardedAt: shiftNow(-7) },
      notificationPermission: 'granted',
    });
    await pressButton('Back');
  });

  test('leaves the nickname nowhere in the stored bytes', async () => {
    await deleteAllData();

    expect(device.dumpStoredData()).not.toContain('Sky');
  });

  test('erases missions and read marks', async () => {
    await device.executeSql(
      "INSERT INTO sitrep_read_marks VALUES ('2027-W06')",
    );

    await deleteAllData();

    expect(
      await device.executeSql(
        'SELECT id FROM missions UNION SELECT week_key FROM sitrep_read_marks',
      ),
    ).toEqual([]);
  });

  test('erases the Coach’s draft', async () => {
    await deleteAllData();

    await pressButton('Skip and start logging');
    await openTab('HQ');
    await pressButton('AI Coach');
    expect(screen.getByLabelText('The conversation')).toHaveDisplayValue('');
  });

  test('erases Profile Review’s draft', async () => {
    await pressButton('Profile review');
    await fillField('Your bio', 'I like travel.');
    await pressButton('Back');

    await deleteAllData();

    await pressButton('Skip and start logging');
    await openTab('HQ');
    await pressButton('Profile review');
    expect(screen.getByLabelText('Your bio')).toHaveDisplayValue('');
  });

  test('says that the log is deleted when only VACUUM fails', async () => {
    device.failSql(/VACUUM/);

    await deleteAllData();

    expect(screen.getByText(/Your log is deleted, but/)).toBeOnTheScreen();
  });

  test('cancels the sitrep notifications', async () => {
    await deleteAllData();

    expect(device.listScheduledNotifications('Sitrep')).toEqual([]);
  });

  test('keeps the trial reminder, since the trial still runs', async () => {
    await deleteAllData();

    expect(device.listScheduledNotifications('Subscription')).toHaveLength(1);
  });

  test('still opens at Welcome after a restart', async () => {
    await deleteAllData();

    await restartApp(device);

    expect(screen.getByText('Skip and start logging')).toBeOnTheScreen();
  });

  test('reports a failure, and keeps the log', async () => {
    device.failSql(/DELETE FROM "missions"/);

    await deleteAllData();

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
    expect(await device.executeSql('SELECT nickname FROM matches')).toEqual([
      { nickname: 'Sky' },
    ]);
  });
});
