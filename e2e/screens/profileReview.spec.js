const { createImageFile } = require('../support/createImageFile');
const { test } = require('../support/fixtures');

const BIO =
  'Nurse. I like cycling (slowly), travel and cooking my gran’s dumplings.';

const REVIEW = {
  bioScore: 42,
  photoScores: [38, 81],
  fixes: [
    { photoIndex: null, text: 'Swap the list of hobbies for one real detail.' },
    { photoIndex: null, text: 'End on something that is easy to answer.' },
    { photoIndex: 0, text: 'The light is behind you. Turn toward it.' },
    { photoIndex: 1, text: 'Good soft light. Crop closer.' },
  ],
  suggestedBio:
    'Nurse, slow cyclist, still working on my gran’s dumplings. Taking suggestions for the next batch.',
};

const LOW_SCORE_REVIEW = {
  bioScore: 30,
  photoScores: [24, 18],
  fixes: [{ photoIndex: 0, text: 'You are not in it. Drop it.' }],
  suggestedBio: null,
};

const UNREADABLE_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

/** Answers with `review`, or without one leaves the request pending. */
const stubReviewRoute = (page, review) =>
  page.route(
    '**/ai/profile',
    route => review && route.fulfill({ json: review }),
  );

const createPhotoFile = (page, hue) =>
  createImageFile(page, { width: 800, height: 1000, hue });

test.beforeEach(async ({ app }) => {
  await app.loadSample('Rarely asks');
  await app.pressControl('Profile review');
});

test('Profile Review’s example', async ({ captureScreen }) => {
  await captureScreen('profile-free', 'An example review');
  await captureScreen('profile-free-photos', 'Never on looks');
});

test('Profile Review', async ({ page, app, captureScreen }) => {
  const firstFile = await createPhotoFile(page, 240);
  await app.pressDevControl('Grant Pro');
  await captureScreen('profile-empty', 'Your photos');
  await app.fillField('Your bio', BIO);
  await app.pickPhotos([firstFile, UNREADABLE_FILE]);
  await captureScreen('profile-unreadable-photo', '1 photo couldn’t be read');
  await app.pickPhotos([firstFile, await createPhotoFile(page, 25)]);
  await captureScreen('profile-duplicate-photo', '1 photo was already added');
  await stubReviewRoute(page);
  await app.pressControl('Review my profile');
  await app.pressControl('I agree');
  await captureScreen('profile-loading', 'Reviewing');
  await app.pressControl('Cancel');
  await stubReviewRoute(page, REVIEW);
  await app.pressControl('Review my profile');
  await captureScreen('profile-result', 'Bio score');
  await app.pressControl('Edit and review again');
  await app.pressControl('See your last review');
  await captureScreen('profile-last-review', 'Bio score');
  await app.closeSheet();
  await stubReviewRoute(page, LOW_SCORE_REVIEW);
  await app.pressControl('Review my profile');
  await captureScreen('profile-low-scores', 'No photo to lead with yet');
});
