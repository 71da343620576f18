const { buildMatch, buildMatches } = require('../../test/support/builders');
const {
  buildLowAskRateLog,
  buildOlderLosses,
} = require('../../test/support/diagnosisLogs');
const { expect, test } = require('../support/fixtures');
const { seedMatches } = require('../support/seedMatches');

const SAFE_AREA_HEIGHT = 81;

test.use({ viewport: { width: 390, height: 844 - SAFE_AREA_HEIGHT } });

// The tallest state: a notice, a leak from the retest, and three rows.
test.beforeEach(async ({ app }) => {
  await seedMatches(app, [
    ...buildOlderLosses(4),
    ...buildLowAskRateLog(),
    ...buildMatches(2, { stage: 'asked_out' }),
    buildMatch(),
  ]);
  await app.getText('still a leak').waitFor();
});

test('Mission HQ shows its notice, the leak and the mission’s title without scrolling', async ({
  app,
}) => {
  for (const text of [
    'Notify me',
    'Your leak',
    'Today',
    'Ask within the week',
  ]) {
    await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('the Funnel shows all six stages without scrolling', async ({ app }) => {
  await app.openTab('Funnel');

  await expect(app.getControl(/^Met up/)).toBeInViewport({ ratio: 1 });
});
