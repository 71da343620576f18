const { buildMatch } = require('../../test/support/builders');
const {
  buildEndedMatches,
  buildLowAskRateLog,
  buildMetUpLeakLog,
  buildOlderLosses,
  buildSparseLog,
  buildTwoAppLog,
} = require('../../test/support/diagnosisLogs');
const { test } = require('../support/fixtures');
const { seedMatches } = require('../support/seedMatches');

const buildBusyLog = () => [
  ...buildOlderLosses(4),
  ...buildLowAskRateLog(),
  ...buildEndedMatches(11, { stage: 'opened' }),
  ...buildEndedMatches(2, { endReason: 'withdrawn' }),
  buildMatch({
    nickname: 'Wilhelmina from the book group',
    stage: 'opened',
    isInbound: true,
  }),
];

test('a sample with a leak and a mission', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await app.openTab('Funnel');
  await captureScreen('funnel', 'Your leak is');
  await app.pressControl(/^Asked out/);
  await captureScreen('stage-detail', 'If your true rate');
  await app.pressControl(/^Deploy: /);
  await captureScreen('hq', 'Mission HQ');
});

test('a leak, before and after two conversions', async ({
  app,
  captureScreen,
}) => {
  await seedMatches(app, buildBusyLog());
  await captureScreen('hq-leak', 'Your leak');
  await app.openTab('Funnel');
  await captureScreen('funnel-leak', 'Your leak is');
  await app.pressControl(/signal/);
  await captureScreen('funnel-signal', 'How sure is this?');
  await app.closeSheet();
  await app.openTab('HQ');
  await app.pressControl('Advance Ana to Asked out');
  await app.pressControl('Advance Bea to Asked out');
  await captureScreen('hq-next-moves', 'Today');
  await captureScreen('hq-retest', 'Your leak');
  await app.openTab('Funnel');
  await captureScreen('funnel-retest', 'Leak over 90 days');
  await app.pressControl(/^Asked out/);
  await captureScreen('stage-retest', 'still a leak');
});

test('a stage with end reasons', async ({ app, captureScreen }) => {
  await seedMatches(app, buildMetUpLeakLog());
  await captureScreen('hq-notice', 'Your leak');
  await app.pressControl(/^Met up/);
  await captureScreen('stage-leak', 'Not counted');
  await captureScreen('stage-end-reasons', 'without a reason');
});

test('few matches', async ({ app, captureScreen }) => {
  await seedMatches(app, buildSparseLog());
  await captureScreen('hq-few-matches', 'is normal');
});

test('two source apps, and the all-time range', async ({
  app,
  captureScreen,
}) => {
  await seedMatches(app, [
    ...buildTwoAppLog(),
    ...buildEndedMatches(7, {
      stage: 'sustained',
      endReason: 'withdrawn',
      daysAgo: 100,
    }),
  ]);
  await captureScreen('hq-no-leak', 'You had 3 dates');
  await app.openTab('Funnel');
  await captureScreen('funnel-by-app', 'differ by luck');
  await app.pressControl('All time, Pro', 'radio');
  await app.pressControl('Start 7-day free trial');
  await app.pressControl(/^Asked out/);
  await captureScreen('stage-mostly-withdrawn', 'You passed on most');
  await app.pressDevControl('Expire now');
  await captureScreen('stage-locked', 'All time is part of Pro');
});
