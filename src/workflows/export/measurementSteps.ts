import { throwIfAborted } from '../../domain/errors/AppError';
import type { CsvRow } from '../../domain/export/csv';
import { getExportFileName, type ExportSubject } from '../../domain/export/fileNames';
import {
  createCalibrationPointRow,
  createProfileRow,
  createRegionRow,
} from '../../domain/export/measurementTables';
import type { ReadySession } from '../../domain/records/session';
import { pickShape } from '../../domain/shapes';
import type { TaskOptions } from '../../services/task';
import { getSessionRecords } from '../../store/sessionRecords';
import type { WorkflowContext } from '../context';
import { getHdrImage } from '../storagePaths';
import type { ExportStep } from './createExportFile';
import { createCsvStep } from './exportSteps';
import { measureGlareRows } from './measureGlareRows';

/** Returns one step per CSV table. Each table holds the rows of all the sessions. */
export function createMeasurementSteps(
  context: WorkflowContext,
  sessions: ReadySession[],
  subject: ExportSubject,
): ExportStep[] {
  const { services, store } = context;
  const allRecords = sessions.map((session) => getSessionRecords(store, session));
  return [
    createCsvStep(services, getExportFileName(subject, ' regions.csv'), () =>
      allRecords.flatMap((records) => records.regions.map((region) => createRegionRow(records, region))),
    ),
    createCsvStep(services, getExportFileName(subject, ' line profiles.csv'), (options) =>
      measureProfileRows(context, sessions, options),
    ),
    createCsvStep(services, getExportFileName(subject, ' calibration points.csv'), () =>
      allRecords.flatMap((records) =>
        records.calibrationPoints.map((point) => createCalibrationPointRow(records, point)),
      ),
    ),
    createCsvStep(services, getExportFileName(subject, ' glare.csv'), (options) =>
      measureGlareRows(context, sessions, options),
    ),
  ];
}

async function measureProfileRows(
  { services, store }: WorkflowContext,
  sessions: ReadySession[],
  { onProgress, signal }: TaskOptions,
): Promise<CsvRow[]> {
  const rowsByLine: CsvRow[][] = [];
  for (const [index, session] of sessions.entries()) {
    const records = getSessionRecords(store, session);
    const image = getHdrImage(session);
    for (const line of records.regions.filter((region) => region.type === 'line')) {
      throwIfAborted(signal);
      const { profile } = await services.engine.measureRegion({ image, shape: pickShape(line) });
      rowsByLine.push(profile.map((sample) => createProfileRow(records, line, sample)));
    }
    onProgress?.((index + 1) / sessions.length);
  }
  return rowsByLine.flat();
}
