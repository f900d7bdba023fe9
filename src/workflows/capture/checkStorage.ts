import { estimateFramesBytes, estimateResultBytes, RESERVED_BYTES } from '../../domain/bracketStorage';
import { AppError } from '../../domain/errors/AppError';
import type { WorkflowContext } from '../context';
import type { CameraConfiguration } from './captureContext';

/** Throws `storageFull` unless a bracket of `frameCount` frames fits, with its HDR and those still to be merged. */
export async function checkStorage(
  { services, store }: WorkflowContext,
  { lens, format }: CameraConfiguration,
  frameCount: number,
): Promise<void> {
  const availableBytes = await services.fileSystem.getAvailableBytes();
  const queuedCount = store.listRecords('sessions').filter(({ state }) => state === 'processing').length;
  const neededBytes =
    estimateFramesBytes(lens, format, frameCount) +
    estimateResultBytes(lens) * (queuedCount + 1) +
    RESERVED_BYTES;
  if (availableBytes !== null && availableBytes < neededBytes) {
    throw new AppError(
      'storageFull',
      `availableBytes must be at least ${neededBytes}, received ${availableBytes}`,
      {
        requiredBytes: neededBytes - availableBytes,
      },
    );
  }
}
