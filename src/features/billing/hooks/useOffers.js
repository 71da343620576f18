import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { useBillingStore } from '../../../store/storeHooks';

/** Loads the products, with `trialDays` 0 for a user who is not eligible. `offers` is undefined until then. */
export const useOffers = () => {
  const { billing } = useServices();
  const isTrialEligible = useBillingStore(
    state => state.entitlement.isTrialEligible,
  );
  const [result, setResult] = useState({});

  const loadOffers = useCallback(() => {
    setResult({});
    billing.getProducts().then(
      products => setResult({ products }),
      error => setResult({ error }),
    );
  }, [billing]);

  useEffect(loadOffers, [loadOffers]);

  const offers = result.products?.map(product => ({
    ...product,
    trialDays: isTrialEligible ? product.trialDays : 0,
  }));
  return { offers, loadError: result.error, loadOffers };
};
