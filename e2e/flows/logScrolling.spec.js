const { expect, test } = require('../support/fixtures');

/** Each case is the action, and the heading that must then be in view. */
const CASES = {
  'a filter': [app => app.pressControl(/^Done/, 'radio'), /^Done/],
  'a search': [
    async app => {
      await app.pressControl('Search');
      await app.fillField('Search nicknames', 'a');
    },
    /^Found/,
  ],
  'a new match': [
    async app => {
      await app.pressControl('Add a match');
      await app.fillField('Nickname', 'Robin');
      await app.pressControl('Add match');
    },
    'Just added',
  ],
  'a second tap on its tab': [app => app.openTab('Log'), 'Your move'],
};

for (const [name, [runAction, expectedHeading]] of Object.entries(CASES)) {
  test(`a scrolled Log returns to the top after ${name}`, async ({
    page,
    app,
  }) => {
    await app.loadSample('Three years');
    await app.openTab('Log');
    await app.getControl('Your move', 'heading').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(app.getControl(/^Sky [3-9]/).first()).toBeAttached({
        timeout: 500,
      });
    }).toPass();

    await runAction(app);

    await expect(app.getControl(expectedHeading, 'heading')).toBeInViewport();
  });
}
