import {
  COACH_FIELD_LIMITS,
  findFieldViolation,
} from '../../domain/coach/coachRequest';
import { countCodePoints, normalizeText } from '../../domain/common/text';
import { describeExcessLength } from '../../text/describeExcessLength';

const BLANK_MESSAGES = {
  conversation: 'Paste or type the conversation first.',
  question: 'Type a question first.',
};

/** Returns the message for `field`, or null. A blank field has none until `wasSubmitted`. */
export const describeFieldViolation = (
  field,
  { thread, redactedFields, wasSubmitted },
) => {
  const violation = findFieldViolation(redactedFields, field);
  if (violation !== 'too_long') {
    return violation && wasSubmitted ? BLANK_MESSAGES[field] : null;
  }
  const lengthLimit = COACH_FIELD_LIMITS[field];
  const message = describeExcessLength(
    countCodePoints(redactedFields[field]),
    lengthLimit,
  );
  return countCodePoints(normalizeText(thread[field])) > lengthLimit
    ? message
    : `${message} Placeholders like [name] made it longer.`;
};
