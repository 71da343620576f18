import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { notificationChannel } from './notificationChannel';

// notifee throws on a past timestamp, and the calls before that check take time.
const MIN_LEAD_TIME_MS = 5000;

const createTrigger = ({ id, title, body, at, screen, params }) =>
  notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { screen, ...params, deliveryId: `${id}@${at}` },
      android: {
        channelId: notificationChannel.id,
        smallIcon: 'ic_notification',
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An inexact alarm needs no permission and still fires in Doze mode.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );

// On Android, cancelling resolves before notifee has deleted the stored
// triggers, so cancelling all of them could delete one that is created next.
const cancelTriggersExcept = async retainedIds => {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !retainedIds.includes(id)),
  );
};

/**
 * Makes `notifications` the only scheduled triggers. Calls must not overlap.
 *
 * An id that notifee already lists is scheduled again, because Android can drop
 * an alarm (on a force stop, for example) while notifee keeps its record.
 */
export const replaceNotificationTriggers = async notifications => {
  const earliestTime = Date.now() + MIN_LEAD_TIME_MS;
  const upcoming = notifications.filter(({ at }) => at >= earliestTime);

  // A listed trigger whose time has passed is kept: an inexact alarm fires late.
  await cancelTriggersExcept(notifications.map(({ id }) => id));
  await notifee.createChannel(notificationChannel);
  for (const notification of upcoming) {
    await createTrigger(notification);
  }
};
