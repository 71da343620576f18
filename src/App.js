import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { FailureScreen } from './components/FailureScreen';
import { RootStack } from './navigation/RootStack';
import { ServicesContext } from './services/ServicesContext';
import { StoresProvider } from './bootstrap/StoresProvider';

const renderFailure = ({ error, resetErrorBoundary }) => (
  <FailureScreen error={error} onRetry={resetErrorBoundary} />
);

/** `services` is the app's only way to the phone, the network and the clock. */
export const App = ({ services }) => {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ServicesContext value={services}>
          <StoresProvider>
            <ErrorBoundary fallbackRender={renderFailure}>
              <RootStack />
            </ErrorBoundary>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
