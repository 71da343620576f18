const { AxeBuilder } = require('@axe-core/playwright');
const { test: baseTest, expect } = require('@playwright/test');
const { PreviewPage } = require('./PreviewPage');

const ANIMATION_MS = 700;

const EXPECTED_CONSOLE_MESSAGES = [
  // Chromium's own line for an HTTP error that a test provokes.
  /^Failed to load resource/,
  // The error log's entries for the failures that the tests provoke.
  /^AppError: (read_failed|server_failed)/,
];

// A phone scrolls without keyboard focus, and reads a sheet's heading as its name.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-dialog-name'];

const listSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#dev-panel')
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

exports.expect = expect;

exports.test = baseTest.extend({
  /** The fake clock's first reading, a Wednesday noon. */
  startTime: ['2027-02-17T12:00', { option: true }],

  /** A fresh install. The test fails on any other console warning or error. */
  app: async ({ page, startTime }, provide) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    const app = new PreviewPage(page);
    await app.openApp(startTime);

    await provide(app);

    const isExpected = text =>
      EXPECTED_CONSOLE_MESSAGES.some(pattern => pattern.test(text));
    expect(messages.filter(text => !isExpected(text))).toEqual([]);
  },

  /** Waits for `expectedText`, saves a screenshot called `name`, and checks the screen with axe. */
  captureScreen: async ({ app, page }, provide, testInfo) => {
    await provide(async (name, expectedText) => {
      await app.getText(expectedText).first().scrollIntoViewIfNeeded();
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `build/screenshots/${testInfo.project.name}/${name}.png`,
        style: '#dev-panel { display: none }',
      });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  },
});
