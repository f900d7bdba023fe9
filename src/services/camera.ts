import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { FrameFormat, Lens, LensCapabilities } from '../domain/lens';
import type { StoragePath } from './fileSystem';
import type { TaskOptions } from './task';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface BracketRequest {
  format: FrameFormat;
  /** One frame per entry, in this order, at the lens's minimum ISO. Clamped to the lens's range. */
  exposuresSec: number[];
  /** One existing-directory path per exposure. */
  outputPaths: StoragePath[];
}

/** The rear cameras. Calls reject with the camera error codes, `cancelled` or `storageFull`. */
export interface Camera {
  /** Live preview of the open lens, scaled to fit. Black while the camera is closed. */
  CameraView: ComponentType<{ style?: StyleProp<ViewStyle> }>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /**
   * Returns the physical lenses that support manual exposure, widest first; empty if there is none.
   * Rejects with `cameraPermissionDenied` until the permission is granted, since iOS reports RAW support only then.
   */
  getLenses(): Promise<LensCapabilities[]>;
  /** Starts the lens, replacing any open one. Resolves when it can capture. */
  open(lens: Lens): Promise<void>;
  /** Releases the camera. Succeeds if it is closed. */
  close(): Promise<void>;
  /**
   * Captures with the open lens; focus, white balance and orientation are locked for the series.
   * `onProgress` receives the fraction of frames written. Rejects with `cameraTimeout` if a frame never arrives.
   * A failed bracket deletes its frames. The files, not the request, state the exposures that were applied.
   */
  captureBracket(request: BracketRequest, options?: TaskOptions): Promise<void>;
}
