import { STAGES } from '../domain/matches/stages';
import { formatMonthDay } from './formatDates';
import { formatCount, formatInteger, formatMatchCount } from './formatNumbers';

export const STAGE_LABELS = {
  matched: 'Matched',
  opened: 'Opened',
  replied: 'Replied',
  sustained: 'Sustained',
  asked_out: 'Asked out',
  met_up: 'Met up',
};

export const STAGE_OPTIONS = STAGES.map(stage => ({
  value: stage,
  label: STAGE_LABELS[stage],
}));

export const getEventLabel = ({ type, stage, scheduledFor }) => {
  if (type === 'extended') {
    return scheduledFor === null
      ? 'Still talking'
      : `Date set for ${formatMonthDay(scheduledFor)}`;
  }
  return type === 'ended' ? 'Ended' : STAGE_LABELS[stage];
};

/** Names one conversion at each stage that the user initiates. */
export const CONVERSION_NOUNS = { opened: 'opener', asked_out: 'ask' };

export const STAGE_DEFINITIONS = {
  matched: 'A new match',
  opened: 'You sent your first message',
  replied: 'They answered',
  sustained: 'About five messages each',
  asked_out: 'A date was proposed, whatever the answer',
  met_up: 'You met in person',
};

const INBOUND_STAGE_DEFINITIONS = {
  ...STAGE_DEFINITIONS,
  opened: 'They sent the first message',
  replied: 'You answered',
};

export const getStageDefinition = (stage, { isInbound }) =>
  isInbound ? INBOUND_STAGE_DEFINITIONS[stage] : STAGE_DEFINITIONS[stage];

const COUNT_SENTENCES = {
  opened: (observed, eligible) =>
    `You wrote to ${observed} of ${formatMatchCount(eligible)}`,
  replied: (observed, eligible) =>
    `You heard back on ${observed} of ${formatCount(
      eligible,
      'first message',
    )}`,
  sustained: (observed, eligible) =>
    `You kept ${observed} of ${formatCount(eligible, 'chat')} going`,
  asked_out: (observed, eligible) =>
    `You asked for a date in ${observed} of ${formatCount(
      eligible,
      'good chat',
    )}`,
  met_up: (observed, eligible) =>
    `You met ${observed} of ${formatMatchCount(eligible)} you asked out`,
};

/** Returns a stage's counts as a sentence, without its full stop. */
export const describeCounts = ({ stage, observed, eligible }) =>
  COUNT_SENTENCES[stage](formatInteger(observed), eligible);
