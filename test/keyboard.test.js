import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { askCoach, renderCoachForm } from './support/coachActions';
import { runAndSettle } from './support/renderApp';

const showKeyboard = () =>
  runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );

const hideKeyboard = () =>
  runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide'));

const renderFormOnPhone = (width, height) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  return renderCoachForm();
};

test('a tall phone keeps a form’s footer above the keyboard', async () => {
  await renderFormOnPhone(390, 844);

  await showKeyboard();

  expect(screen.getByText('Get my next move')).toBeOnTheScreen();
});

test('a short phone gives the footer’s space to the field', async () => {
  await renderFormOnPhone(320, 568);

  await showKeyboard();

  expect(screen.queryByText('Get my next move')).toBeNull();
});

test('the footer returns when the keyboard closes', async () => {
  await renderFormOnPhone(320, 568);
  await showKeyboard();

  await hideKeyboard();

  expect(screen.getByText('Get my next move')).toBeOnTheScreen();
});

test('a short phone keeps the follow-up field above the keyboard', async () => {
  await renderFormOnPhone(320, 568);
  await askCoach();

  await showKeyboard();

  expect(screen.getByLabelText('Your follow-up')).toBeOnTheScreen();
});
