import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../components/RuntimeContext';
import { formatSample } from '../../domain/series/describeSeries';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { spacing } from '../../ui/tokens';
import { ChartCaption } from './ChartCaption';
import { MeasurementFailure, MeasurementProgress, useMeasurementCounts } from './MeasurementStatus';
import { PlaybackControls } from './PlaybackControls';
import { SeriesChart } from './SeriesChart';
import { TraceLegend } from './TraceLegend';
import type { SeriesWorkspaceState } from './useSeriesWorkspace';
import { useTraces } from './useTraces';

interface ChartPanelProps {
  workspace: SeriesWorkspaceState;
  chartHeight: number;
}

export function ChartPanel({ workspace, chartHeight }: ChartPanelProps): ReactElement {
  const locale = useLocale();
  const { series, playback, scale } = workspace;
  const { traces, unmeasuredShots } = useTraces(series);
  const { waitingCount, failedCount } = useMeasurementCounts(unmeasuredShots);
  const { index } = playback.shot;

  return (
    <Column gap="sm">
      <View>
        <View style={styles.caption}>
          {waitingCount > 0 ? (
            <MeasurementProgress waitingCount={waitingCount} shotCount={series.readyShots.length} />
          ) : (
            <ChartCaption series={series} traces={traces} />
          )}
        </View>
        <SeriesChart
          traces={traces}
          series={series}
          shot={playback.shot}
          scale={scale.colorScale.scale}
          height={chartHeight}
          onSeek={playback.seekToIndex}
        />
        <PlaybackControls series={series} playback={playback} />
      </View>
      {failedCount > 0 && <MeasurementFailure failedCount={failedCount} />}
      {series.regions.length > 0 ? (
        <TraceLegend traces={traces} shotIndex={index} onSelect={workspace.selectRegion} />
      ) : (
        <Row isSpread isWrapping>
          <Stat
            label="Mean of the whole image"
            value={formatSample(traces[0]?.samples[index], locale)}
            isCompact
          />
          <Button
            label="Add region"
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => workspace.selectTool('polygon')}
          />
        </Row>
      )}
      {series.warnings.map((warning) => (
        <Banner key={warning} message={warning} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 32, paddingBottom: spacing.xs, justifyContent: 'center' },
});
