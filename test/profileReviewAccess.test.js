import { screen } from '@testing-library/react-native';
import {
  addPhotos,
  renderProfileReview,
  requestReview,
} from './support/profileReviewActions';
import { runAndSettle } from './support/renderApp';
import { fillField, pressButton } from './support/userActions';

const BIO = 'I like travel.';

let device;

describe('the free user’s example', () => {
  beforeEach(async () => {
    device = await renderProfileReview({ isPro: false });
  });

  test('is labelled, and has every part of a review', () => {
    expect(screen.root).toHaveTextContent(
      /An example review.*Bio score.*Suggested bio.*Photo scores.*Lead with this/,
    );
  });

  test('needs no request', () => {
    expect(device.server.requests).toEqual([]);
  });

  test('is replaced by an empty form after a purchase', async () => {
    await pressButton('Unlock with Pro');

    await pressButton('Start 7-day free trial');

    expect(screen.getByLabelText('Your bio')).toHaveDisplayValue('');
    expect(screen.queryByText('An example review')).toBeNull();
  });
});

describe('a first request', () => {
  beforeEach(async () => {
    device = await renderProfileReview({ isPro: true });
    await fillField('Your bio', BIO);
    await requestReview();
  });

  test('is not sent when consent is refused', async () => {
    await pressButton('Not now');

    expect(device.server.requests).toEqual([]);
  });

  test('is sent once consent is given', async () => {
    await pressButton('I agree');

    expect(device.server.requests).toMatchObject([{ body: { bio: BIO } }]);
  });
});

describe('when Pro expires', () => {
  const expirePro = () =>
    runAndSettle(device.services.billing.expireSubscription);

  beforeEach(async () => {
    device = await renderProfileReview();
  });

  test('a bio is said to be kept', async () => {
    await fillField('Your bio', BIO);

    await expirePro();

    expect(screen.getByText(/What you entered is kept/)).toBeOnTheScreen();
  });

  test('photos without a bio are said to be kept', async () => {
    await addPhotos(device, ['AAAA']);

    await expirePro();

    expect(screen.getByText(/What you entered is kept/)).toBeOnTheScreen();
  });

  test('a renewal returns to the bio', async () => {
    await fillField('Your bio', BIO);
    await expirePro();

    await pressButton('Renew Pro');
    await pressButton('Subscribe');

    expect(screen.getByLabelText('Your bio')).toHaveDisplayValue(BIO);
  });
});
