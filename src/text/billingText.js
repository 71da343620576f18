import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { getSubscriptionStatus } from '../domain/billing/entitlement';
import { computeMonthlyCost } from '../domain/billing/prices';
import { formatDate, formatMonthDay } from './formatDates';

export const PLAN_TEXT = {
  annual: { name: 'Annual', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export const CANCEL_INSTRUCTIONS =
  'Cancel any time under Subscriptions in your app store account.';

const formatTime = time => format(time, 'h:mm\u00A0a');

/** Returns "$59.99 a year". */
export const formatPrice = ({ plan, priceText }) =>
  `${priceText} a ${PLAN_TEXT[plan].period}`;

/** Returns "$5.00 a month", in the currency and locale of the store's own price. */
export const formatMonthlyCost = annualProduct => {
  const currencyFormat = new Intl.NumberFormat(annualProduct.priceLocale, {
    style: 'currency',
    currency: annualProduct.currencyCode,
  });
  return `${currencyFormat.format(computeMonthlyCost(annualProduct))} a month`;
};

const describePlanStart = (plan, product) => {
  const price = product ? `, at ${formatPrice(product)}` : '';
  return `Your ${plan} plan starts then${price}, unless you cancel.`;
};

/** Returns `{ title, body }` for a trial in its last days. Without `product`, it omits the price. */
export const describeEndingTrial = ({ plan, trialEndsAt }, now, product) => {
  const day = isSameDay(trialEndsAt, now)
    ? 'today'
    : `on ${format(trialEndsAt, 'EEEE')}`;
  return {
    title: `Your free trial ends ${day} at ${formatTime(trialEndsAt)}`,
    body: describePlanStart(plan, product),
  };
};

const DESCRIPTIONS_BY_STATUS = {
  free: () => ({
    title: 'Free plan',
    body: 'Pro adds the AI Coach, profile review and full history.',
  }),
  trial: ({ plan, trialEndsAt, willRenew }, product) => {
    const end = `${formatDate(trialEndsAt)} at ${formatTime(trialEndsAt)}`;
    const outcome = willRenew
      ? describePlanStart(plan, product)
      : 'You cancelled, so you won’t be charged.';
    return { title: 'Pro, free trial', body: `Ends on ${end}. ${outcome}` };
  },
  paid: ({ plan, expiresAt, willRenew }) => {
    const nextEvent = willRenew ? 'Renews on' : 'Cancelled. Pro stays until';
    return {
      title: `Pro, ${plan}`,
      body:
        expiresAt === null
          ? 'Active.'
          : `${nextEvent} ${formatDate(expiresAt)}.`,
    };
  },
  unverified: ({ expiresAt }) => {
    const renewalDate = formatMonthDay(expiresAt);
    return {
      title: 'Pro couldn’t be checked',
      body: `Your plan was due to renew on ${renewalDate}. Go online to confirm it.`,
    };
  },
};

/** Returns `{ title, body }`. `product` is optional, and is that of the entitlement's plan. */
export const describeSubscription = (entitlement, now, product) => {
  const status = getSubscriptionStatus(entitlement, now);
  return DESCRIPTIONS_BY_STATUS[status](entitlement, product);
};
