import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import {
  useNotificationStore,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';

/** Says what the permission is for, before the system asks. Renders nothing once answered. */
export const NotificationPrompt = () => {
  const { hasPermission, requestPermission } = useNotificationStore();
  const { settings, updateSettings } = useSettingsStore();
  const showError = useSnackbarStore(state => state.showError);
  const isAnswered =
    settings.hasRequestedNotifications ||
    settings.hasDismissedNotificationPrompt;
  if (hasPermission !== false || isAnswered) {
    return null;
  }
  return (
    <Notice
      icon="notifications-outline"
      title="Get your sitrep on Mondays"
      body="One notification a week, at 9:00. It never shows a name or a number."
    >
      <TextLink
        label="Notify me"
        onPress={() => requestPermission().catch(showError)}
      />
      <TextLink
        label="Not now"
        onPress={() =>
          updateSettings({ hasDismissedNotificationPrompt: true }).catch(
            showError,
          )
        }
      />
    </Notice>
  );
};
