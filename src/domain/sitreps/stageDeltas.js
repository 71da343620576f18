const CELEBRATED_RISE_POINTS = 10;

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

/** The praise gate: an open leak withholds every celebration. Largest rise first. */
export const listCelebratedDeltas = ({ leak, stageDeltas }) =>
  leak
    ? []
    : stageDeltas
        .filter(
          delta => (computePointChange(delta) ?? 0) >= CELEBRATED_RISE_POINTS,
        )
        .sort((a, b) => computePointChange(b) - computePointChange(a));

/** Returns the stage that was the leak a week earlier and is not now, or null. */
export const findFormerLeakStage = (sitrep, previousSitrep) => {
  const previousStage = previousSitrep?.leak?.stage ?? null;
  return previousStage === sitrep.leak?.stage ? null : previousStage;
};

/** Returns the celebrated rise to lead with: the former leak's, else the largest. */
export const findHeadlineDelta = (sitrep, previousSitrep) => {
  const deltas = listCelebratedDeltas(sitrep);
  const formerLeakStage = findFormerLeakStage(sitrep, previousSitrep);
  return deltas.find(({ stage }) => stage === formerLeakStage) ?? deltas[0];
};

/** A stage without an outcome in either week is in no group. */
export const groupStageDeltas = stageDeltas => {
  const groups = { changed: [], unchanged: [], incomparable: [] };
  for (const delta of stageDeltas) {
    const pointChange = computePointChange(delta);
    if (pointChange !== null) {
      groups[Math.abs(pointChange) < 0.5 ? 'unchanged' : 'changed'].push(delta);
    } else if (delta.previous.eligible + delta.current.eligible > 0) {
      groups.incomparable.push(delta);
    }
  }
  return groups;
};
