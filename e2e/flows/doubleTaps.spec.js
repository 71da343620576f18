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

test('a double tap on Start mission 1 stays on Mission HQ', async ({ app }) => {
  await app.enterEstimate([20, 18, 10, 6, 0, 0]);
  await app.pressControl('Find my leak');

  await doubleTapControl(app.getControl('Start mission 1'));

  await expect(app.getControl('HQ', 'tab')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test.describe('with a log', () => {
  test.beforeEach(({ app }) => app.loadSample('Behind on logging'));

  test('a double tap on Advance records one stage', async ({ app }) => {
    await app.openTab('Log');

    await doubleTapControl(app.getControl('Advance Climber to Opened'));

    await expect(app.getControl('Advance Climber to Replied')).toBeEnabled();
  });

  test('a double tap on Undo does not advance the match beneath it', async ({
    page,
    app,
  }) => {
    await app.openTab('Log');
    await app.pressControl('Advance Climber to Opened');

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
});
