import type { ReactElement } from 'react';

import { DrawingPanel } from '../../../components/regions/DrawingPanel';
import type { RegionEditor } from '../../../components/regions/useRegionEditor';
import type { ShapeType } from '../../../domain/geometry';
import type { Region } from '../../../domain/records/region';
import type { SessionView } from '../useSessionView';
import { RegionDetails } from './RegionDetails';

interface RegionPanelProps {
  view: SessionView;
  editor: RegionEditor;
  shapeType: ShapeType;
  isCompact: boolean;
  onRename: (region: Region) => void;
}

/** The panel of the Point, Line and Polygon tools: the selected region, or how to draw one. */
export function RegionPanel({ shapeType, onRename, ...props }: RegionPanelProps): ReactElement {
  const { selectedRegion } = props.editor;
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
  return <DrawingPanel editor={props.editor} shapeType={shapeType} isCompact={props.isCompact} />;
}
