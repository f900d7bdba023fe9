import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getScaleColor, type ColorScale } from '../../domain/colorScale';
import { formatLuminance } from '../../domain/formatNumber';
import { getDataAxis, getHistogramBars } from '../../domain/histogramBars';
import type { Histogram } from '../../domain/measurement';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useLocale } from '../RuntimeContext';
import { Legend } from './Legend';

const BAR_COUNT = 60;
const BAR_GAP = 1;
const MIN_BAR_HEIGHT = 2;
const OUT_OF_RANGE_COLOR = '#55555E';

/** The space between the bars and the legend. */
export const HISTOGRAM_LEGEND_GAP = 3;

interface HistogramChartProps {
  /** In displayed units, like `colorScale`: apply `scaleHistogram` first. */
  histogram: Histogram;
  colorScale: ColorScale;
  /** Defaults to the extent of the histogram. */
  axis?: ColorScale;
  /** The height of the tallest bar. */
  barHeight: number;
}

/** A histogram in the map's colors above its legend. Bars outside the display range are gray. */
export function HistogramChart({
  histogram,
  colorScale,
  axis,
  barHeight,
}: HistogramChartProps): ReactElement {
  const locale = useLocale();
  const [{ width }, handleLayout] = useLayoutSize();
  const chartAxis = useMemo(() => axis ?? getDataAxis(histogram, colorScale), [axis, histogram, colorScale]);
  const bars = useMemo(() => getHistogramBars(histogram, chartAxis, BAR_COUNT), [histogram, chartAxis]);
  const tallestBar = bars.reduce((tallest, bar) => (bar.count > tallest.count ? bar : tallest));
  const pitch = width / BAR_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={`Histogram, most pixels near ${formatLuminance(tallestBar.centerCdm2, locale)} cd/m²`}
      onLayout={handleLayout}
      style={{ gap: HISTOGRAM_LEGEND_GAP }}
    >
      <Svg testID="histogram-bars" width="100%" height={barHeight}>
        {bars.map(({ centerCdm2, count }, index) => {
          if (count <= 0 || width === 0) return null;
          const height = Math.max((count / tallestBar.count) * barHeight, MIN_BAR_HEIGHT);
          const isInRange = centerCdm2 >= colorScale.min && centerCdm2 <= colorScale.max;
          return (
            <Rect
              key={index}
              x={index * pitch + BAR_GAP / 2}
              y={barHeight - height}
              width={pitch - BAR_GAP}
              height={height}
              rx={1}
              fill={isInRange ? getScaleColor(colorScale, centerCdm2) : OUT_OF_RANGE_COLOR}
            />
          );
        })}
      </Svg>
      <Legend colorScale={colorScale} axis={chartAxis} />
    </View>
  );
}
