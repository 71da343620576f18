import { computeAnnualSavingPercent } from './prices';

const buildProducts = (annualMicros, monthlyMicros) => [
  { plan: 'monthly', priceMicros: monthlyMicros },
  { plan: 'annual', priceMicros: annualMicros },
];

test.each([
  ['rounds 49.96% down', buildProducts(59_990_000, 9_990_000), 49],
  ['keeps an exact 50%', buildProducts(59_940_000, 9_990_000), 50],
  ['is 0 for a dearer annual plan', buildProducts(130_000_000, 9_990_000), 0],
  ['is 0 without a monthly plan', [{ plan: 'annual', priceMicros: 1 }], 0],
])('computeAnnualSavingPercent %s', (_, products, expected) => {
  expect(computeAnnualSavingPercent(products)).toBe(expected);
});
