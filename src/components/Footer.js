import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { Column } from './Layout';

/** The fixed actions of a screen or a sheet. */
export const Footer = ({ children }) => (
  <Column gap="sm" style={styles.footer}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
