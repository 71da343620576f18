const { test } = require('../support/fixtures');

test('Progress and sitreps for a free user', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await captureScreen('hq-unread-sitrep', 'Your sitrep is ready');
  await app.openTab('Progress');
  await captureScreen('progress-free', 'Each week');
  await app.openTab('HQ');
  await app.pressControl('Sitrep');
  await captureScreen('sitrep-leak', 'still your leak');
  await app.pressControl('Earlier sitreps');
  await captureScreen('sitrep-archive', 'All sitreps');
});

test('three years of history for Pro', async ({ app, captureScreen }) => {
  await app.loadSample('Three years');
  await app.pressDevControl('Grant Pro');
  await app.openTab('Progress');
  await captureScreen('progress-pro', 'Each week');
  await app.pressControl('Quarters', 'radio');
  await captureScreen('progress-quarters', 'Tap a point');
  await app.openTab('HQ');
  await app.pressControl('Sitrep');
  await app.pressControl('Earlier sitreps');
  await app
    .getControl(/improved/)
    .first()
    .click();
  await captureScreen('sitrep-celebration', 'Stage improved');
});

test('Settings', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await app.pressControl('Settings');
  await captureScreen('settings', 'Free plan');
  await app.pressControl(/^Backup/);
  await captureScreen('settings-backup', 'Your backup');
  await app.closeSheet();
  await app.pressControl(/^See the six counts/);
  await captureScreen('settings-upload', 'This week so far');
  await app.closeSheet();
  await app.pressControl(/^Benchmark sources/);
  await captureScreen('benchmark-sources', 'Every benchmark');
  await app.pressControl('Back');
  await app.pressControl('Privacy');
  await captureScreen('privacy', 'Privacy policy');
  await app.pressControl('Back');
  await app.pressControl('Terms');
  await captureScreen('terms', 'Terms of use');
  await app.pressControl('Back');
  await app.pressControl(/^Delete all data/);
  await captureScreen('settings-delete', 'Delete all data?');
});
