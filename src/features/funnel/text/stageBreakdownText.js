import { formatCount, formatInteger } from '../../../text/formatNumbers';

/** Keyed by the stage that was not reached, then by the end reasons that are valid just before it. */
const END_REASON_EXPLANATIONS = {
  replied: {
    no_response:
      'Silence after a first message points to that message or your profile: give them one easy thing to answer.',
  },
  sustained: {
    no_response:
      'A chat that fades early often ran out of things to answer: follow up on what they say, and share something of your own.',
    declined:
      'An early no is mostly about fit, and it’s final: check that your profile says what you’re looking for.',
  },
  asked_out: {
    no_response:
      'A good chat that fizzles usually went on too long: ask while it’s still lively.',
    declined:
      'A no before you asked is final, and often about fit: find out sooner whether you want the same thing.',
  },
  met_up: {
    no_response:
      'Silence after an ask is an answer, so leave those be: next time, offer one day and one easy public place.',
    declined:
      'A no is final, and asking was the part you control: a short plan in a public place is the easiest yes.',
    cancelled:
      'They said yes and then the plan fell apart: pick a day that’s soon, and confirm it the day before.',
  },
};

/** `endReason` is null when no loss has one. */
export const explainEndReason = (endReason, stage) =>
  endReason
    ? END_REASON_EXPLANATIONS[stage][endReason]
    : 'Some may not be losses. One that is still going, wasn’t real or that you passed on stops counting once you say so.';

/** Returns "Not counted: 2 dates coming up, 1 you passed on.", or null when every match is counted. */
export const describeUncounted = ({ groups, omittedCounts }) => {
  const formatPart = (count, text) =>
    count > 0 && `${formatInteger(count)} ${text}`;
  const dateCount = groups.scheduled.length;
  const parts = [
    dateCount > 0 && `${formatCount(dateCount, 'date')} coming up`,
    formatPart(groups.pending.length, 'still in play'),
    formatPart(groups.withdrawn.length, 'you passed on'),
    formatPart(omittedCounts.spam, 'not real'),
    formatPart(omittedCounts.inbound, 'where they write first'),
    formatPart(
      omittedCounts.earlier,
      'that got here from a step before this range',
    ),
  ].filter(Boolean);
  return parts.length > 0 ? `Not counted: ${parts.join(', ')}.` : null;
};
