import { COACH_FIELD_LIMITS } from '../src/domain/coach/coachRequest';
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
  ['ProfileRequest.properties.bio.maxLength', MAX_BIO_LENGTH],
  ['ProfileRequest.properties.photos.maxItems', MAX_PHOTO_COUNT],
  ['BenchmarkUpload.properties.stageCounts.maxItems', STAGES.length],
  ['RatedStage.enum', RATED_STAGES],
])('the app agrees with %s', (schemaPath, appValue) => {
  expect(API_SCHEMAS).toHaveProperty(schemaPath, appValue);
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
