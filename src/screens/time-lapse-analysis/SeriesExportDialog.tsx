import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { renderLegend } from '../../components/export/renderLegend';
import { useExport } from '../../components/export/useExport';
import { FailureBanner } from '../../components/FailureBanner';
import { useRuntime } from '../../components/RuntimeContext';
import { TaskProgress } from '../../components/TaskProgress';
import type { ColorScale } from '../../domain/colorScale';
import { formatBytes, formatCount } from '../../domain/formatNumber';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { exportSeries, type SeriesExportKind } from '../../workflows/series/exportSeries';
import type { Series } from './useSeries';

interface SeriesExportDialogProps {
  series: Series;
  colorScale: ColorScale;
  onClose: () => void;
}

export function SeriesExportDialog({
  series,
  colorScale,
  onClose,
}: SeriesExportDialogProps): ReactElement | null {
  const runtime = useRuntime();
  const { timeLapse, readyShots, regions } = series;
  const task = useExport((kind: SeriesExportKind, options) =>
    exportSeries(runtime, { timeLapse, kind, colorScale, renderLegend }, options),
  );
  const file = task.result;

  // On iOS the dialog would cover the share sheet.
  if (task.isSharing) return null;
  if (task.isRunning) {
    return (
      <Dialog title="Export series" onDismiss={task.cancel}>
        <TaskProgress label="Preparing files" fraction={task.fraction ?? 0} />
      </Dialog>
    );
  }
  if (file) {
    return (
      <Dialog
        title="Export ready"
        message={`${file.name}\n${formatBytes(file.sizeBytes, runtime.services.locale)}`}
        dismissLabel="Done"
        onDismiss={onClose}
        actions={[{ label: 'Share again', onPress: () => task.share(file) }]}
      >
        <FailureBanner error={task.error} />
      </Dialog>
    );
  }
  const columns = regions.length === 0 ? 'the whole image' : formatCount(regions.length, 'region');
  return (
    <Dialog title="Export series" onDismiss={onClose}>
      <FailureBanner error={task.error} />
      <View>
        <ListRow
          icon={Table}
          label="Table (CSV)"
          description={`A row for each of the ${timeLapse.count} shots, with the values of ${columns}`}
          onPress={() => task.start('csv')}
        />
        <ListRow
          icon={Images}
          label="False-color images (PNG)"
          description={`${formatCount(readyShots.length, 'numbered image')} at full resolution, on one scale`}
          onPress={() => task.start('png')}
        />
      </View>
    </Dialog>
  );
}
