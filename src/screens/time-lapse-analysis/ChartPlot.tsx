import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { useLocale } from '../../components/RuntimeContext';
import { formatCompact } from '../../domain/formatNumber';
import type { Size } from '../../domain/geometry';
import { getLuminanceTicks } from '../../domain/luminanceAxis';
import { createGapPath, createTracePaths, type ChartScales } from '../../domain/series/chartGeometry';
import type { Shot } from '../../domain/series/shots';
import { getTimeTicks } from '../../domain/series/timeAxis';
import type { Trace } from '../../domain/series/traces';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { getTraceStyle } from './traceStyles';

/** The column left of the plot, which holds the luminance labels. */
export const AXIS_WIDTH = 48;
export const TIME_AXIS_HEIGHT = 20;
export const GAP_COLOR = 'rgba(255, 255, 255, 0.1)';

const LUMINANCE_TICK_SPACING = 24;
const TIME_TICK_SPACING = 72;
const TIME_LABEL_WIDTH = 120;
const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7;

interface ChartPlotProps {
  shots: Shot[];
  traces: Trace[];
  scales: ChartScales;
  size: Size;
}

/** The axes and traces, which are not redrawn while the cursor moves. */
export const ChartPlot = memo(function ChartPlot({
  shots,
  traces,
  scales,
  size,
}: ChartPlotProps): ReactElement {
  const locale = useLocale();
  const { width, height } = size;
  const { axis, startMs, endMs, getX, getY } = scales;
  const luminanceTicks = getLuminanceTicks(axis, Math.floor(height / LUMINANCE_TICK_SPACING));
  const timeTicks = getTimeTicks(startMs, endMs, Math.max(Math.floor(width / TIME_TICK_SPACING), 1), locale);

  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={width} height={height} fill="none">
        <Path testID="chart-gaps" d={createGapPath(shots, scales, height)} fill={GAP_COLOR} />
        {luminanceTicks.map((tick) => (
          <Line key={tick} x1={0} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
        ))}
        <Line x1={0} x2={width} y1={height - 0.5} y2={height - 0.5} stroke={colors.border} />
        {traces.map((trace, index) => {
          const { color, dashPattern } = getTraceStyle(index);
          const { line, dots, clippedMarks } = createTracePaths(trace, scales);
          return (
            <G key={trace.id} strokeLinecap="round" strokeLinejoin="round">
              <Path
                testID="chart-line"
                d={line}
                stroke={color}
                strokeWidth={2}
                strokeDasharray={dashPattern}
              />
              <Path d={dots} stroke={color} strokeWidth={5} />
              <Path d={clippedMarks} fill={colors.danger} />
            </G>
          );
        })}
      </Svg>
      {luminanceTicks.map((tick) => (
        <Text
          key={tick}
          {...LABEL_PROPS}
          adjustsFontSizeToFit
          style={[styles.luminanceLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}
        >
          {formatCompact(tick, locale)}
        </Text>
      ))}
      {timeTicks.map(({ timeMs, label }) => {
        const center = Math.min(getX(timeMs), width + spacing.sm - (label.length * CHARACTER_WIDTH) / 2);
        return (
          <Text
            key={timeMs}
            {...LABEL_PROPS}
            isCentered
            style={[styles.timeLabel, { top: height + spacing.xs, left: center - TIME_LABEL_WIDTH / 2 }]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
});

const LABEL_PROPS = {
  variant: 'caption',
  color: 'secondaryText',
  numberOfLines: 1,
  allowFontScaling: false,
} as const;

const styles = StyleSheet.create({
  plot: { position: 'absolute', pointerEvents: 'none' },
  luminanceLabel: {
    position: 'absolute',
    left: -AXIS_WIDTH - spacing.md,
    width: AXIS_WIDTH + spacing.md - 6,
    textAlign: 'right',
  },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH },
});
