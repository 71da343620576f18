const { test } = require('../support/fixtures');
const { openMatchCoach } = require('../support/openMatchCoach');

const CHAT = `Me: how was the pottery class?
Priya: made the world’s worst mug haha. Going back Saturday. Any plans?
Priya: text me, 07700 900123`;

const EXPORTED_CHAT = `[14/02, 21:03] Priya Nair: I’m @clay.days on there, or priya.nair@example.com
[14/02, 21:05] Tom Reed: found you, Priya`;

const FIRST_ANSWER = {
  moveType: 'ask_out',
  answer:
    'Ask now, for Saturday after the class.\n\nThey asked about your weekend, which is an opening. Answer it briefly, then offer one easy plan nearby.',
  funnelNote:
    'You asked in 1 of your last 6 good chats. This is the point where they usually stop.',
};

const SECOND_ANSWER = {
  moveType: 'ask_out',
  answer:
    'Offer one other day, then leave it.\n\nA counter-offer is a yes. Vagueness twice is a no.',
  funnelNote: null,
};

/**
 * The screens run in parallel, so they stub the route and leave the fake model's
 * mode alone. Without a `response`, the request stays pending.
 */
const stubCoachRoute = (page, response) =>
  page.route('**/ai/coach', route => response && route.fulfill(response));

test.beforeEach(({ app }) => app.loadSample('Rarely asks'));

test('the Coach without Pro', async ({ app, captureScreen }) => {
  await app.pressControl('AI Coach');
  await captureScreen('coach-free', 'An angle, never a script');
  await app.pressDevControl('Grant Pro');
  await captureScreen('coach-empty', 'No match');
  await app.fillField('The conversation', CHAT);
  await app.pressDevControl('Expire now');
  await captureScreen('coach-pro-ended', 'Your Pro has ended');
});

test('a first question', async ({ page, app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await app.pressControl('AI Coach');
  await app.fillField('The conversation', `${CHAT}\n`.repeat(40));
  await captureScreen('coach-too-long', 'Keep the newest');
  await app.fillField('The conversation', EXPORTED_CHAT);
  await app.pressControl('I’m Tom Reed', 'radio');
  await captureScreen('coach-speakers', 'Which one is you?');
  await app.pressControl('Is it time to ask?', 'radio');
  await app.pressControl('See what gets sent');
  await captureScreen('coach-request', 'proof of your subscription');
  await app.closeSheet();
  await app.pressControl('Get my next move');
  await captureScreen('ai-consent', 'Before anything is sent');
  await stubCoachRoute(page, { status: 502, json: {} });
  await app.pressControl('I agree');
  await captureScreen('coach-failed', 'Try again');
  await stubCoachRoute(page);
  await app.pressControl('Get my next move');
  await captureScreen('coach-loading', 'Reading your chat');
  await app.pressControl('Cancel');
  await stubCoachRoute(page, { json: { refused: true } });
  await app.pressControl('Get my next move');
  await captureScreen('coach-refused', 'We held that answer back');
  await stubCoachRoute(page, {
    json: { ...SECOND_ANSWER, moveType: 'get_help' },
  });
  await app.fillField('Your question', 'is there any point in any of it');
  await app.pressControl('Get my next move');
  await captureScreen('coach-help', 'This matters more');
});

test('a thread', async ({ page, app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await openMatchCoach(app, 'Juniper');
  await captureScreen('coach-match', 'That line is enough');
  const statusLine = await app
    .getControl('The conversation', 'textbox')
    .inputValue();
  await app.fillField('The conversation', statusLine + CHAT);
  await app.pressControl('Is it time to ask?', 'radio');
  await captureScreen('coach', 'Hidden before sending');
  await stubCoachRoute(page, { json: FIRST_ANSWER });
  await app.pressControl('Get my next move');
  await app.pressControl('I agree');
  await captureScreen('coach-answer', 'Ask now, for Saturday');
  await app.fillField('Your follow-up', 'What if Priya is busy?');
  await captureScreen('coach-follow-up', 'Hidden before sending: Priya');
  await stubCoachRoute(page);
  await app.pressControl('Send');
  await captureScreen('coach-follow-up-loading', 'This takes up to');
  await app.pressControl('Cancel');
  await stubCoachRoute(page, { json: SECOND_ANSWER });
  await app.pressControl('Send');
  await captureScreen('coach-thread', 'Offer one other day');
  await app.pressControl('I asked: log Asked out');
  await captureScreen('coach-logged', 'In your log');
  await app.pressControl('Add what’s new');
  await app.pressControl('+ Them');
  await page.keyboard.type('Sunday works!');
  await captureScreen('coach-whats-new', 'Return to your answers');
});
