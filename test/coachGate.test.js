import { screen } from '@testing-library/react-native';
import { buildAskedOutLeak, buildMatches } from './support/builders';
import { CONSENTING_PRO } from './support/coachActions';
import { renderApp, resumeApp, runAndSettle } from './support/renderApp';
import { shiftNow } from './support/time';
import { fillField, pressButton } from './support/userActions';

describe('a free user', () => {
  const renderExample = async matches => {
    await renderApp({ matches });
    await pressButton('AI Coach');
  };

  test('sees a labelled example for his leak', async () => {
    await renderExample(buildMatches(3, { reachedAt: shiftNow(-8) }));

    expect(screen.getByText('An example, for your leak')).toBeOnTheScreen();
    expect(screen.getByText('What could I open on?')).toBeOnTheScreen();
  });

  test('sees his own counts in the example', async () => {
    await renderExample(buildAskedOutLeak());

    expect(
      screen.getByText(/You asked for a date in 0 of 3 good chats/),
    ).toBeOnTheScreen();
  });

  test('sees an example that claims no leak when he has none', async () => {
    await renderExample([]);

    expect(screen.getByText('An example')).toBeOnTheScreen();
    expect(screen.queryByText(/your leak/)).toBeNull();
  });
});

describe.each([
  ['AI Coach', 'The conversation'],
  ['Profile review', 'Your bio'],
])('when Pro expires with a draft in %s', (featureName, fieldLabel) => {
  let billing;

  beforeEach(async () => {
    ({ billing } = (await renderApp(CONSENTING_PRO)).services);
    await pressButton(featureName);
    await fillField(fieldLabel, 'A draft');
    await runAndSettle(billing.expireSubscription);
  });

  test('he is told that it ended, and that the draft is kept', () => {
    expect(screen.getByText('Your Pro has ended')).toBeOnTheScreen();
    expect(screen.getByText(/What you entered is kept/)).toBeOnTheScreen();
  });

  test('the draft is back once he renews', async () => {
    await pressButton('Renew Pro');

    await pressButton(/^Subscribe/);

    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('A draft');
  });
});

describe('a subscriber who is offline past his renewal', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp(CONSENTING_PRO);
    device.fakeState.setState({ isOffline: true });
    await resumeApp(device, shiftNow(8));
    await pressButton('AI Coach');
  });

  test('is told that Pro is unverified', () => {
    expect(screen.getByText('Pro couldn’t be checked')).toBeOnTheScreen();
  });

  test('gets the Coach back by checking again online', async () => {
    device.fakeState.setState({ isOffline: false });

    await pressButton('Check again');

    expect(screen.getByLabelText('The conversation')).toBeOnTheScreen();
  });
});
