import { z } from 'zod';

import { pointSchema } from './geometry';

/** A cluster of pixels above the glare threshold. Luminance is uncalibrated. */
export const glareSourceSchema = z.object({
  center: pointSchema,
  meanCdm2: z.number(),
  /** Null when the view is unknown. */
  solidAngleSr: z.number().nullable(),
  /** Unit vector to the center: x right, y up, z along the line of sight. Null when the view is unknown. */
  direction: z.object({ x: z.number(), y: z.number(), z: z.number() }).nullable(),
  pixelCount: z.int(),
  clippedFraction: z.number(),
});
export type GlareSource = z.infer<typeof glareSourceSchema>;

export const glareSourcesSchema = z.object({
  /** Sorted by descending luminance times size. */
  sources: z.array(glareSourceSchema),
  /** The same pixels with sources up to about 0.1 rad apart joined, as in evalglare. Empty when the view is unknown. */
  sourceGroups: z.array(glareSourceSchema),
  /** Fraction of the view above the threshold: by solid angle, or by pixel count when the view is unknown. */
  fractionAboveThreshold: z.number(),
  /** Uncalibrated illuminance at the lens from the imaged directions. Null when the view is unknown. */
  illuminanceLx: z.number().nullable(),
  /** Fraction of all pixels that are clipped, including those below the threshold. */
  clippedFraction: z.number(),
});
export type GlareSources = z.infer<typeof glareSourcesSchema>;
