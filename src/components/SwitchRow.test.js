import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './SwitchRow';

const renderAndToggle = async onChange => {
  render(<SwitchRow title="Sharing" isOn={false} onChange={onChange} />);
  await act(async () => {
    fireEvent(screen.getByRole('switch'), 'valueChange', true);
  });
};

test('names the switch with the prop that a phone reads', () => {
  render(<SwitchRow title="Sharing" isOn={false} />);

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Sharing',
  );
});

test('shows the new value while onChange is pending', async () => {
  await renderAndToggle(() => new Promise(() => {}));

  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows isOn again once onChange has settled', async () => {
  await renderAndToggle(async () => {});

  expect(screen.getByRole('switch')).not.toBeChecked();
});
