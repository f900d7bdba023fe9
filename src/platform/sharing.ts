import { shareAsync } from 'expo-sharing';

import { AppError } from '../domain/errors/AppError';
import type { Sharing } from '../services/sharing';
import type { StorageRoot } from './storageRoot';

export function createPhoneSharing({ resolveUri }: StorageRoot): Sharing {
  return {
    shareFile: (path, mimeType) =>
      shareAsync(resolveUri(path), { mimeType }).catch((error: unknown) => {
        throw new AppError('sharingUnavailable', String(error), { cause: error });
      }),
  };
}
