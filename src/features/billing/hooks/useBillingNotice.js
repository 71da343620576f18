import { useNavigation } from '@react-navigation/native';
import { needsTrialBanner } from '../../../domain/billing/entitlement';
import { FREE_WEEKLY_QUOTA } from '../../../domain/missions/missions';
import { useSubscriptionStatus } from '../../../hooks/useSubscriptionStatus';
import {
  useBillingStore,
  useNotificationStore,
  useNow,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import {
  describeEndingTrial,
  describeSubscription,
} from '../../../text/billingText';
import { useProduct } from './useProduct';

/** The in-app trial reminder, for a user whom no notification reaches. */
const useEndingTrialNotice = (entitlement, now) => {
  const navigation = useNavigation();
  const hasPermission = useNotificationStore(
    state => state.hasPermission !== false,
  );
  const scheduledReminderAt = useSettingsStore(
    state => state.settings.scheduledTrialReminderAt,
  );
  const isDue = needsTrialBanner(entitlement, {
    now,
    hasPermission,
    scheduledReminderAt,
  });
  const product = useProduct(isDue ? entitlement.plan : null);
  if (!isDue) {
    return null;
  }
  return {
    ...describeEndingTrial(entitlement, now, product),
    icon: 'time-outline',
    tone: 'warning',
    actions: [
      {
        label: 'Details',
        onPress: () => navigation.navigate('Subscription'),
      },
    ],
  };
};

const useEndedTrialNotice = () => {
  const navigation = useNavigation();
  const { needsTrialEndNotice, dismissTrialEndNotice } = useBillingStore();
  const isFree = useSubscriptionStatus() === 'free';
  if (!isFree || !needsTrialEndNotice) {
    return null;
  }
  const openPaywall = () => {
    dismissTrialEndNotice();
    navigation.navigate('Paywall', { reason: 'coaching' });
  };
  return {
    title: 'Your free trial has ended',
    body: `Your log, funnel, diagnosis and ${FREE_WEEKLY_QUOTA} missions a week stay free.`,
    icon: 'information-circle-outline',
    tone: 'accent',
    actions: [
      { label: 'Got it', onPress: dismissTrialEndNotice },
      { label: 'See plans', onPress: openPaywall },
    ],
  };
};

const useUnverifiedRenewalNotice = (entitlement, now) => {
  const { refreshFailedAt, fetchEntitlement } = useBillingStore();
  const showError = useSnackbarStore(state => state.showError);
  const isUnverified = useSubscriptionStatus() === 'unverified';
  // Every renewal is unverified until its first refresh responds.
  const hasRefreshFailed =
    refreshFailedAt !== null && refreshFailedAt >= entitlement.expiresAt;
  if (!isUnverified || !hasRefreshFailed) {
    return null;
  }
  return {
    ...describeSubscription(entitlement, now),
    icon: 'cloud-offline-outline',
    tone: 'warning',
    actions: [
      {
        label: 'Check again',
        onPress: () => fetchEntitlement().catch(showError),
      },
    ],
  };
};

/** Returns Mission HQ's notice about the subscription, or null. */
export const useBillingNotice = () => {
  const entitlement = useBillingStore(state => state.entitlement);
  const now = useNow();
  const endingTrialNotice = useEndingTrialNotice(entitlement, now);
  const endedTrialNotice = useEndedTrialNotice();
  const unverifiedRenewalNotice = useUnverifiedRenewalNotice(entitlement, now);
  return endingTrialNotice ?? endedTrialNotice ?? unverifiedRenewalNotice;
};
