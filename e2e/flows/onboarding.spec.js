const { expect, test } = require('../support/fixtures');

test('acceptance 1: the quick estimate leads to a running mission', async ({
  app,
}) => {
  await app.enterEstimate([20, 18, 10, 6, 0, 0]);
  await app.pressControl('Find my leak');
  await expect(app.getControl('Asked out', 'heading')).toBeVisible();
  await expect(app.getText(/^Estimate$/)).toBeVisible();
  await expect(app.getText(/^\d days ·/)).toHaveCount(3);

  await app.pressControl('Start mission 1');

  await expect(app.getText('Mission HQ')).toBeVisible();
  await expect(app.getText('Day 1 of 3')).toBeVisible();
});

test('Welcome’s buttons are in view at 320 × 568', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  for (const name of ['Find my leak', 'Skip and start logging']) {
    await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
  }
});
