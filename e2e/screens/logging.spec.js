const { test } = require('../support/fixtures');

const LONGEST_NICKNAME = 'Wilhelmina from the book group';

test.beforeEach(({ app }) => app.loadSample('Rarely asks'));

test('the Log', async ({ page, app, captureScreen }) => {
  await app.openTab('Log');
  await page
    .getByRole('button', { name: /^Advance/ })
    .first()
    .click();
  await captureScreen('log', 'Undo');
  await app.pressControl(/^Quiet/, 'radio');
  await captureScreen('log-quiet', /End \d+ quiet matches/);
  await app.pressControl('Search');
  await app.fillField('Search nicknames', 'ma');
  await captureScreen('log-search', 'Found');
  await app.fillField('Search nicknames', 'zzz');
  await captureScreen('log-no-results', 'Nobody here');
});

test('Add Match and Match Detail', async ({ app, captureScreen }) => {
  await app.openTab('Log');
  await app.pressControl('Add a match');
  await app.fillField('Nickname', LONGEST_NICKNAME);
  await captureScreen('add-match', 'Add a match');
  await app.fillField('Nickname', `${LONGEST_NICKNAME}!`);
  await app.pressControl('Add match');
  await captureScreen('add-match-invalid', 'That is too long');
  await app.fillField('Nickname', LONGEST_NICKNAME);
  await app.pressControl('Already talking, or matched earlier?');
  await app.pressControl('Sustained', 'radio');
  await app.fillField('Matched, days ago', 5);
  await app.fillField('Sustained, days ago', 0);
  await captureScreen('add-match-expanded', 'Sustained, days ago');
  await app.pressControl('Add and enter another');
  await captureScreen('add-match-next', 'Next one');
  await app.closeSheet();
  await app.pressControl(new RegExp(`^${LONGEST_NICKNAME}`));
  await captureScreen('match-detail', 'Matched 5 days ago');
  await app.pressControl(/^Replied: /);
  await app.fillField('Replied, days ago', 7);
  await captureScreen('match-change-day', 'this also moves');
  await app.closeSheet();
  await app.pressControl('Rename or edit');
  await captureScreen('match-edit', 'Edit match');
  await app.closeSheet();
  await app.pressControl('Ended here');
  await captureScreen('match-ended', 'Ended at Sustained');
  await app.pressControl('Delete');
  await captureScreen('match-delete', 'your numbers will change');
});
