import { MOVE_TYPES } from '../src/domain/coach/coachAnswer';
import {
  COACH_FIELD_LIMITS,
  HISTORY_FIELD_LIMITS,
  MAX_HISTORY_COUNT,
} from '../src/domain/coach/coachRequest';
import { countEndReasons } from '../src/domain/funnel/countEndReasons';
import { RATED_STAGES, STAGES } from '../src/domain/matches/stages';
import {
  MAX_BIO_LENGTH,
  MAX_PHOTO_COUNT,
} from '../src/domain/profile-review/profileReview';
import {
  API_SCHEMAS,
  findRequestViolation,
  findResponseViolation,
} from './support/apiContract';

test.each([
  [
    'CoachRequest.properties.conversation.maxLength',
    COACH_FIELD_LIMITS.conversation,
  ],
  ['CoachRequest.properties.question.maxLength', COACH_FIELD_LIMITS.question],
  ['CoachRequest.properties.history.maxItems', MAX_HISTORY_COUNT],
  ['HistoryEntry.properties.question.maxLength', HISTORY_FIELD_LIMITS.question],
  ['HistoryEntry.properties.answer.maxLength', HISTORY_FIELD_LIMITS.answer],
  ['MoveType.enum', MOVE_TYPES],
  ['ProfileRequest.properties.bio.maxLength', MAX_BIO_LENGTH],
  ['ProfileRequest.properties.photos.maxItems', MAX_PHOTO_COUNT],
  ['BenchmarkUpload.properties.stageCounts.maxItems', STAGES.length],
  ['RatedStage.enum', RATED_STAGES],
])('the app agrees with %s', (schemaPath, appValue) => {
  expect(API_SCHEMAS).toHaveProperty(schemaPath, appValue);
});

test('the app counts the end reasons of EndReasonCounts', () => {
  expect(Object.keys(countEndReasons([]))).toEqual(
    Object.keys(API_SCHEMAS.EndReasonCounts.properties),
  );
});

test('a request with an unknown field is a violation', () => {
  expect(
    findRequestViolation('/ai/profile', { bio: 'x', photos: [], age: 30 }),
  ).toMatch(/additional properties/);
});

test('a response with an unknown error code is a violation', () => {
  const response = { status: 400, data: { code: 'unknown', message: '' } };

  expect(findResponseViolation('/ai/coach', response)).toMatch(
    /allowed values/,
  );
});
