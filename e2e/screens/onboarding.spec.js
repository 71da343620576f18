const { test } = require('../support/fixtures');
const { writeDatabaseFile } = require('../support/seedMatches');

test('from Welcome to a running mission', async ({ app, captureScreen }) => {
  await app.enterEstimate([20, 18, 10, 6, 0, 0]);
  await captureScreen('welcome', 'Where do your matches slip away?');
  await app.pressControl('Find my leak');
  await captureScreen('plan', 'Your plan');
  await app.pressControl('Start mission 1');
  await captureScreen('hq-estimate', 'Mission HQ');
});

test('a plan that cannot start', async ({ app, captureScreen }) => {
  const openPlan = async () => {
    await app.enterEstimate([20, 18, 10, 6, 0, 0]);
    await app.pressControl('Find my leak');
  };
  await openPlan();
  await app.pressControl('Start mission 1');
  await app.pressControl(/^Redo the quick estimate/);
  await openPlan();
  await captureScreen('plan-mission-active', 'already running');
  await app.pressControl('Save the plan');
  for (const label of [
    'Complete',
    'Deploy mission',
    'Complete',
    'Deploy mission',
    'Complete',
  ]) {
    await app.pressControl(label);
  }
  await app.pressControl(/^Redo the quick estimate/);
  await openPlan();
  await captureScreen('plan-quota-spent', 'needs Pro');
});

test('an estimate without a leak', async ({ app, captureScreen }) => {
  await app.enterEstimate([4, 4, 2, 1, 0, 0]);
  await app.pressControl('Find my leak');
  await captureScreen('plan-no-leak', 'No confirmed leak');
});

test('the empty app', async ({ app, captureScreen }) => {
  await app.pressControl('Skip and start logging');
  await captureScreen('log-empty', 'No matches logged yet');
  await app.openTab('Funnel');
  await captureScreen('funnel-empty', 'No confirmed leak');
  await app.openTab('Progress');
  await captureScreen('progress-empty', 'Nothing to chart yet');
  await app.openTab('HQ');
  await captureScreen('hq-empty', 'No confirmed leak');
  await app.pressControl('Sitrep');
  await captureScreen('sitrep-empty', 'Your first sitrep');
});

test('a database that does not open', async ({ page, app, captureScreen }) => {
  await app.pressControl('Skip and start logging');
  await writeDatabaseFile(page, Array(4096).fill(7));
  await page.reload();
  await captureScreen('startup-failed', 'Your log didn’t open');
});
