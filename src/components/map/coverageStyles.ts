import type { CoverageClass } from '../../domain/measurement';

/** The side of one repeat of a coverage pattern, in points. */
export const PATTERN_SIZE = 8;

/** Clipped pixels have diagonal stripes, too-dark pixels dots, and uncertain pixels horizontal lines. */
export const COVERAGE_COLORS = {
  clipped: '#FF5247',
  tooDark: '#4D9FFF',
  uncertain: '#FFD24D',
} as const satisfies Partial<Record<CoverageClass, string>>;
