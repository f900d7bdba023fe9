import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Like the native classes, these take only `file://` URIs, and create no missing parent directory. */
class NativeEntry {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get path() {
    return fileURLToPath(this.uri);
  }

  validatePath() {
    fileURLToPath(this.uri);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  async move(destination: NativeEntry) {
    fs.renameSync(this.path, destination.path);
    this.uri = destination.uri;
  }
}

class FileSystemFile extends NativeEntry {
  get size() {
    return fs.statSync(this.path).size;
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  write(contents: string | Uint8Array) {
    return fs.promises.writeFile(this.path, contents);
  }

  copy(destination: NativeEntry) {
    return fs.promises.copyFile(this.path, destination.path);
  }
}

class FileSystemDirectory extends NativeEntry {
  get size() {
    return fs
      .readdirSync(this.path, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .reduce((sizeBytes, entry) => sizeBytes + fs.statSync(join(entry.parentPath, entry.name)).size, 0);
  }

  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name, entry.isDirectory() ? '/' : '')).href,
    }));
  }
}

/** The native half of expo-file-system, over a real directory. */
export function createFileSystemModule(documentDirectory: string) {
  return {
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: `${pathToFileURL(documentDirectory).href}/`,
    availableDiskSpace: 64e9,
    info(uri: string) {
      const statistics = fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false });
      return { exists: statistics !== undefined, isDirectory: statistics?.isDirectory() ?? null };
    },
  };
}
