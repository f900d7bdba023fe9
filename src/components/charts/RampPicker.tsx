import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rampSchema, type Ramp } from '../../domain/colorScale';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { RampBar } from './RampBar';

const RAMP_LABELS: Record<Ramp, string> = {
  turbo: 'Turbo',
  inferno: 'Inferno',
  magma: 'Magma',
  viridis: 'Viridis',
};

const RampSwatch = memo(function RampSwatch({ ramp }: { ramp: Ramp }): ReactElement {
  return <RampBar colorScale={{ ramp, scale: 'linear', min: 0, max: 1 }} height={22} cornerRadius={5} />;
});

interface RampPickerProps {
  value: Ramp;
  onChange: (ramp: Ramp) => void;
}

export function RampPicker({ value, onChange }: RampPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Color ramp" style={styles.picker}>
      {rampSchema.options.map((ramp) => (
        <Touchable
          key={ramp}
          role="radio"
          aria-checked={ramp === value}
          accessibilityLabel={RAMP_LABELS[ramp]}
          onPress={() => onChange(ramp)}
          style={styles.option}
        >
          <View style={[styles.frame, ramp === value && styles.selectedFrame]}>
            <RampSwatch ramp={ramp} />
          </View>
          <Text
            variant="caption"
            color={ramp === value ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {RAMP_LABELS[ramp]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', marginHorizontal: -3 },
  option: { flex: 1, gap: 2 },
  frame: { padding: 2, borderWidth: 1.5, borderRadius: radii.sm, borderColor: colors.transparent },
  selectedFrame: { borderColor: colors.text },
});
