import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, runAndSettle } from './renderApp';
import { getButton, openTab } from './userActions';

/** Renders the app with `matches`, and opens the Log. */
export const renderLog = async (matches, options) => {
  const device = await renderApp({ matches, ...options });
  await openTab('Log');
  return device;
};

/** Uses the row's screen reader action, which equals its swipe. */
export const endFromLog = nickname => {
  const row = getButton(nickname);
  return runAndSettle(() =>
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'end' },
    }),
  );
};

const selectInGroup = (groupLabel, name) => {
  const option = within(screen.getByLabelText(groupLabel)).getByRole('radio', {
    name,
  });
  return runAndSettle(() => fireEvent.press(option));
};

export const selectBatchOutcome = (nickname, label) =>
  selectInGroup(`Where ${nickname} stands`, label);

export const selectBatchDay = (nickname, label) =>
  selectInGroup(`When it happened with ${nickname}`, label);

/** Lists the displayed texts that match `pattern`, in screen order. */
export const listTexts = pattern =>
  screen
    .queryAllByText(pattern)
    .map(text => text.props.children.replace(/\s/g, ' '));
