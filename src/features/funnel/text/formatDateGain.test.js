import { formatDateGain } from './formatDateGain';

test.each([
  [null, null],
  [0.149, null],
  [0.15, 'a date every 6 months'],
  [0.45, 'a date every 2 months'],
  [0.67, 'a date every 6 weeks'],
  [1, 'a date a month'],
  [1.49, 'a date every 3 weeks'],
  [1.5, '2 dates a month'],
])('formats %s as %j', (dateGain, expected) => {
  expect(formatDateGain(dateGain)).toBe(expected);
});
