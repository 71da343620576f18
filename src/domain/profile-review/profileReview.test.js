import { findLeadPhotoIndex } from './profileReview';

test.each([
  ['the highest score', [40, 81, 60], 1],
  ['the earlier of equal scores', [70, 70], 0],
  ['nothing for a single photo', [70], null],
])('findLeadPhotoIndex selects %s', (_, photoScores, expected) => {
  expect(findLeadPhotoIndex(photoScores)).toBe(expected);
});
