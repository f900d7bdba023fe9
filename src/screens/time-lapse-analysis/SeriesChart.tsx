import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import type { ScaleType } from '../../domain/colorScale';
import { createChartScales } from '../../domain/series/chartGeometry';
import { formatSample, formatShotTime, GAP_LABELS } from '../../domain/series/describeSeries';
import { findNearestShot, type Shot } from '../../domain/series/shots';
import type { Trace } from '../../domain/series/traces';
import { getAdjustableProps } from '../../ui/adjustable';
import { ScrubArea } from '../../ui/ScrubArea';
import { colors, radii } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { AXIS_WIDTH, ChartPlot, TIME_AXIS_HEIGHT } from './ChartPlot';
import { getTraceStyle } from './traceStyles';
import type { Series } from './useSeries';

/** Half the slider's thumb, which aligns the cursor with the thumb below it. */
const PLOT_INSET_X = 11;
const CURSOR_WIDTH = 1.5;
const CURSOR_DOT_SIZE = 12;

interface SeriesChartProps {
  series: Series;
  traces: Trace[];
  /** The shot under the cursor. */
  shot: Shot;
  scale: ScaleType;
  height: number;
  onSeek: (shotIndex: number) => void;
}

/** Each region's mean against clock time. A tap or drag moves the cursor. */
export function SeriesChart({ series, traces, shot, scale, height, onSeek }: SeriesChartProps): ReactElement {
  const locale = useLocale();
  const { timeLapse, shots } = series;
  const [{ width }, handleLayout] = useLayoutSize();
  const size = useMemo(() => ({ width, height }), [width, height]);
  const scales = useMemo(
    () => createChartScales(shots, traces, scale, size, PLOT_INSET_X),
    [shots, traces, scale, size],
  );

  const values = traces.flatMap(({ name, samples }) =>
    samples[shot.index] ? `${name} ${formatSample(samples[shot.index], locale)} cd/m²` : [],
  );
  const summary = shot.status === 'ready' ? values.join(', ') : GAP_LABELS[shot.status];
  const cursorX = scales.getX(shot.timeMs);

  return (
    <ScrubArea
      {...getAdjustableProps(
        'Luminance over time',
        `${formatShotTime(shot, timeLapse, locale)}: ${summary}`,
        (direction) => onSeek(shot.index + direction),
      )}
      style={{ marginLeft: AXIS_WIDTH, height: height + TIME_AXIS_HEIGHT }}
      onLayout={handleLayout}
      onScrub={({ x }) => onSeek(findNearestShot(shots, scales.getTimeMs(x)).index)}
    >
      {width > 0 && (
        <>
          <ChartPlot shots={shots} traces={traces} scales={scales} size={size} />
          <View style={[styles.cursor, { height, left: cursorX - CURSOR_WIDTH / 2 }]} />
          {traces.map(({ id, samples }, index) => {
            const sample = samples[shot.index];
            if (!sample) return null;
            const position = { left: cursorX, top: scales.getY(sample.cdm2) };
            return (
              <View
                key={id}
                style={[styles.dot, position, { backgroundColor: getTraceStyle(index).color }]}
              />
            );
          })}
        </>
      )}
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    width: CURSOR_DOT_SIZE,
    height: CURSOR_DOT_SIZE,
    margin: -CURSOR_DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
});
