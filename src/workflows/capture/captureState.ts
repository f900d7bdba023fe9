import type { SceneRange } from '../../domain/bracket';
import type { Failure } from '../../domain/errors/AppError';
import type { Lens, LensCapabilities } from '../../domain/lens';
import type { CameraPermission } from '../../services/camera';
import type { CameraConfiguration } from './captureContext';

const SELF_TIMER_CHOICES_SEC = [0, 2, 10];

export type CaptureActivity =
  | { phase: 'idle' }
  | { phase: 'countdown'; remainingSec: number }
  | { phase: 'metering' }
  | { phase: 'capturing'; completedFrameCount: number; frameCount: number };

export interface Bracket {
  /** Shortest first. */
  exposuresSec: number[];
  /** An edited bracket is captured as it is; any other is metered again. */
  isEdited: boolean;
  /** The latest metering with this lens and format, if there is one. */
  scene: SceneRange | null;
}

export interface CaptureState {
  /** Null until the camera has been queried. */
  permission: CameraPermission | null;
  lenses: LensCapabilities[];
  preferredLens: Lens;
  isRawPreferred: boolean;
  selfTimerSec: number;
  bracket: Bracket | null;
  activity: CaptureActivity;
  /** Why the latest capture or metering failed, or why none can start. */
  failure: Failure | null;
}

/** Returns the preferred lens and format as far as the phone has them; null if it has no usable lens. */
export function getConfiguration({
  lenses,
  preferredLens,
  isRawPreferred,
}: CaptureState): CameraConfiguration | null {
  const lens = lenses.find((candidate) => candidate.lens === preferredLens) ?? lenses[0];
  return lens ? { lens, format: isRawPreferred && lens.isRawSupported ? 'raw' : 'processed' } : null;
}

export function getEditedExposures({ bracket }: CaptureState): number[] | null {
  return bracket?.isEdited ? bracket.exposuresSec : null;
}

/** Converts the fraction that the camera reports to a count of frames. */
export function createCapturingActivity(fraction: number, frameCount: number): CaptureActivity {
  return { phase: 'capturing', completedFrameCount: Math.round(fraction * frameCount), frameCount };
}

/** Returns the one-based number of the frame being exposed. */
export function getCurrentFrameNumber(activity: CaptureActivity & { phase: 'capturing' }): number {
  return Math.min(activity.completedFrameCount + 1, activity.frameCount);
}

export function getNextSelfTimerSec(selfTimerSec: number): number {
  return SELF_TIMER_CHOICES_SEC.find((choiceSec) => choiceSec > selfTimerSec) ?? 0;
}
