import { boolean, number, object, string } from 'yup';
import { DAY_MS } from '../calendar/time';

/**
 * @typedef {object} Entitlement
 * @property {boolean} isPro
 * @property {'monthly' | 'annual' | null} plan
 * @property {number | null} trialEndsAt
 * @property {number | null} expiresAt
 * @property {boolean} willRenew False once the trial or subscription is cancelled.
 * @property {boolean} isTrialEligible
 * @property {number | null} lastCheckedAt
 */

export const entitlementSchema = object({
  isPro: boolean().default(false),
  plan: string().oneOf(['monthly', 'annual']).nullable().default(null),
  trialEndsAt: number().nullable().default(null),
  expiresAt: number().nullable().default(null),
  willRenew: boolean().default(false),
  isTrialEligible: boolean().default(false),
  lastCheckedAt: number().nullable().default(null),
});

/** @type {Entitlement} */
export const FREE_ENTITLEMENT = entitlementSchema.getDefault();

export const TRIAL_REMINDER_DAYS = 2;

export const hasProAccess = ({ isPro, expiresAt }, now) =>
  isPro && (expiresAt === null || now < expiresAt);

/**
 * `unverified` is a cached subscription past its renewal date. It gives no
 * access, but has probably been paid for.
 *
 * @returns {'trial' | 'paid' | 'unverified' | 'free'}
 */
export const getSubscriptionStatus = (entitlement, now) => {
  const { isPro, trialEndsAt, willRenew } = entitlement;
  if (hasProAccess(entitlement, now)) {
    return trialEndsAt !== null && now < trialEndsAt ? 'trial' : 'paid';
  }
  return isPro && willRenew ? 'unverified' : 'free';
};

/** Returns null unless a trial is running and will turn into a paid subscription. */
export const getTrialReminderAt = (entitlement, now) =>
  getSubscriptionStatus(entitlement, now) === 'trial' && entitlement.willRenew
    ? entitlement.trialEndsAt - TRIAL_REMINDER_DAYS * DAY_MS
    : null;

/** The banner replaces a reminder that was never scheduled or cannot be shown. */
export const needsTrialBanner = (
  entitlement,
  { now, hasPermission, scheduledReminderAt },
) => {
  const reminderAt = getTrialReminderAt(entitlement, now);
  const wasNotified = hasPermission && scheduledReminderAt === reminderAt;
  return reminderAt !== null && now >= reminderAt && !wasNotified;
};
