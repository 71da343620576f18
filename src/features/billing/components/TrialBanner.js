import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { needsTrialBanner } from '../../../domain/entitlement';
import {
  useBillingStore,
  useNotificationStore,
  useNow,
  useSettingsStore,
} from '../../../store/storeHooks';

/** The in-app trial reminder, for a user whom no notification reaches. */
export const TrialBanner = () => {
  const navigation = useNavigation();
  const now = useNow();
  const entitlement = useBillingStore(state => state.entitlement);
  const hasPermission = useNotificationStore(
    state => state.hasPermission !== false,
  );
  const scheduledReminderAt = useSettingsStore(
    state => state.settings.scheduledTrialReminderAt,
  );
  if (
    !needsTrialBanner(entitlement, { now, hasPermission, scheduledReminderAt })
  ) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`Your free trial ends on ${format(
        entitlement.trialEndsAt,
        "EEEE 'at' H:mm",
      )}`}
      body={`Your ${entitlement.plan} plan starts then, unless you cancel.`}
    >
      <TextLink
        label="See your subscription"
        onPress={() => navigation.navigate('Subscription')}
      />
    </Notice>
  );
};
