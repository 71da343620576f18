import { explainVerdict, formatPValue } from './signalText';

test.each([
  [0.0004, 'p < 0.001'],
  [0.0099, 'p = 0.009'],
  [0.01, 'p = 0.010'],
  [0.0499, 'p = 0.049'],
  [0.0999, 'p = 0.099'],
])('formats %d as %s', (pValue, expected) => {
  expect(formatPValue(pValue).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  [0.007, 'less than 1 time in 100'],
  [0.047, '4 times in 100'],
  [0.099, '9 times in 100'],
])('explains p = %d as %s', (pValue, expected) => {
  expect(
    explainVerdict({ verdict: 'candidate', pValue, benchmarkRate: 0.6 }),
  ).toContain(expected);
});
