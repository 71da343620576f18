import { fireEvent, screen } from '@testing-library/react-native';
import { buildNamedMatches } from './support/builders';
import { renderLog } from './support/loggingActions';
import { advanceTime } from './support/renderApp';
import { getButton, pressButton, pressRepeatedly } from './support/userActions';

/** Presses each button in turn, `intervalMs` apart. */
const pressInSequence = async (names, intervalMs) => {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceTime(intervalMs);
  }
};

beforeEach(() =>
  renderLog(buildNamedMatches(['Sky', 'Noor'], { stage: 'replied' })),
);

describe('a row’s Advance', () => {
  test.each([
    [100, /Sustained/],
    [500, /Asked out/],
  ])('pressed twice, %i ms apart, reaches %s', async (intervalMs, expected) => {
    await pressInSequence([/^Advance Sky/, /^Advance Sky/], intervalMs);

    expect(getButton('Sky')).toHaveTextContent(expected);
  });

  test('acts once for presses that precede the next render', async () => {
    await pressRepeatedly(/^Advance Sky/, 3);

    expect(getButton('Sky')).toHaveTextContent(/Sustained/);
  });

  test('is disabled just after a press', async () => {
    await pressInSequence([/^Advance Sky/], 100);

    expect(getButton(/^Advance Sky/)).toBeDisabled();
  });

  test('does not block another row', async () => {
    await pressInSequence([/^Advance Sky/, /^Advance Noor/], 100);

    expect(getButton('Noor')).toHaveTextContent(/Sustained/);
  });
});

test.each([
  [/^Advance/, 100, 'Sustained'],
  [/^Advance/, 500, 'Asked out'],
  ['Undo', 100, 'Opened'],
  ['Undo', 500, 'Matched'],
])(
  'on Match Detail, %s pressed twice, %i ms apart, reaches %s',
  async (name, intervalMs, expectedStage) => {
    await pressButton('Sky');

    await pressInSequence([name, name], intervalMs);

    expect(
      screen.getByLabelText(`${expectedStage}, current stage`),
    ).toBeOnTheScreen();
  },
);

describe('a sheet that opened 100 ms ago', () => {
  beforeEach(() => pressInSequence(['Add a match'], 100));

  test('accepts a tap', async () => {
    await pressButton('Close');

    expect(screen.queryByLabelText('Nickname')).toBeNull();
  });

  test('closes on Android’s Back', async () => {
    fireEvent(screen.getByLabelText('Nickname'), 'requestClose');
    await advanceTime(1000);

    expect(screen.queryByLabelText('Nickname')).toBeNull();
  });
});
