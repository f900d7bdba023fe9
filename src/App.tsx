import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SaveFailureBanner } from './components/SaveFailureBanner';
import { MissingSessionsDialog } from './components/sync/MissingSessionsDialog';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { useLaunch } from './screens/launch/useLaunch';
import type { Services } from './services';
import { fontAssets } from './ui/fonts';
import { colors } from './ui/tokens';

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { runtime, failure, retry } = useLaunch(services);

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
      <SafeAreaProvider>{(areFontsLoaded || fontError) && content}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
