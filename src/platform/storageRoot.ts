import { splitStoragePath } from '../domain/storagePath';
import type { StoragePath } from '../services/fileSystem';

/** Converts storage paths to the two forms that native libraries take. */
export interface StorageRoot {
  /** Returns a percent-encoded `file://` URI, for Expo modules, `Image` and Skia. */
  resolveUri: (path: StoragePath) => string;
  /** Returns an absolute path that is not encoded, for the engine, the camera and the ZIP library. */
  resolvePath: (path: StoragePath) => string;
}

const FILE_SCHEME = 'file://';

export function createStorageRoot(rootUri: string): StorageRoot {
  function resolveUri(path: StoragePath): string {
    return [rootUri.replace(/\/$/, ''), ...splitStoragePath(path).map(encodeURIComponent)].join('/');
  }
  return {
    resolveUri,
    resolvePath: (path) => decodeURIComponent(resolveUri(path).slice(FILE_SCHEME.length)),
  };
}
