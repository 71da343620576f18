import notifee, { EventType } from '@notifee/react-native';

/**
 * Registers notifee's event handlers and returns `{ onPress }`.
 *
 * `onPress(listener)` calls `listener(screen)` once per press and returns an
 * unsubscribe function. Presses are queued while there is no listener.
 */
export const observeNotificationPresses = () => {
  const listeners = new Set();
  const queuedScreens = [];
  // One press can arrive both as an event and as the initial notification.
  const pressedDeliveryIds = new Set();

  const flushQueue = () => {
    while (listeners.size > 0 && queuedScreens.length > 0) {
      const screen = queuedScreens.shift();
      listeners.forEach(listener => listener(screen));
    }
  };

  const handlePress = notification => {
    const { deliveryId, screen } = notification.data;
    if (pressedDeliveryIds.has(deliveryId)) {
      return;
    }
    pressedDeliveryIds.add(deliveryId);
    queuedScreens.push(screen);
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
      readInitialPress();

      return () => {
        listeners.delete(listener);
      };
    },
  };
};
