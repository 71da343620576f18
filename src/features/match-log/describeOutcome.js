import {
  getEndReason,
  getLatestEvent,
  isEnded,
} from '../../domain/matches/match';
import { STALE_AFTER_DAYS } from '../../domain/matches/matchStatus';
import {
  describeLatestEvent,
  describeScheduledDate,
} from '../../text/describeMatch';
import { describeEndEffect } from '../../text/endReasonText';
import { getStageDefinition } from '../../text/stageText';

export const MET_UP_MESSAGE =
  'From a match to a real date. However it went, you made that happen.';

export const SCHEDULED_DATE_EFFECT =
  'It stays in play until a week after that day.';

const EXTENSION_EFFECT = `It stays in play for ${STALE_AFTER_DAYS} more days.`;

const describeEffect = match => {
  const { type, stage } = getLatestEvent(match);
  if (isEnded(match)) {
    return getEndReason(match) && describeEndEffect(match);
  }
  if (type === 'extended') {
    return EXTENSION_EFFECT;
  }
  return stage === 'met_up' ? MET_UP_MESSAGE : getStageDefinition(stage, match);
};

/** Describes the outcome just recorded for `match`. `effect` is null for an ending without a reason. */
export const describeOutcome = (match, now) =>
  getLatestEvent(match).scheduledFor === null
    ? { label: describeLatestEvent(match), effect: describeEffect(match) }
    : {
        label: describeScheduledDate(match, now),
        effect: SCHEDULED_DATE_EFFECT,
      };
