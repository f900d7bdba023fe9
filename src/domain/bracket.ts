import type { LensCapabilities } from './lens';

export const MIN_FRAME_COUNT = 2;
export const MAX_FRAME_COUNT = 9;
const BRACKET_STEP_EV = 2;

/** The merge gives no weight to a signal outside these limits. */
export const MIN_USABLE_SIGNAL = 0.02;
export const MAX_USABLE_SIGNAL = 0.95;

/** ISO 12232: L = CAMERA_CONSTANT · N² · signal / (ISO · t). */
const CAMERA_CONSTANT = 120;

/** Estimated time to read out and store one frame. */
const FRAME_OVERHEAD_SEC = 0.2;

/** Longer times are available only in the bracket editor. */
const MAX_PROPOSED_EXPOSURE_SEC = 8;

/** The conventional series of shutter times, 1 EV apart. */
const SHUTTER_TIMES_SEC = [
  ...[128_000, 64_000, 32_000, 16_000, 8000, 4000, 2000, 1000, 500, 250, 125, 60, 30, 15, 8, 4, 2].map(
    (denominator) => 1 / denominator,
  ),
  ...[1, 2, 4, 8, 15, 30],
];

/** The signal that the scene's extremes produce per second of exposure at the lens's minimum ISO. */
export interface SceneRange {
  peakSignalPerSec: number;
  shadowSignalPerSec: number;
}

/** The ends of the scene that a bracket cannot measure. */
export interface BracketShortfall {
  isPeakClipped: boolean;
  isShadowTooDark: boolean;
}

/** Returns the shutter times that the lens supports, shortest first. */
export function listShutterTimes({ minExposureSec, maxExposureSec }: LensCapabilities): number[] {
  return SHUTTER_TIMES_SEC.filter((timeSec) => timeSec >= minExposureSec && timeSec <= maxExposureSec);
}

/** Returns up to `frameCount` exposures 2 EV apart, from the first shutter time at or above `shortestSec`. */
export function createBracket(shortestSec: number, frameCount: number, lens: LensCapabilities): number[] {
  return listShutterTimes(lens)
    .filter((timeSec) => timeSec >= shortestSec)
    .filter((_, index) => index % BRACKET_STEP_EV === 0)
    .slice(0, Math.min(frameCount, MAX_FRAME_COUNT));
}

/**
 * Returns the exposures, shortest first, that put the peak and the shadows within the usable signal of two frames
 * each, because a pixel measured by one frame is "uncertain". If the limits do not allow it, the bright end is kept.
 */
export function planBracket(scene: SceneRange, lens: LensCapabilities): number[] {
  const timesSec = listShutterTimes(lens).filter((timeSec) => timeSec <= MAX_PROPOSED_EXPOSURE_SEC);
  const unclippedCount = timesSec.filter(
    (timeSec) => timeSec * scene.peakSignalPerSec < MAX_USABLE_SIGNAL,
  ).length;
  const startIndex = Math.max(unclippedCount - 1 - BRACKET_STEP_EV, 0);
  const bracket = extendToShadows(timesSec[startIndex]!, scene, lens);
  const hasShadowHeadroom = !findShortfall(bracket.slice(0, -1), scene).isShadowTooDark;
  if (startIndex === 0 || hasShadowHeadroom) return bracket;

  // A series that starts 1 EV shorter may end 1 EV closer to the lens's longest time.
  const shiftedBracket = extendToShadows(timesSec[startIndex - 1]!, scene, lens);
  return shiftedBracket.at(-1)! > bracket.at(-1)! ? shiftedBracket : bracket;
}

function extendToShadows(shortestSec: number, scene: SceneRange, lens: LensCapabilities): number[] {
  const exposuresSec = createBracket(shortestSec, MAX_FRAME_COUNT, lens).filter(
    (timeSec) => timeSec <= MAX_PROPOSED_EXPOSURE_SEC,
  );
  const tooDarkCount = exposuresSec.filter(
    (timeSec) => timeSec * scene.shadowSignalPerSec <= MIN_USABLE_SIGNAL,
  ).length;
  return exposuresSec.slice(0, tooDarkCount + MIN_FRAME_COUNT);
}

export function findShortfall(exposuresSec: number[], scene: SceneRange): BracketShortfall {
  return {
    isPeakClipped: Math.min(...exposuresSec) * scene.peakSignalPerSec >= MAX_USABLE_SIGNAL,
    isShadowTooDark: Math.max(...exposuresSec) * scene.shadowSignalPerSec <= MIN_USABLE_SIGNAL,
  };
}

/** Returns the estimated luminance that the bracket measures at the image center, for a neutral surface. */
export function getMeasurableRange(
  exposuresSec: number[],
  { aperture, minIso }: LensCapabilities,
): { minCdm2: number; maxCdm2: number } {
  const factor = (CAMERA_CONSTANT * aperture ** 2) / minIso;
  return {
    minCdm2: (factor * MIN_USABLE_SIGNAL) / Math.max(...exposuresSec),
    maxCdm2: (factor * MAX_USABLE_SIGNAL) / Math.min(...exposuresSec),
  };
}

export function estimateBracketDurationSec(exposuresSec: number[]): number {
  return exposuresSec.reduce((sum, exposureSec) => sum + exposureSec + FRAME_OVERHEAD_SEC, 0);
}
