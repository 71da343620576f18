import {
  useNotificationStore,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';

/** Returns the notice that says what the permission is for before the system asks, or null once it is answered. */
export const usePermissionOffer = () => {
  const { hasPermission, requestPermission } = useNotificationStore();
  const { settings, updateSettings } = useSettingsStore();
  const showError = useSnackbarStore(state => state.showError);
  const isAnswered =
    settings.hasRequestedNotifications ||
    settings.hasDismissedNotificationPrompt;
  if (hasPermission !== false || isAnswered) {
    return null;
  }

  const dismissOffer = () =>
    updateSettings({ hasDismissedNotificationPrompt: true });

  return {
    title: 'Get your sitrep on Mondays',
    body: 'One a week, at 9:00. It never shows a name or a number.',
    icon: 'notifications-outline',
    tone: 'accent',
    actions: [
      {
        label: 'Notify me',
        onPress: () => requestPermission().catch(showError),
      },
      { label: 'Not now', onPress: () => dismissOffer().catch(showError) },
    ],
  };
};
