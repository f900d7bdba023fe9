import { RESERVED_BYTES } from '../domain/bracketStorage';
import { AppError } from '../domain/errors/AppError';
import type { FileSystem } from '../services/fileSystem';

/** Throws `storageFull` unless `sizeBytes` can be written and `RESERVED_BYTES` remain. */
export async function checkAvailableBytes(fileSystem: FileSystem, sizeBytes: number): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  const neededBytes = sizeBytes + RESERVED_BYTES;
  if (availableBytes !== null && availableBytes < neededBytes) {
    throw new AppError(
      'storageFull',
      `availableBytes must be at least ${neededBytes}, received ${availableBytes}`,
      { requiredBytes: neededBytes - availableBytes },
    );
  }
}
