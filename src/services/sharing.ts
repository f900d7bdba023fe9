import type { StoragePath } from './fileSystem';

export interface Sharing {
  /** Opens the share sheet for one file and resolves when it closes. Rejects with `sharingUnavailable`. */
  shareFile(path: StoragePath, mimeType: string): Promise<void>;
}
