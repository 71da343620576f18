const { test } = require('../support/fixtures');
const { swipeLeft } = require('../support/swipeLeft');

test.beforeEach(({ app }) => app.loadSample('Behind on logging'));

const chooseOutcome = (app, nickname, label) =>
  app
    .getControl(`Where ${nickname} stands`, 'radiogroup')
    .getByRole('radio', { name: label })
    .click();

test('dates in the Log', async ({ app, captureScreen }) => {
  await app.openTab('Log');
  await captureScreen('log-sections', 'Dates coming up');
  await app.pressControl('We met', 'radio');
  await captureScreen('log-met-up', 'a real date');
  await app.pressControl('Advance Potter to Asked out');
  await captureScreen('log-asked-out', 'Date is set');
  await app.pressControl(/^Undo/);
  await app.pressControl('Advance Potter to Asked out');
  await app.pressControl('Date is set');
  await captureScreen('date-sheet', 'When is the date?');
  await app.pressControl('Later days');
  await captureScreen('date-sheet-later', 'No day yet');
});

test('an end reason in the Log', async ({ app, captureScreen }) => {
  await app.openTab('Log');
  await swipeLeft(app.getControl('Advance Jo to Met up'));
  await app.pressControl('Add reason');
  await captureScreen('end-reason-sheet', 'What happened?');
  await app.pressControl(/^They said no/);
  await captureScreen('log-declined', 'Jo: They said no');
});

test('each status on Match Detail', async ({ app, captureScreen }) => {
  await app.openTab('Log');
  await app.pressControl('Search');
  for (const [nickname, name, expectedText] of [
    ['Maya', 'match-asked-out', 'Next move'],
    ['Jo', 'match-upcoming-date', 'Move the date'],
    ['Ines', 'match-past-date', 'Fell through'],
    ['Two cats', 'match-stale', 'Still talking'],
    ['Ana', 'match-declined', 'the part you control'],
    ['Priya', 'match-met-up', 'You met up'],
  ]) {
    await app.fillField('Search nicknames', nickname);
    await app.pressControl(new RegExp(`^${nickname}`));
    await captureScreen(name, expectedText);
    await app.pressControl('Back');
  }
});

test('the offers of a batch update', async ({ app, captureScreen }) => {
  await captureScreen('hq-inactive', 'Anything new?');
  await app.pressControl('Not now');
  await captureScreen('hq-unconfirmed-losses', 'really lost?');
});

test('a batch update', async ({ app, captureScreen }) => {
  await app.openTab('Log');
  await app.pressControl(/^Quiet/, 'radio');
  await app.pressControl('Catch up');
  await captureScreen('batch-update', 'Where do these stand?');
  await chooseOutcome(app, 'Sky', 'Replied');
  await app.pressControl('Mon', 'radio');
  await captureScreen('batch-update-day', 'When?');
  await app.pressControl('Done');
  await captureScreen('log-reminder-offer', 'Want a reminder to log?');
  await app.pressControl('Catch up');
  await captureScreen('batch-update-empty', 'You’re all caught up');
});

test('the log reminder in Settings', async ({ app, captureScreen }) => {
  await app.pressControl('Settings');
  await app.pressControl('Remind me to log', 'switch');
  await captureScreen('settings-log-reminder', 'the morning after a date');
});
