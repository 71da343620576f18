import {
  useNotificationStore,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';

/** Returns the notice that offers the log reminder after the first batch update, or null once it is answered. */
export const useLogReminderOffer = () => {
  const setLogReminder = useNotificationStore(state => state.setLogReminder);
  const showError = useSnackbarStore(state => state.showError);
  const isOffered = useSettingsStore(
    ({ settings }) =>
      settings.hasCompletedBatchUpdate && settings.isLogReminderOn === null,
  );
  if (!isOffered) {
    return null;
  }
  return {
    title: 'Want a reminder to log?',
    body: 'After 3 days away, and after a date. It names nobody.',
    icon: 'alarm-outline',
    tone: 'accent',
    actions: [
      {
        label: 'Remind me',
        onPress: () => setLogReminder(true).catch(showError),
      },
      {
        label: 'No thanks',
        onPress: () => setLogReminder(false).catch(showError),
      },
    ],
  };
};
