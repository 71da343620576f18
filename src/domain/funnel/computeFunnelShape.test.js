import { buildMatches } from '../../../test/support/builders';
import { NOW, shiftNow } from '../../../test/support/time';
import { diagnoseCounts } from '../diagnosis/diagnoseCounts';
import { computeFunnelShape } from './computeFunnelShape';
import { computeFunnel } from './funnel';

const listExitShares = funnel =>
  Object.values(computeFunnelShape(funnel)).map(({ exitShare }) => exitShare);

test('narrows by each stage’s rate', () => {
  const { funnel } = diagnoseCounts([16, 8, 8, 4, 2, 0]);

  expect(listExitShares(funnel)).toEqual([1, 0.5, 0.5, 0.25, 0.125, 0]);
});

test('does not widen when older matches outnumber the new ones at a later stage', () => {
  const matches = [
    ...buildMatches(1, { endedAt: NOW }),
    ...buildMatches(1, { stage: 'opened' }),
    ...buildMatches(5, {
      reachedAt: [...Array(3).fill(shiftNow(-40)), NOW, NOW],
    }),
  ];

  expect(listExitShares(computeFunnel(matches, { now: NOW }))).toEqual([
    1, 0.5, 0.5, 0.5, 0.5, 0.2,
  ]);
});

test('follows the benchmarks for an empty log', () => {
  const shape = computeFunnelShape(computeFunnel([], { now: NOW }));

  expect(shape.met_up.exitShare).toBeCloseTo(0.054, 9);
});
