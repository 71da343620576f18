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
    body: 'At 9:00. It names nobody.',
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
