import { createImportedName, createImportedTimestamp } from '../../domain/import/importedFile';
import type { Calibration } from '../../domain/records/calibration';
import { createId } from '../../domain/records/id';
import { createSession } from '../../domain/records/session';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/documentPicker';
import type { StoragePath } from '../../services/fileSystem';
import type { TaskOptions } from '../../services/task';
import { checkAvailableBytes } from '../checkAvailableBytes';
import { HDR_FILE } from '../storagePaths';
import type { StagedSession } from './commitSessions';

/** Converts a Radiance file into a session without frames. */
export async function stageRadiance(
  { engine, fileSystem }: Services,
  file: PickedFile,
  directory: StoragePath,
  options: TaskOptions,
): Promise<StagedSession> {
  await checkAvailableBytes(fileSystem, file.sizeBytes);
  await fileSystem.createDirectory(directory);
  const { width, height, view, isCalibrated, capturedAt } = await engine.importRadiance(
    { inputPath: file.path, hdrPath: `${directory}/${HDR_FILE}` },
    options,
  );
  const id = createId();
  const createdAt = createImportedTimestamp(capturedAt);
  const calibration = isCalibrated ? createImportCalibration(id, createdAt) : null;
  const session = createSession({
    id,
    name: createImportedName(file.name),
    createdAt,
    width,
    height,
    view,
    hdrPath: HDR_FILE,
    calibrationId: calibration?.id ?? null,
  });
  return {
    directory,
    records: { session, calibration, calibrationPoints: [], mapSettings: null, regions: [] },
  };
}

function createImportCalibration(sessionId: string, createdAt: string): Calibration {
  return {
    id: createId(),
    sessionId,
    createdAt,
    source: 'import',
    factorK: 1,
    r2: null,
    maePct: null,
    profile: null,
  };
}
