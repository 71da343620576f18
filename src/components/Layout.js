import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';

/** `gap` names a step of `SPACE`. */
export const Column = ({ gap, isFlexible = false, style, ...viewProps }) => (
  <View
    style={[{ gap: SPACE[gap] }, isFlexible && styles.flexible, style]}
    {...viewProps}
  />
);

export const Row = ({ gap = 'md', style, ...columnProps }) => (
  <Column gap={gap} style={[styles.row, style]} {...columnProps} />
);

export const WrappingRow = ({ gap = 'sm', style, ...rowProps }) => (
  <Row gap={gap} style={[styles.wrapping, style]} {...rowProps} />
);

/** Puts its children at both ends, and wraps when large text leaves no room. */
export const SplitRow = ({ style, ...rowProps }) => (
  <WrappingRow style={[styles.split, style]} {...rowProps} />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', rowGap: 2 },
});
