import { countCodePoints, normalizeText } from '../common/text';

export const MAX_BIO_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 6;

export const buildProfileRequest = ({ bio, photos }) => ({
  bio: normalizeText(bio),
  photos,
});

/** @returns {'blank' | 'too_long' | null} */
export const findProfileViolation = ({ bio, photos }) => {
  if (bio === '' && photos.length === 0) {
    return 'blank';
  }
  return countCodePoints(bio) > MAX_BIO_LENGTH ? 'too_long' : null;
};

/** Returns null when there is no choice to make. A tie goes to the earlier photo. */
export const findLeadPhotoIndex = photoScores =>
  photoScores.length < 2 ? null : photoScores.indexOf(Math.max(...photoScores));

/** A null `photoIndex` selects the fixes for the bio. */
export const listFixTexts = (review, photoIndex) =>
  review.fixes
    .filter(fix => fix.photoIndex === photoIndex)
    .map(fix => fix.text);
