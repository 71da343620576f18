import { useStore } from 'zustand';
import { Checkbox } from './Checkbox';

export const BillingControls = ({ billing, fakeState }) => {
  const { subscription, shouldFailPurchases, isOffline } = useStore(fakeState);
  return (
    <fieldset>
      <legend>Subscription</legend>
      <button
        disabled={shouldFailPurchases || isOffline}
        onClick={() => billing.purchase('annual')}
      >
        Grant Pro
      </button>
      <button disabled={!subscription} onClick={billing.cancelSubscription}>
        Cancel renewal
      </button>
      <button disabled={!subscription} onClick={billing.expireSubscription}>
        Expire now
      </button>
      <button disabled={!subscription} onClick={billing.removeFromDevice}>
        Require restore
      </button>
      <Checkbox
        label="Purchases fail"
        isChecked={shouldFailPurchases}
        onChange={value => fakeState.setState({ shouldFailPurchases: value })}
      />
    </fieldset>
  );
};
