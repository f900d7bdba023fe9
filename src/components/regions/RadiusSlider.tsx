import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_POINT_RADIUS_PX } from '../../domain/shapes';
import { Slider } from '../../ui/Slider';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface RadiusSliderProps {
  radiusPx: number;
  onChange: (radiusPx: number) => void;
  onChangeEnd?: (radiusPx: number) => void;
}

export function RadiusSlider({ radiusPx, ...handlers }: RadiusSliderProps): ReactElement {
  return (
    <Row gap="md">
      <Text variant="footnote" color="secondaryText" aria-hidden>
        Radius
      </Text>
      <Slider
        accessibilityLabel="Radius"
        valueText={`${radiusPx} px`}
        value={radiusPx}
        min={0}
        max={MAX_POINT_RADIUS_PX}
        style={layout.fill}
        {...handlers}
      />
      <Text variant="label" style={styles.value} aria-hidden>
        {radiusPx} px
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40, textAlign: 'right' },
});
