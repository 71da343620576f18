import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { endFromLog, renderLog } from './support/loggingActions';
import { getButton, pressButton, selectOption } from './support/userActions';

const endOnDetail = async options => {
  await renderLog([buildMatch({ nickname: 'Sky', ...options })]);
  await pressButton('Sky');
  await pressButton('Ended here');
};

describe('on Match Detail', () => {
  test.each([
    ['matched', ['I passed', 'Not real']],
    ['opened', ['No answer', 'Not real']],
    ['sustained', ['Fizzled out', 'They said no', 'I passed', 'Not real']],
    [
      'asked_out',
      [
        'No answer',
        'They said no',
        'Date fell through',
        'I passed',
        'Not real',
      ],
    ],
  ])('an ending at %s offers %j', async (stage, expected) => {
    await endOnDetail({ stage });

    expect(
      screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel),
    ).toEqual(expected);
  });

  test.each([
    ['No answer', 'Counts as a loss for Met up.'],
    ['They said no', /^You asked, and that is the part you control/],
    ['I passed', /isn’t a loss/],
    ['Not real', 'Left out of all your numbers.'],
  ])('"%s" states its effect on the counts', async (label, expected) => {
    await endOnDetail({ stage: 'asked_out' });

    await selectOption(label);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('an inbound match that never wrote is not called a loss', async () => {
    await endOnDetail({ isInbound: true });

    expect(screen.getByText(/isn’t counted as a loss/)).toBeOnTheScreen();
  });

  test('a second tap on the reason removes it', async () => {
    await endOnDetail();
    await selectOption('Not real');

    await selectOption('Not real');

    expect(screen.getByText('Counts as a loss for Opened.')).toBeOnTheScreen();
  });

  test('a refusal at Sustained can be counted as a proposal', async () => {
    await endOnDetail({ stage: 'sustained' });
    await selectOption('They said no');

    await pressButton(/^I did ask/);

    expect(screen.getByText('Ended at Asked out')).toBeOnTheScreen();
  });
});

describe('a reason added from the Log’s snackbar', () => {
  beforeEach(async () => {
    await renderLog([buildMatch({ nickname: 'Sky', stage: 'sustained' })]);
    await endFromLog('Sky');
    await pressButton('Add reason');
    await pressButton('They said no');
  });

  test('shows in the row', () => {
    expect(getButton('Sky')).toHaveTextContent(/They said no · just now/);
  });

  test('is removed by Undo, which keeps the ending', async () => {
    await pressButton('Undo');

    expect(getButton('Sky')).toHaveTextContent(/Ended at Sustained/);
  });

  test('offers to count a refusal as a proposal', async () => {
    await pressButton('I did ask');

    expect(screen.getByText(/It counts for Asked out/)).toBeOnTheScreen();
  });
});
