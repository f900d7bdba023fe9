import { Paths } from 'expo-file-system';

import { AppError } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/codes';

/** Larger than a frame, since the system deletes the partial file of a failed copy. */
const NEARLY_FULL_BYTES = 64 * 1024 * 1024;

/** iOS reports null if it cannot read the volume's attributes. */
export function getAvailableBytes(): number | null {
  return Paths.availableDiskSpace ?? null;
}

/** The native libraries have no error code for a full volume, so a failed write is classified by the free space. */
export function toWriteError(error: unknown, defaultCode: ErrorCode = 'writeFailed'): AppError {
  if (error instanceof AppError) return error;
  const isStorageFull = (getAvailableBytes() ?? Infinity) < NEARLY_FULL_BYTES;
  return new AppError(isStorageFull ? 'storageFull' : defaultCode, String(error), { cause: error });
}

export async function runWrite<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toWriteError(error);
  }
}

export async function runRead<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('readFailed', String(error), { cause: error });
  }
}
