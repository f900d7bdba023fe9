import { getScaleLuminance, type ColorScale } from './colorScale';
import { createPaddedAxis } from './luminanceAxis';
import type { Histogram } from './measurement';

/** The darkest pixels are noise over many decades, so the range control's axis leaves out this fraction. */
const DARK_TAIL_FRACTION = 0.001;

export interface HistogramBar {
  centerCdm2: number;
  count: number;
}

/** Returns the number of pixels below `cdm2`, interpolating within a bin. */
function countPixelsBelow({ minCdm2, maxCdm2, counts }: Histogram, cdm2: number): number {
  if (cdm2 <= minCdm2) return 0;
  const position = (Math.log(cdm2 / minCdm2) / Math.log(maxCdm2 / minCdm2)) * counts.length;
  return counts.reduce((sum, count, index) => sum + count * Math.min(Math.max(position - index, 0), 1), 0);
}

/** Redistributes a histogram into `barCount` bars of equal width on `axis`. */
export function getHistogramBars(histogram: Histogram, axis: ColorScale, barCount: number): HistogramBar[] {
  const cumulativeCounts = Array.from({ length: barCount + 1 }, (_, index) =>
    countPixelsBelow(histogram, getScaleLuminance(axis, index / barCount)),
  );
  return Array.from({ length: barCount }, (_, index) => ({
    centerCdm2: getScaleLuminance(axis, (index + 0.5) / barCount),
    count: cumulativeCounts[index + 1]! - cumulativeCounts[index]!,
  }));
}

function findDarkTailEnd({ minCdm2, maxCdm2, counts }: Histogram): number {
  let remainingCount = DARK_TAIL_FRACTION * counts.reduce((sum, count) => sum + count, 0);
  const binIndex = counts.findIndex((count) => (remainingCount -= count) < 0);
  return minCdm2 * (maxCdm2 / minCdm2) ** (Math.max(binIndex, 0) / counts.length);
}

/** Returns the axis of a region's histogram: the extent of its values. */
export function getDataAxis(histogram: Histogram, colorScale: ColorScale): ColorScale {
  const range = { min: findDarkTailEnd(histogram), max: histogram.maxCdm2 };
  return { ...colorScale, ...createPaddedAxis(colorScale.scale, range, 0.01) };
}

/** Returns the axis of the range control, which leaves room to drag both limits of `colorScale` outward. */
export function getRangeAxis(histogram: Histogram, colorScale: ColorScale): ColorScale {
  if (colorScale.scale === 'linear') return { ...colorScale, min: 0, max: colorScale.max * 1.25 };
  const { min, max } = createPaddedAxis('log', colorScale, 0.12);
  return {
    ...colorScale,
    min: Math.min(min, findDarkTailEnd(histogram)),
    max: Math.max(max, histogram.maxCdm2),
  };
}
