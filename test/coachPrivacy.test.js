import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { askCoach, askFollowUp, renderCoachForm } from './support/coachActions';
import { COACH_MOVE } from './support/createFakeApiServer';
import { NOW } from './support/time';
import {
  fillField,
  openMatch,
  openTab,
  pressButton,
  toggleSwitch,
} from './support/userActions';

describe('nicknames', () => {
  const conversation = 'J.R told ZOË about the gym. Sky loves the Skyline bar.';
  const redacted =
    '[name] told [name] about the [name]. [name] loves the Skyline bar.';
  let device;

  beforeEach(async () => {
    const matches = ['J.R.', 'Zoë', '(gym)', 'sky'].map(nickname =>
      buildMatch({ nickname, endedAt: NOW }),
    );
    device = await renderCoachForm({ matches, conversation });
  });

  test('are replaced in the conversation, and "Skyline" is left alone', async () => {
    await askCoach();

    expect(device.server.requests[0].body.conversation).toBe(redacted);
  });

  test('are replaced in the question', async () => {
    await fillField('Your question', 'Does Sky’s answer mean yes?');

    await askCoach();

    expect(device.server.requests[0].body.question).toBe(
      'Does [name]’s answer mean yes?',
    );
  });

  test('are replaced in "See what gets sent"', async () => {
    await pressButton('See what gets sent');

    expect(screen.getByText(redacted)).toBeOnTheScreen();
  });
});

describe('a nickname in the draft', () => {
  let device;

  const askFromHq = async () => {
    await openTab('HQ');
    await pressButton('AI Coach');
    await askCoach();
  };

  beforeEach(async () => {
    device = await renderCoachForm({
      matches: [buildMatch({ nickname: 'Sky' })],
      conversation: 'Sky: hello',
    });
    await pressButton('Back');
    await openMatch('Sky');
  });

  test('is still replaced after its match is deleted', async () => {
    await pressButton('Delete');
    await pressButton('Delete match');

    await askFromHq();

    expect(device.server.requests[0].body.conversation).toBe('[name]: hello');
  });

  test('is still replaced after its match is renamed', async () => {
    await pressButton('Rename or edit');
    await fillField('Nickname', 'Potter');
    await pressButton('Save');
    await pressButton('Back');

    await askFromHq();

    expect(device.server.requests[0].body.conversation).toBe('[name]: hello');
  });
});

describe('the first request', () => {
  let device;

  beforeEach(async () => {
    device = await renderCoachForm({ settings: {} });
    await askCoach();
  });

  test('asks for consent, naming the provider', () => {
    expect(
      screen.getByText(/through our server to Test Provider/),
    ).toBeOnTheScreen();
  });

  test('is not sent when he declines', async () => {
    await pressButton('Not now');

    expect(device.server.requests).toEqual([]);
  });

  test('is sent when he agrees', async () => {
    await pressButton('I agree');

    expect(screen.getByText(COACH_MOVE)).toBeOnTheScreen();
  });
});

test('consent that was given for another provider is asked again', async () => {
  await renderCoachForm({
    settings: { aiConsentProviderName: 'Former Provider' },
  });

  await askCoach();

  expect(screen.getByText('Before anything is sent')).toBeOnTheScreen();
});

test('consent that was withdrawn in Settings is asked again', async () => {
  await renderCoachForm();
  await pressButton('Back');
  await pressButton('Settings');
  await toggleSwitch('Allow AI requests');
  await pressButton('Back');
  await pressButton('AI Coach');

  await askCoach();

  expect(screen.getByText('Before anything is sent')).toBeOnTheScreen();
});

test('no part of a thread is stored', async () => {
  const device = await renderCoachForm({ conversation: 'MARKER conversation' });
  await fillField('Your question', 'MARKER question');
  device.server.queueResponses({
    data: { answer: 'MARKER answer', moveType: 'wait', funnelNote: null },
  });

  await askCoach();
  await askFollowUp('MARKER follow-up');

  expect(screen.getByText('MARKER answer')).toBeOnTheScreen();
  expect(device.dumpStoredData()).not.toContain('MARKER');
});

test('a request forbids caching', async () => {
  const device = await renderCoachForm();

  await askCoach();

  expect(device.server.requests[0].cacheControl).toBe('no-store');
});
