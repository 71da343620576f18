import { screen } from '@testing-library/react-native';
import { buildMatch } from './support/builders';
import { renderApp, restartApp } from './support/renderApp';
import {
  fillField,
  openAddMatch,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from './support/userActions';

const getInboundSwitch = () =>
  screen.getByRole('switch', { name: 'They write first' });

test('remembers the last source app after a restart', async () => {
  const device = await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');
  await selectOption('Tinder');
  await pressButton('Add match');

  await restartApp(device);
  await openAddMatch();

  expect(screen.getByRole('radio', { name: 'Tinder' })).toBeChecked();
});

test('choosing Bumble turns on "They write first"', async () => {
  await renderApp();
  await openAddMatch();

  await selectOption('Bumble');

  expect(getInboundSwitch()).toBeChecked();
});

test('typing " bumble " as another app turns on "They write first"', async () => {
  await renderApp();
  await openAddMatch();
  await selectOption('Other');

  await fillField('App or place', ' bumble ');

  expect(getInboundSwitch()).toBeChecked();
});

test.each([
  ['turning it off for Bumble carries over', 'Bumble'],
  ['turning it on for one Hinge match does not carry over', 'Hinge'],
])('"They write first": %s to the next match', async (_, sourceApp) => {
  await renderApp();
  await openAddMatch();
  await fillField('Nickname', 'Sky');
  await selectOption(sourceApp);
  await toggleSwitch('They write first');

  await pressButton('Add match');
  await pressButton('Add a match');

  expect(getInboundSwitch()).not.toBeChecked();
});

test('the choice for Bumble is remembered after a match from another app', async () => {
  await renderApp({
    matches: [
      buildMatch({ sourceApp: 'bumble', isInbound: false }),
      buildMatch({ sourceApp: 'Hinge' }),
    ],
  });
  await openAddMatch();

  await selectOption('Bumble');

  expect(getInboundSwitch()).not.toBeChecked();
});

test('the Log’s form has the source app last entered on Mission HQ', async () => {
  await renderApp();
  await openTab('Log');
  await openTab('HQ');
  await pressButton('Add a match');
  await fillField('Nickname', 'Sky');
  await selectOption('Tinder');
  await pressButton('Add match');

  await openAddMatch();

  expect(screen.getByRole('radio', { name: 'Tinder' })).toBeChecked();
});

describe('with Bumble preselected', () => {
  const getBumbleChip = () => screen.getByRole('radio', { name: 'Bumble' });

  beforeEach(async () => {
    await renderApp({ matches: [buildMatch({ sourceApp: 'Bumble' })] });
    await openAddMatch();
  });

  test('a tap on it keeps it', async () => {
    await selectOption('Bumble');

    expect(getBumbleChip()).toBeChecked();
  });

  test('"No app" clears it', async () => {
    await pressButton('No app');

    expect(getBumbleChip()).not.toBeChecked();
  });
});
