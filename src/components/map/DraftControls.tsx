import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { ShapeType } from '../../domain/geometry';
import { MIN_POLYGON_VERTEX_COUNT } from '../../domain/shapes';
import { Button } from '../../ui/Button';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ShapeDraft } from './useShapeDraft';

function getInstruction(type: ShapeType, vertexCount: number): { title: string; detail: string } {
  if (type === 'point') {
    return { title: 'Tap the spot to measure', detail: 'Drag it afterwards to place it exactly.' };
  }
  if (type === 'line') {
    return {
      title: vertexCount === 0 ? 'Tap where the line starts' : 'Tap where the line ends',
      detail: 'You get its average and a profile of the luminance along it.',
    };
  }
  if (vertexCount < MIN_POLYGON_VERTEX_COUNT) {
    return {
      title: vertexCount === 0 ? 'Tap the corners of an area' : `Tap corner ${vertexCount + 1}`,
      detail: 'Use three or more, as around a window or a desk.',
    };
  }
  return {
    title: `${vertexCount} corners`,
    detail: 'Add more, or tap the first corner to close the outline.',
  };
}

/** The next step of a drawing, with Undo and Close. */
export function DraftControls({ type, draft }: { type: ShapeType; draft: ShapeDraft }): ReactElement {
  const { title, detail } = getInstruction(type, draft.shape?.points.length ?? 0);
  return (
    <Column>
      <Column gap="xs" aria-live="polite">
        <Text variant="headline">{title}</Text>
        <Text variant="footnote" color="secondaryText">
          {detail}
        </Text>
      </Column>
      {type !== 'point' && (
        <Row>
          <Button
            label="Undo"
            icon={Undo2}
            variant="secondary"
            isCompact
            isDisabled={draft.shape === null}
            onPress={draft.undoVertex}
          />
          {type === 'polygon' && (
            <Button
              label="Close outline"
              icon={Check}
              isCompact
              isDisabled={!draft.canClose}
              onPress={draft.closePolygon}
              style={layout.fill}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
