import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScalePosition, type ColorScale, type LuminanceRange } from '../../domain/colorScale';
import { moveRangeLimit, type RangeLimit } from '../../domain/displayRange';
import { formatCompact } from '../../domain/formatNumber';
import { getRangeAxis } from '../../domain/histogramBars';
import type { Histogram } from '../../domain/measurement';
import { getAdjustableProps } from '../../ui/adjustable';
import { ScrubArea, type ScrubEvent } from '../../ui/ScrubArea';
import { colors, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useServices } from '../RuntimeContext';
import { HISTOGRAM_LEGEND_GAP, HistogramChart } from './HistogramChart';
import { LEGEND_BAR_HEIGHT } from './Legend';

const THUMB_SIZE = 18;
/** A screen reader's step, as a fraction of the axis. */
const ACCESSIBILITY_STEP = 0.05;
const LIMIT_LABELS: Record<RangeLimit, string> = { min: 'Lower range marker', max: 'Upper range marker' };

interface RangeControlProps {
  /** In displayed units, like `colorScale` and both callbacks. */
  histogram: Histogram;
  colorScale: ColorScale;
  barHeight?: number;
  /** Called during a drag. Pass the range back in `colorScale`, and to the map. */
  onChange: (range: LuminanceRange) => void;
  /** Called with the range to store. */
  onChangeEnd: (range: LuminanceRange) => void;
}

/** The histogram, the legend and the two handles of the display range. */
export function RangeControl({
  histogram,
  colorScale,
  barHeight = 64,
  onChange,
  onChangeEnd,
}: RangeControlProps): ReactElement {
  const { haptics, locale } = useServices();
  const [{ width }, handleLayout] = useLayoutSize();
  // The axis depends on the range, so it is held during a drag.
  const [heldAxis, setHeldAxis] = useState<ColorScale | null>(null);
  const drag = useRef<{ limit: RangeLimit; axis: ColorScale; offsetX: number } | null>(null);
  const axis = heldAxis ?? getRangeAxis(histogram, colorScale);

  function getLimitX(limit: RangeLimit): number {
    return getScalePosition(axis, colorScale[limit]) * width;
  }

  function getDraggedRange({ x, startX }: ScrubEvent): LuminanceRange {
    if (!drag.current) {
      const limit = startX < (getLimitX('min') + getLimitX('max')) / 2 ? 'min' : 'max';
      const offsetX = getLimitX(limit) - startX;
      // A handle under the finger keeps its offset; a distant one jumps to the finger.
      drag.current = { limit, axis, offsetX: Math.abs(offsetX) < MIN_TOUCH_SIZE / 2 ? offsetX : 0 };
      setHeldAxis(axis);
      haptics.play('selection');
    }
    return moveRangeLimit(
      colorScale,
      drag.current.limit,
      drag.current.axis,
      (x + drag.current.offsetX) / width,
    );
  }

  function endDrag(event: ScrubEvent): void {
    onChangeEnd(getDraggedRange(event));
    drag.current = null;
    setHeldAxis(null);
  }

  function stepLimit(limit: RangeLimit, direction: number): void {
    const position = getScalePosition(axis, colorScale[limit]) + direction * ACCESSIBILITY_STEP;
    onChangeEnd(moveRangeLimit(colorScale, limit, axis, position));
  }

  return (
    <ScrubArea
      onLayout={handleLayout}
      onScrub={(event) => onChange(getDraggedRange(event))}
      onScrubEnd={endDrag}
    >
      <HistogramChart histogram={histogram} colorScale={colorScale} axis={axis} barHeight={barHeight} />
      {(['min', 'max'] as const).map((limit) => (
        <View
          key={limit}
          {...getAdjustableProps(
            LIMIT_LABELS[limit],
            `${formatCompact(colorScale[limit], locale)} cd/m²`,
            (direction) => stepLimit(limit, direction),
          )}
          style={[styles.handle, { left: getLimitX(limit) - THUMB_SIZE / 2 }]}
        >
          <View
            style={[
              styles.marker,
              { height: barHeight + HISTOGRAM_LEGEND_GAP + (LEGEND_BAR_HEIGHT - THUMB_SIZE) / 2 },
            ]}
          />
          <View style={styles.thumb} />
        </View>
      ))}
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: 0, width: THUMB_SIZE, alignItems: 'center' },
  marker: { width: 1.5, backgroundColor: colors.text },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.text },
});
