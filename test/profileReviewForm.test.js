import { screen } from '@testing-library/react-native';
import {
  addPhotos,
  renderProfileReview,
  requestReview,
} from './support/profileReviewActions';
import { fillField, pressButton } from './support/userActions';

let device;

beforeEach(async () => {
  device = await renderProfileReview();
});

test('an empty form says what to add, and sends nothing', async () => {
  await requestReview();

  expect(screen.getByText('Add your bio, a photo, or both.')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('a bio of invisible characters counts as empty', async () => {
  await fillField('Your bio', '\u200D\u2800');

  await requestReview();

  expect(screen.getByText('Add your bio, a photo, or both.')).toBeOnTheScreen();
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
  await addPhotos(device, ['AAAA', 'BBBB']);
  await pressButton('Remove photo 1');

  await requestReview();

  expect(device.server.requests[0].body.photos).toEqual(['BBBB']);
});

test('the picker is limited to the remaining photo count', async () => {
  await addPhotos(device, ['AAAA', 'BBBB']);

  await addPhotos(device, []);

  expect(device.services.photoLibrary.pickPhotos).toHaveBeenLastCalledWith(4);
});

test('no photo can be added after six', async () => {
  await addPhotos(device, ['AA', 'BB', 'CC', 'DD', 'EE', 'FF']);

  expect(screen.queryByText('Add photos')).toBeNull();
});

test('a photo that is picked again is reported, and added once', async () => {
  await addPhotos(device, ['AAAA']);

  await addPhotos(device, ['AAAA', 'BBBB']);

  expect(screen.getByText('1 photo was already added')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('one unreadable photo does not lose the others', async () => {
  await addPhotos(device, ['AAAA', 'BBBB'], 1);

  expect(screen.getByText('1 photo couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('a response with too few scores says "Try again", and keeps the photos', async () => {
  await addPhotos(device, ['AAAA', 'BBBB']);
  device.server.queueResponses({
    isOutsideContract: true,
    data: { bioScore: null, photoScores: [70], fixes: [], suggestedBio: null },
  });

  await requestReview();

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('a 413 says to shorten the bio or remove a photo', async () => {
  await addPhotos(device, ['AAAA']);
  device.server.queueResponses({ status: 413 });

  await requestReview();

  expect(
    screen.getByText(/Shorten your bio or remove a photo/),
  ).toBeOnTheScreen();
});

test('a 400 is not described as too much to send', async () => {
  await addPhotos(device, ['AAAA']);
  device.server.queueResponses({ status: 400 });

  await requestReview();

  expect(screen.getByText('We couldn’t read that')).toBeOnTheScreen();
  expect(screen.queryByText(/Shorten your bio/)).toBeNull();
});
