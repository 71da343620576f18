const { test } = require('../support/fixtures');

const openSubscription = async (app, page) => {
  await app.pressControl('Settings');
  await page.getByRole('button', { name: /^Subscription/ }).click();
};

test.beforeEach(({ app }) => app.loadSample('Rarely asks'));

test('the Paywall', async ({ page, app, captureScreen }) => {
  await openSubscription(app, page);
  await app.pressControl('Restore purchases');
  await captureScreen('subscription-free', 'Nothing to restore');
  await app.pressDevControl('Offline', 'checkbox');
  await app.pressControl('See Pro plans');
  await captureScreen('paywall-offline', 'Needs a connection');
  await app.pressDevControl('Offline', 'checkbox');
  await app.pressControl('Try again');
  await captureScreen('paywall', 'Get a coach');
  await app.pressDevControl('Purchases fail', 'checkbox');
  await app.pressControl('Start 7-day free trial');
  await captureScreen('paywall-failed', 'didn’t go through');
});

test('a trial that ends', async ({ app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await app.pressDevControl('Next Monday 09:00');
  await app.pressDevControl('+1 day');
  await captureScreen('hq-trial-banner', 'Your free trial ends');
  await app.pressControl('Details');
  await captureScreen('subscription', 'Pro, free trial');
  await app.pressControl('Back');
  await app.pressDevControl('Expire now');
  await captureScreen('hq-trial-ended', 'Your free trial has ended');
});

test('an unverified renewal', async ({ page, app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await app.pressDevControl('Offline', 'checkbox');
  await app.pressDevControl('Next Monday 09:00');
  await app.pressDevControl('Next Monday 09:00');
  await captureScreen('hq-pro-unverified', 'Pro couldn’t be checked');
  await openSubscription(app, page);
  await captureScreen('subscription-unverified', 'Pro couldn’t be checked');
});
