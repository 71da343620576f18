import { isEmptyWeek } from '../../domain/sitreps/sitrep';
import {
  computePointChange,
  findHeadlineDelta,
  isSmallSample,
} from '../../domain/sitreps/stageDeltas';
import { formatCount } from '../../text/formatNumbers';
import { STAGE_LABELS } from '../../text/stageText';

export const formatDateCount = count =>
  count === 1 ? 'a date' : `${count} dates`;

const describeSteps = stepCounts => {
  if (stepCounts.sustained > 0) {
    return `You had ${formatCount(stepCounts.sustained, 'good chat')}`;
  }
  if (stepCounts.matched > 0) {
    return `You had ${formatCount(
      stepCounts.matched,
      'new match',
      'new matches',
    )}`;
  }
  return Object.values(stepCounts).some(count => count > 0)
    ? 'You kept things moving'
    : 'You updated your log';
};

/** Describes the week's result at the latest stage. */
const describeTopResult = sitrep => {
  const { stepCounts, formerLeak } = sitrep;
  const { met_up: dateCount, asked_out: askCount } = stepCounts;
  if (dateCount > 0) {
    return `You went on ${formatDateCount(dateCount)}`;
  }
  if (formerLeak?.resolution === 'fixed') {
    return 'You cleared your leak';
  }
  if (askCount > 0) {
    return `You asked ${askCount === 1 ? 'someone' : `${askCount} people`} out`;
  }
  const celebrated = findHeadlineDelta(sitrep);
  return celebrated
    ? `${STAGE_LABELS[celebrated.stage]} is looking up`
    : describeSteps(stepCounts);
};

export const getSitrepHeadline = sitrep => {
  const { hasActivity, completedMissions, leak } = sitrep;
  if (isEmptyWeek(sitrep)) {
    return 'No activity logged';
  }
  if (leak) {
    return `${STAGE_LABELS[leak.stage]} is ${
      leak.isRepeat ? 'still ' : ''
    }your leak`;
  }
  return hasActivity
    ? describeTopResult(sitrep)
    : `You completed ${formatCount(completedMissions.length, 'mission')}`;
};

/** Names the open leak when the headline does not. Otherwise returns null. */
export const getLeakSubheading = sitrep =>
  sitrep.leak && isEmptyWeek(sitrep)
    ? `${STAGE_LABELS[sitrep.leak.stage]} is your leak`
    : null;

/**
 * Returns "+15 points", or null for a small sample or under one point. The value
 * is truncated, so a rise that misses the praise gate never reads as 10 points.
 */
export const formatPointChange = delta => {
  const pointCount = Math.trunc(computePointChange(delta));
  if (isSmallSample(delta) || pointCount === 0) {
    return null;
  }
  return (
    (pointCount > 0 ? '+' : '−') + formatCount(Math.abs(pointCount), 'point')
  );
};
