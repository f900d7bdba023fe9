import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../components/RuntimeContext';
import { LENS_LABELS, type LensCapabilities } from '../../domain/lens';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsLandscape } from '../../ui/useIsLandscape';
import type { CaptureState } from '../../workflows/capture/captureState';
import { ViewfinderNotice } from './ViewfinderNotice';

const COUNTDOWN_SIZE = 128;

interface ViewfinderProps {
  state: CaptureState;
  lens: LensCapabilities;
  onRetry: () => void;
}

export function Viewfinder({
  state,
  lens: { lens, sensorWidth, sensorHeight },
  onRetry,
}: ViewfinderProps): ReactElement {
  const { capture, services, sharedCamera } = useRuntime();
  const { CameraView } = services.camera;
  const { activity, lenses } = state;
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  useEffect(() => sharedCamera.keepOpen(lens), [sharedCamera, lens]);
  useEffect(() => services.keepAwake.acquire(), [services]);

  const orientationStyle = isLandscape
    ? { flex: 1, paddingBottom: Math.max(bottom, spacing.sm) }
    : { height: (width * sensorWidth) / sensorHeight, flexShrink: 1 };
  return (
    <View style={[styles.viewfinder, orientationStyle]}>
      <CameraView style={StyleSheet.absoluteFill} />
      <ViewfinderNotice state={state} onRetry={onRetry} />
      {activity.phase === 'countdown' && (
        <View style={styles.countdownLayer}>
          <View role="timer" style={styles.countdown}>
            <Text variant="display">{activity.remainingSec}</Text>
          </View>
        </View>
      )}
      {lenses.length > 1 && activity.phase === 'idle' && (
        <SegmentedControl
          accessibilityLabel="Lens"
          background="overlay"
          options={lenses.map((option) => ({ value: option.lens, label: LENS_LABELS[option.lens] }))}
          value={lens}
          onChange={(value) => capture.selectLens(value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    padding: spacing.md,
    paddingBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  countdownLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  countdown: {
    width: COUNTDOWN_SIZE,
    height: COUNTDOWN_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
