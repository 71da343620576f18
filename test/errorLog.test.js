import { buildMatch } from './support/builders';
import { launchApp, prepareDevice, renderApp } from './support/renderApp';
import { addMatch, openTab, pressButton } from './support/userActions';

const SQLITE_MESSAGE = 'database or disk is full';

test('logs the cause of a failed start-up', async () => {
  const device = await prepareDevice();
  device.failSql(/SELECT/);

  await launchApp(device);

  expect(device.errorLog).toEqual([expect.stringContaining(SQLITE_MESSAGE)]);
});

test('logs the cause of an error that the snackbar shows', async () => {
  const device = await renderApp({
    matches: [buildMatch({ nickname: 'Sky' })],
  });
  await openTab('Log');
  device.failSql(/INSERT/);

  await pressButton('Advance Sky to Opened');

  expect(device.errorLog).toEqual([expect.stringContaining(SQLITE_MESSAGE)]);
});

describe('an error that a form shows', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    device.failSql(/INSERT/);
    await addMatch('Sky');
  });

  test('is logged with its cause', () => {
    expect(device.errorLog).toEqual([expect.stringContaining(SQLITE_MESSAGE)]);
  });

  test('is logged without the nickname', () => {
    expect(device.errorLog.join()).not.toContain('Sky');
  });
});

test('does not log a duplicate nickname', async () => {
  const device = await renderApp({
    matches: [buildMatch({ nickname: 'Sky' })],
  });

  await addMatch('Sky');

  expect(device.errorLog).toEqual([]);
});
