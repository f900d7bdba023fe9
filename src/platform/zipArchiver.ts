import { Directory, File } from 'expo-file-system';
import {
  BEST_SPEED,
  cancel,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { AppError, throwIfAborted } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/codes';
import type { FileSystem, StoragePath } from '../services/fileSystem';
import type { TaskOptions } from '../services/task';
import type { ZipArchiver } from '../services/zipArchiver';
import { createSerialQueue } from './serialQueue';
import { runWrite, toWriteError } from './storageErrors';
import type { StorageRoot } from './storageRoot';

/** The library's own `signal` option rejects while native code is still writing, so it is not used. */
async function runNativeTask(
  start: () => Promise<unknown>,
  failureCode: ErrorCode,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  throwIfAborted(signal);
  const cancelTask = (): void => void cancel();
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelTask);
  try {
    await start();
  } catch (error) {
    throwIfAborted(signal);
    if ((error as { code?: string }).code === ErrorCodes.UNSAFE_PATH) {
      throw new AppError('archiveUnsafeEntry', String(error), { cause: error });
    }
    throw toWriteError(error, failureCode);
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancelTask);
  }
  throwIfAborted(signal);
}

/** Some Windows tools separate directories with backslashes, which the library on iOS keeps in the file name. */
async function expandBackslashNames(directoryPath: StoragePath, { resolveUri }: StorageRoot): Promise<void> {
  const entries = new Directory(resolveUri(directoryPath)).list();
  for (const entry of entries.filter(({ name }) => name.includes('\\'))) {
    if (entry instanceof File) {
      const destination = new File(resolveUri(`${directoryPath}/${entry.name.replaceAll('\\', '/')}`));
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await entry.move(destination);
    } else {
      entry.delete();
    }
  }
}

export function createPhoneZipArchiver(fileSystem: FileSystem, root: StorageRoot): ZipArchiver {
  const { resolvePath } = root;
  // The library has one cancellation flag and one progress event for all operations.
  const enqueue = createSerialQueue();

  function runWithTemporaryPath(
    path: StoragePath,
    task: (path: StoragePath) => Promise<void>,
  ): Promise<void> {
    const temporaryPath = `${path}.tmp`;
    return enqueue(async () => {
      // On Android, the library would append to an existing archive.
      await fileSystem.remove(temporaryPath);
      try {
        await task(temporaryPath);
      } finally {
        await fileSystem.remove(temporaryPath);
      }
    });
  }

  return {
    createArchive: (sourceDirectory, outputPath, options = {}) =>
      runWithTemporaryPath(outputPath, async (temporaryPath) => {
        const startZip = (): Promise<string> =>
          zip(resolvePath(sourceDirectory), resolvePath(temporaryPath), BEST_SPEED);
        await runNativeTask(startZip, 'writeFailed', options);
        await fileSystem.move(temporaryPath, outputPath);
      }),

    listEntries: (archivePath) =>
      enqueue(async () => {
        const entries = await listContents(resolvePath(archivePath)).catch((error: unknown) => {
          throw new AppError('archiveCorrupt', String(error), { cause: error });
        });
        return entries.map(({ path, isDirectory, size }) => ({ path, isDirectory, sizeBytes: size }));
      }),

    extractArchive: (archivePath, outputDirectory, options = {}) =>
      runWithTemporaryPath(outputDirectory, async (temporaryDirectory) => {
        const startUnzip = (): Promise<string> =>
          unzip(resolvePath(archivePath), resolvePath(temporaryDirectory));
        await fileSystem.createDirectory(temporaryDirectory);
        await runNativeTask(startUnzip, 'archiveCorrupt', options);
        await runWrite(() => expandBackslashNames(temporaryDirectory, root));
        await fileSystem.createDirectory(outputDirectory);
        for (const { name } of await fileSystem.listDirectory(temporaryDirectory)) {
          await fileSystem.move(`${temporaryDirectory}/${name}`, `${outputDirectory}/${name}`);
        }
      }),
  };
}
