import { hasProAccess, isInTrial } from '../domain/billing/entitlement';
import { formatDate } from './formatDates';

export const PLAN_TEXT = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export const CANCEL_INSTRUCTIONS =
  'Cancel any time under Subscriptions in your app store account.';

/** Returns "$59.99 a year". */
export const formatPrice = ({ plan, priceText }) =>
  `${priceText} a ${PLAN_TEXT[plan].period}`;

/** Says what follows a trial. Without `offer`, it leaves out the price. */
export const describePlanStart = (plan, offer) =>
  offer
    ? `Your ${plan} plan starts then, at ${formatPrice(
        offer,
      )}, unless you cancel.`
    : `Your ${plan} plan starts then, unless you cancel.`;

/** Returns `{ title, body }`. `offer` is optional, and is that of the entitlement's plan. */
export const describeSubscription = (entitlement, now, offer) => {
  const { plan, expiresAt, trialEndsAt, willRenew } = entitlement;
  if (!hasProAccess(entitlement, now)) {
    return {
      title: 'Free plan',
      body: 'Pro adds the AI Coach, profile review and full history.',
    };
  }
  if (isInTrial(entitlement, now)) {
    const outcome = willRenew
      ? describePlanStart(plan, offer)
      : 'You cancelled, so you won’t be charged.';
    return {
      title: 'Pro, free trial',
      body: `Ends on ${formatDate(trialEndsAt)}. ${outcome}`,
    };
  }
  const nextEvent = willRenew ? 'Renews on' : 'Cancelled. Pro stays until';
  return {
    title: `Pro, ${plan}`,
    body:
      expiresAt === null ? 'Active.' : `${nextEvent} ${formatDate(expiresAt)}.`,
  };
};
