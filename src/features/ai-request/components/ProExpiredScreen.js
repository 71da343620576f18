import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBillingStore } from '../../../store/storeHooks';

/** Replaces an AI feature that holds a draft when the entitlement expires. */
export const ProExpiredScreen = ({ feature, onRenew }) => {
  const { entitlement, refreshEntitlement } = useBillingStore();
  const refresh = useAsyncAction(refreshEntitlement);
  // The cached entitlement is past its expiry, and billing has not said whether it renewed.
  const isUnverified = entitlement.isPro;
  const title = isUnverified
    ? 'We couldn’t check your subscription'
    : 'Your Pro has ended';
  useAnnouncement(title);

  return (
    <Screen
      header={<StackHeader title={feature.name} />}
      footer={
        isUnverified ? (
          <AppButton
            label="Check again"
            isBusy={refresh.isPending}
            onPress={() => refresh.runAction()}
          />
        ) : (
          <AppButton label="Renew Pro" onPress={onRenew} />
        )
      }
    >
      <EmptyState
        icon={feature.icon}
        title={title}
        body="What you entered is kept until you close Dateward. Once Pro is back, you can carry on where you left off."
      />
    </Screen>
  );
};
