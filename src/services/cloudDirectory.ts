import type { CloudListing, CloudPath } from '../domain/sync/cloudListing';
import type { StoragePath } from './fileSystem';

/**
 * The app's directory in the user's cloud drive. A write resolves when the phone's replica has changed, also while
 * offline; `listFiles` reports when the server has it. Calls reject with `cloudUnavailable`, `cloudOffline`,
 * `cloudQuotaExceeded`, `cloudFailed` or `storageFull`.
 */
export interface CloudDirectory {
  /** Returns an opaque id that changes with the account; null if signed out or the platform has no drive. */
  getAccountId(): Promise<string | null>;
  listFiles(): Promise<CloudListing>;
  /** Reads a UTF-8 file, downloading it first if it was evicted. */
  readText(path: CloudPath): Promise<string>;
  /** Replaces the file atomically and creates its parent directories. */
  writeText(path: CloudPath, text: string): Promise<void>;
  /** Replaces `destination` atomically and creates its parent directories. */
  copyFile(source: StoragePath, destination: CloudPath): Promise<void>;
  /** Rejects if `destination` exists. */
  moveDirectory(source: CloudPath, destination: CloudPath): Promise<void>;
  /** Succeeds if the file does not exist. */
  removeFile(path: CloudPath): Promise<void>;
  /** Does nothing if the directory has contents or does not exist. */
  removeEmptyDirectory(path: CloudPath): Promise<void>;
}
