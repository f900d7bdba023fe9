import { join } from 'node:path';

import { AppError } from '../../src/domain/errors/AppError';

/** Returns the directory that holds one simulated phone's data. */
export function getDataDirectory(storageId: string): string {
  if (!/^[\w-]{1,64}$/.test(storageId)) {
    throw new AppError('invalidArgument', `storageId must match [\\w-]{1,64}, received "${storageId}"`);
  }
  return join(__dirname, '..', 'data', storageId);
}
