import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, ToastHost } from '../design-system';
import { FeatureRegistryContext } from '../hooks';
import { ServicesContext } from '../services/context';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionAreas } from './SessionAreas';
import { useStartup } from './useStartup';

function ThemedRoot({ isReady, initialRoute }) {
  const { dark, colors } = useTheme();
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>{isReady && <SessionAreas initialRoute={initialRoute} />}</ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** The providers around the app. `initialRoute` (`{name, params}`) opens above the first screen. */
export function AppRoot({ services, registry, initialRoute }) {
  const isReady = useStartup(services.apiAddress);
  return (
    <ServicesContext value={services}>
      <FeatureRegistryContext value={registry}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ThemedRoot isReady={isReady} initialRoute={initialRoute} />
          </ThemeProvider>
        </SafeAreaProvider>
      </FeatureRegistryContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
