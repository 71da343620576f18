const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

/** Returns the annual product's price per month, in units of its currency. */
export const computeMonthlyCost = annualProduct =>
  annualProduct.priceMicros / MONTHS_PER_YEAR / MICROS_PER_UNIT;

/**
 * Returns the whole percentage that the annual plan saves over 12 monthly
 * payments, rounded down. It is 0 without a saving, or without both plans.
 */
export const computeAnnualSavingPercent = products => {
  const annual = products.find(({ plan }) => plan === 'annual');
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!annual || !monthly) {
    return 0;
  }
  const monthlyTotalMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = Math.max(monthlyTotalMicros - annual.priceMicros, 0);
  return Math.floor((savingMicros * 100) / monthlyTotalMicros);
};
