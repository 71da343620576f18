import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { Notice } from '../../../components/Notice';
import { TextLink } from '../../../components/TextLink';
import { needsTrialBanner } from '../../../domain/billing/entitlement';
import {
  useBillingStore,
  useNotificationStore,
  useNow,
  useSettingsStore,
} from '../../../store/storeHooks';
import { describePlanStart } from '../../../text/billingText';
import { usePlanOffer } from '../hooks/usePlanOffer';

const TrialEndNotice = ({ entitlement: { plan, trialEndsAt } }) => {
  const navigation = useNavigation();
  const offer = usePlanOffer(plan);
  const endTime = format(trialEndsAt, "EEEE 'at' H:mm");
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={`Your free trial ends on ${endTime}`}
      body={describePlanStart(plan, offer)}
    >
      <TextLink
        label="See your subscription"
        onPress={() => navigation.navigate('Subscription')}
      />
    </Notice>
  );
};

/** The in-app trial reminder, for a user whom no notification reaches. */
export const TrialBanner = () => {
  const now = useNow();
  const entitlement = useBillingStore(state => state.entitlement);
  const hasPermission = useNotificationStore(
    state => state.hasPermission !== false,
  );
  const scheduledReminderAt = useSettingsStore(
    state => state.settings.scheduledTrialReminderAt,
  );
  const isVisible = needsTrialBanner(entitlement, {
    now,
    hasPermission,
    scheduledReminderAt,
  });
  return isVisible && <TrialEndNotice entitlement={entitlement} />;
};
