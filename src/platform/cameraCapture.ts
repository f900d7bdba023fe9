import { AppError } from '../domain/errors/AppError';
import type { TaskOptions } from '../services/task';
import {
  awaitCameraCall,
  toCameraError,
  type BracketCameraModule,
  type DeviceRotationDeg,
} from './cameraModule';

export interface NativeBracketRequest {
  isRaw: boolean;
  exposuresSec: number[];
  /** Absolute paths. */
  outputPaths: string[];
  deviceRotationDeg: DeviceRotationDeg;
}

const SETTLE_POLL_INTERVAL_MS = 50;
/** Focus never settles on a blank wall or in the dark, so the bracket starts after this many polls. */
const MAX_SETTLE_POLL_COUNT = 30;
const FRAME_TIMEOUT_MARGIN_MS = 5000;
/** A burst can deliver its first frame only after its last exposure, and sensors repeat long frames. */
const EXPOSURE_TIMEOUT_FACTOR = 3;

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Waits a limited time for focus and white balance, which the bracket then locks. */
export async function waitUntilSettled(
  cameraModule: BracketCameraModule,
  signal?: AbortSignal,
): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_SETTLE_POLL_COUNT && !signal?.aborted; pollCount++) {
    if (await awaitCameraCall('isSettled', cameraModule.isSettled())) {
      return;
    }
    await waitForDuration(SETTLE_POLL_INTERVAL_MS);
  }
}

/** Runs one native bracket with progress, cancellation and a timeout that restarts at each frame. */
export async function runNativeBracket(
  cameraModule: BracketCameraModule,
  { isRaw, exposuresSec, outputPaths, deviceRotationDeg }: NativeBracketRequest,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  const totalExposureSec = exposuresSec.reduce((sum, exposureSec) => sum + exposureSec, 0);
  const timeoutMs = FRAME_TIMEOUT_MARGIN_MS + Math.ceil(EXPOSURE_TIMEOUT_FACTOR * totalExposureSec * 1000);
  let writtenCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: { remove(): void } | undefined;

  function cancelCapture(): void {
    // The outcome reaches the caller through the bracket's own rejection or its timeout.
    cameraModule.cancelCapture().catch(() => {});
  }

  try {
    await new Promise<void>((resolve, reject) => {
      function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          reject(
            new AppError('cameraTimeout', `Frame ${writtenCount} did not arrive within ${timeoutMs} ms`),
          );
          cancelCapture();
        }, timeoutMs);
      }

      subscription = cameraModule.addListener('onFrameWritten', ({ outputPath }) => {
        if (outputPaths.includes(outputPath)) {
          writtenCount++;
          restartTimer();
          onProgress?.(writtenCount / outputPaths.length);
        }
      });
      restartTimer();
      signal?.addEventListener('abort', cancelCapture);
      cameraModule.captureBracket(isRaw, exposuresSec, outputPaths, deviceRotationDeg).then(resolve, reject);
    });
  } catch (error) {
    throw toCameraError(error);
  } finally {
    clearTimeout(timer);
    subscription?.remove();
    signal?.removeEventListener('abort', cancelCapture);
  }
  // The promise can overtake the last event.
  if (writtenCount < outputPaths.length) {
    onProgress?.(1);
  }
}
