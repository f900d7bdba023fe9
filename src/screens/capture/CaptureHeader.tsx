import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../components/RuntimeContext';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { CameraConfiguration } from '../../workflows/capture/captureContext';
import { getNextSelfTimerSec, type CaptureState } from '../../workflows/capture/captureState';
import { SteadinessBadge } from './SteadinessBadge';

interface CaptureHeaderProps {
  state: CaptureState;
  configuration: CameraConfiguration;
}

export function CaptureHeader({ state, configuration }: CaptureHeaderProps): ReactElement {
  const { capture } = useRuntime();
  const { selfTimerSec } = state;
  const isBusy = state.activity.phase !== 'idle';
  const isRaw = configuration.format === 'raw';
  const isTimerOn = selfTimerSec > 0;

  return (
    <ScreenHeader title={<SteadinessBadge />} backIcon={X} backLabel="Close">
      <Touchable
        accessibilityLabel={`Self-timer: ${isTimerOn ? `${selfTimerSec} s` : 'off'}`}
        isDisabled={isBusy}
        onPress={() => capture.setSelfTimer(getNextSelfTimerSec(selfTimerSec))}
        style={styles.target}
      >
        <Icon icon={isTimerOn ? Timer : TimerOff} color={isTimerOn ? 'accent' : 'text'} />
        {isTimerOn && (
          <Text variant="badge" color="accent" maxFontSizeMultiplier={1.2}>
            {selfTimerSec} s
          </Text>
        )}
      </Touchable>
      {configuration.lens.isRawSupported && (
        <Touchable
          role="switch"
          aria-checked={isRaw}
          accessibilityLabel="RAW"
          isDisabled={isBusy}
          onPress={() => capture.setRawPreferred(!isRaw)}
          style={[styles.target, styles.rawTarget]}
        >
          <View style={[styles.rawChip, isRaw && styles.checkedRawChip]}>
            <Text
              variant="badge"
              color={isRaw ? 'inverseText' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}
              style={!isRaw && styles.uncheckedRawLabel}
            >
              RAW
            </Text>
          </View>
        </Touchable>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  rawTarget: { paddingHorizontal: spacing.sm },
  rawChip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.control,
  },
  checkedRawChip: { backgroundColor: colors.accent },
  uncheckedRawLabel: { textDecorationLine: 'line-through' },
});
