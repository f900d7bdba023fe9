import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Circle, Fill, Group, Path } from 'react-native-skia';

import type { Point } from '../../domain/geometry';
import { colors } from '../../ui/tokens';
import { MapScene, type SceneContent } from './MapScene';
import { toMapPosition, type Viewport } from './viewport';

const RADIUS = 52;
const MAGNIFICATION = 3;
/** From the dragged point to the loupe's center, clear of the finger. */
const DISTANCE = 96;
/** Leaves room for a control at the top of the map. */
const MIN_CENTER_Y = RADIUS + 56;
const CLIP = {
  rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS },
  rx: RADIUS,
  ry: RADIUS,
};
const CROSSHAIR_PATH = 'M-14 0H-4M4 0H14M0 -14V-4M0 4V14';

interface LoupeProps {
  content: SceneContent;
  viewport: SharedValue<Viewport>;
  /** The image point to magnify. */
  point: SharedValue<Point>;
  mapWidth: number;
}

/** A magnified view above the dragged point, or beside it near the top of the map. */
export function Loupe({ content, viewport, point, mapWidth }: LoupeProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y } = toMapPosition(viewport.get(), point.get());
    const centerY = Math.max(y - DISTANCE, MIN_CENTER_Y);
    const sideOffset = Math.sqrt(Math.max(DISTANCE ** 2 - (y - centerY) ** 2, 0));
    const centerX = x + (x > mapWidth / 2 ? -sideOffset : sideOffset);
    return [{ translateX: Math.min(Math.max(centerX, RADIUS), mapWidth - RADIUS) }, { translateY: centerY }];
  });
  const magnifiedViewport = useDerivedValue(() => {
    const scale = viewport.get().scale * MAGNIFICATION;
    return { x: -(point.get().x + 0.5) * scale, y: -(point.get().y + 0.5) * scale, scale };
  });

  return (
    <Group transform={transform}>
      <Circle cx={0} cy={0} r={RADIUS + 3} color={colors.scrim} />
      <Group clip={CLIP}>
        <Fill color={colors.background} />
        <MapScene {...content} isPixelated viewport={magnifiedViewport} />
      </Group>
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={3.5} color={colors.scrim} />
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={1.5} color={colors.text} />
      <Circle cx={0} cy={0} r={RADIUS} style="stroke" strokeWidth={2.5} color={colors.text} />
    </Group>
  );
}
