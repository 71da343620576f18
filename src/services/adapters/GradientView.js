import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/**
 * Fills its parent with a gradient of `colors` from `start` to `end`, each an
 * `{ x, y }` in the range 0 to 1. It takes no children, because on iOS the
 * library does not paint under its own padding.
 */
export const GradientView = ({ colors, start, end }) => (
  <LinearGradient
    colors={colors}
    start={start}
    end={end}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);
