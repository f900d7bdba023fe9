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
const TICK_SPACING = 56;
const LABEL_WIDTH = 96;
/** The width of a digit of a tick label, which keeps the outer labels inside the legend. */
const DIGIT_WIDTH = 7.5;

interface LegendProps {
  colorScale: ColorScale;
  /** Defaults to `colorScale`. */
  axis?: ColorScale;
}

/** The color strip with labelled ticks. */
export function Legend({ colorScale, axis = colorScale }: LegendProps): ReactElement {
  const locale = useLocale();
  const [{ width }, handleLayout] = useLayoutSize();
  const ticks = width === 0 ? [] : getLuminanceTicks(axis, Math.max(Math.floor(width / TICK_SPACING), 2));
  return (
    <View testID="legend" onLayout={handleLayout} aria-hidden>
      <RampBar colorScale={colorScale} axis={axis} height={LEGEND_BAR_HEIGHT} />
      <View style={styles.labels}>
        {ticks.map((tick) => {
          const label = formatCompact(tick, locale);
          const margin = (label.length * DIGIT_WIDTH) / 2;
          const center = Math.min(Math.max(getScalePosition(axis, tick) * width, margin), width - margin);
          return (
            <Text
              key={tick}
              variant="caption"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={1.15}
              style={[styles.label, { left: center - LABEL_WIDTH / 2 }]}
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
  labels: { height: 24, overflow: 'hidden' },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
