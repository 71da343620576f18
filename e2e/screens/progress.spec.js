const { test } = require('../support/fixtures');

test('Progress for a free user', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await app.openTab('Progress');
  await captureScreen('progress-free', 'Since Jan 25');
  await captureScreen('progress-stages', /^Benchmark 90%$/);
  await captureScreen('progress-no-outcome', 'Tap a point');
});

test('three years of Progress for Pro', async ({ app, captureScreen }) => {
  await app.loadSample('Three years');
  await app.pressDevControl('Grant Pro');
  await app.openTab('Progress');
  await captureScreen('progress-pro', /^Since/);
  await app.pressControl('Quarters', 'radio');
  await captureScreen('progress-quarters', 'Swipe for earlier quarters');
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
