import type { StoragePath } from './fileSystem';
import type { TaskOptions } from './task';

export interface ArchiveEntry {
  /** The name as stored in the archive; not validated. */
  path: string;
  isDirectory: boolean;
  /** Uncompressed size as the archive declares it. */
  sizeBytes: number;
}

/** Reads and writes ZIP files outside JavaScript. Reading rejects with `archiveCorrupt`. */
export interface ZipArchiver {
  /** Archives the contents of `sourceDirectory`; entry paths are relative to it. */
  createArchive(sourceDirectory: StoragePath, outputPath: StoragePath, options?: TaskOptions): Promise<void>;
  listEntries(archivePath: StoragePath): Promise<ArchiveEntry[]>;
  extractArchive(
    archivePath: StoragePath,
    outputDirectory: StoragePath,
    options?: TaskOptions,
  ): Promise<void>;
}
