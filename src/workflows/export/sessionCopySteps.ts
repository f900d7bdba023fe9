import { throwIfAborted } from '../../domain/errors/AppError';
import { hasOriginals, type Session } from '../../domain/records/session';
import { serializeSessionFile, SESSION_FILE_NAME } from '../../domain/sessionFile';
import { getDirectoryName } from '../../domain/sync/directoryName';
import { serializeTimeLapseFile, TIME_LAPSE_FILE_NAME } from '../../domain/timeLapseFile';
import type { StoragePath } from '../../services/fileSystem';
import type { TaskOptions } from '../../services/task';
import { getSessionRecords } from '../../store/sessionRecords';
import { getTimeLapseRecords } from '../../store/timeLapseRecords';
import type { WorkflowContext } from '../context';
import { listPortableFiles } from '../sessions/sessionFiles';
import { FRAMES_DIRECTORY, getSessionPath } from '../storagePaths';
import type { ExportStep } from './createExportFile';

const TIME_LAPSE_FILE_SIZE_BYTES = 100_000;

/** Returns the steps that write importable copies of the sessions. Only one session can be at the `root`. */
export function createSessionCopySteps(
  context: WorkflowContext,
  sessions: Session[],
  location: 'root' | 'subdirectories',
): ExportStep[] {
  const copySteps = sessions.map((session): ExportStep => ({
    sizeBytes: session.sizeBytes,
    write: (outputDirectory, options) =>
      copySession(
        context,
        session,
        location === 'root' ? outputDirectory : `${outputDirectory}/${getDirectoryName(session)}`,
        options,
      ),
  }));
  return sessions.length === 1 ? copySteps : [...copySteps, createTimeLapseStep(context, sessions)];
}

async function copySession(
  { services: { fileSystem }, store }: WorkflowContext,
  session: Session,
  directory: StoragePath,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  await fileSystem.createDirectory(hasOriginals(session) ? `${directory}/${FRAMES_DIRECTORY}` : directory);
  const filePaths = listPortableFiles(session);
  for (const [index, filePath] of filePaths.entries()) {
    throwIfAborted(signal);
    await fileSystem.copyFile(getSessionPath(session.id, filePath), `${directory}/${filePath}`);
    onProgress?.((index + 1) / filePaths.length);
  }
  const text = serializeSessionFile(getSessionRecords(store, session));
  await fileSystem.writeFile(`${directory}/${SESSION_FILE_NAME}`, text);
}

function createTimeLapseStep({ services, store }: WorkflowContext, sessions: Session[]): ExportStep {
  const timeLapseIds = new Set(sessions.map((session) => session.timeLapseId));
  const records = store
    .listRecords('timeLapses')
    .filter((timeLapse) => timeLapseIds.has(timeLapse.id))
    .map((timeLapse) => getTimeLapseRecords(store, timeLapse));
  return {
    sizeBytes: TIME_LAPSE_FILE_SIZE_BYTES,
    async write(outputDirectory) {
      if (records.length === 0) return;
      const path = `${outputDirectory}/${TIME_LAPSE_FILE_NAME}`;
      await services.fileSystem.writeFile(path, serializeTimeLapseFile(records));
    },
  };
}
