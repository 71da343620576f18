import { logError } from './logError';
import notifee, { device, EventType, resetDevice } from './notifee.fake';
import { observeNotificationPresses } from './observeNotificationPresses';

jest.mock('@notifee/react-native', () => require('./notifee.fake'));
jest.mock('./logError');

const NOTIFICATION = {
  data: { screen: 'Sitrep', weekKey: '2027-W07', deliveryId: 'sitrep@1' },
};
const EXPECTED_ROUTE = { screen: 'Sitrep', params: { weekKey: '2027-W07' } };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: NOTIFICATION },
};

const flushPromises = () => new Promise(setImmediate);

let onPress;
let listener;

beforeEach(() => {
  resetDevice();
  onPress = observeNotificationPresses().onPress;
  listener = jest.fn();
});

test('reports a press in the foreground', async () => {
  onPress(listener);

  await device.foregroundHandler(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[EXPECTED_ROUTE]]);
});

test('reports a press in the background', async () => {
  onPress(listener);

  await device.backgroundHandler(PRESS_EVENT);

  expect(listener.mock.calls).toEqual([[EXPECTED_ROUTE]]);
});

test('reports the press that launched the app', async () => {
  device.initialNotification = NOTIFICATION;

  onPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[EXPECTED_ROUTE]]);
});

test('logs a failure to read the launch press', async () => {
  const error = new Error('no current activity');
  jest.spyOn(notifee, 'getInitialNotification').mockRejectedValueOnce(error);

  onPress(listener);
  await flushPromises();

  expect(logError).toHaveBeenCalledWith(error);
});

test('reports a press that came before the listener was added', async () => {
  await device.foregroundHandler(PRESS_EVENT);

  onPress(listener);

  expect(listener.mock.calls).toEqual([[EXPECTED_ROUTE]]);
});

test('reports a press once when it arrives in two ways', async () => {
  device.initialNotification = NOTIFICATION;
  await device.backgroundHandler(PRESS_EVENT);

  onPress(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat the launch press for a later listener', async () => {
  device.initialNotification = NOTIFICATION;
  const unsubscribe = onPress(jest.fn());
  await flushPromises();
  unsubscribe();

  onPress(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async type => {
  onPress(listener);

  await device.foregroundHandler({ ...PRESS_EVENT, type: EventType[type] });

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = onPress(listener);

  unsubscribe();
  await device.foregroundHandler(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});
