import { screen } from '@testing-library/react-native';
import { buildMatch, buildScheduledMatch } from './support/builders';
import { renderLog } from './support/loggingActions';
import { resumeApp } from './support/renderApp';
import { shiftNow } from './support/time';
import { getButton, pressButton, selectOption } from './support/userActions';

describe('an extension on Match Detail', () => {
  const openStaleMatch = async stage => {
    await renderLog([
      buildMatch({ nickname: 'Sky', stage, reachedAt: shiftNow(-9) }),
    ]);
    await pressButton('Sky');
  };

  test('makes a stale match pending for 7 days', async () => {
    await openStaleMatch('replied');

    await pressButton('Still talking');

    expect(screen.getByText(/goes quiet on Wed, Feb 24/)).toBeOnTheScreen();
  });

  test('is reversed by Undo', async () => {
    await openStaleMatch('replied');
    await pressButton('Still talking');

    await pressButton('Undo');

    expect(
      screen.getByRole('heading', { name: 'Gone quiet' }),
    ).toBeOnTheScreen();
  });

  test('is not offered before Replied', async () => {
    await openStaleMatch('opened');

    expect(screen.queryByText('Still talking')).toBeNull();
  });
});

describe('the date sheet, from the snackbar after Asked out', () => {
  beforeEach(async () => {
    await renderLog([buildMatch({ nickname: 'Sky', stage: 'sustained' })]);
    await pressButton('Advance Sky to Asked out');
    await pressButton('Date is set');
  });

  test.each([
    ['Wednesday, February 17', /Date today/],
    ['Thursday, February 18', /Date tomorrow/],
    ['Saturday, February 20', /Date on Saturday/],
    ['Wednesday, February 24', /Date on Wed, Feb 24/],
    ['No day yet, still talking', /Still talking/],
  ])('after "%s" the row reads %s', async (label, expected) => {
    await pressButton(label);

    expect(getButton('Sky')).toHaveTextContent(expected);
  });

  test('offers today and the next 60 days', async () => {
    await pressButton('Later days');

    expect(screen.getAllByLabelText(/day, \w+ \d+$/)).toHaveLength(61);
  });
});

test('a set date can be moved on Match Detail', async () => {
  await renderLog([buildScheduledMatch({ nickname: 'Sky', daysAhead: 3 })]);
  await pressButton('Sky');
  await pressButton('Move the date');

  await pressButton('Monday, February 22');

  expect(screen.getByText('Date on Monday')).toBeOnTheScreen();
});

test('the Log does not ask about a date on its day', async () => {
  await renderLog([buildScheduledMatch({ daysAhead: 0 })]);

  expect(screen.queryByText('Did you meet?')).toBeNull();
});

describe('the day after a date', () => {
  beforeEach(async () => {
    const device = await renderLog([
      buildScheduledMatch({ nickname: 'Sky', daysAhead: 0 }),
    ]);
    await resumeApp(device, shiftNow(1));
  });

  test.each([
    ['We met', /Met up · yesterday/],
    ['Fell through', /Date fell through/],
  ])('"%s" is one tap in the Log', async (label, expected) => {
    await selectOption(label);

    expect(getButton('Sky')).toHaveTextContent(expected);
  });

  test('"Moved" takes the new day', async () => {
    await selectOption('Moved');
    await pressButton('Sunday, February 21');

    expect(getButton('Sky')).toHaveTextContent(/Date on Sunday/);
  });

  test('Met up is acknowledged in the snackbar', async () => {
    await selectOption('We met');

    expect(screen.getByText(/you made that happen/)).toBeOnTheScreen();
  });

  test('Match Detail asks too', async () => {
    await pressButton('Sky');

    await selectOption('We met');

    expect(screen.getByText('You met up')).toBeOnTheScreen();
  });
});
