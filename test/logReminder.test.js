import { screen } from '@testing-library/react-native';
import { buildMatch, buildScheduledMatch } from './support/builders';
import { renderLog } from './support/loggingActions';
import { renderApp, resumeApp, runAndSettle } from './support/renderApp';
import { parseLocalTime, shiftNow } from './support/time';
import { openTab, pressButton, toggleSwitch } from './support/userActions';

const OFFER_TITLE = 'Want a reminder to log?';

const listReminders = device =>
  device.listScheduledNotifications('BatchUpdate');

const listReminderTimes = device =>
  listReminders(device).map(reminder => reminder.at);

const renderWithReminder = matches =>
  renderApp({
    matches,
    notificationPermission: 'granted',
    settings: { isLogReminderOn: true },
  });

test('is off by default', async () => {
  const device = await renderApp({
    matches: [buildMatch()],
    notificationPermission: 'granted',
  });

  expect(listReminders(device)).toEqual([]);
});

describe('its switch', () => {
  test('asks for permission, and schedules the third evening', async () => {
    const device = await renderApp({ matches: [buildMatch()] });
    await pressButton('Settings');

    await toggleSwitch('Remind me to log');

    expect(listReminderTimes(device)).toEqual([
      parseLocalTime('2027-02-20T19:00'),
    ]);
  });

  test('cancels it, and keeps the sitreps', async () => {
    const device = await renderWithReminder([buildMatch()]);
    await pressButton('Settings');

    await toggleSwitch('Remind me to log');

    expect(listReminders(device)).toEqual([]);
    expect(device.listScheduledNotifications('Sitrep')).not.toEqual([]);
  });

  test('says when notifications are denied', async () => {
    await renderApp({ notificationPermission: 'denied' });
    await pressButton('Settings');

    await toggleSwitch('Remind me to log');

    expect(screen.getByText(/while notifications are off/)).toBeOnTheScreen();
  });
});

test('is postponed by a tap', async () => {
  const device = await renderWithReminder([buildMatch({ nickname: 'Sky' })]);
  await resumeApp(device, shiftNow(2));
  await openTab('Log');

  await pressButton('Advance Sky to Opened');

  expect(listReminderTimes(device)).toEqual([
    parseLocalTime('2027-02-22T19:00'),
  ]);
});

describe('with a set date', () => {
  let device;

  beforeEach(async () => {
    device = await renderWithReminder([
      buildScheduledMatch({ nickname: 'Sky', daysAhead: 10 }),
      buildMatch({ nickname: 'Noor' }),
    ]);
  });

  test('comes the morning after', () => {
    expect(listReminderTimes(device)).toContain(
      parseLocalTime('2027-02-28T10:00'),
    );
  });

  test('names no match, date or number', () => {
    const texts = listReminders(device).map(({ title, body }) => title + body);

    expect(texts).toHaveLength(2);
    expect(texts.join()).not.toMatch(/\d|Sky|Noor|match|date/i);
  });

  test('opens the batch update', async () => {
    const [reminder] = listReminders(device);
    await resumeApp(device, reminder.at);

    await runAndSettle(() =>
      device.services.notifications.pressNotification(reminder),
    );

    expect(screen.getByLabelText('Where Sky stands')).toBeOnTheScreen();
  });
});

describe('the offer after a batch update', () => {
  let device;

  const completeBatchUpdate = async () => {
    await pressButton('Catch up');
    await pressButton('Done');
  };

  beforeEach(async () => {
    device = await renderLog([
      buildMatch(),
      buildMatch({ reachedAt: shiftNow(-9) }),
    ]);
    await completeBatchUpdate();
  });

  test('turns it on', async () => {
    await pressButton('Remind me');

    expect(listReminders(device)).toHaveLength(1);
  });

  test('is on Mission HQ too', async () => {
    await openTab('HQ');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('is not repeated once declined', async () => {
    await pressButton('No thanks');

    await completeBatchUpdate();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

test('is not scheduled for matches that a batch update has reviewed', async () => {
  const device = await renderWithReminder([buildMatch()]);
  await resumeApp(device, shiftNow(3));
  await pressButton('Catch up');
  await pressButton('Done');

  await runAndSettle(device.services.appLifecycle.emitBackground);

  expect(listReminders(device)).toEqual([]);
});
