import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { SaveFailureBanner } from './components/SaveFailureBanner';
import { MissingSessionsDialog } from './components/sync/MissingSessionsDialog';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { useLaunch } from './screens/launch/useLaunch';
import type { Services } from './services';
import { fontAssets } from './ui/fonts';
import { colors } from './ui/tokens';

interface AppProps {
  services: Services;
  /** Called when the sessions, or the reason why they did not load, are on screen. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { runtime, failure, retry } = useLaunch(services);
  const canShowText = areFontsLoaded || fontError !== null;
  const isReady = canShowText && (runtime !== null || failure !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  const content = runtime ? (
    <RuntimeProvider runtime={runtime}>
      <RootNavigator />
      <SaveFailureBanner />
      <MissingSessionsDialog />
    </RuntimeProvider>
  ) : (
    <LaunchScreen failure={failure} locale={services.locale} onRetry={retry} />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {canShowText && <RenderErrorBoundary>{content}</RenderErrorBoundary>}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
