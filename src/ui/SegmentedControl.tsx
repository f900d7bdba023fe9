import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Use `overlay` over an image. */
  background?: ColorName;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  background = 'control',
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors[background] }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant={isSelected ? 'label' : 'footnote'}
                color={isSelected ? 'inverseText' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  // The track is shorter than the touch targets that lie over it.
  track: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0, borderRadius: radii.pill },
  segment: { height: MIN_TOUCH_SIZE, flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  pill: {
    height: 32,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.text },
});
