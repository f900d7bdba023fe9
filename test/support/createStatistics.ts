import type { Statistics } from '../../src/domain/measurement';

/** Returns the statistics of valid pixels that all have the luminance `cdm2`, with `changes` applied. */
export function createStatistics(cdm2: number, changes: Partial<Statistics> = {}): Statistics {
  return {
    count: 100,
    mean: cdm2,
    min: cdm2,
    max: cdm2,
    median: cdm2,
    standardDeviation: 0,
    percentile5: cdm2,
    percentile95: cdm2,
    clippedFraction: 0,
    tooDarkFraction: 0,
    uncertainFraction: 0,
    ...changes,
  };
}
