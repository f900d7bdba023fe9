import { estimateFramesBytes, estimateResultBytes } from '../../domain/bracketStorage';
import { checkAvailableBytes } from '../checkAvailableBytes';
import type { WorkflowContext } from '../context';
import type { CameraConfiguration } from './captureContext';

/** Throws `storageFull` unless a bracket of `frameCount` frames fits, with its HDR and those still to be merged. */
export async function checkStorage(
  { services, store }: WorkflowContext,
  { lens, format }: CameraConfiguration,
  frameCount: number,
): Promise<void> {
  const queuedCount = store.listRecords('sessions').filter(({ state }) => state === 'processing').length;
  await checkAvailableBytes(
    services.fileSystem,
    estimateFramesBytes(lens, format, frameCount) + estimateResultBytes(lens) * (queuedCount + 1),
  );
}
