import { z } from 'zod';

import { frameFormatSchema } from './lens';

/** Metadata that a frame file reports. */
export const frameInfoSchema = z.object({
  format: frameFormatSchema,
  /** Size of the upright, cropped image. */
  width: z.int().positive(),
  height: z.int().positive(),
  exposureSec: z.number().positive(),
  iso: z.number().positive(),
  /** F-number. */
  aperture: z.number().positive(),
  /** EXIF DateTimeOriginal as ISO 8601, with an offset only if the file has one. */
  capturedAt: z.string().nullable(),
  cameraModel: z.string().nullable(),
});
export type FrameInfo = z.infer<typeof frameInfoSchema>;

/** The signal range of one frame. Signals are linear, 0 at black and 1 at saturation, before lens-shading gain. */
export const frameMeteringSchema = frameInfoSchema.extend({
  /** The highest signal of any channel, ignoring isolated hot photosites. */
  peakSignal: z.number(),
  /** The 1st percentile of the green signal, averaged over small blocks to suppress noise. */
  shadowSignal: z.number(),
  medianSignal: z.number(),
  saturatedFraction: z.number(),
});
export type FrameMetering = z.infer<typeof frameMeteringSchema>;
