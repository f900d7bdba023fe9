import { z } from 'zod';

import { timestampSchema } from '../dateTime';
import { frameFormatSchema, lensSchema } from '../lens';
import { idSchema } from './id';

export const calibrationSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** `import`: the Radiance file's pixels were already calibrated, and `factorK` is 1. */
  source: z.enum(['meter', 'profile', 'import']),
  factorK: z.number().positive(),
  r2: z.number().nullable(),
  maePct: z.number().nullable(),
  createdAt: timestampSchema,
  /** A copy of the profile's identity, which outlives the profile. Null unless `source` is `profile`. */
  profile: z.object({ name: z.string(), createdAt: timestampSchema }).nullable(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

export const calibrationPointSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  /** Null until the point is part of an applied calibration. */
  calibrationId: idSchema.nullable(),
  createdAt: timestampSchema,
  x: z.int(),
  y: z.int(),
  radiusPx: z.int().nonnegative(),
  meterCdm2: z.number().positive(),
  /** The uncalibrated mean in the spot. */
  estimatedCdm2: z.number().positive(),
  /** True if the user left the point out of the fit. */
  isExcluded: z.boolean(),
});
export type CalibrationPoint = z.infer<typeof calibrationPointSchema>;

export const calibrationProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  deviceModel: z.string(),
  lens: lensSchema,
  format: frameFormatSchema,
  factorK: z.number().positive(),
  isUsedForNewCaptures: z.boolean(),
});
export type CalibrationProfile = z.infer<typeof calibrationProfileSchema>;
