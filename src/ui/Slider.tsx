import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAdjustableProps } from './adjustable';
import { ScrubArea } from './ScrubArea';
import { colors, MIN_TOUCH_SIZE, radii } from './tokens';
import { useLayoutSize } from './useLayoutSize';

const THUMB_SIZE = 22;

interface SliderProps {
  accessibilityLabel: string;
  /** The value as a screen reader says it, with its unit. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Called for each new value during a drag. */
  onChange: (value: number) => void;
  /** Called once when a drag, tap or screen-reader step ends. */
  onChangeEnd?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  accessibilityLabel,
  valueText,
  value,
  min,
  max,
  step = 1,
  onChange,
  onChangeEnd,
  style,
}: SliderProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbLeft = max > min ? ((value - min) / (max - min)) * travel : 0;

  function snapValue(rawValue: number): number {
    return Math.min(Math.max(min + Math.round((rawValue - min) / step) * step, min), max);
  }

  function getValueAt(x: number): number {
    return snapValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  }

  function stepValue(direction: number): void {
    const nextValue = snapValue(value + direction * step);
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  }

  return (
    <ScrubArea
      {...getAdjustableProps(accessibilityLabel, valueText, stepValue)}
      style={[styles.slider, style]}
      onLayout={handleLayout}
      onScrub={({ x }) => getValueAt(x) !== value && onChange(getValueAt(x))}
      onScrubEnd={({ x }) => onChangeEnd?.(getValueAt(x))}
    >
      <View style={styles.track}>
        <View style={[styles.filledTrack, { width: thumbLeft + THUMB_SIZE / 2 }]} />
      </View>
      <View style={[styles.thumb, { left: thumbLeft }]} />
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  filledTrack: { height: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
