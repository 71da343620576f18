import { fireEvent, screen } from '@testing-library/react-native';
import { renderFreshInstall, runAndSettle } from './support/renderApp';
import {
  enterEstimate,
  fillField,
  getButton,
  typeField,
} from './support/userActions';

describe('the steppers', () => {
  beforeEach(async () => {
    await renderFreshInstall();
    await enterEstimate([20, 18, 10, 6, 0, 0]);
  });

  test('cap a count at the one before it, and say so', async () => {
    await fillField('Replied', '19');

    expect(screen.getByLabelText('Replied')).toHaveDisplayValue('18');
    expect(screen.getByText(/can’t be more than Opened/)).toBeOnTheScreen();
  });

  test('lower the later counts with an earlier one', async () => {
    await fillField('Matched', '8');

    expect(screen.getByLabelText('Replied')).toHaveDisplayValue('8');
  });

  test('keep the later counts while an earlier one is retyped', async () => {
    await fillField('Matched', '2');
    await fillField('Matched', '25');

    expect(screen.getByLabelText('Opened')).toHaveDisplayValue('18');
  });

  test('refuse a pasted decimal, and say so', async () => {
    await fillField('Matched', '2.5');

    expect(screen.getByText('Use a whole number.')).toBeOnTheScreen();
  });

  test.each(['2.5', '2-5'])(
    'do not read %j as 25 when it is typed',
    async text => {
      await typeField('Matched', text);

      expect(screen.getByText('Use a whole number.')).toBeOnTheScreen();
    },
  );

  test('disable "Find my leak" while a count is invalid', async () => {
    await fillField('Replied', '-3');

    expect(getButton('Find my leak')).toBeDisabled();
  });

  test.each([
    ['Matched', '20'],
    ['Opened', '18'],
  ])(
    'keep %s when Matched is cleared key by key and loses focus',
    async (label, expectedText) => {
      await fillField('Matched', '2');
      await fillField('Matched', '');

      await runAndSettle(() =>
        fireEvent(screen.getByLabelText('Matched'), 'blur'),
      );

      expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
    },
  );
});
