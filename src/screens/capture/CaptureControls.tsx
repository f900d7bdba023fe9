import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../components/RuntimeContext';
import { useActiveTimeLapse } from '../../components/time-lapse/useActiveTimeLapse';
import { useOpenTimeLapseRun } from '../../components/time-lapse/useOpenTimeLapseRun';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { CaptureState } from '../../workflows/capture/captureState';
import type { CaptureActions } from './useCaptureActions';

const SHUTTER_SIZE = 76;

export function CaptureControls({
  state,
  actions,
}: {
  state: CaptureState;
  actions: CaptureActions;
}): ReactElement {
  const { capture } = useRuntime();
  const navigation = useNavigation();
  const openTimeLapseRun = useOpenTimeLapseRun();
  const scheduledTimeLapse = useActiveTimeLapse();
  const isBusy = state.activity.phase !== 'idle';
  const isBlocked = isBusy || state.failure?.code === 'storageFull';

  function openTimeLapse(): void {
    if (scheduledTimeLapse) openTimeLapseRun(scheduledTimeLapse.id);
    else navigation.navigate('TimeLapseSetup');
  }

  return (
    <View style={styles.controls}>
      <SideButton label="Meter" icon={Scan} isDisabled={isBlocked} onPress={actions.meterScene} />
      {isBusy ? (
        <Touchable accessibilityLabel="Stop" onPress={() => capture.stopCapture()} style={styles.shutter}>
          <View style={styles.stopSquare} />
        </Touchable>
      ) : (
        <Touchable
          accessibilityLabel="Shutter"
          isDisabled={isBlocked}
          onPress={actions.releaseShutter}
          style={styles.shutter}
        >
          <View style={styles.shutterDisk} />
        </Touchable>
      )}
      <SideButton label="Time-lapse" icon={Layers} isDisabled={isBlocked} onPress={openTimeLapse} />
    </View>
  );
}

interface SideButtonProps {
  label: string;
  icon: IconComponent;
  isDisabled: boolean;
  onPress: () => void;
}

function SideButton({ label, icon, ...props }: SideButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} style={styles.sideButton} {...props}>
      <View style={styles.sideIcon}>
        <Icon icon={icon} />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutterDisk: { width: '100%', height: '100%', borderRadius: radii.pill, backgroundColor: colors.text },
  stopSquare: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.danger },
  sideButton: { width: 104, alignItems: 'center', gap: spacing.xs },
  sideIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
