import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../domain/errors/AppError';
import type { FileSystem, StoragePath } from '../services/fileSystem';
import { getAvailableBytes, runRead, runWrite } from './storageErrors';
import type { StorageRoot } from './storageRoot';

/** Reading, writing, copying and moving run off the JavaScript thread; the library's other calls are synchronous. */
export function createPhoneFileSystem({ resolveUri }: StorageRoot): FileSystem {
  function findEntry(path: StoragePath): File | Directory | null {
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return null;
    return isDirectory ? new Directory(uri) : new File(uri);
  }

  function getEntry(path: StoragePath): File | Directory {
    const entry = findEntry(path);
    if (entry === null) throw new AppError('fileMissing', `Nothing exists at path "${path}"`);
    return entry;
  }

  function getFile(path: StoragePath): File {
    return new File(getEntry(path).uri);
  }

  /** The library deletes an existing destination and then renames, so the destination is never partial. */
  async function move(source: StoragePath, destination: StoragePath): Promise<void> {
    if (findEntry(destination) instanceof Directory) {
      throw new AppError('writeFailed', `destination "${destination}" is a directory`);
    }
    const entry = getEntry(source);
    const uri = resolveUri(destination);
    await entry.move(entry instanceof Directory ? new Directory(uri) : new File(uri), { overwrite: true });
  }

  async function replaceFile(
    path: StoragePath,
    write: (temporaryFile: File) => Promise<void>,
  ): Promise<void> {
    const temporaryPath = `${path}.tmp`;
    try {
      await runWrite(() => write(new File(resolveUri(temporaryPath))));
    } catch (error) {
      findEntry(temporaryPath)?.delete();
      throw error;
    }
    await move(temporaryPath, path);
  }

  return {
    getUri: resolveUri,
    exists: (path) => runRead(() => findEntry(path) !== null),
    listDirectory: (path) =>
      runRead(() => {
        const directory = findEntry(path);
        const entries = directory instanceof Directory ? directory.list() : [];
        return entries.map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
      }),
    createDirectory: (path) =>
      runWrite(() => new Directory(resolveUri(path)).create({ intermediates: true, idempotent: true })),
    readText: (path) => runRead(() => getFile(path).text()),
    writeFile: (path, contents) => runWrite(() => replaceFile(path, (file) => file.write(contents))),
    copyFile: (source, destination) =>
      runWrite(() => replaceFile(destination, (file) => getFile(source).copy(file, { overwrite: true }))),
    move: (source, destination) => runWrite(() => move(source, destination)),
    remove: (path) => runWrite(() => findEntry(path)?.delete()),
    getSizeBytes: (path) => runRead(() => getEntry(path).size ?? 0),
    getAvailableBytes: async () => getAvailableBytes(),
  };
}
