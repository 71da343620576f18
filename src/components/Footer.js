import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { DoubleTapGuard } from './DoubleTapGuard';

/** The fixed actions of a screen or a sheet. */
export const Footer = ({ children }) => (
  <DoubleTapGuard gap="sm" style={styles.footer}>
    {children}
  </DoubleTapGuard>
);

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
