import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { AppError } from '../src/domain/common/AppError';
import { FREE_ENTITLEMENT } from '../src/domain/billing/entitlement';

const TRIAL_DAYS = 7;
const PERIOD_MONTHS = { annual: 12, monthly: 1 };
const PRODUCTS = [
  { plan: 'annual', priceText: '$59.99', priceMicros: 59_990_000 },
  { plan: 'monthly', priceText: '$9.99', priceMicros: 9_990_000 },
].map(product => ({
  ...product,
  currencyCode: 'USD',
  priceLocale: 'en-US',
  trialDays: TRIAL_DAYS,
}));

const addPeriod = (time, plan) =>
  addMonths(time, PERIOD_MONTHS[plan]).getTime();

const applyRenewals = (subscription, now) => {
  let { expiresAt } = subscription;
  while (subscription.willRenew && expiresAt <= now) {
    expiresAt = addPeriod(expiresAt, subscription.plan);
  }
  return { ...subscription, expiresAt };
};

/**
 * A `BillingService` with one store account, plus the actions that a user takes
 * in the store. `fetchToken({ isPro })` supplies the entitlement token.
 */
export const createFakeBilling = ({ fakeState, getNow, fetchToken }) => {
  const getSubscription = () => {
    const { subscription } = fakeState.getState();
    return subscription && applyRenewals(subscription, getNow());
  };

  const updateSubscription = changes =>
    fakeState.setState({
      subscription: getSubscription() && { ...getSubscription(), ...changes },
    });

  const readEntitlement = () => {
    const subscription = getSubscription();
    if (!subscription?.isOnDevice || subscription.expiresAt <= getNow()) {
      return { ...FREE_ENTITLEMENT, isTrialEligible: subscription === null };
    }
    const { plan, trialEndsAt, expiresAt, willRenew } = subscription;
    return {
      ...FREE_ENTITLEMENT,
      isPro: true,
      plan,
      trialEndsAt,
      expiresAt,
      willRenew,
    };
  };

  const requireNetwork =
    action =>
    async (...parameters) => {
      if (fakeState.getState().isOffline) {
        throw new AppError('offline', 'isOffline=true in the fake state');
      }
      return action(...parameters);
    };

  const purchase = plan => {
    if (fakeState.getState().shouldFailPurchases) {
      throw new AppError(
        'purchase_failed',
        'shouldFailPurchases=true in the fake state',
      );
    }
    const trialEndsAt = readEntitlement().isTrialEligible
      ? addDays(getNow(), TRIAL_DAYS).getTime()
      : null;
    const expiresAt = trialEndsAt ?? addPeriod(getNow(), plan);
    fakeState.setState({
      subscription: {
        plan,
        trialEndsAt,
        expiresAt,
        willRenew: true,
        isOnDevice: true,
      },
    });
    return readEntitlement();
  };

  const restore = () => {
    updateSubscription({ isOnDevice: true });
    return readEntitlement();
  };

  return {
    getProducts: requireNetwork(() => PRODUCTS),
    purchase: requireNetwork(purchase),
    restore: requireNetwork(restore),
    getEntitlement: requireNetwork(readEntitlement),
    getEntitlementToken: requireNetwork(() =>
      fetchToken({ isPro: readEntitlement().isPro }),
    ),
    onEntitlementChange: listener =>
      fakeState.subscribe((state, previousState) => {
        if (state.subscription !== previousState.subscription) {
          listener(readEntitlement());
        }
      }),

    cancelSubscription: () => updateSubscription({ willRenew: false }),
    expireSubscription: () =>
      updateSubscription({ willRenew: false, expiresAt: getNow() }),
    /** Simulates a new phone, on which the subscription has to be restored. */
    removeFromDevice: () => updateSubscription({ isOnDevice: false }),
  };
};
