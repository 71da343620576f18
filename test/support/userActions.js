import { fireEvent, screen } from '@testing-library/react-native';
import { STAGE_LABELS } from '../../src/text/stageText';
import { runAndSettle } from './renderApp';

export const getButton = name => screen.getByRole('button', { name });

export const pressControl = (role, name) => {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
};

export const pressButton = name => pressControl('button', name);

export const pressFirstButton = name => {
  const [button] = screen.getAllByRole('button', { name });
  return runAndSettle(() => fireEvent.press(button));
};

export const toggleSwitch = name => {
  const control = screen.getByRole('switch', { name });
  return runAndSettle(() =>
    fireEvent(control, 'valueChange', !control.props.value),
  );
};

export const selectOption = name => pressControl('radio', name);

/** Presses `pressCount` times before any write or render can finish. */
export const pressRepeatedly = (name, pressCount) => {
  const button = getButton(name);
  return runAndSettle(() => {
    for (let count = 0; count < pressCount; count += 1) {
      fireEvent.press(button);
    }
  });
};

export const openTab = name => pressButton(new RegExp(`^${name}, tab`));

export const fillField = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Clears the field, then appends each character to what the field shows. */
export const typeField = async (label, text) => {
  const [firstCharacter, ...characters] = text;
  await fillField(label, firstCharacter);
  for (const character of characters) {
    await fillField(
      label,
      screen.getByLabelText(label).props.value + character,
    );
  }
};

export const openMatch = async nickname => {
  await openTab('Log');
  await pressButton(nickname);
};

export const openAddMatch = async () => {
  await openTab('Log');
  await pressButton('Add a match');
};

export const addMatch = async nickname => {
  await openAddMatch();
  await fillField('Nickname', nickname);
  await pressButton('Add match');
};

export const enterEstimate = async counts => {
  for (const [index, label] of Object.values(STAGE_LABELS).entries()) {
    await fillField(label, String(counts[index]));
  }
};

export const startPlan = async counts => {
  await enterEstimate(counts);
  await pressButton('Find my leak');
  await pressButton('Start mission 1');
};

export const openPaywall = async () => {
  await pressButton('AI Coach');
  await pressButton('Unlock with Pro');
};

export const deleteAllData = async () => {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
};
