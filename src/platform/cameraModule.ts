import { AppError, failureSchema } from '../domain/errors/AppError';
import type { LensCapabilities } from '../domain/lens';
import type { CameraPermission } from '../services/camera';

export const CAMERA_MODULE_NAME = 'BracketCamera';

/** Clockwise rotation of the phone from portrait, seen from its screen. */
export type DeviceRotationDeg = 0 | 90 | 180 | 270;

/** A rear camera as the system describes it. */
export interface NativeLens extends Omit<LensCapabilities, 'lens'> {
  id: string;
  isManualExposureSupported: boolean;
}

/** `modules/bracket-camera`. A rejection has a `code` of `errorCodeSchema`. */
export interface BracketCameraModule {
  getPermission(): Promise<{ status: CameraPermission }>;
  requestPermission(): Promise<{ status: CameraPermission }>;
  /** Needs the permission and a closed camera. Of two similar lenses, the system's default comes first. */
  listLenses(): Promise<NativeLens[]>;
  /** Restarts the camera, even if the lens is open. A running bracket rejects with `cameraInterrupted`. */
  open(lensId: string): Promise<void>;
  /** A running bracket rejects with `cameraInterrupted`. */
  close(): Promise<void>;
  /** Resolves to false while focus or white balance is being adjusted. */
  isSettled(): Promise<boolean>;
  /** Writes one frame per exposure to absolute paths. Deletes them all before it rejects. */
  captureBracket(
    isRaw: boolean,
    exposuresSec: number[],
    outputPaths: string[],
    deviceRotationDeg: DeviceRotationDeg,
  ): Promise<void>;
  /** A running bracket rejects with `cancelled`. */
  cancelCapture(): Promise<void>;
  addListener(
    eventName: 'onFrameWritten',
    listener: (event: { outputPath: string }) => void,
  ): { remove(): void };
}

/** Converts a native rejection to an `AppError`; an unknown code becomes `captureFailed`. */
export function toCameraError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const code = failureSchema.safeParse(error).data?.code ?? 'captureFailed';
  return new AppError(code, String(error), { cause: error });
}

/** Time within which the module must answer a call that takes no picture and shows no prompt. */
export const CALL_TIMEOUT_MS = 10_000;

/** Awaits a native call, rejecting with a typed error or, if it never answers, with `cameraTimeout`. */
export function awaitCameraCall<Result>(name: string, call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('cameraTimeout', `${name} did not answer within ${CALL_TIMEOUT_MS} ms`)),
      CALL_TIMEOUT_MS,
    );
    call.finally(() => clearTimeout(timer)).then(resolve, (error) => reject(toCameraError(error)));
  });
}
