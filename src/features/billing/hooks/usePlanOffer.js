import { useOffers } from './useOffers';

/** Returns undefined until the products have loaded, and when they cannot. */
export const usePlanOffer = plan =>
  useOffers().offers?.find(offer => offer.plan === plan);
