export const STAGES = [
  'matched',
  'opened',
  'replied',
  'sustained',
  'asked_out',
  'met_up',
];

/** The stages that have a conversion rate. `matched` is only a count. */
export const RATED_STAGES = STAGES.slice(1);

/** The stages that the user reaches by his own action, without an answer. */
export const USER_INITIATED_STAGES = ['opened', 'asked_out'];

/** Returns null after the last stage. */
export const getNextStage = stage => STAGES[STAGES.indexOf(stage) + 1] ?? null;

export const isAtOrAfter = (stage, otherStage) =>
  STAGES.indexOf(stage) >= STAGES.indexOf(otherStage);

/** Returns an object with `getValue(stage)` under each rated stage. */
export const mapRatedStages = getValue =>
  Object.fromEntries(RATED_STAGES.map(stage => [stage, getValue(stage)]));
