const { test } = require('../support/fixtures');

/** Longer than any guard against a double tap. */
const TAP_INTERVAL_MS = 600;

const logAsk = async app => {
  await app.openTab('Log');
  await app
    .getControl(/^Advance .* to Asked out$/)
    .first()
    .click();
  await app.page.waitForTimeout(TAP_INTERVAL_MS);
  await app.openTab('HQ');
};

test('a leak, a mission against it, and the next sitrep', async ({
  app,
  captureScreen,
}) => {
  await app.loadSample('Rarely asks');
  await captureScreen('hq-unread-sitrep', 'Your sitrep is ready');
  await app.pressControl('Read it');
  await captureScreen('sitrep-leak', 'still your leak');
  await app.pressControl('All sitreps');
  await captureScreen('sitrep-archive', 'earlier sitreps');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl(/Up next/);
  await captureScreen('mission-next', 'Deploy mission');
  await app.pressControl('Deploy mission');
  await logAsk(app);
  await captureScreen('mission-goal', 'Abandon');
  await logAsk(app);
  await captureScreen('mission-goal-reached', 'Since it began');
  await app.pressControl('Complete');
  await captureScreen('mission-result', 'All finished missions');

  await logAsk(app);
  await app.pressDevControl('Next Monday 09:00');
  await app.pressControl('Sitrep');
  await captureScreen('sitrep-after-mission', /^Feb 15 to Feb 21/);
  await captureScreen('sitrep-tables', 'Missions done');
});

test('the sitreps of good weeks', async ({ app, captureScreen }) => {
  await app.loadSample('Three years');
  await app.pressDevControl('Grant Pro');
  await app.pressControl('Sitrep');
  await app.pressControl('All sitreps');
  await captureScreen('sitrep-archive-pro', 'All sitreps');
  await app
    .getControl(/You went on/)
    .first()
    .click();
  await captureScreen('sitrep-date', 'You went on');
});

test('the sitreps of a long break', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await app.pressDevControl('+1 week');
  await app.pressDevControl('+1 week');
  await app.pressControl('Sitrep');
  await captureScreen('sitrep-no-activity', 'No activity logged');
});
