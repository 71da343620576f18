const { DATABASE_URL } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { queryDatabase } = require('../support/queryDatabase');

// The server rejects an upload for a week that is ahead of its own clock.
test.use({ startTime: '2021-02-17T12:00' });

test('a free user’s full journey makes no request to the API or any other host', async ({
  page,
  app,
  baseURL,
}) => {
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  await page.reload();

  await app.enterEstimate([20, 18, 10, 6, 0, 0]);
  await app.pressControl('Find my leak');
  await app.pressControl('Start mission 1');
  await app.pressControl('Complete');
  await app.openTab('Log');
  await app.pressControl('Add a match');
  await app.fillField('Nickname', 'Sky');
  await app.pressControl('Add match');
  await app.pressControl('Advance Sky to Opened');
  await app.openTab('Funnel');
  await app.openTab('Progress');
  await app.pressDevControl('+1 week');
  await app.openTab('HQ');
  for (const destination of ['Sitrep', 'Settings', 'Profile review']) {
    await app.pressControl(destination);
    await app.pressControl('Back');
  }
  await app.pressControl('AI Coach');
  await app.pressControl('Unlock with Pro');
  await expect(app.getControl('Start 7-day free trial')).toBeVisible();

  const isDevTooling = url =>
    url.startsWith(baseURL) || url.endsWith('/dev/model');
  expect(urls.filter(url => !isDevTooling(url))).toEqual([]);
});

test('a weekly upload arrives as one row in PostgreSQL', async ({ app }) => {
  await app.pressControl('Skip and start logging');
  await app.pressControl('Add a match');
  await app.fillField('Nickname', 'Sky');
  await app.pressControl('Add match');
  await app.pressControl('Advance Sky to Opened');
  await app.openTab('HQ');
  await app.pressControl('Settings');
  await app.pressControl(/^Anonymous benchmarks/, 'switch');

  await app.pressDevControl('+1 week');

  await expect
    .poll(() => queryDatabase(DATABASE_URL, 'SELECT * FROM benchmark_uploads'))
    .toEqual([
      expect.objectContaining({
        week_key: '2021-W07',
        matched_count: 1,
        opened_count: 1,
        replied_count: 0,
      }),
    ]);
});
