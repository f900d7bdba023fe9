import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Region } from '../../domain/records/region';
import { interpolatePoint, pickShape } from '../../domain/shapes';
import { colors, radii } from '../../ui/tokens';
import { MapAnchor } from '../map/MapAnchor';
import type { MapOutline } from '../map/ShapeOutline';
import { ShapeHandles, ShapeLabel } from '../map/ShapeOverlays';
import type { RegionEditor } from './useRegionEditor';

export function listOutlines({ regions, selectedRegion, draft, unsavedShape }: RegionEditor): MapOutline[] {
  const outlines: MapOutline[] = regions.map((region) => ({
    id: region.id,
    shape: region,
    isSelected: region.id === selectedRegion?.id,
  }));
  if (unsavedShape) outlines.push({ id: 'unsaved', shape: unsavedShape, isSelected: true });
  if (draft.shape) outlines.push({ id: 'draft', shape: draft.shape, isSelected: true, isOpen: true });
  return outlines;
}

interface RegionOverlaysProps {
  editor: RegionEditor;
  onSelect: (region: Region) => void;
}

/** The regions' names, the handles of the selected region or the draft, and the marker of a scrubbed profile. */
export function RegionOverlays({ editor, onSelect }: RegionOverlaysProps): ReactElement {
  const { regions, selectedRegion, draft, cursorFraction } = editor;
  const [start, end] = selectedRegion?.points ?? [];
  return (
    <>
      {regions.map((region) => (
        <ShapeLabel
          key={region.id}
          shape={pickShape(region)}
          name={region.name}
          onPress={draft.shape ? undefined : () => onSelect(region)}
        />
      ))}
      {selectedRegion && (
        <ShapeHandles
          key={selectedRegion.id}
          shape={pickShape(selectedRegion)}
          onChange={editor.previewShape}
          onChangeEnd={editor.saveShape}
        />
      )}
      {draft.shape && (
        <ShapeHandles shape={draft.shape} onChange={draft.setShape} onTapVertex={draft.tapVertex} />
      )}
      {start && end && cursorFraction !== null && (
        <MapAnchor point={interpolatePoint(start, end, cursorFraction)}>
          <View testID="profile-marker" style={styles.profileMarker} />
        </MapAnchor>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profileMarker: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
});
