import { useMatchLogStore } from '../../../store/storeHooks';
import { useLogReminderOffer } from './useLogReminderOffer';
import { usePermissionOffer } from './usePermissionOffer';

/** Returns Mission HQ's notice about notifications. There is none before the first match. */
export const useNotificationNotice = () => {
  const hasMatches = useMatchLogStore(state => state.matches.length > 0);
  const logReminderOffer = useLogReminderOffer();
  const permissionOffer = usePermissionOffer();
  return hasMatches ? logReminderOffer ?? permissionOffer : null;
};
