import { formatPercent, formatRate } from './formatNumbers';

test.each([
  [0, '0%'],
  [1 / 300, '1%'],
  [1 / 6, '17%'],
  [299 / 300, '99%'],
  [1, '100%'],
])('formatPercent(%d) is %s', (rate, expected) => {
  expect(formatPercent(rate)).toBe(expected);
});

test.each([
  [26 / 29, '89.7%'],
  [1799 / 2000, '89.9%'],
  [27 / 30, '90%'],
  [7 / 8, '88%'],
])('formatRate of %d at a benchmark of 0.9 is %s', (rate, expected) => {
  expect(formatRate({ rate, benchmarkRate: 0.9 })).toBe(expected);
});
