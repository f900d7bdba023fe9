import { requireNativeModule } from 'expo';
import { Linking } from 'react-native';

import { checkBracketRequest, clampExposure } from '../domain/cameraLimits';
import { AppError, hasErrorCode, throwIfAborted } from '../domain/errors/AppError';
import type { Lens } from '../domain/lens';
import type { BracketRequest, Camera, CameraPermission } from '../services/camera';
import type { StoragePath } from '../services/fileSystem';
import type { TaskOptions } from '../services/task';
import { runNativeBracket, waitForDuration, waitUntilSettled } from './cameraCapture';
import { selectLenses, type PhoneLens } from './cameraLenses';
import {
  awaitCameraCall,
  CAMERA_MODULE_NAME,
  toCameraError,
  type BracketCameraModule,
  type DeviceRotationDeg,
} from './cameraModule';
import { measureDeviceRotation } from './cameraRotation';
import { createCameraView } from './cameraView';

/** A camera that has just started reports itself settled before its first focus scan. */
const WARM_UP_MS = 400;

/** `resolvePath` returns an absolute file-system path. */
export function createPhoneCamera(resolvePath: (path: StoragePath) => string): Camera {
  const cameraModule = requireNativeModule<BracketCameraModule>(CAMERA_MODULE_NAME);
  const listeners = new Set<() => void>();
  let lenses: PhoneLens[] | undefined;
  let openLens: PhoneLens | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let deviceRotationDeg: DeviceRotationDeg = 0;
  let isCapturing = false;
  let isRestartRequired = false;

  /** Runs operations in call order, so that a `close` after a slow `open` leaves the camera closed. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function setOpenLens(lens: PhoneLens | null): void {
    openLens = lens;
    listeners.forEach((listener) => listener());
  }

  async function getPermission(): Promise<CameraPermission> {
    return (await awaitCameraCall('getPermission', cameraModule.getPermission())).status;
  }

  async function loadLenses(): Promise<PhoneLens[]> {
    const permission = await getPermission();
    if (permission !== 'granted') {
      throw new AppError('cameraPermissionDenied', `The camera permission is ${permission}`);
    }
    lenses ??= selectLenses(await awaitCameraCall('listLenses', cameraModule.listLenses()));
    return lenses;
  }

  async function startLens({ id }: PhoneLens): Promise<void> {
    await awaitCameraCall('open', cameraModule.open(id));
    await waitForDuration(WARM_UP_MS);
    isRestartRequired = false;
  }

  async function closeCamera(): Promise<void> {
    setOpenLens(null);
    await awaitCameraCall('close', cameraModule.close());
  }

  async function openCamera(lens: Lens): Promise<void> {
    const phoneLens = (await loadLenses()).find(({ capabilities }) => capabilities.lens === lens);
    if (!phoneLens) {
      throw new AppError('cameraUnavailable', `lens "${lens}" is not present`);
    }
    if (phoneLens === openLens && !isRestartRequired) {
      return;
    }
    // The preview mounts first, so that Android configures its streams once.
    setOpenLens(phoneLens);
    try {
      await startLens(phoneLens);
    } catch (error) {
      // An `open` that timed out may still succeed later. Its failure is the one to report.
      closeCamera().catch(() => {});
      throw error;
    }
  }

  /** Waits for a pending `open` and returns its lens, restarted if the last bracket failed. */
  async function prepareLens(): Promise<PhoneLens> {
    const lens = openLens;
    if (!lens) {
      throw new AppError('cameraUnavailable', 'No lens is open');
    }
    if (isRestartRequired) {
      await startLens(lens);
    }
    return lens;
  }

  async function captureFrames(request: BracketRequest, options: TaskOptions): Promise<void> {
    const lens = await enqueueOperation(prepareLens);
    checkBracketRequest(request, lens.capabilities);
    const [measuredRotationDeg] = await Promise.all([
      measureDeviceRotation(),
      waitUntilSettled(cameraModule, options.signal),
    ]);
    deviceRotationDeg = measuredRotationDeg ?? deviceRotationDeg;
    throwIfAborted(options.signal);
    if (openLens !== lens) {
      throw new AppError('cameraInterrupted', `lens "${lens.capabilities.lens}" was closed`);
    }
    const nativeRequest = {
      isRaw: request.format === 'raw',
      exposuresSec: request.exposuresSec.map((exposureSec) => clampExposure(exposureSec, lens.capabilities)),
      outputPaths: request.outputPaths.map((path) => resolvePath(path)),
      deviceRotationDeg,
    };
    try {
      await runNativeBracket(cameraModule, nativeRequest, options);
    } catch (error) {
      isRestartRequired = !hasErrorCode(error, 'cancelled');
      throw error;
    }
  }

  return {
    CameraView: createCameraView({
      isOpen: () => openLens !== null,
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    }),
    getPermission,
    async requestPermission() {
      try {
        return (await cameraModule.requestPermission()).status;
      } catch (error) {
        throw toCameraError(error);
      }
    },
    openSettings: () => Linking.openSettings(),
    getLenses: async () => (await enqueueOperation(loadLenses)).map(({ capabilities }) => capabilities),
    open: (lens) => enqueueOperation(() => openCamera(lens)),
    close: () => enqueueOperation(closeCamera),
    async captureBracket(request, options = {}) {
      if (isCapturing) {
        throw new AppError('cameraBusy', 'Another bracket is being captured');
      }
      isCapturing = true;
      try {
        await captureFrames(request, options);
      } finally {
        isCapturing = false;
      }
    },
  };
}
