import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point, Shape } from '../../domain/geometry';
import { getLabelAnchor, moveVertex } from '../../domain/shapes';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { MapAnchor } from './MapAnchor';
import { MapHandle } from './MapHandle';
import { SpotMarker } from './SpotMarker';

interface ShapeHandlesProps {
  shape: Shape;
  /** Called during a drag. Pass the shape back here and in the map's `outlines`. */
  onChange: (shape: Shape) => void;
  onChangeEnd?: (shape: Shape) => void;
  /** Receives the index of a tapped vertex and the pixel under the finger. */
  onTapVertex?: (vertexIndex: number, pixel: Point) => void;
}

/** A draggable handle on each vertex. */
export function ShapeHandles({ shape, onChange, onChangeEnd, onTapVertex }: ShapeHandlesProps): ReactElement {
  return (
    <>
      {shape.points.map((point, index) => (
        <MapHandle
          key={index}
          point={point}
          accessibilityLabel={shape.type === 'point' ? 'Center of the point' : `Vertex ${index + 1}`}
          onMove={(pixel) => onChange(moveVertex(shape, index, pixel))}
          onMoveEnd={(pixel) => onChangeEnd?.(moveVertex(shape, index, pixel))}
          onTap={(pixel) => onTapVertex?.(index, pixel)}
        >
          {shape.type === 'point' ? <SpotMarker /> : undefined}
        </MapHandle>
      ))}
    </>
  );
}

interface ShapeLabelProps {
  shape: Shape;
  name: string;
  /** Without it, touches reach the map. */
  onPress?: () => void;
}

/** A shape's name, pinned above it. */
export function ShapeLabel({ shape, name, onPress }: ShapeLabelProps): ReactElement {
  const label = (
    <View style={styles.label}>
      <Text variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </View>
  );
  return (
    <MapAnchor point={getLabelAnchor(shape)} calloutGap={spacing.md} isInteractive={onPress !== undefined}>
      {onPress ? (
        <Touchable accessibilityLabel={`Select ${name}`} hitSlop={spacing.md} onPress={onPress}>
          {label}
        </Touchable>
      ) : (
        label
      )}
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: 140,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
});
