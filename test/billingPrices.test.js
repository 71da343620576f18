import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { openPaywall } from './support/userActions';

const renderPaywall = async ({ annualPrice, monthlyPrice, ...currency }) => {
  const buildProduct = (plan, price) => ({
    plan,
    priceText: String(price),
    priceMicros: Math.round(price * 1_000_000),
    currencyCode: 'USD',
    trialDays: 7,
    ...currency,
  });
  const device = await renderApp();
  jest
    .spyOn(device.services.billing, 'getProducts')
    .mockResolvedValue([
      buildProduct('annual', annualPrice),
      buildProduct('monthly', monthlyPrice),
    ]);
  await openPaywall();
};

test.each([
  ['USD', 'en-US', 59.99, '$5.00'],
  ['EUR', 'de-DE', 49.99, '4,17 €'],
  ['JPY', 'ja-JP', 8800, '￥733'],
  ['KWD', 'en-US', 18.5, 'KWD 1.542'],
])(
  'the annual plan gives its monthly cost in %s',
  async (currencyCode, priceLocale, annualPrice, expected) => {
    await renderPaywall({
      annualPrice,
      monthlyPrice: annualPrice / 6,
      currencyCode,
      priceLocale,
    });

    expect(screen.getByText(`${expected} a month`)).toBeOnTheScreen();
  },
);

test('the annual plan gives its saving over 12 monthly payments', async () => {
  await renderPaywall({ annualPrice: 90, monthlyPrice: 10 });

  expect(screen.getByRole('radio', { name: 'Annual' })).toHaveTextContent(
    /Save 25%/,
  );
});

test('an annual plan that saves nothing claims no saving', async () => {
  await renderPaywall({ annualPrice: 120, monthlyPrice: 10 });

  expect(screen.getByRole('radio', { name: 'Annual' })).not.toHaveTextContent(
    /Save/,
  );
});
