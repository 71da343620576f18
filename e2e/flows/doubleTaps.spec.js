const { expect, test } = require('../support/fixtures');

/** Taps one point twice, so the second tap hits whatever the first one revealed. */
const doubleTapControl = async locator => {
  await locator.hover();
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.click(x + width / 2, y + height / 2);
  await locator.page().waitForTimeout(100);
  await mouse.click(x + width / 2, y + height / 2);
};

test.beforeEach(({ app }) => app.loadSample('Rarely asks'));

test('a double tap on Undo does not advance the match beneath it', async ({
  page,
  app,
}) => {
  await app.openTab('Log');
  await page
    .getByLabel(/^Advance/)
    .first()
    .click();

  await doubleTapControl(app.getControl(/^Undo/));

  await expect(page.getByRole('status')).toHaveText('Undone');
});

test('a double tap on Delete all data leaves the question open', async ({
  app,
}) => {
  await app.pressControl('Settings');

  await doubleTapControl(app.getControl(/^Delete all data/));

  await app.pressControl('Keep my data');
  await expect(app.getControl('Settings', 'heading')).toBeVisible();
});
