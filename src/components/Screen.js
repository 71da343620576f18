import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useSnackbarScope } from '../hooks/useSnackbarScope';
import { Footer } from './Footer';
import { GradientFill } from './GradientFill';
import { Snackbar } from './Snackbar';

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACE.md,
  paddingHorizontal: SPACE.xl,
  paddingTop: SPACE.xs,
  paddingBottom: SPACE.xxl,
};

/**
 * A fixed header, scrolling content and a fixed footer, clear of the system
 * bars and the keyboard. A screen with its own list sets `isScrollable` to false.
 */
export const Screen = ({
  header,
  footer,
  hasGradient = false,
  isScrollable = true,
  scrollViewProps,
  children,
}) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useSnackbarScope(isFocused);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top + SPACE.lg,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {hasGradient && (
        <GradientFill name="backgroundGradient" direction="vertical" />
      )}
      <View style={[styles.fill, safeArea]}>
        <View style={styles.header}>{header}</View>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SCREEN_CONTENT_STYLE}
              {...scrollViewProps}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {isFocused && <Snackbar />}
        </View>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.sm },
});
