import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBillingStore, useNow } from '../../../store/storeHooks';
import { describeSubscription } from '../../../text/billingText';

const EXPIRED_DESCRIPTION = {
  title: 'Your Pro has ended',
  body: 'Renew it to carry on where you left off.',
};

/** Replaces an AI feature when Pro has expired or, with `isUnverified`, its renewal is unconfirmed. */
export const ProExpiredScreen = ({
  feature,
  hasDraft,
  isUnverified,
  onRenew,
}) => {
  const now = useNow();
  const { entitlement, fetchEntitlement } = useBillingStore();
  const verification = useAsyncAction(() => fetchEntitlement());
  const { title, body } = isUnverified
    ? describeSubscription(entitlement, now)
    : EXPIRED_DESCRIPTION;
  useAnnouncement(title);

  return (
    <Screen
      header={<StackHeader title={feature.name} />}
      footer={
        isUnverified ? (
          <>
            <ErrorNotice error={verification.error} />
            <AppButton
              label="Check again"
              isBusy={verification.isPending}
              onPress={verification.runAction}
            />
          </>
        ) : (
          <AppButton label="Renew Pro" onPress={onRenew} />
        )
      }
    >
      <EmptyState
        icon={feature.icon}
        title={title}
        body={
          hasDraft
            ? `${body} What you entered is kept until you close Dateward.`
            : body
        }
      />
    </Screen>
  );
};
