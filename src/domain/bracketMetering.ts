import { listShutterTimes, MIN_USABLE_SIGNAL, type SceneRange } from './bracket';
import { clampExposure } from './cameraLimits';
import { AppError } from './errors/AppError';
import type { FrameMetering } from './frameInfo';
import type { LensCapabilities } from './lens';

export type Probe = Pick<FrameMetering, 'exposureSec' | 'peakSignal' | 'shadowSignal'>;

/** 5 EV apart, so that a peak below the usable signal in one probe cannot saturate the next. */
const PROBE_EXPOSURES_SEC = [1 / 8000, 1 / 250, 1 / 8];

/** A higher signal may be saturated: some sensors stop well below their white level. */
const MAX_LINEAR_SIGNAL = 0.7;

/** Frames whose longest and shortest exposure differ by less than this ratio have one exposure. */
const MIN_DISTINCT_EXPOSURE_RATIO = 1.2;

export function listProbeExposures(lens: LensCapabilities): number[] {
  return [...new Set(PROBE_EXPOSURES_SEC.map((exposureSec) => clampExposure(exposureSec, lens)))];
}

/** Returns the exposure of one more probe if the peak may have saturated `shortestProbe`; otherwise null. */
export function getPeakProbeExposure(shortestProbe: Probe, lens: LensCapabilities): number | null {
  const shortestSec = listShutterTimes(lens)[0]!;
  const isNeeded = shortestProbe.peakSignal > MAX_LINEAR_SIGNAL && shortestSec < shortestProbe.exposureSec;
  return isNeeded ? shortestSec : null;
}

/** Reads each extreme from the probe that measures it above the noise and below saturation. Shortest probe first. */
export function estimateSceneRange(probes: Probe[]): SceneRange {
  const peakProbe = probes.find((probe) => probe.peakSignal >= MIN_USABLE_SIGNAL) ?? probes.at(-1)!;
  const shadowProbe = probes.findLast((probe) => probe.shadowSignal <= MAX_LINEAR_SIGNAL) ?? probes[0]!;
  return {
    peakSignalPerSec: peakProbe.peakSignal / peakProbe.exposureSec,
    shadowSignalPerSec: Math.max(shadowProbe.shadowSignal, 0) / shadowProbe.exposureSec,
  };
}

/** Throws `exposureNotApplied` if several frames, requested at different times, all report the same one. */
export function checkExposuresApplied(frames: { exposureSec: number }[]): void {
  const exposuresSec = frames.map((frame) => frame.exposureSec);
  const ratio = Math.max(...exposuresSec) / Math.min(...exposuresSec);
  if (frames.length > 1 && ratio < MIN_DISTINCT_EXPOSURE_RATIO) {
    throw new AppError(
      'exposureNotApplied',
      `exposureSec must vary across frames, received [${exposuresSec}]`,
    );
  }
}
