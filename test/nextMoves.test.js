import { screen } from '@testing-library/react-native';
import { buildMatch, buildScheduledMatch } from './support/builders';
import { buildSparseLog } from './support/diagnosisLogs';
import { renderApp } from './support/renderApp';
import { shiftNow } from './support/time';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  pressRepeatedly,
} from './support/userActions';

const listAdvanceLabels = () =>
  screen
    .getAllByRole('button', { name: /^Advance .+ to / })
    .map(button => button.props.accessibilityLabel);

describe('with four actionable matches', () => {
  beforeEach(() =>
    renderApp({
      matches: [
        buildMatch({ nickname: 'Ana' }),
        buildMatch({ nickname: 'Bea', stage: 'sustained' }),
        buildMatch({ nickname: 'Cat', stage: 'replied' }),
        buildMatch({ nickname: 'Dee', stage: 'opened' }),
        buildScheduledMatch({ daysAhead: -1, nickname: 'Jo' }),
      ],
    }),
  );

  test('Mission HQ lists the three at the latest stages', () => {
    expect(listAdvanceLabels()).toEqual([
      'Advance Jo to Met up',
      'Advance Bea to Asked out',
      'Advance Cat to Sustained',
    ]);
  });

  test('a double tap advances the same row once', async () => {
    await pressRepeatedly('Advance Bea to Asked out', 2);

    expect(listAdvanceLabels()[1]).toBe('Advance Bea to Met up');
  });

  test('an advanced match is replaced after a visit to another tab', async () => {
    await pressButton('Advance Bea to Asked out');
    await openTab('Funnel');

    await openTab('HQ');

    expect(listAdvanceLabels()).toEqual([
      'Advance Jo to Met up',
      'Advance Cat to Sustained',
      'Advance Ana to Opened',
    ]);
  });

  test('the snackbar undoes an advance', async () => {
    await pressButton('Advance Jo to Met up');
    expect(screen.getByText('4 weeks: 1 date')).toBeOnTheScreen();

    await pressButton(/^Undo/);

    expect(screen.getByText('4 weeks: 0 dates')).toBeOnTheScreen();
  });
});

test('a sustained match is listed with guidance when the focus stage is another', async () => {
  await renderApp({ matches: buildSparseLog() });

  expect(getButton('Potter')).toHaveTextContent(/A good chat\. Time to ask/);
});

test('a row opens Match Detail, which has the same guidance', async () => {
  await renderApp({ matches: buildSparseLog() });

  await pressButton('Potter');

  expect(screen.getByText('History')).toBeOnTheScreen();
  expect(screen.getByText(/A good chat\. Time to ask/)).toBeOnTheScreen();
});

test('counts the dates of the last 28 days and the scheduled ones', async () => {
  await renderApp({
    matches: [
      buildMatch({ stage: 'met_up', reachedAt: shiftNow(-29) }),
      buildMatch({ stage: 'met_up', reachedAt: shiftNow(-27) }),
      buildScheduledMatch({ daysAhead: 0 }),
      buildScheduledMatch({ daysAhead: 9 }),
      buildScheduledMatch({ daysAhead: -1 }),
    ],
  });

  expect(screen.getByText('4 weeks: 1 date · 2 coming up')).toBeOnTheScreen();
});

test('says when no match is actionable', async () => {
  await renderApp({ matches: [buildMatch({ stage: 'opened' })] });

  expect(screen.getByText('No move to make right now')).toBeOnTheScreen();
});

test('a match that is added from Mission HQ is listed there', async () => {
  await renderApp();
  await pressButton('Add a match');
  await fillField('Nickname', 'Sky');

  await pressButton('Add match');

  expect(screen.getByText('Mission HQ')).toBeOnTheScreen();
  expect(listAdvanceLabels()).toEqual(['Advance Sky to Opened']);
});

test('a past date without an outcome is the headline', async () => {
  await renderApp({ matches: [buildScheduledMatch({ daysAhead: -1 })] });

  expect(screen.getByText('How did your date go?')).toBeOnTheScreen();
});
