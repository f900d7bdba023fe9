import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ShapeType } from '../../domain/geometry';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { DraftControls } from '../map/DraftControls';
import { RadiusSlider } from './RadiusSlider';
import { ShapeIllustration } from './ShapeIllustration';
import type { RegionEditor } from './useRegionEditor';

interface DrawingPanelProps {
  editor: RegionEditor;
  shapeType: ShapeType;
  isCompact: boolean;
}

/** How to draw a region, with the controls of the drawing in progress. */
export function DrawingPanel({ editor, shapeType, isCompact }: DrawingPanelProps): ReactElement {
  return (
    <Column style={[styles.panel, isCompact && styles.compactPanel]}>
      {!isCompact && <ShapeIllustration type={shapeType} />}
      <DraftControls type={shapeType} draft={editor.draft} />
      {shapeType === 'point' && <RadiusSlider radiusPx={editor.radiusPx} onChange={editor.setRadiusPx} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 224, paddingVertical: spacing.md },
  compactPanel: { minHeight: 0 },
});
