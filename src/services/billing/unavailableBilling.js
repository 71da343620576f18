import { AppError } from '../../domain/common/AppError';
import { FREE_ENTITLEMENT } from '../../domain/billing/entitlement';

/**
 * @typedef {import('../../domain/billing/entitlement').Entitlement} Entitlement
 *
 * @typedef {object} Product
 * @property {'monthly' | 'annual'} plan
 * @property {string} priceText The billed price, localized by the store.
 * @property {number} priceMicros The same price, in millionths of the currency's unit.
 * @property {string} currencyCode An ISO 4217 code.
 * @property {string} [priceLocale] The locale of `priceText`. It defaults to the phone's.
 * @property {number} trialDays 0 when the plan has no trial.
 */

/**
 * Methods reject with an `AppError`: `billing_unavailable`, `offline`,
 * `purchase_failed` or `purchase_cancelled`.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<Product[]>} getProducts
 * @property {(plan: Product['plan']) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} onEntitlementChange
 * @property {(options: { forceRefresh: boolean }) => Promise<string>} getEntitlementToken
 *   The JWT for the AI routes. `forceRefresh` bypasses any cached token.
 */

const rejectUnavailable = () =>
  Promise.reject(
    new AppError('billing_unavailable', 'this build has no store billing'),
  );

/**
 * The release build's service, which has no store behind it.
 *
 * @type {BillingService}
 */
export const unavailableBilling = {
  getProducts: rejectUnavailable,
  purchase: rejectUnavailable,
  restore: rejectUnavailable,
  getEntitlement: async () => FREE_ENTITLEMENT,
  onEntitlementChange: () => () => {},
  getEntitlementToken: rejectUnavailable,
};
