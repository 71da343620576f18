import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { useErrorLogging } from '../hooks/useErrorLogging';
import { describeError } from '../text/describeError';
import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';

/** Replaces the whole app, so it needs neither navigation nor stores. */
export const FailureScreen = ({ error, onRetry }) => {
  const colors = useColors();
  useErrorLogging(error);
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" {...describeError(error)}>
          <AppButton label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.xl },
});
