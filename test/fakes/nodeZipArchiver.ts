import * as fs from 'node:fs/promises';
import { dirname, relative } from 'node:path';

import { unzipSync, zipSync, type UnzipFileFilter, type Unzipped } from 'fflate';

import { AppError, throwIfAborted } from '../../src/domain/errors/AppError';
import type { ArchiveEntry, ZipArchiver } from '../../src/services/zipArchiver';
import { listFilesRecursively, runFileOperation, type PathResolver } from './nodeFileSystem';

async function readArchive(absolutePath: string, filter?: UnzipFileFilter): Promise<Unzipped> {
  return runFileOperation('archiveCorrupt', async () =>
    unzipSync(await fs.readFile(absolutePath), { filter }),
  );
}

/** Holds a whole archive in memory. */
export function createNodeZipArchiver(resolvePath: PathResolver): ZipArchiver {
  return {
    createArchive: (sourceDirectory, outputPath, { onProgress, signal } = {}) =>
      runFileOperation('writeFailed', async () => {
        const directory = resolvePath(sourceDirectory);
        const filePaths = await listFilesRecursively(directory);
        const files: Unzipped = {};
        for (const [index, filePath] of filePaths.entries()) {
          files[relative(directory, filePath)] = await fs.readFile(filePath);
          onProgress?.((index + 1) / filePaths.length);
          throwIfAborted(signal);
        }
        await fs.writeFile(resolvePath(outputPath), zipSync(files, { level: 0 }));
      }),

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      await readArchive(resolvePath(archivePath), ({ name, originalSize }) => {
        entries.push({ path: name, isDirectory: name.endsWith('/'), sizeBytes: originalSize });
        return false;
      });
      return entries;
    },

    extractArchive: (archivePath, outputDirectory, { onProgress, signal } = {}) =>
      runFileOperation('writeFailed', async () => {
        // Some Windows tools separate directories with backslashes.
        const files = Object.entries(await readArchive(resolvePath(archivePath)))
          .map(([name, bytes]) => [name.replaceAll('\\', '/'), bytes] as const)
          .filter(([name]) => !name.endsWith('/'));
        if (files.some(([name]) => name.split('/').includes('..'))) {
          throw new AppError('archiveUnsafeEntry', `"${archivePath}" has an entry outside its root`);
        }
        throwIfAborted(signal);
        for (const [index, [name, bytes]] of files.entries()) {
          const filePath = resolvePath(`${outputDirectory}/${name}`);
          await fs.mkdir(dirname(filePath), { recursive: true });
          await fs.writeFile(filePath, bytes);
          onProgress?.((index + 1) / files.length);
        }
      }),
  };
}
