import { SwitchRow } from '../../../components/SwitchRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  useNotificationStore,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';

export const LogReminderRow = () => {
  const { hasPermission, setLogReminder } = useNotificationStore();
  const isOn = useSettingsStore(
    state => state.settings.isLogReminderOn === true,
  );
  const showError = useSnackbarStore(state => state.showError);
  const reminderChange = useAsyncAction(setLogReminder, showError);
  return (
    <SwitchRow
      icon="alarm-outline"
      title="Remind me to log"
      caption={
        isOn && !hasPermission
          ? 'It can’t arrive while notifications are off'
          : 'After 3 days away, and the morning after a date'
      }
      isOn={isOn}
      onChange={reminderChange.runAction}
    />
  );
};
