import type { ColorScale } from '../../domain/colorScale';
import type { CsvRow } from '../../domain/export/csv';
import { getExportFileName } from '../../domain/export/fileNames';
import { createSessionLegend, type LegendRenderer } from '../../domain/export/legend';
import type { TimeLapse } from '../../domain/records/timeLapse';
import { createSeriesRows } from '../../domain/series/seriesTable';
import { isShotReady, listShots, type Shot } from '../../domain/series/shots';
import type { TaskOptions } from '../../services/task';
import type { RecordStore } from '../../store/RecordStore';
import { getShotMeasurements, listCalibrations } from '../../store/seriesQueries';
import type { WorkflowContext } from '../context';
import { createExportFile, type ExportFile, type ExportStep } from '../export/createExportFile';
import { createCsvStep, createFalseColorStep } from '../export/exportSteps';
import { getHdrImage } from '../storagePaths';
import type { SeriesMeasurer } from './SeriesMeasurer';

/** Enough for the largest count, 999, so that the files sort by name. */
const SHOT_NUMBER_DIGITS = 3;

type SeriesContext = WorkflowContext & { seriesMeasurer: SeriesMeasurer };

export type SeriesExportKind = 'csv' | 'png';

export interface SeriesExportRequest {
  timeLapse: TimeLapse;
  kind: SeriesExportKind;
  /** The shared scale, in displayed units. */
  colorScale: ColorScale;
  renderLegend: LegendRenderer;
}

/** Writes the series as one CSV, or as an archive of numbered PNGs. */
export function exportSeries(
  context: SeriesContext,
  request: SeriesExportRequest,
  options: TaskOptions = {},
): Promise<ExportFile> {
  const { timeLapse, kind } = request;
  const steps = kind === 'csv' ? [createTableStep(context, timeLapse)] : createMapSteps(context, request);
  const archiveName = getExportFileName(timeLapse, ' false color.zip');
  return createExportFile(context.services, { steps, archiveName }, options);
}

function listStoredShots(store: RecordStore, timeLapse: TimeLapse): Shot[] {
  const sessions = store.listIndexedRecords('sessionsByList', timeLapse.id);
  return listShots(timeLapse, sessions, listCalibrations(store, sessions));
}

function createTableStep(
  { services, store, seriesMeasurer }: SeriesContext,
  timeLapse: TimeLapse,
): ExportStep {
  async function createRows(options: TaskOptions): Promise<CsvRow[]> {
    await seriesMeasurer.waitUntilMeasured(timeLapse.id, options);
    // A run can take or miss shots during the wait.
    const currentTimeLapse = store.getRecord('timeLapses', timeLapse.id) ?? timeLapse;
    return createSeriesRows({
      timeLapse: currentTimeLapse,
      shots: listStoredShots(store, currentTimeLapse),
      regions: store.listIndexedRecords('regionsBySession', timeLapse.id),
      measurements: getShotMeasurements(store, store.listIndexedRecords('sessionsByList', timeLapse.id)),
    });
  }
  return createCsvStep(services, getExportFileName(timeLapse, ' series.csv'), createRows);
}

/** A file has its shot's number in the schedule, as in the CSV, so a missed shot leaves its number out. */
function createMapSteps(
  { services, store }: SeriesContext,
  { timeLapse, colorScale, renderLegend }: SeriesExportRequest,
): ExportStep[] {
  return listStoredShots(store, timeLapse)
    .filter(isShotReady)
    .map(({ index, session, calibration, factorK }) =>
      createFalseColorStep(services, {
        fileName: `shot-${String(index + 1).padStart(SHOT_NUMBER_DIGITS, '0')}.png`,
        source: getHdrImage(session),
        factorK,
        legend: createSessionLegend(session, calibration, colorScale, services.locale),
        renderLegend,
      }),
    );
}
