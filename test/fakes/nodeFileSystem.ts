import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '../../src/domain/errors/AppError';
import type { ErrorCode } from '../../src/domain/errors/codes';
import { splitStoragePath } from '../../src/domain/storagePath';
import type { FileSystem, StoragePath } from '../../src/services/fileSystem';

/** Returns the absolute path of a storage path. Throws `invalidArgument` for one outside the root. */
export type PathResolver = (path: StoragePath) => string;

const CODES_BY_ERRNO: Record<string, ErrorCode> = { ENOENT: 'fileMissing', ENOSPC: 'storageFull' };

export function createPathResolver(rootDirectory: string): PathResolver {
  return (path) => join(rootDirectory, ...splitStoragePath(path));
}

/** Runs `operation` and converts what it throws to an `AppError`. */
export async function runFileOperation<T>(defaultCode: ErrorCode, operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new AppError(CODES_BY_ERRNO[code] ?? defaultCode, message, { cause: error });
  }
}

/** Returns the absolute paths of all files below `directory`. */
export async function listFilesRecursively(directory: string): Promise<string[]> {
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

async function getSizeBytes(absolutePath: string): Promise<number> {
  const isDirectory = (await fs.stat(absolutePath)).isDirectory();
  const filePaths = isDirectory ? await listFilesRecursively(absolutePath) : [absolutePath];
  const statistics = await Promise.all(filePaths.map((path) => fs.stat(path)));
  return statistics.reduce((sum, { size }) => sum + size, 0);
}

export function createNodeFileSystem(resolvePath: PathResolver): FileSystem {
  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    exists: async (path) => existsSync(resolvePath(path)),
    listDirectory: (path) =>
      runFileOperation('readFailed', async () => {
        if (!existsSync(resolvePath(path))) {
          return [];
        }
        const entries = await fs.readdir(resolvePath(path), { withFileTypes: true });
        return Array.from(entries, (entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
      }),
    createDirectory: (path) =>
      runFileOperation('writeFailed', async () => {
        await fs.mkdir(resolvePath(path), { recursive: true });
      }),
    readText: (path) => runFileOperation('readFailed', () => fs.readFile(resolvePath(path), 'utf8')),
    writeFile: (path, contents) =>
      runFileOperation('writeFailed', async () => {
        await fs.writeFile(resolvePath(`${path}.tmp`), contents);
        await fs.rename(resolvePath(`${path}.tmp`), resolvePath(path));
      }),
    copyFile: (source, destination) =>
      runFileOperation('writeFailed', () => fs.copyFile(resolvePath(source), resolvePath(destination))),
    move: (source, destination) =>
      runFileOperation('writeFailed', async () => {
        const destinationPath = resolvePath(destination);
        if (existsSync(destinationPath) && (await fs.stat(destinationPath)).isDirectory()) {
          throw new AppError('writeFailed', `destination "${destination}" is a directory`);
        }
        await fs.rename(resolvePath(source), destinationPath);
      }),
    remove: (path) =>
      runFileOperation('writeFailed', () => fs.rm(resolvePath(path), { recursive: true, force: true })),
    getSizeBytes: (path) => runFileOperation('readFailed', () => getSizeBytes(resolvePath(path))),
    async getAvailableBytes() {
      const { bavail, bsize } = await fs.statfs(resolvePath(''));
      return bavail * bsize;
    },
  };
}
