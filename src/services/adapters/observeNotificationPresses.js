import notifee, { EventType } from '@notifee/react-native';
import { logError } from './logError';

/**
 * Registers notifee's event handlers and returns `{ onPress }`.
 *
 * `onPress(listener)` calls `listener({ screen, params })` once per press and returns an
 * unsubscribe function. Presses are queued while there is no listener.
 */
export const observeNotificationPresses = () => {
  const listeners = new Set();
  const queuedRoutes = [];
  // One press can arrive both as an event and as the initial notification.
  const pressedDeliveryIds = new Set();

  const flushQueue = () => {
    while (listeners.size > 0 && queuedRoutes.length > 0) {
      const route = queuedRoutes.shift();
      listeners.forEach(listener => listener(route));
    }
  };

  const handlePress = notification => {
    const { deliveryId, screen, ...params } = notification.data;
    if (pressedDeliveryIds.has(deliveryId)) {
      return;
    }
    pressedDeliveryIds.add(deliveryId);
    queuedRoutes.push({ screen, params });
    flushQueue();
  };

  // Android runs the background handler as a task, which must return a promise.
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  const readInitialPress = async () => {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      handlePress(initialPress.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    onPress: listener => {
      listeners.add(listener);
      flushQueue();
      // Android reads this from the activity, which may not exist any earlier.
      readInitialPress().catch(logError);

      return () => {
        listeners.delete(listener);
      };
    },
  };
};
