import { AppError, hasErrorCode, toFailure, type Failure } from '../../domain/errors/AppError';
import { getImportKind, type ImportKind } from '../../domain/import/importedFile';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import type { PickedFile } from '../../services/documentPicker';
import type { StoragePath } from '../../services/fileSystem';
import type { TaskOptions } from '../../services/task';
import type { WorkflowContext } from '../context';
import { createSubtask } from '../createSubtask';
import { TEMPORARY_DIRECTORY } from '../storagePaths';
import { commitSessions, type StagedImport } from './commitSessions';
import { stageArchive } from './stageArchive';
import { stageBracket } from './stageBracket';
import { stageRadiance } from './stageRadiance';

export interface ImportFailure {
  /** The file that caused the failure, or all frames of a bracket if no single one did. */
  fileNames: string[];
  failure: Failure;
}

export interface ImportResult {
  sessionIds: string[];
  failures: ImportFailure[];
}

/** Files that are imported together or not at all: one file, or all the frames. */
interface ImportSource {
  kind: ImportKind;
  files: PickedFile[];
}

/**
 * Lets the user pick files and imports them. Progress starts once the picker has closed.
 * A source that fails does not stop the others. Cancelling keeps the sessions that are already complete.
 */
export async function importFiles(
  context: WorkflowContext,
  options: TaskOptions = {},
): Promise<ImportResult> {
  const { documentPicker, fileSystem } = context.services;
  const workDirectory = `${TEMPORARY_DIRECTORY}/import-${createId()}`;
  await fileSystem.createDirectory(workDirectory);
  try {
    const sources = groupFiles(await documentPicker.pickFiles(workDirectory));
    return await importSources(context, sources, workDirectory, options);
  } finally {
    // A failed removal must not hide the result; the next launch empties the temporary directory.
    await fileSystem.remove(workDirectory).catch(() => undefined);
  }
}

function groupFiles(files: PickedFile[]): ImportSource[] {
  const sources = files.map((file) => ({ kind: getImportKind(file.name), files: [file] }));
  const frames = sources.filter(({ kind }) => kind === 'frame').flatMap((source) => source.files);
  const otherSources = sources.filter(({ kind }) => kind !== 'frame');
  return frames.length === 0 ? otherSources : [...otherSources, { kind: 'frame', files: frames }];
}

async function importSources(
  context: WorkflowContext,
  sources: ImportSource[],
  workDirectory: StoragePath,
  options: TaskOptions,
): Promise<ImportResult> {
  const result: ImportResult = { sessionIds: [], failures: [] };
  for (const [index, source] of sources.entries()) {
    if (options.signal?.aborted) break;
    const sourceOptions = createSubtask(options, index / sources.length, (index + 1) / sources.length);
    sourceOptions.onProgress?.(0);
    try {
      const staged = await stageSource(context.services, source, `${workDirectory}/${index}`, sourceOptions);
      await commitSessions(context, staged, (sessionId) => result.sessionIds.push(sessionId), options.signal);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) result.failures.push(createImportFailure(source, error));
    }
  }
  return result;
}

async function stageSource(
  services: Services,
  { kind, files }: ImportSource,
  stagingDirectory: StoragePath,
  options: TaskOptions,
): Promise<StagedImport> {
  const file = files[0]!;
  switch (kind) {
    case 'archive':
      return stageArchive(services, file, stagingDirectory, options);
    case 'radiance':
      return { sessions: [await stageRadiance(services, file, stagingDirectory, options)], timeLapses: [] };
    case 'frame':
      return { sessions: [await stageBracket(services, files, stagingDirectory, options)], timeLapses: [] };
    case 'unsupported':
      throw new AppError('unsupportedFormat', `"${file.name}" has no extension of an importable file`);
  }
}

function createImportFailure({ files }: ImportSource, error: unknown): ImportFailure {
  const { fileName, ...failure } = toFailure(error);
  const fileNames = files.map((file) => file.name);
  // The engine names the app's own copy of a file, which the user does not know.
  return {
    fileNames: fileName !== undefined && fileNames.includes(fileName) ? [fileName] : fileNames,
    failure,
  };
}
