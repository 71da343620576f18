import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useBillingStore } from '../../../store/storeHooks';

/**
 * Loads the products and the current trial eligibility. An offer is a product
 * whose `trialDays` is 0 for an ineligible user. `offers` is undefined until both load.
 */
export const useOffers = () => {
  const { billing } = useServices();
  const { entitlement, fetchEntitlement } = useBillingStore();
  const [result, setResult] = useState({});

  const loadOffers = useCallback(() => {
    setResult({});
    Promise.all([billing.getProducts(), fetchEntitlement()]).then(
      ([products]) => setResult({ products }),
      error => setResult({ error }),
    );
  }, [billing, fetchEntitlement]);

  useEffect(loadOffers, [loadOffers]);

  const offers = result.products?.map(product => ({
    ...product,
    trialDays: entitlement.isTrialEligible ? product.trialDays : 0,
  }));
  return { offers, loadError: result.error, loadOffers };
};
