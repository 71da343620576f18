import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Linking } from 'react-native';
import { notificationChannel } from './notificationChannel';
import { observeNotificationPresses } from './observeNotificationPresses';
import { replaceNotificationTriggers } from './replaceNotificationTriggers';

const hasPermission = async () => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isChannelBlocked = await notifee.isChannelBlocked(
    notificationChannel.id,
  );
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED && !isChannelBlocked
  );
};

const requestPermission = async () => {
  await notifee.requestPermission();
  return hasPermission();
};

/**
 * Creates the local notification service. Call it once, at the top level of the
 * entry file, because it registers notifee's only background handler.
 *
 * A notification is `{ id, title, body, at, screen, params }`, where `at` is in
 * epoch milliseconds. `onPress` reports the route name `screen` and its optional
 * `params`, whose values are strings.
 * `hasPermission()` is false both before the first request and after a denial.
 */
export const createNotificationService = () => {
  const scheduleMutex = new Mutex();
  const { onPress } = observeNotificationPresses();

  return {
    hasPermission,
    requestPermission,
    // notifee's `openNotificationSettings` does nothing on iOS.
    openSettings: () => Linking.openSettings(),
    replaceScheduled: notifications =>
      scheduleMutex.runExclusive(() =>
        replaceNotificationTriggers(notifications),
      ),
    onPress,
  };
};
