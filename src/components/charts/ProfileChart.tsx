import { area, line } from 'd3-shape';
import { useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { getScaleColor, getScaleLuminance, getScalePosition, type ColorScale } from '../../domain/colorScale';
import { COVERAGE_LABELS } from '../../domain/describeStatistics';
import { formatCompact, formatLuminance, formatNumber } from '../../domain/formatNumber';
import type { Locale } from '../../domain/locale';
import { createPaddedAxis, getLuminanceTicks } from '../../domain/luminanceAxis';
import { MIN_PLOTTED_CDM2 } from '../../domain/luminanceCode';
import type { ProfileSample } from '../../domain/measurement';
import { downsampleProfile, findProfileSample } from '../../domain/profile';
import { getAdjustableProps } from '../../ui/adjustable';
import { ScrubArea } from '../../ui/ScrubArea';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/tokens';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { useLocale } from '../RuntimeContext';

const HEIGHT = 60;
const MAX_TICK_COUNT = 3;
const TICK_LABEL_HEIGHT = 16;
const COLUMN_COUNT = 200;
const GRADIENT_OFFSETS = Array.from({ length: 17 }, (_, index) => index / 16);
const ACCESSIBILITY_STEP = 0.05;

interface ProfileChartProps {
  /** Uncalibrated and not empty. */
  profile: ProfileSample[];
  factorK: number;
  colorScale: ColorScale;
  /** The scrubbed position as a fraction of the line's length, or null. */
  cursorFraction: number | null;
  onScrub: (fraction: number) => void;
}

function describeSample(
  { cdm2, coverage, distancePx }: ProfileSample,
  factorK: number,
  locale: Locale,
): string {
  const luminance = formatLuminance(cdm2 * factorK, locale, coverage === 'clipped');
  const note = coverage === 'valid' ? '' : ` · ${COVERAGE_LABELS[coverage]}`;
  return `${luminance} cd/m² at ${formatNumber(distancePx, locale)} px${note}`;
}

/** Luminance against distance along a line, filled with the map's colors. */
export function ProfileChart({
  profile,
  factorK,
  colorScale,
  cursorFraction,
  onScrub,
}: ProfileChartProps): ReactElement {
  const locale = useLocale();
  const gradientId = useId();
  const [{ width }, handleLayout] = useLayoutSize();
  const samples = useMemo(() => downsampleProfile(profile, COLUMN_COUNT), [profile]);
  const lengthPx = profile.at(-1)!.distancePx;

  const getValue = ({ cdm2 }: ProfileSample): number => Math.max(cdm2, MIN_PLOTTED_CDM2) * factorK;
  const values = samples.map(getValue);
  const range = { min: Math.min(...values), max: Math.max(...values) };
  const axis = { ...colorScale, ...createPaddedAxis(colorScale.scale, range, 0.1) };
  const getTickY = (cdm2: number): number => (1 - getScalePosition(axis, cdm2)) * HEIGHT;
  const getX = ({ distancePx }: ProfileSample): number => (distancePx / Math.max(lengthPx, 1)) * width;
  const getY = (sample: ProfileSample): number => getTickY(getValue(sample));

  const ticks = getLuminanceTicks(axis, MAX_TICK_COUNT);
  const cursor = cursorFraction === null ? undefined : findProfileSample(profile, cursorFraction);
  const cursorText = cursor ? describeSample(cursor, factorK, locale) : 'Drag to follow the line';
  const scrubTo = (fraction: number): void => onScrub(Math.min(Math.max(fraction, 0), 1));
  const clippedPath = line(getX, getY).defined(({ coverage }) => coverage === 'clipped')(samples);

  return (
    <Row style={styles.chart}>
      <View style={styles.tickLabels} aria-hidden>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={[styles.tickLabel, { top: getTickY(tick) - TICK_LABEL_HEIGHT / 2 }]}
          >
            {formatCompact(tick, locale)}
          </Text>
        ))}
      </View>
      <ScrubArea
        {...getAdjustableProps('Luminance profile', cursorText, (direction) =>
          scrubTo((cursorFraction ?? 0) + direction * ACCESSIBILITY_STEP),
        )}
        style={layout.fill}
        onLayout={handleLayout}
        onScrub={({ x }) => scrubTo(x / width)}
      >
        <Svg width="100%" height={HEIGHT} fill="none">
          <Defs>
            <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={HEIGHT} x2={0} y2={0}>
              {GRADIENT_OFFSETS.map((offset) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={getScaleColor(colorScale, getScaleLuminance(axis, offset))}
                />
              ))}
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={getTickY(tick)}
              y2={getTickY(tick)}
              stroke={colors.border}
            />
          ))}
          <Path d={area(getX, HEIGHT, getY)(samples) ?? ''} fill={`url(#${gradientId})`} />
          <Path d={line(getX, getY)(samples) ?? ''} stroke={colors.text} strokeLinejoin="round" />
          {clippedPath && (
            <Path d={clippedPath} stroke={colors.danger} strokeWidth={3} strokeLinecap="round" />
          )}
          {cursor && (
            <>
              <Line
                x1={getX(cursor)}
                x2={getX(cursor)}
                y1={0}
                y2={HEIGHT}
                stroke={colors.text}
                strokeWidth={1.5}
              />
              <Circle
                cx={getX(cursor)}
                cy={getY(cursor)}
                r={5}
                fill={colors.text}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
        <Row isSpread style={styles.caption}>
          <Text
            variant={cursor ? 'badge' : 'caption'}
            color={cursor ? 'text' : 'secondaryText'}
            style={layout.shrink}
          >
            {cursorText}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatNumber(lengthPx, locale)} px
          </Text>
        </Row>
      </ScrubArea>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  tickLabels: { width: 52, height: HEIGHT },
  tickLabel: { position: 'absolute', left: 0, right: 0, textAlign: 'right' },
  caption: { marginTop: 4 },
});
