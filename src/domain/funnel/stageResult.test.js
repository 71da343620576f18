import { evaluateStage, getSignalStrength } from './stageResult';

test.each([
  [0, 0, null],
  [0, 3, 'candidate'],
  [1, 3, 'noise'],
  [3, 5, 'on_track'],
  [5, 5, 'on_track'],
])('%d of %d asked out has the verdict %s', (observed, eligible, expected) => {
  expect(evaluateStage('asked_out', { observed, eligible }).verdict).toBe(
    expected,
  );
});

test.each([
  [0.009, 'strong'],
  [0.049, 'clear'],
  [0.05, 'early'],
])('p = %d is a %s signal', (pValue, expected) => {
  expect(getSignalStrength(pValue)).toBe(expected);
});

test('0 of 2 opened has p = 0.01 exactly, which is not a strong signal', () => {
  const { pValue } = evaluateStage('opened', { observed: 0, eligible: 2 });

  expect(getSignalStrength(pValue)).toBe('clear');
});
