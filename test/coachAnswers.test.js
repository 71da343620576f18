import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  askCoach,
  askQuestion,
  queueAnswer,
  renderCoachForm,
  renderMatchCoach,
} from './support/coachActions';
import { getButton, pressButton } from './support/userActions';

const FUNNEL_NOTE = 'You asked in 1 of 6 good chats.';

const renderAnswer = async (stage, answerFields) => {
  const device = await renderMatchCoach({ stage });
  queueAnswer(device, answerFields);
  await askQuestion();
};

test('an answer shows its move type', async () => {
  await renderAnswer('sustained', { moveType: 'ask_out' });

  expect(screen.getByText('Ask them out')).toBeOnTheScreen();
});

test('an answer shows its funnel note, which cannot be selected', async () => {
  await renderAnswer('sustained', { funnelNote: FUNNEL_NOTE });

  expect(screen.getByText(FUNNEL_NOTE)).toHaveProp('selectable', false);
});

describe.each([
  ['open', 'matched', 'I wrote: log Opened', /In your log: Opened/],
  ['ask_out', 'replied', 'I asked: log Asked out', /In your log: Asked out/],
  ['deepen', 'replied', 'Still talking', /Sky: Still talking/i],
  ['stop', 'sustained', 'Ended here', /In your log: Ended/],
])('the move %s at %s', (moveType, stage, label, expectedText) => {
  beforeEach(async () => {
    await renderAnswer(stage, { moveType });
    await pressButton(label);
  });

  test('is logged with one tap, once', () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: label })).toBeNull();
  });

  test('is offered again after Undo', async () => {
    await pressButton('Undo');

    expect(getButton(label)).toBeOnTheScreen();
  });
});

test('the move make_specific records the day of the date', async () => {
  await renderAnswer('asked_out', { moveType: 'make_specific' });
  await pressButton('Date is set');

  await pressButton(/Feb(ruary)? 20/);

  expect(screen.getByText(/In your log: Date on Saturday/)).toBeOnTheScreen();
});

test('an answer without a match offers nothing to log', async () => {
  await renderCoachForm();

  await askCoach();

  expect(screen.queryByText(/log Asked out/)).toBeNull();
});

describe('the move get_help', () => {
  beforeEach(() =>
    renderAnswer('sustained', {
      moveType: 'get_help',
      answer: 'Model text.',
      funnelNote: FUNNEL_NOTE,
    }),
  );

  test('shows the fixed card, without the model’s text or his numbers', () => {
    expect(
      screen.getByText(/This matters more than any match/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Model text|1 of 6/)).toBeNull();
  });

  test('links to a directory of helplines', async () => {
    Linking.openURL.mockResolvedValueOnce();

    await pressButton('Find a helpline near you');

    expect(Linking.openURL).toHaveBeenCalledWith('https://findahelpline.com');
  });

  test('gives the address when the link does not open', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('no browser'));

    await pressButton('Find a helpline near you');

    expect(
      screen.getByText('Go to findahelpline.com in your browser.'),
    ).toBeOnTheScreen();
  });
});
