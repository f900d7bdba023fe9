import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Legend } from '../../components/charts/Legend';
import { LuminanceMap } from '../../components/map/LuminanceMap';
import { listOutlines, RegionOverlays } from '../../components/regions/RegionOverlays';
import { GAP_LABELS } from '../../domain/series/describeSeries';
import { isRegionApplicable } from '../../domain/series/shotRegions';
import { layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { getTraceStyle } from './traceStyles';
import { getTexturePath } from './usePlayback';
import type { SeriesWorkspaceState } from './useSeriesWorkspace';

interface SeriesMapProps {
  workspace: SeriesWorkspaceState;
  bottomInset: number;
}

/** The scrubbed shot on the shared scale. It shows small overviews only, so it never calls the engine. */
export function SeriesMap({ workspace, bottomInset }: SeriesMapProps): ReactElement {
  const { series, playback, scale, editor } = workspace;
  const { shot, requestedShot, displayedShot } = playback;
  const size = { width: requestedShot.session.width, height: requestedShot.session.height };

  const regions = editor.regions.filter((region) => isRegionApplicable(region, size));
  const selectedRegion = regions.find(({ id }) => id === editor.selectedRegion?.id);
  const shotEditor = { ...editor, regions, selectedRegion };
  const outlines = listOutlines(shotEditor).map((outline) => {
    const traceIndex = series.regions.findIndex(({ id }) => id === outline.id);
    return traceIndex < 0 ? outline : { ...outline, color: getTraceStyle(traceIndex).color };
  });

  return (
    <View style={layout.fill}>
      <Row style={styles.legend}>
        <View style={layout.fill}>
          <Legend colorScale={scale.colorScale} />
        </View>
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.15}
          aria-hidden
          style={styles.unit}
        >
          cd/m²
        </Text>
      </Row>
      <View style={layout.fill}>
        <LuminanceMap
          key={`${size.width}x${size.height}`}
          source={{ size, luminancePath: getTexturePath(requestedShot) }}
          mode="falseColor"
          colorScale={scale.colorScale}
          factorK={displayedShot.factorK}
          bottomInset={bottomInset}
          shouldFill
          outlines={outlines}
          onTap={workspace.tapPixel}
          onTextureSettled={playback.setSettledPath}
        >
          <RegionOverlays editor={shotEditor} onSelect={({ id }) => workspace.selectRegion(id)} />
        </LuminanceMap>
        {shot.status !== 'ready' && (
          <View style={[styles.gap, { paddingBottom: bottomInset }]}>
            <Text variant="headline" style={styles.gapLabel}>
              {GAP_LABELS[shot.status]}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  unit: { marginTop: -spacing.xs },
  gap: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overlay,
  },
  gapLabel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
});
