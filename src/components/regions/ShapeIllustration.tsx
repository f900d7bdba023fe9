import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Point, ShapeType } from '../../domain/geometry';
import { colors, radii } from '../../ui/tokens';

const VERTICES: Record<ShapeType, Point[]> = {
  point: [{ x: 80, y: 40 }],
  line: [
    { x: 20, y: 56 },
    { x: 140, y: 24 },
  ],
  polygon: [
    { x: 30, y: 22 },
    { x: 104, y: 14 },
    { x: 134, y: 42 },
    { x: 110, y: 66 },
    { x: 38, y: 60 },
  ],
};

/** An example of what a tool draws. It fills the free height of its parent. */
export function ShapeIllustration({ type }: { type: ShapeType }): ReactElement {
  const vertices = VERTICES[type];
  const outline = {
    stroke: colors.accent,
    strokeWidth: 1.5,
    strokeDasharray: '5 4',
    fill: colors.accentSurface,
  };
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={160} height={80}>
        {type === 'point' ? (
          <Circle cx={80} cy={40} r={26} {...outline} />
        ) : (
          <Path
            d={`M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}${type === 'polygon' ? 'Z' : ''}`}
            {...outline}
          />
        )}
        {vertices.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={5} fill={colors.text} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
