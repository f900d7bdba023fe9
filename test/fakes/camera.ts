import { DateTime } from 'luxon';

import { AppError, throwIfAborted } from '../../src/domain/errors/AppError';
import type { Lens, LensCapabilities } from '../../src/domain/lens';
import { checkBracketRequest, clampExposure } from '../../src/domain/cameraLimits';
import type { BracketRequest, Camera } from '../../src/services/camera';
import type { TaskOptions, Unsubscribe } from '../../src/services/task';
import {
  DEFAULT_CAMERA_SETTINGS,
  listLenses,
  type CameraSensor,
  type CameraSettings,
} from './cameraSettings';

export interface FakeCamera extends Camera {
  getSettings(): CameraSettings;
  /** Takes effect at once, also during a bracket. */
  updateSettings(changes: Partial<CameraSettings>): void;
  getOpenLens(): Lens | null;
  getOpenSettingsCount(): number;
  /** Calls `listener` after the settings or the open lens change. */
  subscribe(listener: () => void): Unsubscribe;
}

/** The exposure of every frame under the fault `ignoresExposure`. */
const AUTO_EXPOSURE_SEC = 1 / 120;

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitUnlessAborted(durationMs: number, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, durationMs);
    signal?.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Runs in Node and in the browser. Its `CameraView` draws nothing; `addCameraView` adds the picture. */
export function createFakeCamera(
  sensor: CameraSensor,
  initialSettings: Partial<CameraSettings> = {},
): FakeCamera {
  const listeners = new Set<() => void>();
  let settings: CameraSettings = { ...DEFAULT_CAMERA_SETTINGS, ...initialSettings };
  let openLens: Lens | null = null;
  let isCapturing = false;
  let frameCount = 0;
  let openSettingsCount = 0;

  function updateSettings(changes: Partial<CameraSettings>): void {
    settings = { ...settings, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setOpenLens(lens: Lens | null): void {
    openLens = lens;
    listeners.forEach((listener) => listener());
  }

  function checkPermission(): void {
    if (settings.permission !== 'granted') {
      throw new AppError('cameraPermissionDenied', `The camera permission is ${settings.permission}`);
    }
  }

  function getCapabilities(lens: Lens | null): LensCapabilities {
    const capabilities = listLenses(settings).find((candidate) => candidate.lens === lens);
    if (!capabilities) {
      throw new AppError('cameraUnavailable', lens ? `lens "${lens}" is not present` : 'No lens is open');
    }
    return capabilities;
  }

  /** Waits for the frame's exposure and throws if the bracket cannot continue. */
  async function exposeFrame(lens: Lens, frameIndex: number, signal: AbortSignal | undefined): Promise<void> {
    const { fault, faultFrameIndex, frameDelayMs, timeoutMs } = settings;
    const delayMs = fault === 'neverAnswers' ? timeoutMs : frameDelayMs;
    throwIfAborted(signal);
    if (delayMs > 0) {
      await waitUnlessAborted(delayMs, signal);
      throwIfAborted(signal);
    }
    if (openLens !== lens || (fault === 'interrupted' && frameIndex === faultFrameIndex)) {
      throw new AppError('cameraInterrupted', `The camera was interrupted at frame ${frameIndex}`);
    }
    if (fault === 'neverAnswers') {
      throw new AppError('cameraTimeout', `Frame ${frameIndex} did not arrive within ${timeoutMs} ms`);
    }
    if (fault === 'failsMidBracket' && frameIndex === faultFrameIndex) {
      throw new AppError('captureFailed', `Injected fault failsMidBracket at frame ${frameIndex}`);
    }
  }

  async function writeFrames(
    capabilities: LensCapabilities,
    { format, exposuresSec, outputPaths }: BracketRequest,
    { onProgress, signal }: TaskOptions,
  ): Promise<void> {
    for (const [index, exposureSec] of exposuresSec.entries()) {
      await exposeFrame(capabilities.lens, index, signal);
      await sensor.writeFrame({
        capabilities,
        format,
        exposureSec:
          settings.fault === 'ignoresExposure' ? AUTO_EXPOSURE_SEC : clampExposure(exposureSec, capabilities),
        lightLevel: settings.lightLevel,
        lightFactor: settings.lightFactor,
        seed: frameCount++,
        dateTimeOriginal: DateTime.now().toFormat('yyyy:MM:dd HH:mm:ss'),
        outputPath: outputPaths[index]!,
      });
      throwIfAborted(signal);
      onProgress?.((index + 1) / exposuresSec.length);
    }
  }

  return {
    CameraView: () => null,
    getPermission: async () => settings.permission,
    async requestPermission() {
      if (settings.permission === 'undetermined') {
        updateSettings({ permission: settings.promptAnswer });
      }
      return settings.permission;
    },
    async openSettings() {
      openSettingsCount++;
    },
    async getLenses() {
      checkPermission();
      return listLenses(settings);
    },
    async open(lens) {
      checkPermission();
      if (settings.fault === 'busy') {
        throw new AppError('cameraBusy', 'Injected fault busy');
      }
      setOpenLens(getCapabilities(lens).lens);
    },
    close: async () => setOpenLens(null),
    async captureBracket(request, options = {}) {
      const capabilities = getCapabilities(openLens);
      checkBracketRequest(request, capabilities);
      if (isCapturing) {
        throw new AppError('cameraBusy', 'Another bracket is being captured');
      }
      isCapturing = true;
      try {
        await writeFrames(capabilities, request, options);
      } catch (error) {
        await sensor.removeFrames(request.outputPaths);
        throw error;
      } finally {
        isCapturing = false;
      }
    },
    getSettings: () => settings,
    updateSettings,
    getOpenLens: () => openLens,
    getOpenSettingsCount: () => openSettingsCount,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
