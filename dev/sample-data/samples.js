export const TYPICAL_RATES = {
  opened: 0.92,
  replied: 0.55,
  sustained: 0.65,
  asked_out: 0.65,
  met_up: 0.5,
};

/** The options of `simulateMatches`, keyed by the dev panel's label. */
export const SAMPLES = {
  'Rarely asks': {
    matchCount: 36,
    dayCount: 42,
    seed: 153,
    rates: { ...TYPICAL_RATES, asked_out: 0.12 },
  },
  'Few replies': {
    matchCount: 120,
    dayCount: 60,
    seed: 5,
    rates: { ...TYPICAL_RATES, replied: 0.25 },
  },
  'Few matches': { matchCount: 5, dayCount: 50, seed: 3, rates: TYPICAL_RATES },
  'Three years': {
    matchCount: 800,
    dayCount: 1095,
    seed: 7,
    rates: TYPICAL_RATES,
  },
};
