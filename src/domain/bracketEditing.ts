import { createBracket, listShutterTimes, MIN_FRAME_COUNT } from './bracket';
import type { LensCapabilities } from './lens';

/** Suits a daylit room. */
const DEFAULT_SHORTEST_SEC = 1 / 8000;
const DEFAULT_FRAME_COUNT = 7;

/** Returns the bracket that the editor starts from when nothing has been metered. */
export function createDefaultBracket(lens: LensCapabilities): number[] {
  return createBracket(DEFAULT_SHORTEST_SEC, DEFAULT_FRAME_COUNT, lens);
}

/** Moves every exposure by `stepEv` and drops those that the lens cannot reach. Null if no bracket remains. */
export function shiftBracket(
  exposuresSec: number[],
  stepEv: number,
  lens: LensCapabilities,
): number[] | null {
  const timesSec = listShutterTimes(lens);
  const shortestSec = timesSec[timesSec.indexOf(exposuresSec[0]!) + stepEv];
  if (shortestSec === undefined) return null;
  const bracket = createBracket(shortestSec, exposuresSec.length, lens);
  return bracket.length >= MIN_FRAME_COUNT ? bracket : null;
}

/** Adds or removes frames at the long end. Null if the count or the lens does not allow it. */
export function resizeBracket(
  exposuresSec: number[],
  countChange: number,
  lens: LensCapabilities,
): number[] | null {
  const frameCount = exposuresSec.length + countChange;
  const bracket = createBracket(exposuresSec[0]!, frameCount, lens);
  return frameCount >= MIN_FRAME_COUNT && bracket.length === frameCount ? bracket : null;
}
