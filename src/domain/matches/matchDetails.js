import { boolean, mixed, number, object, string } from 'yup';
import { AppError } from '../common/AppError';
import { isClosed } from './match';
import {
  countCodePoints,
  foldText,
  hasVisibleText,
  normalizeLine,
} from '../common/text';

export const MAX_LABEL_LENGTH = 30;

export const countLabelLength = text => countCodePoints(normalizeLine(text));

const labelSchema = string()
  .transform(normalizeLine)
  .test(
    'max-length',
    `That is too long. Keep it to ${MAX_LABEL_LENGTH} characters; an emoji can count as several.`,
    text => countCodePoints(text) <= MAX_LABEL_LENGTH,
  );

export const matchDetailsSchema = object({
  nickname: labelSchema.test(
    'visible',
    'Give this match a nickname.',
    hasVisibleText,
  ),
  sourceApp: labelSchema,
  isInbound: boolean(),
});

const INVALID_DAY_MESSAGE = 'Fix the number of days first.';

export const newMatchSchema = matchDetailsSchema.shape({
  matchedDaysAgo: number().required(INVALID_DAY_MESSAGE),
  // Without its own day, the latest step takes the match day.
  latestStepDaysAgo: mixed().when(
    ['stage', 'hasOwnStepDay'],
    ([stage, hasOwnStepDay], schema) =>
      hasOwnStepDay && stage !== 'matched'
        ? schema.required(INVALID_DAY_MESSAGE)
        : schema.nullable().strip(),
  ),
});

/** True for the app on which the match usually writes first. */
export const isInboundApp = sourceApp =>
  foldText(normalizeLine(sourceApp)) === foldText('Bumble');

/** On that app the default is the user's last choice. Elsewhere, one inbound match says nothing about the next. */
export const getInboundDefault = (sourceApp, matches) =>
  isInboundApp(sourceApp) &&
  (matches.findLast(match => isInboundApp(match.sourceApp ?? ''))?.isInbound ??
    true);

/** True when a change from `previous` to `match` can create a duplicate nickname. */
export const needsUniquenessCheck = (match, previous) =>
  match.nickname !== previous.nickname ||
  (isClosed(previous) && !isClosed(match));

/** Throws `nickname_taken` when two open matches share a nickname, ignoring case. */
export const assertUniqueNicknames = matches => {
  const nicknamesByKey = new Map();
  for (const { id, nickname } of matches.filter(match => !isClosed(match))) {
    const key = foldText(nickname);
    if (nicknamesByKey.has(key)) {
      throw new AppError(
        'nickname_taken',
        `matchId=${id} duplicates another match's nickname`,
        {
          nickname: nicknamesByKey.get(key),
        },
      );
    }
    nicknamesByKey.set(key, nickname);
  }
};
