import { AppError, throwIfAborted } from '../../domain/errors/AppError';
import { FINDER_METADATA_DIRECTORY, validateArchiveEntries } from '../../domain/import/archiveEntries';
import { isProcessable, type Session } from '../../domain/records/session';
import { parseSessionFile, SESSION_FILE_NAME } from '../../domain/sessionFile';
import { parseTimeLapseFile, TIME_LAPSE_FILE_NAME } from '../../domain/timeLapseFile';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/documentPicker';
import type { FileSystem, StoragePath } from '../../services/fileSystem';
import type { HdrEngine } from '../../services/hdrEngine';
import type { TaskOptions } from '../../services/task';
import { checkAvailableBytes } from '../checkAvailableBytes';
import { createSubtask } from '../createSubtask';
import { listPortableFiles } from '../sessions/sessionFiles';
import { COVERAGE_FILE, FRAMES_DIRECTORY, getFrameFile, HDR_FILE } from '../storagePaths';
import type { StagedImport, StagedSession } from './commitSessions';

/** The extraction's fraction of the progress; checking the sessions takes the rest. */
const EXTRACTION_PROGRESS_FRACTION = 0.7;

/** Extracts an archive and stages every session in it, at any depth. Other files are ignored. */
export async function stageArchive(
  services: Services,
  file: PickedFile,
  stagingDirectory: StoragePath,
  options: TaskOptions,
): Promise<StagedImport> {
  const { fileSystem, zipArchiver } = services;
  await checkAvailableBytes(fileSystem, validateArchiveEntries(await zipArchiver.listEntries(file.path)));
  const contentDirectory = `${stagingDirectory}/content`;
  await fileSystem.createDirectory(stagingDirectory);
  const extractionOptions = createSubtask(options, 0, EXTRACTION_PROGRESS_FRACTION);
  await zipArchiver.extractArchive(file.path, contentDirectory, extractionOptions);
  await fileSystem.remove(file.path);

  // The extracted names are searched rather than the entries, because archives do not agree on an encoding.
  const filePaths = await listFilesRecursively(fileSystem, contentDirectory);
  const sessionFilePaths = filePaths.filter((path) => path.endsWith(`/${SESSION_FILE_NAME}`));
  const { onProgress, signal } = createSubtask(options, EXTRACTION_PROGRESS_FRACTION, 1);
  const staged: StagedImport = { sessions: [], timeLapses: [] };
  for (const [index, path] of sessionFilePaths.entries()) {
    throwIfAborted(signal);
    const sourceDirectory = path.slice(0, path.lastIndexOf('/'));
    staged.sessions.push(await stageSession(services, sourceDirectory, `${stagingDirectory}/${index}`));
    onProgress?.((index + 1) / sessionFilePaths.length);
  }
  for (const path of filePaths.filter((candidate) => candidate.endsWith(`/${TIME_LAPSE_FILE_NAME}`))) {
    staged.timeLapses.push(...parseTimeLapseFile(await fileSystem.readText(path)));
  }
  return staged;
}

async function listFilesRecursively(fileSystem: FileSystem, directory: StoragePath): Promise<StoragePath[]> {
  const pathsByEntry: StoragePath[][] = [];
  for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
    if (name === FINDER_METADATA_DIRECTORY) continue;
    const path = `${directory}/${name}`;
    pathsByEntry.push(isDirectory ? await listFilesRecursively(fileSystem, path) : [path]);
  }
  return pathsByEntry.flat();
}

async function stageSession(
  { engine, fileSystem }: Services,
  sourceDirectory: StoragePath,
  directory: StoragePath,
): Promise<StagedSession> {
  const records = parseSessionFile(await fileSystem.readText(`${sourceDirectory}/${SESSION_FILE_NAME}`));
  if (!isProcessable(records.session)) {
    throw new AppError('archiveIncomplete', `session ${records.session.id} has no frames and no hdrPath`);
  }
  const session = assignStandardPaths(records.session);
  const destinationPaths = listPortableFiles(session);
  await fileSystem.createDirectory(`${directory}/${FRAMES_DIRECTORY}`);
  for (const [index, filePath] of listPortableFiles(records.session).entries()) {
    const sourcePath = `${sourceDirectory}/${filePath}`;
    if (!(await fileSystem.exists(sourcePath))) {
      throw new AppError('archiveIncomplete', `"${filePath}" of session ${session.id} is not in the archive`);
    }
    await fileSystem.move(sourcePath, `${directory}/${destinationPaths[index]}`);
  }
  await checkImage(engine, session, directory);
  return { directory, records: { ...records, session } };
}

/** Another program may name the files differently, or like a file that the app writes later. */
function assignStandardPaths(session: Session): Session {
  return {
    ...session,
    hdrPath: session.hdrPath && HDR_FILE,
    coveragePath: session.coveragePath && COVERAGE_FILE,
    frames: session.frames.map((frame, index) => ({
      ...frame,
      index,
      path: getFrameFile(index, frame.format),
    })),
  };
}

/** Throws if the HDR or the coverage file is damaged, or is not of the size that the records refer to. */
async function checkImage(engine: HdrEngine, session: Session, directory: StoragePath): Promise<void> {
  if (session.hdrPath === null) return;
  const { width, height } = await engine.openImage({
    image: {
      hdrPath: `${directory}/${session.hdrPath}`,
      coveragePath: session.coveragePath && `${directory}/${session.coveragePath}`,
    },
  });
  if (width !== session.width || height !== session.height) {
    throw new AppError(
      'sessionFileInvalid',
      `session size must be ${width}x${height}, received ${session.width}x${session.height}`,
    );
  }
}
