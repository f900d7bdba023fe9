import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScalePosition, type ColorScale } from '../../domain/colorScale';
import { formatCompact } from '../../domain/formatNumber';
import { getLuminanceTicks } from '../../domain/luminanceAxis';
import { Text } from '../../ui/Text';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useLocale } from '../RuntimeContext';
import { RampBar } from './RampBar';

export const LEGEND_BAR_HEIGHT = 8;
const MIN_TICK_SPACING = 56;
const MAX_FONT_SIZE_MULTIPLIER = 1.15;
/** The width of a tabular digit of a tick label, rounded up. */
const DIGIT_WIDTH = 8;

interface LegendProps {
  colorScale: ColorScale;
  /** Defaults to `colorScale`. */
  axis?: ColorScale;
}

/** The color strip with labelled ticks. */
export function Legend({ colorScale, axis = colorScale }: LegendProps): ReactElement {
  const locale = useLocale();
  const [{ width }, handleLayout] = useLayoutSize();
  const tickSpacing = Math.max(MIN_TICK_SPACING, (formatCompact(axis.max, locale).length + 2) * DIGIT_WIDTH);
  const ticks = width === 0 ? [] : getLuminanceTicks(axis, Math.max(Math.floor(width / tickSpacing), 2));
  return (
    <View testID="legend" onLayout={handleLayout} aria-hidden>
      <RampBar colorScale={colorScale} axis={axis} height={LEGEND_BAR_HEIGHT} />
      <View style={styles.labels}>
        {ticks.map((tick) => {
          const label = formatCompact(tick, locale);
          const margin = (label.length * DIGIT_WIDTH * MAX_FONT_SIZE_MULTIPLIER) / 2;
          const center = Math.min(Math.max(getScalePosition(axis, tick) * width, margin), width - margin);
          return (
            <Text
              key={tick}
              variant="caption"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
              style={[styles.label, { left: center - margin, width: 2 * margin }]}
            >
              {label}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { height: 24 },
  label: { position: 'absolute', bottom: 0 },
});
