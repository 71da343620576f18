// These tests share the fake model's mode, so they stay in one file and run in order.
const { createImageFile } = require('../support/createImageFile');
const { expect, test } = require('../support/fixtures');
const { openMatchCoach } = require('../support/openMatchCoach');

const CONVERSATION =
  'Me: how was the class?\nMaya: loved it! Any weekend plans?';

const fillCoachForm = async app => {
  await app.fillField('The conversation', CONVERSATION);
  await app.pressControl('Is it time to ask?', 'radio');
};

const askWithModelMode = async (app, mode) => {
  await app.setModelMode(mode);
  await app.pressDevControl('Grant Pro');
  await app.pressControl('AI Coach');
  await fillCoachForm(app);
  await app.pressControl('Get my next move');
  await app.pressControl('I agree');
};

test.beforeEach(async ({ app }) => {
  await app.loadSample('Rarely asks');
  await app.setModelMode('answer');
});

test('a free user starts the trial, consents, and gets the answer for his leak', async ({
  app,
}) => {
  await app.openTab('Funnel');
  await app.pressControl(/AI Coach/);
  await app.pressControl('Unlock with Pro');
  await app.pressControl('Start 7-day free trial');
  await fillCoachForm(app);

  await app.pressControl('Get my next move');
  await app.pressControl('I agree');

  await expect(
    app.getControl('Ask her out in your next message.', 'heading'),
  ).toBeVisible();
});

test('he asks from a match, follows up, and logs Asked out from the answer', async ({
  page,
  app,
}) => {
  await app.pressDevControl('Grant Pro');
  await openMatchCoach(app, 'Juniper');
  await app.pressControl('+ Them');
  await page.keyboard.type('text me, 07700 900123');
  await app.pressControl('Is it time to ask?', 'radio');
  await app.pressControl('Get my next move');
  await app.pressControl('I agree');

  await app.fillField('Your follow-up', 'What would Juniper enjoy?');
  const followUpRequest = page.waitForRequest('**/ai/coach');
  await app.pressControl('Send');
  await expect(app.getText('Offer one short, public plan')).toBeVisible();
  await app.pressControl('I asked: log Asked out');

  await expect(app.getText('In your log: Asked out')).toBeVisible();
  expect((await followUpRequest).postDataJSON()).toMatchObject({
    conversation:
      'Where it stands: a good chat, last step today.\nThem: text me, [phone]',
    question: 'What would [name] enjoy?',
    history: [{ question: 'Is it time to ask?' }],
  });
});

test('a safety answer becomes the help card', async ({ app }) => {
  await askWithModelMode(app, 'safety');

  await expect(app.getControl('Find a helpline near you')).toBeVisible();
});

test('a script from the model becomes the refusal note', async ({ app }) => {
  await askWithModelMode(app, 'script');

  await expect(app.getText('We held that answer back')).toBeVisible();
});

test('a model failure keeps his text', async ({ app }) => {
  await askWithModelMode(app, 'fail');

  await expect(app.getText('Try again')).toBeVisible();
  await expect(app.getControl('The conversation', 'textbox')).toHaveValue(
    CONVERSATION,
  );
});

test('six image files are picked, downscaled and reviewed', async ({
  page,
  app,
}) => {
  const images = [
    { width: 6000, height: 4000, hue: 0 },
    { width: 1500, height: 2000, hue: 60, mimeType: 'image/png' },
    ...[120, 180, 240, 300].map(hue => ({ width: 600, height: 800, hue })),
  ];
  await app.pressDevControl('Grant Pro');
  await app.pressControl('Profile review');
  await app.pickPhotos(
    await Promise.all(images.map(image => createImageFile(page, image))),
  );
  await expect(app.getText('6 of 6')).toBeVisible();

  await app.pressControl('Review my profile');
  await app.pressControl('I agree');

  // The server rejects any photo that is not a JPEG of at most 1,024 px.
  await expect(app.getText('/ 100 for craft')).toHaveCount(6);
});
