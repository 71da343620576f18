import { render, screen } from '@testing-library/react-native';
import { GradientView } from './GradientView';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

const GRADIENT = {
  colors: ['red', 'purple'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
};

test('fills its parent', () => {
  render(<GradientView {...GRADIENT} />);

  expect(screen.root).toHaveStyle({
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
  });
});

test('does not intercept touches', () => {
  render(<GradientView {...GRADIENT} />);

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
