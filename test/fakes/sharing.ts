import { AppError } from '../../src/domain/errors/AppError';
import type { StoragePath } from '../../src/services/fileSystem';
import type { Sharing } from '../../src/services/sharing';

export interface FakeSharing extends Sharing {
  isAvailable: boolean;
  sharedFiles: { path: StoragePath; mimeType: string }[];
}

/** `onShare` runs while the share sheet would be open. */
export function createFakeSharing(onShare?: (path: StoragePath) => Promise<void>): FakeSharing {
  const sharing: FakeSharing = {
    isAvailable: true,
    sharedFiles: [],
    async shareFile(path, mimeType) {
      if (!sharing.isAvailable) {
        throw new AppError('sharingUnavailable', 'sharing.isAvailable is false');
      }
      await onShare?.(path);
      sharing.sharedFiles.push({ path, mimeType });
    },
  };
  return sharing;
}
