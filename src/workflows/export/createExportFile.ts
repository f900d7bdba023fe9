import { throwIfAborted } from '../../domain/errors/AppError';
import { splitFileName } from '../../domain/fileName';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import type { FileSystem, StoragePath } from '../../services/fileSystem';
import type { TaskOptions } from '../../services/task';
import { checkAvailableBytes } from '../checkAvailableBytes';
import { createSubtask } from '../createSubtask';
import { TEMPORARY_DIRECTORY } from '../storagePaths';

/** Holds one directory per finished export, named `<Unix time in ms>-<id>`. */
const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;

/** On Android, the receiving app reads the file after the share sheet has closed. */
export const EXPORT_RETENTION_MS = 15 * 60_000;

/** The steps' fraction of the progress; archiving takes the rest. */
const STEPS_PROGRESS_FRACTION = 0.7;

const MIME_TYPES: Record<string, string> = {
  csv: 'text/csv',
  hdr: 'image/vnd.radiance',
  png: 'image/png',
  zip: 'application/zip',
};

export interface ExportStep {
  /** An estimate of the bytes written. It also weights the step's progress. */
  sizeBytes: number;
  write(outputDirectory: StoragePath, options: TaskOptions): Promise<void>;
}

export interface ExportPlan {
  steps: ExportStep[];
  /** The file's name unless the steps write exactly one file. */
  archiveName: string;
}

export interface ExportFile {
  name: string;
  path: StoragePath;
  sizeBytes: number;
}

/** Runs the steps and returns what they wrote as one file, because the share sheet takes only one. */
export async function createExportFile(
  services: Services,
  { steps, archiveName }: ExportPlan,
  options: TaskOptions = {},
): Promise<ExportFile> {
  const { fileSystem, zipArchiver } = services;
  await removeExpiredExports(fileSystem);
  // The files and their archive exist at the same time.
  await checkAvailableBytes(fileSystem, 2 * getTotalBytes(steps));

  const workDirectory = `${TEMPORARY_DIRECTORY}/export-${createId()}`;
  const contentDirectory = `${workDirectory}/content`;
  try {
    await fileSystem.createDirectory(contentDirectory);
    await runSteps(steps, contentDirectory, createSubtask(options, 0, STEPS_PROGRESS_FRACTION));

    const [firstEntry, ...otherEntries] = await fileSystem.listDirectory(contentDirectory);
    if (firstEntry?.isDirectory === false && otherEntries.length === 0) {
      return await moveToExports(fileSystem, `${contentDirectory}/${firstEntry.name}`, firstEntry.name);
    }
    const archivePath = `${workDirectory}/archive.zip`;
    const archiveOptions = createSubtask(options, STEPS_PROGRESS_FRACTION, 1);
    await zipArchiver.createArchive(contentDirectory, archivePath, archiveOptions);
    return await moveToExports(fileSystem, archivePath, archiveName);
  } finally {
    await fileSystem.remove(workDirectory);
  }
}

export function shareExportFile({ sharing }: Services, { name, path }: ExportFile): Promise<void> {
  return sharing.shareFile(path, MIME_TYPES[splitFileName(name).extension] ?? 'application/octet-stream');
}

function getTotalBytes(steps: ExportStep[]): number {
  return steps.reduce((totalBytes, step) => totalBytes + step.sizeBytes, 0);
}

async function runSteps(
  steps: ExportStep[],
  outputDirectory: StoragePath,
  options: TaskOptions,
): Promise<void> {
  const totalBytes = getTotalBytes(steps);
  let startFraction = 0;
  for (const step of steps) {
    const endFraction = startFraction + step.sizeBytes / totalBytes;
    await step.write(outputDirectory, createSubtask(options, startFraction, endFraction));
    throwIfAborted(options.signal);
    options.onProgress?.(endFraction);
    startFraction = endFraction;
  }
}

async function moveToExports(
  fileSystem: FileSystem,
  sourcePath: StoragePath,
  name: string,
): Promise<ExportFile> {
  const directory = `${EXPORTS_DIRECTORY}/${Date.now()}-${createId()}`;
  const path = `${directory}/${name}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.move(sourcePath, path);
  return { name, path, sizeBytes: await fileSystem.getSizeBytes(path) };
}

async function removeExpiredExports(fileSystem: FileSystem): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(EXPORTS_DIRECTORY)) {
    if (Date.now() - parseInt(name, 10) > EXPORT_RETENTION_MS) {
      await fileSystem.remove(`${EXPORTS_DIRECTORY}/${name}`);
    }
  }
}
