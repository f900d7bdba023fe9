import { z } from 'zod';

import {
  getDefaultRange,
  luminanceRangeSchema,
  rampSchema,
  scaleTypeSchema,
  type ColorScale,
} from '../colorScale';
import type { ImageSummary } from '../measurement';
import { idSchema } from './id';
import type { Settings } from './settings';

export const mapSettingsSchema = z.object({
  /** The session's id. */
  id: idSchema,
  scale: scaleTypeSchema,
  /** Uncalibrated limits, so that they follow the calibration. Null selects the 1st to 99th percentile. */
  range: luminanceRangeSchema.nullable(),
  ramp: rampSchema,
  mode: z.enum(['original', 'falseColor', 'coverage']),
  /** The region that ratios and the relative glare threshold refer to. */
  referenceRegionId: idSchema.nullable(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;

export function createMapSettings(id: string, settings: Settings): MapSettings {
  return {
    id,
    scale: settings.defaultScale,
    range: null,
    ramp: settings.defaultRamp,
    mode: 'falseColor',
    referenceRegionId: null,
  };
}

/** Returns the scale that the screen and the exports show. */
export function resolveColorScale(
  { ramp, scale, range }: MapSettings,
  summary: ImageSummary,
  factorK: number,
): ColorScale {
  const { min, max } = range ?? getDefaultRange(summary);
  return { ramp, scale, min: min * factorK, max: max * factorK };
}
