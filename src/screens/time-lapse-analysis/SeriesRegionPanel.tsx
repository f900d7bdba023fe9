import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureBanner } from '../../components/FailureBanner';
import { DrawingPanel } from '../../components/regions/DrawingPanel';
import { EditorNotices } from '../../components/regions/EditorNotices';
import { RadiusSlider } from '../../components/regions/RadiusSlider';
import { RegionHeader } from '../../components/regions/RegionHeader';
import { StatisticsGrid } from '../../components/regions/StatisticsGrid';
import { useMeasurement } from '../../components/regions/useMeasurement';
import type { ShapeType } from '../../domain/geometry';
import type { Region } from '../../domain/records/region';
import { isRegionApplicable } from '../../domain/series/shotRegions';
import type { ReadyShot } from '../../domain/series/shots';
import { pickShape } from '../../domain/shapes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getHdrImage } from '../../workflows/storagePaths';
import type { SeriesWorkspaceState } from './useSeriesWorkspace';

interface SeriesRegionPanelProps {
  workspace: SeriesWorkspaceState;
  shapeType: ShapeType;
  isCompact: boolean;
}

/** The panel of the Point, Line and Polygon tools: the selected region, or how to draw one. */
export function SeriesRegionPanel({ workspace, shapeType, isCompact }: SeriesRegionPanelProps): ReactElement {
  const { editor } = workspace;
  return (
    <>
      <EditorNotices editor={editor} />
      {editor.selectedRegion ? (
        <SelectedRegion key={editor.selectedRegion.id} workspace={workspace} region={editor.selectedRegion} />
      ) : (
        <>
          <DrawingPanel editor={editor} shapeType={shapeType} isCompact={isCompact} />
          <Text variant="footnote" color="secondaryText">
            Draw it once. It is measured in every shot.
          </Text>
        </>
      )}
    </>
  );
}

function SelectedRegion({
  workspace,
  region,
}: {
  workspace: SeriesWorkspaceState;
  region: Region;
}): ReactElement {
  const { editor, playback } = workspace;
  const shot = playback.requestedShot;
  const shape = pickShape(region);
  const isApplicable = isRegionApplicable(region, shot.session);
  return (
    <>
      <RegionHeader
        name={region.name}
        caption={`cd/m² in shot ${shot.index + 1}`}
        isCalibrated={shot.calibration !== null}
        onRename={() => workspace.setDialog({ type: 'rename', region })}
        onDelete={() => editor.removeRegion(region)}
      />
      {isApplicable ? (
        <ShotStatistics key={shot.index} shot={shot} region={region} />
      ) : (
        <Banner message="This region was drawn on a shot of another size or orientation." />
      )}
      {isApplicable && region.radiusPx !== null && (
        <RadiusSlider
          radiusPx={region.radiusPx}
          onChange={(radiusPx) => editor.previewShape({ ...shape, radiusPx })}
          onChangeEnd={(radiusPx) => editor.saveShape({ ...shape, radiusPx })}
        />
      )}
      <Button
        label="Show in chart"
        icon={ChartLine}
        isCompact
        onPress={() => workspace.selectTool('chart')}
        style={styles.button}
      />
    </>
  );
}

function ShotStatistics({ shot, region }: { shot: ReadyShot; region: Region }): ReactElement {
  const { data, error, refetch } = useMeasurement(getHdrImage(shot.session), pickShape(region));
  return (
    <View style={styles.statistics}>
      <FailureBanner error={error} onRetry={() => void refetch()} />
      {data && (
        <StatisticsGrid
          statistics={data.statistics}
          factorK={shot.factorK}
          hasCoverage={shot.session.coveragePath !== null}
          meanLabel="Mean"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { minHeight: 84 },
  button: { marginTop: spacing.sm },
});
