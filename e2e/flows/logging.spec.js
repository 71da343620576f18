const { expect, test } = require('../support/fixtures');
const { swipeLeft } = require('../support/swipeLeft');

/** 12 matches over four weeks: 11 opened, 7 replied, 4 sustained over a week ago, none asked out. */
const MONTH = [
  ['Sky', 'Sustained', 26],
  ['Climber', 'Sustained', 21],
  ['Maya', 'Sustained', 15],
  ['Noor', 'Sustained', 9],
  ['Potter', 'Replied', 24],
  ['Jo', 'Replied', 17],
  ['Two cats', 'Replied', 11],
  ['Lena', 'Opened', 27],
  ['Red bike', 'Opened', 19],
  ['Ines', 'Opened', 13],
  ['Tess', 'Opened', 3],
  ['Kit', 'Matched', 10],
];

test.beforeEach(async ({ app }) => {
  await app.pressControl('Skip and start logging');
  await app.pressControl('Add a match');
});

test('a month entered through the screens leaks at Asked out, also after a reload', async ({
  page,
  app,
}) => {
  await app.pressControl('Already talking, or matched earlier?');
  for (const [nickname, stageLabel, daysAgo] of MONTH) {
    await app.fillField('Nickname', nickname);
    await app.pressControl(stageLabel, 'radio');
    await app.fillField('Matched, days ago', daysAgo);
    await app.pressControl('Add and enter another');
    await expect(app.getText(`${nickname} added. Who’s next?`)).toBeVisible();
  }
  await app.closeSheet();

  const assertLeakOnFunnel = async () => {
    await app.openTab('Funnel');
    await expect(app.getText('Your leak is Asked out')).toBeVisible();
    await expect(app.getText('p = 0.026')).toBeVisible();
  };
  await assertLeakOnFunnel();
  await page.reload();
  await assertLeakOnFunnel();
});

test.describe('a swipe', () => {
  test.beforeEach(async ({ app }) => {
    await app.fillField('Nickname', 'Sky');
    await app.pressControl('Add match');
    await app.waitForSheetClosed();
  });

  test('ends a match without advancing it', async ({ app }) => {
    await swipeLeft(app.getControl('Advance Sky to Opened'));

    await expect(app.getText('Sky: Ended at Matched')).toBeVisible();
    await expect(app.getControl('Done 1', 'radio')).toBeVisible();
  });

  test('that is released early changes nothing', async ({ app }) => {
    await swipeLeft(app.getControl('Advance Sky to Opened'), 50);

    await app.pressControl(/^Sky/);
    await expect(app.getControl('Advance to Opened')).toBeEnabled();
  });
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  const sheet = page.locator('[aria-modal]');
  await expect(sheet).toHaveCount(1);

  await expect(async () => {
    await page.mouse.click(20, 60);
    await expect(sheet).toHaveCount(0, { timeout: 1000 });
  }).toPass();
});
