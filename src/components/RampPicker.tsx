import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getRampColors, RAMP_LABELS, rampSchema, type Ramp } from '../domain/colorScale';
import { layout, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { colors, radii } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

/** Every 17th of a ramp's 256 colors includes the first and the last. */
const GRADIENT_STEP = 17;

export function RampPicker({ ramp, onChange }: { ramp: Ramp; onChange: (ramp: Ramp) => void }): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Color ramp" style={styles.picker}>
      {rampSchema.options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === ramp}
          accessibilityLabel={RAMP_LABELS[option]}
          onPress={() => onChange(option)}
          style={layout.fill}
        >
          <View style={[styles.outline, option === ramp && styles.selectedOutline]}>
            <RampSwatch ramp={option} />
          </View>
          <Text
            variant="caption"
            color={option === ramp ? 'text' : 'secondaryText'}
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {RAMP_LABELS[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function RampSwatch({ ramp }: { ramp: Ramp }): ReactElement {
  const gradientId = useId();
  const stopColors = getRampColors(ramp).filter((_, index) => index % GRADIENT_STEP === 0);
  return (
    <Svg width="100%" height={22}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {stopColors.map((color, index) => (
            <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={radii.sm} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 0, marginHorizontal: -4 },
  outline: {
    padding: 2,
    marginBottom: 2,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOutline: { borderColor: colors.text },
});
