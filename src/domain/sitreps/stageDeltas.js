import { findMaxBy } from '../common/findMaxBy';
import { evaluateStage } from '../funnel/stageResult';

const CELEBRATED_RISE_POINTS = 10;

/** Fewer outcomes than this are a small sample. */
export const MIN_OUTCOME_COUNT = 3;

/**
 * Returns the rate's change in percentage points, or null unless both weeks
 * have an outcome. One division of integers keeps a change of 10 points exact.
 */
export const computePointChange = ({ previous, current }) => {
  const denominator = previous.eligible * current.eligible;
  const numerator =
    current.observed * previous.eligible - previous.observed * current.eligible;
  return denominator === 0 ? null : (100 * numerator) / denominator;
};

export const isSmallSample = ({ previous, current }) =>
  Math.min(previous.eligible, current.eligible) < MIN_OUTCOME_COUNT;

/** The praise gate: an open leak withholds every celebration. Largest rise first. */
export const listCelebratedDeltas = ({ leak, stageDeltas }) =>
  leak
    ? []
    : stageDeltas
        .filter(
          delta => (computePointChange(delta) ?? 0) >= CELEBRATED_RISE_POINTS,
        )
        .sort((a, b) => computePointChange(b) - computePointChange(a));

export const findStageDelta = (stageDeltas, stage) =>
  stageDeltas.find(delta => delta.stage === stage);

/** Returns the celebrated rise to lead with: the former leak's, else the largest. */
export const findHeadlineDelta = sitrep => {
  const deltas = listCelebratedDeltas(sitrep);
  return findStageDelta(deltas, sitrep.formerLeak?.stage) ?? deltas[0];
};

/** Tests the week's own counts against the stage's benchmark. */
export const evaluateDelta = ({ stage, current }) =>
  evaluateStage(stage, current);

/** Returns the delta under its benchmark with the lowest p-value, or undefined. */
export const findWeakestDelta = stageDeltas =>
  findMaxBy(
    stageDeltas.filter(delta => evaluateDelta(delta).expectedLoss > 0),
    delta => -evaluateDelta(delta).pValue,
  );

const hasChanged = delta =>
  delta.current.eligible > 0 && computePointChange(delta) !== 0;

/** Celebrated rises come first. A stage without an outcome in either week is in no group. */
export const groupStageDeltas = sitrep => {
  const deltas = [
    ...new Set([...listCelebratedDeltas(sitrep), ...sitrep.stageDeltas]),
  ].filter(({ previous, current }) => previous.eligible + current.eligible > 0);
  return {
    changed: deltas.filter(hasChanged),
    unchanged: deltas.filter(delta => !hasChanged(delta)),
  };
};
