import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useSubscriptionStatus } from '../../../hooks/useSubscriptionStatus';
import { useBillingStore, useNow } from '../../../store/storeHooks';
import { describeSubscription } from '../../../text/billingText';
import { useProduct } from '../hooks/useProduct';

/** The current plan and what happens to it next. With `onPress` it is a control. */
export const SubscriptionCard = ({ onPress }) => {
  const entitlement = useBillingStore(state => state.entitlement);
  const product = useProduct(entitlement.plan);
  const isUnverified = useSubscriptionStatus() === 'unverified';
  const { title, body } = describeSubscription(entitlement, useNow(), product);
  return (
    <Card tone={isUnverified ? 'warning' : 'accent'}>
      <ListRow
        aria-label={`Subscription: ${title}. ${body}`}
        icon={isUnverified ? 'cloud-offline-outline' : 'sparkles-outline'}
        iconTone="plain"
        title={title}
        caption={body}
        onPress={onPress}
      />
    </Card>
  );
};
