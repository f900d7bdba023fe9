import { z } from 'zod';

import { pointSchema } from './geometry';

/** Coverage classes in the order of their numeric value in coverage files and textures. */
export const COVERAGE_CLASSES = ['valid', 'uncertain', 'tooDark', 'clipped'] as const;
export type CoverageClass = (typeof COVERAGE_CLASSES)[number];

/**
 * Luminance statistics of a set of pixels, in cd/m². The engine returns and the store holds uncalibrated values.
 * Percentiles interpolate linearly between order statistics. Fractions are in [0, 1].
 */
export const statisticsSchema = z.object({
  count: z.int().positive(),
  mean: z.number(),
  min: z.number(),
  max: z.number(),
  median: z.number(),
  /** Population standard deviation. */
  standardDeviation: z.number(),
  percentile5: z.number(),
  percentile95: z.number(),
  clippedFraction: z.number(),
  tooDarkFraction: z.number(),
  uncertainFraction: z.number(),
});
export type Statistics = z.infer<typeof statisticsSchema>;

/** Pixel counts in bins of equal width in log luminance, from `minCdm2` to `maxCdm2`. */
export const histogramSchema = z.object({
  minCdm2: z.number().positive(),
  maxCdm2: z.number().positive(),
  counts: z.array(z.number()),
});
export type Histogram = z.infer<typeof histogramSchema>;

export const profileSampleSchema = z.object({
  /** Distance from the line's first vertex. */
  distancePx: z.number(),
  cdm2: z.number(),
  coverage: z.enum(COVERAGE_CLASSES),
});
export type ProfileSample = z.infer<typeof profileSampleSchema>;

export const measurementSchema = z.object({
  statistics: statisticsSchema,
  histogram: histogramSchema,
  /** One sample per pixel of a line; empty for other shapes. */
  profile: z.array(profileSampleSchema),
});
export type Measurement = z.infer<typeof measurementSchema>;

/** Whole-image luminance values in uncalibrated cd/m², small enough to store with the session. */
export const imageSummarySchema = z.object({
  mean: z.number(),
  min: z.number(),
  max: z.number(),
  percentile1: z.number(),
  percentile99: z.number(),
  maxPosition: pointSchema,
  clippedFraction: z.number(),
});
export type ImageSummary = z.infer<typeof imageSummarySchema>;

/** Converts uncalibrated statistics to calibrated ones. */
export function scaleStatistics(statistics: Statistics, factorK: number): Statistics {
  return {
    ...statistics,
    mean: statistics.mean * factorK,
    min: statistics.min * factorK,
    max: statistics.max * factorK,
    median: statistics.median * factorK,
    standardDeviation: statistics.standardDeviation * factorK,
    percentile5: statistics.percentile5 * factorK,
    percentile95: statistics.percentile95 * factorK,
  };
}

/** Converts an uncalibrated histogram to a calibrated one. */
export function scaleHistogram(histogram: Histogram, factorK: number): Histogram {
  return { ...histogram, minCdm2: histogram.minCdm2 * factorK, maxCdm2: histogram.maxCdm2 * factorK };
}
