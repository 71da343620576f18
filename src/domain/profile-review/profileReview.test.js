import { findLeadPhotoIndex } from './profileReview';

test.each([
  ['the highest score', [40, 81, 60], 1],
  ['the earlier of equal scores', [70, 70], 0],
  ['a score of exactly 40', [39, 40], 1],
  ['nothing when every score is under 40', [39, 18], null],
  ['nothing for a single photo', [70], null],
])('findLeadPhotoIndex selects %s', (_, photoScores, expected) => {
  expect(findLeadPhotoIndex(photoScores)).toBe(expected);
});
