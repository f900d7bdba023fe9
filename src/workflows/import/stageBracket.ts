import { AppError, throwIfAborted, toAppError, toFailure } from '../../domain/errors/AppError';
import {
  checkImportedBracket,
  getRelativeExposure,
  MAX_IMPORTED_FRAME_COUNT,
  type NamedFrame,
} from '../../domain/import/importedBracket';
import { createImportedName, createImportedTimestamp } from '../../domain/import/importedFile';
import { createId } from '../../domain/records/id';
import { createSession } from '../../domain/records/session';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/documentPicker';
import type { StoragePath } from '../../services/fileSystem';
import type { HdrEngine } from '../../services/hdrEngine';
import type { TaskOptions } from '../../services/task';
import { createFrame } from '../sessions/sessionFiles';
import { FRAMES_DIRECTORY } from '../storagePaths';
import type { StagedSession } from './commitSessions';

type PickedFrame = NamedFrame & { path: StoragePath };

/** Makes a session of the frames, shortest exposure first. It is named and dated by the first file name. */
export async function stageBracket(
  { engine, fileSystem }: Services,
  files: PickedFile[],
  directory: StoragePath,
  options: TaskOptions,
): Promise<StagedSession> {
  const pickedFrames = await inspectFrames(engine, files, options);
  checkImportedBracket(pickedFrames);
  const { fileName, capturedAt, cameraModel, format } = pickedFrames[0]!;

  pickedFrames.sort((first, second) => getRelativeExposure(first) - getRelativeExposure(second));
  const frames = pickedFrames.map(createFrame);
  await fileSystem.createDirectory(`${directory}/${FRAMES_DIRECTORY}`);
  for (const frame of frames) {
    await fileSystem.move(pickedFrames[frame.index]!.path, `${directory}/${frame.path}`);
  }

  const session = createSession({
    id: createId(),
    name: createImportedName(fileName),
    createdAt: createImportedTimestamp(capturedAt),
    deviceModel: cameraModel,
    raw: format === 'raw',
    frames,
  });
  return {
    directory,
    records: { session, calibration: null, calibrationPoints: [], mapSettings: null, regions: [] },
  };
}

/** Returns the frames in the order of their file names. */
async function inspectFrames(
  engine: HdrEngine,
  files: PickedFile[],
  { onProgress, signal }: TaskOptions,
): Promise<PickedFrame[]> {
  if (files.length > MAX_IMPORTED_FRAME_COUNT) {
    throw new AppError(
      'tooManyFrames',
      `frame count must be at most ${MAX_IMPORTED_FRAME_COUNT}, received ${files.length}`,
    );
  }
  const frames: PickedFrame[] = [];
  for (const { name: fileName, path } of files) {
    throwIfAborted(signal);
    try {
      frames.push({ ...(await engine.inspectFrame({ path })), fileName, path });
    } catch (error) {
      throw toAppError({ ...toFailure(error), fileName });
    }
    onProgress?.(frames.length / files.length);
  }
  return frames.sort((first, second) => first.fileName.localeCompare(second.fileName));
}
