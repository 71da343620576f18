import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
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

test('a bio alone gets a score, its fixes and a suggested bio', async () => {
  await fillField('Your bio', 'I like travel.');

  await requestReview();

  expect(screen.getByLabelText('42 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Fix for the bio')).toBeOnTheScreen();
  expect(screen.getByText('A rewritten bio.')).toBeOnTheScreen();
});

describe('a review of photos alone', () => {
  beforeEach(async () => {
    await addPhotos(device, ['AAAA', 'BBBB']);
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
    await addPhotos(device, ['AAAA', 'BBBB']);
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

  expect(screen.getByText('No specific fix for this one.')).toBeOnTheScreen();
  expect(screen.getByText('No suggested bio this time')).toBeOnTheScreen();
});

test('a review is announced with its scores', async () => {
  await fillField('Your bio', 'I like travel.');
  await addPhotos(device, ['AAAA']);

  await requestReview();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your review is ready. Bio: 42 out of 100. Photo 1: 50 out of 100.',
  );
});
