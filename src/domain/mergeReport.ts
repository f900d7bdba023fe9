import { z } from 'zod';

import { viewSchema } from './geometry';
import { frameFormatSchema } from './lens';

/** CIE 1931 xy. */
export const chromaticitySchema = z.object({ x: z.number(), y: z.number() });
export type Chromaticity = z.infer<typeof chromaticitySchema>;

export const frameReportSchema = z.object({
  /** Displacement of the scene in this frame relative to the middle exposure, in upright image pixels. */
  shiftXPx: z.number(),
  shiftYPx: z.number(),
  /** Rotation about the image center relative to the middle exposure, clockwise in the upright image. */
  rotationDeg: z.number(),
  /** Measured exposure divided by the exposure in the file's metadata; 1 for the middle exposure. */
  exposureCorrection: z.number(),
  saturatedFraction: z.number(),
});

/** What a merge found and corrected. Fractions are in [0, 1]. */
export const mergeReportSchema = z.object({
  /** One entry per input frame, in input order. */
  frames: z.array(frameReportSchema),
  ghostFraction: z.number(),
  clippedFraction: z.number(),
  tooDarkFraction: z.number(),
  isLensShadingCorrected: z.boolean(),
  /** The scene's white as the camera estimated it. Only tone mapping uses it. */
  whitePoint: chromaticitySchema,
});
export type MergeReport = z.infer<typeof mergeReportSchema>;

export const mergeResultSchema = z.object({
  width: z.int().positive(),
  height: z.int().positive(),
  format: frameFormatSchema,
  /** Null when neither the request nor the frames give a field of view. */
  view: viewSchema.nullable(),
  report: mergeReportSchema,
});
export type MergeResult = z.infer<typeof mergeResultSchema>;
