import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { renderApp } from './support/renderApp';
import { openPaywall } from './support/userActions';

const isInScrollView = text =>
  screen
    .UNSAFE_getAllByType(ScrollView)
    .some(scrollView => within(scrollView).queryByText(text) !== null);

test.each([
  ['is fixed', 1, false],
  ['scrolls with the plans', 2, true],
])(
  'the purchase button %s at fontScale=%d on a small phone',
  async (_, fontScale, expected) => {
    Dimensions.set({
      window: { width: 320, height: 568, scale: 2, fontScale },
    });
    await renderApp();

    await openPaywall();

    expect(screen.getByText('Start 7-day free trial')).toBeOnTheScreen();
    expect(isInScrollView('Start 7-day free trial')).toBe(expected);
  },
);
