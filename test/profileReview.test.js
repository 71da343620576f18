import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CONSENTING_PRO } from './support/coachActions';
import { renderApp } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

let device;

const addPhotos = (photos, failedCount = 0) => {
  device.services.photoLibrary.pickPhotos.mockResolvedValueOnce({
    photos,
    failedCount,
  });
  return pressButton('Add photos');
};

const requestReview = () => pressButton('Review my profile');

beforeEach(async () => {
  device = await renderApp(CONSENTING_PRO);
  await pressButton('Profile review');
});

test('a bio alone gets a score, its fixes and a suggested bio', async () => {
  await fillField('Your bio', 'I like travel.');

  await requestReview();

  expect(screen.getByLabelText('42 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Fix for the bio')).toBeOnTheScreen();
  expect(screen.getByText('A rewritten bio.')).toBeOnTheScreen();
});

describe('a review of photos alone', () => {
  beforeEach(async () => {
    await addPhotos(['AAAA', 'BBBB']);
    await requestReview();
  });

  test('gives each its score and its own fix', () => {
    expect(screen.root).toHaveTextContent(
      /50 \/ 100 for craft.*Fix for photo 1.*51 \/ 100 for craft.*Fix for photo 2/,
    );
  });

  test('says to lead with the best', () => {
    expect(screen.root).toHaveTextContent(/51 \/ 100 for craftLead with this/);
  });

  test('can still be read whole after a photo is removed', async () => {
    await pressButton('Edit and review again');
    await pressButton('Remove photo 1');

    await pressButton('See your last review');

    expect(screen.root).toHaveTextContent(/Fix for photo 1.*Fix for photo 2/);
  });

  test('says that looks are never judged', () => {
    expect(screen.getByText(/Never on looks/)).toBeOnTheScreen();
  });
});

test.each([[[24, 18]], [[0, 0]]])(
  'photos that score %j have none to lead with',
  async photoScores => {
    await addPhotos(['AAAA', 'BBBB']);
    device.server.queueResponses({
      data: { bioScore: null, photoScores, fixes: [], suggestedBio: null },
    });

    await requestReview();

    expect(screen.getByText('No photo to lead with yet')).toBeOnTheScreen();
    expect(screen.queryByText('Lead with this')).toBeNull();
  },
);

test('a bio without fixes or a rewrite says so', async () => {
  await fillField('Your bio', 'I like travel.');
  device.server.queueResponses({
    data: { bioScore: 42, photoScores: [], fixes: [], suggestedBio: null },
  });

  await requestReview();

  expect(screen.getByText('No fix suggested.')).toBeOnTheScreen();
  expect(screen.getByText('No suggested bio this time')).toBeOnTheScreen();
});

test('a review is announced with its scores', async () => {
  await fillField('Your bio', 'I like travel.');
  await addPhotos(['AAAA']);

  await requestReview();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your review is ready. Bio: 42 out of 100. Photo 1: 50 out of 100.',
  );
});

test('an empty form says what to add, and sends nothing', async () => {
  await requestReview();

  expect(screen.getByText('Add your bio, a photo, or both.')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('a bio over the limit says by how much, and sends nothing', async () => {
  await fillField('Your bio', '🙂'.repeat(1001));

  await requestReview();

  expect(
    screen.getByText('That is 1 character over the limit.'),
  ).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('a removed photo is not sent', async () => {
  await addPhotos(['AAAA', 'BBBB']);
  await pressButton('Remove photo 1');

  await requestReview();

  expect(device.server.requests[0].body.photos).toEqual(['BBBB']);
});

test('the picker is limited to the remaining photo count', async () => {
  await addPhotos(['AAAA', 'BBBB']);

  await addPhotos([]);

  expect(device.services.photoLibrary.pickPhotos).toHaveBeenLastCalledWith(4);
});

test('no photo can be added after six', async () => {
  await addPhotos(['AA', 'BB', 'CC', 'DD', 'EE', 'FF']);

  expect(screen.queryByText('Add photos')).toBeNull();
});

test('a photo that is picked again is reported, and added once', async () => {
  await addPhotos(['AAAA']);

  await addPhotos(['AAAA', 'BBBB']);

  expect(screen.getByText('1 photo was already added')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('one unreadable photo does not lose the others', async () => {
  await addPhotos(['AAAA', 'BBBB'], 1);

  expect(screen.getByText('1 photo couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('a response with too few scores says "Try again", and keeps the photos', async () => {
  await addPhotos(['AAAA', 'BBBB']);
  device.server.queueResponses({
    isOutsideContract: true,
    data: { bioScore: null, photoScores: [70], fixes: [], suggestedBio: null },
  });

  await requestReview();

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('a 413 says to shorten the bio or remove a photo', async () => {
  await addPhotos(['AAAA']);
  device.server.queueResponses({ status: 413 });

  await requestReview();

  expect(
    screen.getByText(/Shorten your bio or remove a photo/),
  ).toBeOnTheScreen();
});
