import { countCodePoints, hasVisibleText, normalizeText } from '../common/text';

export const MAX_BIO_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 6;
/** The server's review prompt advises removing a photo that scores less. */
const MIN_USABLE_PHOTO_SCORE = 40;

export const buildProfileRequest = ({ bio, photos }) => ({
  bio: hasVisibleText(bio) ? normalizeText(bio) : '',
  photos,
});

/** @returns {'blank' | 'too_long' | null} */
export const findProfileViolation = ({ bio, photos }) => {
  if (bio === '' && photos.length === 0) {
    return 'blank';
  }
  return countCodePoints(bio) > MAX_BIO_LENGTH ? 'too_long' : null;
};

export const hasUsablePhoto = photoScores =>
  photoScores.some(score => score >= MIN_USABLE_PHOTO_SCORE);

/** Returns null for a single photo, and when none is usable. A tie goes to the earlier photo. */
export const findLeadPhotoIndex = photoScores =>
  photoScores.length > 1 && hasUsablePhoto(photoScores)
    ? photoScores.indexOf(Math.max(...photoScores))
    : null;

/** A null `photoIndex` selects the fixes for the bio. */
export const listFixTexts = (review, photoIndex) =>
  review.fixes
    .filter(fix => fix.photoIndex === photoIndex)
    .map(fix => fix.text);
