import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Circle, Group, Path } from 'react-native-skia';

import type { Shape } from '../../domain/geometry';
import { colors } from '../../ui/tokens';
import type { Viewport } from './viewport';

const HALO_COLOR = 'rgba(0, 0, 0, 0.4)';
const FILL_COLOR = 'rgba(255, 255, 255, 0.14)';

export interface MapOutline {
  id: string;
  shape: Shape;
  /** Defaults to white. */
  color?: string;
  /** Draws a heavier line and tints a polygon's area. */
  isSelected?: boolean;
  /** Leaves out the closing edge of a polygon that is being drawn. */
  isOpen?: boolean;
}

interface ShapeOutlineProps {
  outline: MapOutline;
  viewport: DerivedValue<Viewport>;
}

/** A shape in image coordinates, with a stroke of constant width on screen and a dark halo for contrast. */
export function ShapeOutline({ outline, viewport }: ShapeOutlineProps): ReactElement {
  const { shape, color = colors.text, isSelected, isOpen } = outline;
  const lineWidth = isSelected ? 2.5 : 1.5;
  const strokeWidth = useDerivedValue(() => lineWidth / viewport.get().scale);
  const haloWidth = useDerivedValue(() => (lineWidth + 1.5) / viewport.get().scale);

  const vertices = shape.points.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 }));
  const isClosed = shape.type === 'polygon' && !isOpen;
  const path = `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}${isClosed ? 'Z' : ''}`;
  const figure =
    shape.type === 'point' ? (
      <Circle c={vertices[0]} r={(shape.radiusPx ?? 0) + 0.5} />
    ) : (
      <Path path={path} />
    );

  return (
    <>
      {isClosed && isSelected && <Path path={path} fillType="evenOdd" color={FILL_COLOR} />}
      <Group style="stroke" strokeJoin="round" strokeCap="round" strokeWidth={haloWidth} color={HALO_COLOR}>
        {figure}
      </Group>
      <Group style="stroke" strokeJoin="round" strokeCap="round" strokeWidth={strokeWidth} color={color}>
        {figure}
      </Group>
    </>
  );
}
