import { Linking } from 'react-native';
import { createNotificationService } from './createNotificationService';
import notifee, {
  AuthorizationStatus,
  device,
  EventType,
  resetDevice,
} from './notifee.fake';
import { notificationChannel } from './notificationChannel';

jest.mock('@notifee/react-native', () => require('./notifee.fake'));

const HOUR_MS = 60 * 60 * 1000;

const buildNotification = overrides => ({
  id: 'sitrep',
  title: 'Title',
  body: 'Body',
  at: Date.now() + HOUR_MS,
  screen: 'Sitrep',
  ...overrides,
});

const pressNotification = id =>
  device.foregroundHandler({
    type: EventType.PRESS,
    detail: { notification: device.triggers.get(id).notification },
  });

let service;

beforeEach(() => {
  resetDevice();
  service = createNotificationService();
});

test.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('maps the status %s to the permission %s', async (status, expected) => {
  device.authorizationStatus = AuthorizationStatus[status];

  expect(await service.hasPermission()).toBe(expected);
});

test('has no permission while the Android channel is blocked', async () => {
  device.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  device.blockedChannelIds.add(notificationChannel.id);

  expect(await service.hasPermission()).toBe(false);
});

test.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
])('resolves a request that ends as %s to %s', async (status, expected) => {
  device.statusAfterPrompt = AuthorizationStatus[status];

  expect(await service.requestPermission()).toBe(expected);
});

test("opens the app's page in the system settings", () => {
  service.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('keeps only the later list when two replacements overlap', async () => {
  await Promise.all([
    service.replaceScheduled([buildNotification({ id: 'earlier' })]),
    service.replaceScheduled([buildNotification({ id: 'later' })]),
  ]);

  expect([...device.triggers.keys()]).toEqual(['later']);
});

test('schedules again after a replacement has failed', async () => {
  jest
    .spyOn(notifee, 'createChannel')
    .mockRejectedValueOnce(new Error('Native failure'));
  await expect(service.replaceScheduled([])).rejects.toThrow('Native failure');

  await service.replaceScheduled([buildNotification({ id: 'sitrep' })]);

  expect([...device.triggers.keys()]).toEqual(['sitrep']);
});

test('reports the screen of a scheduled notification when it is pressed', async () => {
  const listener = jest.fn();
  service.onPress(listener);
  await service.replaceScheduled([
    buildNotification({ id: 'trial', screen: 'Settings' }),
  ]);

  await pressNotification('trial');

  expect(listener.mock.calls).toEqual([[{ screen: 'Settings', params: {} }]]);
});

test('reports a second press when an id is reused for a later time', async () => {
  const listener = jest.fn();
  service.onPress(listener);
  const notification = buildNotification({ id: 'trial' });
  await service.replaceScheduled([notification]);
  await pressNotification('trial');
  await service.replaceScheduled([
    { ...notification, at: notification.at + HOUR_MS },
  ]);

  await pressNotification('trial');

  expect(listener).toHaveBeenCalledTimes(2);
});
