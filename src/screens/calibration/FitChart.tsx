import { scaleLog } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { useLocale } from '../../components/RuntimeContext';
import type { DiagnosedPoint } from '../../domain/calibration/diagnostics';
import { MAX_POINT_ERROR } from '../../domain/calibration/fit';
import { formatCompact } from '../../domain/formatNumber';
import { getLuminanceTicks } from '../../domain/luminanceAxis';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { colors, fontFamilies } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { getPointColor } from './getPointColor';

const HEIGHT = 190;
const MARGIN = { top: 8, right: 12, bottom: 20, left: 48 };
/** Each axis extends by this factor beyond its data. */
const AXIS_PADDING = 1.4;
const MAX_TICK_COUNT = 6;
const TICK_STYLE = { fill: colors.secondaryText, fontFamily: fontFamilies.regular, fontSize: 11 };

interface Axis {
  min: number;
  max: number;
  getPosition: (cdm2: number) => number;
  ticks: number[];
}

function createAxis(values: number[], range: [number, number]): Axis {
  const min = Math.min(...values) / AXIS_PADDING;
  const max = Math.max(...values) * AXIS_PADDING;
  const ticks = getLuminanceTicks({ scale: 'log', min, max }, MAX_TICK_COUNT);
  return { min, max, ticks, getPosition: scaleLog([min, max], range) };
}

/** Meter against estimate on log axes, with the fitted line and the band of unflagged errors. */
export function FitChart({ points, factorK }: { points: DiagnosedPoint[]; factorK: number }): ReactElement {
  const locale = useLocale();
  const [{ width }, handleLayout] = useLayoutSize();
  const bottom = HEIGHT - MARGIN.bottom;
  const right = width - MARGIN.right;
  const xAxis = createAxis(
    points.map((point) => point.estimatedCdm2),
    [MARGIN.left, right],
  );
  const yAxis = createAxis(
    [...points.map((point) => point.meterCdm2), xAxis.min * factorK, xAxis.max * factorK],
    [bottom, MARGIN.top],
  );
  const getY = (estimatedCdm2: number, error: number): number =>
    yAxis.getPosition((factorK * estimatedCdm2) / (1 + error));
  const bandCorners = [
    [MARGIN.left, getY(xAxis.min, MAX_POINT_ERROR)],
    [right, getY(xAxis.max, MAX_POINT_ERROR)],
    [right, getY(xAxis.max, -MAX_POINT_ERROR)],
    [MARGIN.left, getY(xAxis.min, -MAX_POINT_ERROR)],
  ];

  return (
    <Card>
      <Text variant="label" color="secondaryText">
        Meter against estimate, cd/m²
      </Text>
      <View
        accessible
        role="img"
        aria-label="Plot of the points with the fitted line"
        onLayout={handleLayout}
      >
        <Svg width={width} height={HEIGHT}>
          {yAxis.ticks.map((tick) => (
            <G key={tick} transform={`translate(0 ${yAxis.getPosition(tick)})`}>
              <Line x1={MARGIN.left} x2={right} stroke={colors.divider} />
              <SvgText x={MARGIN.left - 6} y={4} textAnchor="end" {...TICK_STYLE}>
                {formatCompact(tick, locale)}
              </SvgText>
            </G>
          ))}
          {xAxis.ticks.map((tick) => (
            <G key={tick} transform={`translate(${xAxis.getPosition(tick)} 0)`}>
              <Line y1={MARGIN.top} y2={bottom} stroke={colors.divider} />
              <SvgText y={HEIGHT - 4} textAnchor="middle" {...TICK_STYLE}>
                {formatCompact(tick, locale)}
              </SvgText>
            </G>
          ))}
          <Polygon points={bandCorners.join(' ')} fill={colors.accent} fillOpacity={0.14} />
          <Line
            x1={MARGIN.left}
            y1={getY(xAxis.min, 0)}
            x2={right}
            y2={getY(xAxis.max, 0)}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          {points.map((point) => (
            <G
              key={point.id}
              transform={`translate(${xAxis.getPosition(point.estimatedCdm2)} ${yAxis.getPosition(point.meterCdm2)})`}
            >
              <Circle r={8} fill={colors[getPointColor(point, points)]} stroke={colors.surface} />
              <SvgText
                y={3.5}
                textAnchor="middle"
                fontFamily={fontFamilies.semiBold}
                fontSize={10}
                fill={colors.inverseText}
              >
                {point.number}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      <Text variant="caption" color="secondaryText">
        Points in the band are within {MAX_POINT_ERROR * 100}% of the fitted line.
      </Text>
    </Card>
  );
}
