/** A path relative to the app's storage root, with forward slashes. Every service takes paths in this form. */
export type StoragePath = string;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
}

/** The app's private storage. Calls reject with `fileMissing`, `storageFull`, `readFailed` or `writeFailed`. */
export interface FileSystem {
  /** Returns a URI that `Image` and Skia can load. */
  getUri(path: StoragePath): string;
  exists(path: StoragePath): Promise<boolean>;
  /** Returns the direct children; an empty list if the directory does not exist. */
  listDirectory(path: StoragePath): Promise<DirectoryEntry[]>;
  /** Creates the directory and its parents. Succeeds if it exists. */
  createDirectory(path: StoragePath): Promise<void>;
  /** Reads a UTF-8 file. */
  readText(path: StoragePath): Promise<string>;
  /** Replaces the file atomically: writes `<path>.tmp`, then renames it. Strings are written as UTF-8. */
  writeFile(path: StoragePath, contents: string | Uint8Array): Promise<void>;
  /** Copies one file. The parent of `destination` must exist. */
  copyFile(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Renames a file or directory. Replaces a file at `destination`; rejects if a directory is there. */
  move(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Deletes a file, or a directory with its contents. Succeeds if nothing exists at `path`. */
  remove(path: StoragePath): Promise<void>;
  /** Returns the size of a file, or the total size of a directory's files. */
  getSizeBytes(path: StoragePath): Promise<number>;
  /** Returns the free space of the volume, or null if the system does not report it. */
  getAvailableBytes(): Promise<number | null>;
}
