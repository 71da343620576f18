const { createImageFile } = require('../support/createImageFile');
const { test } = require('../support/fixtures');

const CONVERSATION = `Me: how was the pottery class?
Her: made the world’s worst mug haha. I’m going back Saturday though
Me: that’s commitment
Her: what about you, any weekend plans?`;

const ANSWER = `Ask her out in your next message.

She asked about your weekend, which is an opening. Answer it briefly, then offer one easy plan near her Saturday class, with a day and a public place.

Your good chats tend to stop right here. If she passes without offering another time, leave it there.`;

const REVIEW = {
  bioScore: 42,
  photoScores: [38, 81],
  fixes: [
    { photoIndex: null, text: 'Swap the list of hobbies for one real detail.' },
    { photoIndex: null, text: 'End on something that is easy to answer.' },
    { photoIndex: 0, text: 'The light is behind you. Turn toward it.' },
    { photoIndex: 1, text: 'Good soft light. Crop closer.' },
  ],
  suggestedBio:
    'Nurse, slow cyclist, still working on my gran’s dumplings. Taking suggestions for the next batch.',
};

/** The screens run in parallel, so they stub the AI routes and leave the fake model's mode alone. */
const stubAiRoutes = (page, response) =>
  page.route('**/ai/*', route => route.fulfill(response));

const stallAiRoutes = page => page.route('**/ai/*', () => {});

test.beforeEach(({ app }) => app.loadSample('Rarely asks'));

test('the Paywall', async ({ app, captureScreen }) => {
  await app.pressControl('AI Coach');
  await captureScreen('coach-free', 'An angle, never a script');
  await app.pressDevControl('Offline', 'checkbox');
  await app.pressControl('Unlock with Pro');
  await captureScreen('paywall-offline', 'Needs a connection');
  await app.pressDevControl('Offline', 'checkbox');
  await app.pressControl('Try again');
  await captureScreen('paywall', 'Get a coach');
  await app.pressDevControl('Purchases fail', 'checkbox');
  await app.pressControl('Start 7-day free trial');
  await captureScreen('paywall-failed', 'didn’t go through');
});

test('a trial that is ending', async ({ app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await app.pressDevControl('Next Monday 09:00');
  await app.pressDevControl('+1 day');
  await captureScreen('hq-trial-banner', 'Your free trial ends');
  await app.pressControl('See your subscription');
  await captureScreen('subscription', 'Pro, free trial');
});

test('the AI Coach', async ({ page, app, captureScreen }) => {
  await app.pressDevControl('Grant Pro');
  await app.pressControl('AI Coach');
  await captureScreen('coach-empty', 'Coaching with your numbers');
  await app.fillField('The conversation', CONVERSATION.repeat(30));
  await captureScreen('coach-too-long', 'Keep the newest');
  await app.fillField('The conversation', CONVERSATION);
  await app.pressControl('Is it time to ask?', 'radio');
  await captureScreen('coach', 'Coaching with your numbers');
  await app.pressControl('See what gets sent');
  await captureScreen('coach-request', 'proof of your subscription');
  await app.closeSheet();
  await app.pressControl('Get my next move');
  await captureScreen('ai-consent', 'Before anything is sent');
  await stubAiRoutes(page, { status: 502, json: {} });
  await app.pressControl('I agree');
  await captureScreen('coach-failed', 'Try again');
  await stallAiRoutes(page);
  await app.pressControl('Get my next move');
  await captureScreen('coach-loading', 'Reading your chat');
  await app.pressControl('Cancel');
  await stubAiRoutes(page, { json: { refused: true } });
  await app.pressControl('Get my next move');
  await captureScreen('coach-refused', 'That answer was a script');
  await stubAiRoutes(page, { json: { answer: ANSWER } });
  await app.pressControl('Ask again');
  await captureScreen('coach-answer', 'Your next move');
  await app.pressControl('Ask more about this chat');
  await captureScreen('coach-next-question', 'See your last answer');
  await app.pressControl('See your last answer');
  await captureScreen('coach-last-answer', 'You asked');
});

test('Profile Review', async ({ page, app, captureScreen }) => {
  await app.pressControl('Profile review');
  await captureScreen('profile-free', 'How it works');
  await app.pressDevControl('Grant Pro');
  await captureScreen('profile-empty', 'Your photos');
  await app.fillField(
    'Your bio',
    'Nurse. I like cycling (slowly), travel and cooking my gran’s dumplings.',
  );
  await app.pickPhotos([
    await createImageFile(page, { width: 800, height: 1000, hue: 240 }),
    await createImageFile(page, { width: 800, height: 1000, hue: 25 }),
    {
      name: 'broken.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from('not an image'),
    },
  ]);
  await captureScreen('profile-unreadable-photo', '1 photo couldn’t be read');
  await stallAiRoutes(page);
  await app.pressControl('Review my profile');
  await app.pressControl('I agree');
  await captureScreen('profile-loading', 'Reviewing');
  await app.pressControl('Cancel');
  await stubAiRoutes(page, { json: REVIEW });
  await app.pressControl('Review my profile');
  await captureScreen('profile-result', 'out of 100');
  await app.pressControl('Edit and review again');
  await app.pressControl('See your last review');
  await captureScreen('profile-last-review', 'out of 100');
});
