import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { LuminanceMap, type LuminanceMapRef } from '../../components/map/LuminanceMap';
import { getSessionMapSource } from '../../components/map/mapSource';
import { listOutlines, RegionOverlays } from '../../components/regions/RegionOverlays';
import { useLocale } from '../../components/RuntimeContext';
import { formatCompact } from '../../domain/formatNumber';
import type { MapMode } from '../../domain/records/mapSettings';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { GlareMarkers } from './glare/GlareSourceList';
import { MaximumMarker } from './MaximumMarker';
import { Readout } from './Readout';
import { isShapeTool } from './tools';
import { useRepair } from './useRepair';
import type { WorkspaceState } from './useWorkspace';

const MODE_OPTIONS: { value: MapMode; label: string }[] = [
  { value: 'original', label: 'Original' },
  { value: 'falseColor', label: 'False color' },
  { value: 'coverage', label: 'Coverage' },
];

interface AnalysisMapProps {
  workspace: WorkspaceState;
  bottomInset: number;
  mapRef: Ref<LuminanceMapRef>;
}

export function AnalysisMap({ workspace, bottomInset, mapRef }: AnalysisMapProps): ReactElement {
  const locale = useLocale();
  const { view, editor, glare, tool, readout } = workspace;
  const repair = useRepair(view.session.id);
  const isGlare = tool === 'glare';
  const modeOptions = MODE_OPTIONS.filter(
    ({ value }) => value !== 'coverage' || view.image.coveragePath !== null,
  );
  return (
    <View style={layout.fill}>
      <LuminanceMap
        ref={mapRef}
        source={getSessionMapSource(view.session)}
        mode={view.settings.mode}
        colorScale={view.colorScale}
        factorK={view.factorK}
        highlightThresholdCdm2={isGlare ? glare.threshold.cdm2 : undefined}
        bottomInset={bottomInset}
        shouldFill={bottomInset > 0}
        outlines={isGlare ? [] : listOutlines(editor)}
        onRepair={repair}
        onTap={workspace.tapPixel}
        isTapImmediate={!isShapeTool(tool)}
      >
        {tool === 'scale' && <MaximumMarker point={view.session.summary.maxPosition} />}
        {isGlare ? (
          <GlareMarkers
            sources={glare.result?.glareSources.sources ?? []}
            selectedIndex={workspace.selectedSourceIndex}
          />
        ) : (
          <RegionOverlays editor={editor} onSelect={workspace.selectRegion} />
        )}
        {readout && <Readout key={readout.tapCount} view={view} initialPixel={readout.pixel} />}
      </LuminanceMap>
      <View style={styles.topControl}>
        {isGlare ? (
          <Row style={styles.glareLegend}>
            <View style={styles.glareSwatch} />
            <Text variant="label">Above {formatCompact(glare.threshold.cdm2, locale)} cd/m²</Text>
          </Row>
        ) : (
          <SegmentedControl
            accessibilityLabel="Map mode"
            options={modeOptions}
            value={view.settings.mode}
            onChange={(mode) => view.updateSettings({ mode })}
            background="overlay"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topControl: {
    position: 'absolute',
    top: 6,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  glareLegend: {
    marginTop: 3,
    minHeight: 38,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  glareSwatch: { width: 12, height: 12, borderRadius: 3, backgroundColor: colors.accent },
});
