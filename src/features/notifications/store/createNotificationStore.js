import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/AppError';
import { getTrialReminderAt } from '../../../domain/billing/entitlement';
import { buildLogReminders } from '../buildLogReminders';
import { buildNotifications } from '../buildNotifications';

export const createNotificationStore = ({
  notifications,
  getNow,
  billingStore,
  matchLogStore,
  settingsStore,
}) => {
  const mutex = new Mutex();
  let scheduledLogReminders = [];

  const listLogReminders = () =>
    buildLogReminders(matchLogStore.getState().matches, {
      settings: settingsStore.getState().settings,
      now: getNow(),
    });

  /** Once the reminder's time has passed, this record decides whether the banner shows. */
  const recordTrialReminder = async scheduledTrialReminderAt => {
    const { settings, updateSettings } = settingsStore.getState();
    if (settings.scheduledTrialReminderAt !== scheduledTrialReminderAt) {
      await updateSettings({ scheduledTrialReminderAt });
    }
  };

  return createStore(set => {
    const replaceSchedule = async () => {
      const hasPermission = await notifications.hasPermission();
      set({ hasPermission });

      const now = getNow();
      const { onboardedAt } = settingsStore.getState().settings;
      const { entitlement } = billingStore.getState();
      const trialReminderAt = getTrialReminderAt(entitlement, now);
      scheduledLogReminders = listLogReminders();
      await notifications.replaceScheduled(
        hasPermission
          ? [
              ...buildNotifications({ onboardedAt, trialReminderAt, now }),
              ...scheduledLogReminders,
            ]
          : [],
      );
      if (trialReminderAt === null || trialReminderAt > now) {
        await recordTrialReminder(hasPermission ? trialReminderAt : null);
      }
    };

    const syncSchedule = () =>
      mutex.runExclusive(replaceSchedule).catch(cause => {
        throw new AppError(
          'scheduling_failed',
          'replacing the scheduled notifications failed',
          { cause },
        );
      });

    const requestPermission = async () => {
      const isGranted = await notifications.requestPermission();
      await settingsStore
        .getState()
        .updateSettings({ hasRequestedNotifications: true });
      await syncSchedule();
      return isGranted;
    };

    /** After an earlier refusal the system shows no prompt, so this opens its settings. */
    const enableNotifications = async () => {
      const { hasRequestedNotifications } = settingsStore.getState().settings;
      const isGranted = await requestPermission();
      if (!isGranted && hasRequestedNotifications) {
        await notifications.openSettings();
      }
    };

    return {
      /** Null until the first sync. */
      hasPermission: null,
      syncSchedule,
      requestPermission,
      enableNotifications,

      /** Runs after each write, so it syncs only when the log reminders have changed. */
      async syncLogReminders() {
        if (
          JSON.stringify(listLogReminders()) !==
          JSON.stringify(scheduledLogReminders)
        ) {
          await syncSchedule();
        }
      },

      async setLogReminder(isLogReminderOn) {
        await settingsStore.getState().updateSettings({ isLogReminderOn });
        await (isLogReminderOn ? enableNotifications() : syncSchedule());
      },
    };
  });
};
