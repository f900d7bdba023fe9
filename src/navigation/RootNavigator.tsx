import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RenderErrorBoundary } from '../components/RenderErrorBoundary';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { CalibrationProfilesScreen } from '../screens/calibration-profiles/CalibrationProfilesScreen';
import { CalibrationScreen } from '../screens/calibration/CalibrationScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FrameViewerScreen } from '../screens/frame-viewer/FrameViewerScreen';
import { RecentlyDeletedScreen } from '../screens/recently-deleted/RecentlyDeletedScreen';
import { SessionDetailScreen } from '../screens/session-detail/SessionDetailScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimeLapseAnalysisScreen } from '../screens/time-lapse-analysis/TimeLapseAnalysisScreen';
import { TimeLapseDetailScreen } from '../screens/time-lapse-detail/TimeLapseDetailScreen';
import { TimeLapseRunScreen } from '../screens/time-lapse-run/TimeLapseRunScreen';
import { TimeLapseSetupScreen } from '../screens/time-lapse-setup/TimeLapseSetupScreen';
import { colors } from '../ui/tokens';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which would compete with panning a map or dragging a slider.
  fullScreenGestureEnabled: false,
};
const SLIDE_UP: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, navigation, children }) => (
          <RenderErrorBoundary onLeave={route.name === 'Sessions' ? undefined : () => navigation.goBack()}>
            {children}
          </RenderErrorBoundary>
        )}
      >
        <Stack.Screen name="Sessions" component={SessionsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="FrameViewer" component={FrameViewerScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} options={SLIDE_UP} />
        <Stack.Screen name="TimeLapseSetup" component={TimeLapseSetupScreen} />
        <Stack.Screen name="TimeLapseRun" component={TimeLapseRunScreen} options={SLIDE_UP} />
        <Stack.Screen name="TimeLapseDetail" component={TimeLapseDetailScreen} />
        <Stack.Screen name="TimeLapseAnalysis" component={TimeLapseAnalysisScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="CalibrationProfiles" component={CalibrationProfilesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
