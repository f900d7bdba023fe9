import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DraftControls } from '../../../components/map/DraftControls';
import { RadiusSlider } from '../../../components/regions/RadiusSlider';
import type { RegionEditor } from '../../../components/regions/useRegionEditor';
import type { ShapeType } from '../../../domain/geometry';
import type { Region } from '../../../domain/records/region';
import { Column } from '../../../ui/Stack';
import { spacing } from '../../../ui/tokens';
import type { SessionView } from '../useSessionView';
import { RegionDetails } from './RegionDetails';
import { ShapeIllustration } from './ShapeIllustration';

interface RegionPanelProps {
  view: SessionView;
  editor: RegionEditor;
  shapeType: ShapeType;
  isCompact: boolean;
  onRename: (region: Region) => void;
}

/** The panel of the Point, Line and Polygon tools: the selected region, or how to draw one. */
export function RegionPanel({ shapeType, onRename, ...props }: RegionPanelProps): ReactElement {
  const { selectedRegion, draft, radiusPx, setRadiusPx } = props.editor;
  if (selectedRegion) {
    return (
      <RegionDetails
        key={selectedRegion.id}
        {...props}
        region={selectedRegion}
        onRename={() => onRename(selectedRegion)}
      />
    );
  }
  return (
    <Column style={[styles.instructions, props.isCompact && styles.compactInstructions]}>
      {!props.isCompact && <ShapeIllustration type={shapeType} />}
      <DraftControls type={shapeType} draft={draft} />
      {shapeType === 'point' && <RadiusSlider radiusPx={radiusPx} onChange={setRadiusPx} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  instructions: { minHeight: 224, paddingVertical: spacing.md },
  compactInstructions: { minHeight: 0 },
});
