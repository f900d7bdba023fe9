import {
  estimateBracketDurationSec,
  findShortfall,
  getMeasurableRange,
  MAX_FRAME_COUNT,
  type SceneRange,
} from './bracket';
import { formatCompact, formatNumber } from './formatNumber';
import type { LensCapabilities } from './lens';
import type { Locale } from './locale';

/** The range is an estimate, so it has fewer digits than a measurement. */
const RANGE_SIGNIFICANT_DIGITS = 2;

/** Returns "0.31 to 59,000 cd/m²". */
export function formatMeasurableRange(
  exposuresSec: number[],
  lens: LensCapabilities,
  locale: Locale,
): string {
  const { minCdm2, maxCdm2 } = getMeasurableRange(exposuresSec, lens);
  const [minText, maxText] = [minCdm2, maxCdm2].map((cdm2) =>
    formatCompact(Number(cdm2.toPrecision(RANGE_SIGNIFICANT_DIGITS)), locale),
  );
  return `${minText} to ${maxText} cd/m²`;
}

/** Returns "2.1 s". */
export function formatBracketDuration(exposuresSec: number[], locale: Locale): string {
  return `${formatNumber(estimateBracketDurationSec(exposuresSec), locale, 1)} s`;
}

/** Tells the user which end of the scene the bracket misses; null if it misses neither or nothing was metered. */
export function describeShortfall(exposuresSec: number[], scene: SceneRange | null): string | null {
  if (scene === null) return null;
  const { isPeakClipped, isShadowTooDark } = findShortfall(exposuresSec, scene);
  if (isPeakClipped && isShadowTooDark) {
    return 'The scene exceeds this bracket. The brightest parts will be clipped and the shadows too dark.';
  }
  if (isPeakClipped) return 'The scene exceeds this bracket. The brightest parts will be clipped.';
  if (!isShadowTooDark) return null;
  return exposuresSec.length === MAX_FRAME_COUNT
    ? `The scene exceeds ${MAX_FRAME_COUNT} frames. The bright end is kept, and the deepest shadows will be too dark.`
    : 'The scene exceeds this bracket. The deepest shadows will be too dark.';
}
