import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getScaleColor, type ColorScale } from '../../domain/colorScale';
import { colors, radii, spacing } from '../../ui/tokens';

const ASPECT_RATIO = 4 / 3;
const WINDOW_HEIGHT_FRACTION = 0.23;
const COLOR_SCALE: ColorScale = { ramp: 'inferno', scale: 'log', min: 10, max: 5000 };

/** The surfaces of a daylit room in a 240×180 view box, back to front. */
const SURFACES = [
  { name: 'ceiling', cdm2: 60, outline: 'M0 0H240L196 26H62Z' },
  { name: 'left wall', cdm2: 34, outline: 'M0 0L62 26V118L0 180Z' },
  { name: 'right wall', cdm2: 170, outline: 'M240 0L196 26V118L240 180Z' },
  { name: 'back wall', cdm2: 105, outline: 'M62 26H196V118H62Z' },
  { name: 'floor', cdm2: 260, outline: 'M0 180L62 118H196L240 180Z' },
  { name: 'upper panes', cdm2: 4600, outline: 'M104 40h36v28h-36zM144 40h36v28h-36z' },
  { name: 'lower panes', cdm2: 2200, outline: 'M104 72h36v28h-36zM144 72h36v28h-36z' },
  { name: 'near sunlight', cdm2: 2600, outline: 'M101 148h42l-11 24H82zM149 148h42l-2 24h-50z' },
  { name: 'far sunlight', cdm2: 1300, outline: 'M115 130h35l-6 14h-40zM155 130h37l-1 14h-41z' },
  { name: 'picture', cdm2: 420, outline: 'M16 48l28 6v36l-28 12z' },
  { name: 'lamp', cdm2: 14, outline: 'M81 0h2v34l13 14H68l13-14z' },
  { name: 'bulb', cdm2: 5000, outline: 'M72 48a10 5 0 0 0 20 0z' },
  { name: 'desk legs', cdm2: 16, outline: 'M36 126h4v32h-4zM86 126h4v32h-4zM96 112h3v26h-3z' },
  { name: 'desk top', cdm2: 700, outline: 'M58 110h44l-9 17H32z' },
];

export function RoomIllustration(): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 240 180">
        {SURFACES.map(({ name, cdm2, outline }) => (
          <Path key={name} d={outline} fill={getScaleColor(COLOR_SCALE, cdm2)} />
        ))}
        <Circle cx={162} cy={86} r={8} fill="none" stroke={colors.background} strokeWidth={5} />
        <Circle cx={162} cy={86} r={8} fill="none" stroke={colors.text} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: spacing.lg, borderRadius: radii.xl, overflow: 'hidden' },
});
