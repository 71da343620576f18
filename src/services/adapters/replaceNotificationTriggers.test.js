import { AlarmType, device, resetDevice, TriggerType } from './notifee.fake';
import { replaceNotificationTriggers } from './replaceNotificationTriggers';

jest.mock('@notifee/react-native', () => require('./notifee.fake'));

const NOW = Date.parse('2027-03-10T12:00:00Z');
const SITREP = {
  id: 'sitrep',
  title: 'Title',
  body: 'Body',
  at: Date.parse('2027-03-15T09:00:00Z'),
  screen: 'Sitrep',
};
const TRIAL = { ...SITREP, id: 'trial' };

const getScheduledIds = () => {
  jest.runAllTimers();
  return [...device.triggers.keys()];
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetDevice();
});

afterEach(() => jest.useRealTimers());

test('schedules a one-shot inexact alarm at the given time', async () => {
  await replaceNotificationTriggers([SITREP]);

  expect(device.triggers.get('sitrep').trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: SITREP.at,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('shows the given title and body', async () => {
  await replaceNotificationTriggers([SITREP]);

  const { notification } = device.triggers.get('sitrep');
  expect(notification).toMatchObject({ title: 'Title', body: 'Body' });
});

test('creates the Android channel that the notification uses', async () => {
  await replaceNotificationTriggers([SITREP]);

  const { android } = device.triggers.get('sitrep').notification;
  expect([...device.channelIds]).toEqual([android.channelId]);
});

test('makes a press open the app on Android', async () => {
  await replaceNotificationTriggers([SITREP]);

  const { android } = device.triggers.get('sitrep').notification;
  expect(android.pressAction).toEqual({ id: 'default' });
});

test('cancels a trigger that is no longer listed', async () => {
  await replaceNotificationTriggers([SITREP, TRIAL]);

  await replaceNotificationTriggers([SITREP]);

  expect(getScheduledIds()).toEqual(['sitrep']);
});

test('cancels every trigger for an empty list', async () => {
  await replaceNotificationTriggers([SITREP, TRIAL]);

  await replaceNotificationTriggers([]);

  expect(getScheduledIds()).toEqual([]);
});

test('keeps a listed trigger that is overdue but undelivered', async () => {
  await replaceNotificationTriggers([TRIAL]);
  jest.setSystemTime(TRIAL.at + 1);

  await replaceNotificationTriggers([TRIAL]);

  expect(getScheduledIds()).toEqual(['trial']);
});

test('moves a scheduled id to its new time', async () => {
  const at = Date.parse('2027-03-15T14:00:00Z');
  await replaceNotificationTriggers([SITREP]);

  await replaceNotificationTriggers([{ ...SITREP, at }]);

  expect(device.triggers.get('sitrep').trigger.timestamp).toBe(at);
});

test.each([
  ['has passed', NOW - 1],
  ['could pass while scheduling', NOW + 1],
])('skips a time that %s', async (_description, at) => {
  await replaceNotificationTriggers([{ ...TRIAL, at }, SITREP]);

  expect(getScheduledIds()).toEqual(['sitrep']);
});
