import { ListRow } from '../../../components/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import {
  useNotificationStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { joinDetails } from '../../../text/joinDetails';

export const NotificationsRow = () => {
  const { notifications } = useServices();
  const { hasPermission, enableNotifications } = useNotificationStore();
  const showError = useSnackbarStore(state => state.showError);
  const permissionChange = useAsyncAction(
    () =>
      hasPermission ? notifications.openSettings() : enableNotifications(),
    showError,
  );
  return (
    <ListRow
      icon="notifications-outline"
      title="Notifications"
      caption={
        hasPermission
          ? joinDetails(['On', 'sitrep on Mondays at 9:00'])
          : joinDetails(['Off', 'tap to get your Monday sitrep'])
      }
      onPress={permissionChange.runAction}
    />
  );
};
