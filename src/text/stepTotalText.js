/** The steps that a sitrep and Progress total, nearest a date first. */
export const STEP_TOTALS = [
  {
    stage: 'met_up',
    label: 'Dates',
    singular: 'date',
    plural: 'dates',
    tone: 'success',
  },
  { stage: 'asked_out', label: 'Asks', singular: 'ask', plural: 'asks' },
  { stage: 'matched', label: 'Matches', singular: 'match', plural: 'matches' },
];

/** Returns `STEP_TOTALS`, each with its `count` from `stepCounts`. */
export const listStepTotals = stepCounts =>
  STEP_TOTALS.map(total => ({ ...total, count: stepCounts[total.stage] }));
