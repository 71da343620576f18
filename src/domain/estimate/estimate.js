import { DAY_MS } from '../calendar/time';
import { findEarliestMatchedAt } from '../matches/match';

/**
 * @typedef {'open' | 'confirmed' | 'replaced' | 'expired'} EstimateStatus
 *
 * @typedef {object} Estimate
 * @property {string} id
 * @property {number[]} counts One per stage.
 * @property {number} createdAt
 * @property {EstimateStatus} status The stored status. Expiry follows the clock, so it is never stored.
 * @property {EstimateStatus} acknowledgedStatus The last status explained to the user.
 */

const MAX_ESTIMATE_COUNT = 999;
export const ESTIMATE_WINDOW_DAYS = 30;
export const ESTIMATE_LIFETIME_DAYS = 30;

export const isFinalStatus = status =>
  status === 'confirmed' || status === 'replaced';

export const getFinalStatus = (estimatedStage, realLeakStage) =>
  realLeakStage === estimatedStage ? 'confirmed' : 'replaced';

/** True while the reason for a change of status still holds. Either stage can be null. */
export const isStatusCurrent = (status, { estimatedStage, realLeakStage }) =>
  status === 'expired' ||
  (realLeakStage !== null &&
    status === getFinalStatus(estimatedStage, realLeakStage));

/** An estimate dated over a day after `now` was made under a wrong clock, so it ages from the first match. */
export const isExpired = ({ createdAt }, { matches, now }) => {
  const startedAt =
    createdAt > now + DAY_MS ? findEarliestMatchedAt(matches, now) : createdAt;
  return now - startedAt >= ESTIMATE_LIFETIME_DAYS * DAY_MS;
};

/** From this many recent matches, the log says more than rough counts would. */
const SUFFICIENT_MATCH_COUNT = 10;

export const needsEstimate = ({ source, leakStage, funnel }) =>
  source === 'real' &&
  !leakStage &&
  funnel.matchedCount < SUFFICIENT_MATCH_COUNT;

export const getMaxCount = (counts, index) =>
  index === 0 ? MAX_ESTIMATE_COUNT : counts[index - 1];

/** Caps each count at the one before it. */
export const capCounts = counts =>
  counts.map((_, index) =>
    Math.min(MAX_ESTIMATE_COUNT, ...counts.slice(0, index + 1)),
  );
