import { buildMatches } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { buildFunnelSummary } from './buildFunnelSummary';

const ESTIMATE = {
  counts: [20, 18, 10, 6, 0, 0],
  createdAt: NOW,
  status: 'open',
};

const summarizeLog = (matches, estimate = null) =>
  buildFunnelSummary({ matches, estimate, now: NOW });

test('the summary of an empty log has the source none', () => {
  expect(summarizeLog([]).source).toBe('none');
});

test('the summary of an estimate has the source estimate', () => {
  expect(summarizeLog([], ESTIMATE).source).toBe('estimate');
});

test('the summary of an estimate has no end reasons', () => {
  expect(summarizeLog([], ESTIMATE)).not.toHaveProperty('endReasonCounts');
});

test('the summary covers the window that named the leak', () => {
  const matches = buildMatches(3, {
    stage: 'sustained',
    reachedAt: shiftNow(-40),
  });

  expect(summarizeLog(matches)).toStrictEqual({
    source: 'real',
    windowDays: 90,
    matchedCount: 3,
    leakStage: 'asked_out',
    stages: [
      { stage: 'opened', observed: 3, eligible: 3, benchmarkRate: 0.9 },
      { stage: 'replied', observed: 3, eligible: 3, benchmarkRate: 0.5 },
      { stage: 'sustained', observed: 3, eligible: 3, benchmarkRate: 0.5 },
      { stage: 'asked_out', observed: 0, eligible: 3, benchmarkRate: 0.6 },
      { stage: 'met_up', observed: 0, eligible: 0, benchmarkRate: 0.4 },
    ],
    endReasonCounts: {
      no_response: 0,
      declined: 0,
      cancelled: 0,
      unspecified: 3,
    },
  });
});
