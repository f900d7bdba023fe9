import { formatCompact, formatLuminance } from './formatNumber';
import type { Locale } from './locale';
import type { CoverageClass, Statistics } from './measurement';

/** The clipped fraction above which a statistic includes a clipped pixel. Clipped pixels are the brightest. */
const CLIPPED_FRACTION_LIMITS = {
  mean: 0,
  max: 0,
  standardDeviation: 0,
  percentile95: 0.05,
  median: 0.5,
  percentile5: 0.95,
  min: 1,
};
export type StatisticName = keyof typeof CLIPPED_FRACTION_LIMITS;

/** Formats one statistic in displayed units, as a lower bound where clipping affects it. */
export function formatStatistic(
  statistics: Statistics,
  name: StatisticName,
  factorK: number,
  locale: Locale,
): string {
  const { clippedFraction } = statistics;
  const isLowerBound = clippedFraction > 0 && clippedFraction >= CLIPPED_FRACTION_LIMITS[name];
  return formatLuminance(statistics[name] * factorK, locale, isLowerBound);
}

/** Formats the ratio of two means as lighting designers write it: "3.4 : 1", "1 : 12". Null if a mean is zero. */
export function formatRatio(statistics: Statistics, reference: Statistics, locale: Locale): string | null {
  if (statistics.mean <= 0 || reference.mean <= 0) return null;
  const ratio = statistics.mean / reference.mean;
  const text = ratio >= 1 ? `${formatCompact(ratio, locale)} : 1` : `1 : ${formatCompact(1 / ratio, locale)}`;
  // A clipped reference is brighter than measured, which lowers the true ratio.
  if (reference.clippedFraction > 0) return `${statistics.clippedFraction > 0 ? '≈' : '≤'} ${text}`;
  return statistics.clippedFraction > 0 ? `≥ ${text}` : text;
}

/** Returns the coverage class of a measurement of one pixel. */
export function getPixelCoverage(statistics: Statistics): CoverageClass {
  if (statistics.clippedFraction > 0) return 'clipped';
  if (statistics.tooDarkFraction > 0) return 'tooDark';
  return statistics.uncertainFraction > 0 ? 'uncertain' : 'valid';
}

export const COVERAGE_LABELS: Record<CoverageClass, string> = {
  valid: 'Valid',
  uncertain: 'Uncertain',
  tooDark: 'Too dark',
  clipped: 'Clipped',
};
