import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistogramChart } from '../../../components/charts/HistogramChart';
import { ProfileChart } from '../../../components/charts/ProfileChart';
import { FailureBanner } from '../../../components/FailureBanner';
import { RadiusSlider } from '../../../components/regions/RadiusSlider';
import { RegionHeader } from '../../../components/regions/RegionHeader';
import { StatisticsGrid } from '../../../components/regions/StatisticsGrid';
import { useMeasurement } from '../../../components/regions/useMeasurement';
import type { RegionEditor } from '../../../components/regions/useRegionEditor';
import { useLocale } from '../../../components/RuntimeContext';
import { formatRatio } from '../../../domain/describeStatistics';
import { scaleHistogram } from '../../../domain/measurement';
import type { Region } from '../../../domain/records/region';
import { pickShape } from '../../../domain/shapes';
import { spacing } from '../../../ui/tokens';
import type { SessionView } from '../useSessionView';

interface RegionDetailsProps {
  view: SessionView;
  editor: RegionEditor;
  region: Region;
  isCompact: boolean;
  onRename: () => void;
}

/** The statistics and chart of the selected region, which follow its handles. Give it the region's id as `key`. */
export function RegionDetails({
  view,
  editor,
  region,
  isCompact,
  onRename,
}: RegionDetailsProps): ReactElement {
  const locale = useLocale();
  const { factorK, colorScale, reference } = view;
  const shape = pickShape(region);
  const { data, error, refetch } = useMeasurement(view.image, shape);
  const statistics = data?.statistics ?? region.stats;

  const ratio = reference && formatRatio(statistics, reference.stats, locale);
  const comparison = reference?.id === region.id ? 'reference' : ratio && `${ratio} to ${reference?.name}`;

  function previewRadius(radiusPx: number): void {
    editor.setRadiusPx(radiusPx);
    editor.previewShape({ ...shape, radiusPx });
  }

  return (
    <View>
      <RegionHeader
        name={region.name}
        caption={comparison ? `cd/m² · ${comparison}` : 'cd/m²'}
        isCalibrated={view.isCalibrated}
        onRename={onRename}
        onDelete={() => editor.removeRegion(region)}
      />
      <StatisticsGrid
        statistics={statistics}
        factorK={factorK}
        hasCoverage={view.image.coveragePath !== null}
        meanLabel={region.type === 'line' ? 'Average' : 'Mean'}
      />
      {region.radiusPx !== null && (
        <RadiusSlider
          radiusPx={region.radiusPx}
          onChange={previewRadius}
          onChangeEnd={(radiusPx) => editor.saveShape({ ...shape, radiusPx })}
        />
      )}
      <View style={region.type === 'point' ? styles.pointChart : styles.chart}>
        <FailureBanner error={error} onRetry={() => void refetch()} />
        {data && region.type === 'line' && (
          <ProfileChart
            profile={data.profile}
            factorK={factorK}
            colorScale={colorScale}
            cursorFraction={editor.cursorFraction}
            onScrub={editor.setCursorFraction}
          />
        )}
        {data && region.type !== 'line' && (
          <HistogramChart
            histogram={scaleHistogram(data.histogram, factorK)}
            colorScale={colorScale}
            barHeight={isCompact ? 32 : 44}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 88, paddingVertical: spacing.sm },
  pointChart: { minHeight: 76, paddingBottom: spacing.xs },
});
