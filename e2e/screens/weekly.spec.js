const {
  buildMatch,
  buildMatches,
  buildReplyOutcomes,
} = require('../../test/support/builders');
const { shiftNow } = require('../../test/support/time');
const { test } = require('../support/fixtures');
const { seedMatches } = require('../support/seedMatches');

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
  await app.pressControl('Yes, lost');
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

test('the mission library, and an abandoned mission', async ({
  app,
  captureScreen,
}) => {
  await app.loadSample('Rarely asks');
  await app.pressControl('Browse other missions');
  await captureScreen('mission-library', 'Your focus is');
  await app.pressControl('Deploy Have a day and a place');
  await app.pressDevControl('+1 week');
  await captureScreen('mission-overdue', 'Did you do it?');
  await app.pressControl('Abandon');
  await captureScreen('mission-abandon', 'Abandon this mission?');
  await app.pressControl('Abandon mission');
  await app.pressControl('All finished missions');
  await captureScreen('mission-history', 'Finished missions');
});

test('the sitrep of a week without events', async ({ app, captureScreen }) => {
  await app.loadSample('Rarely asks');
  await app.pressDevControl('+1 week');
  await app.pressDevControl('+1 week');
  await app.pressControl('Sitrep');
  await captureScreen('sitrep-no-activity', 'No activity logged');
});

const buildReplies = (observed, eligible, ageDays) =>
  buildReplyOutcomes({ observed, eligible, at: shiftNow(-ageDays) });

const SITREP_STATES = [
  {
    name: 'sitrep-dates',
    groups: [buildReplies(2, 2, 14), buildReplies(2, 5, 7)],
    expectedText: 'You went on 2 dates',
  },
  {
    name: 'sitrep-few-matches',
    groups: [
      buildReplies(0, 3, 21),
      buildMatch({ stage: 'replied', reachedAt: shiftNow(-7) }),
    ],
    expectedText: 'You had 1 new match',
  },
  {
    name: 'sitrep-leak-overtaken',
    groups: [
      buildReplies(0, 4, 14),
      buildMatches(6, { reachedAt: shiftNow(-14) }),
      buildReplies(0, 1, 7),
    ],
    expectedText: 'has overtaken it',
  },
  {
    name: 'sitrep-leak-expired',
    groups: [buildReplies(0, 4, 95)],
    expectedText: 'aged out',
  },
];

for (const { name, groups, expectedText } of SITREP_STATES) {
  test(name, async ({ app, captureScreen }) => {
    await seedMatches(app, groups.flat());
    await app.pressControl('Sitrep');
    await captureScreen(name, expectedText);
  });
}

test('an old sitrep when Pro lapses', async ({ app, captureScreen }) => {
  await app.loadSample('Three years');
  await app.pressDevControl('Grant Pro');
  await app.pressControl('Sitrep');
  await app.pressControl('All sitreps');
  await captureScreen('sitrep-archive-pro', 'All sitreps');
  await app.pressControl(/^Jan 11 to Jan 17/);
  await app.pressDevControl('Expire now');
  await captureScreen('sitrep-locked', 'opens with Pro');
});
