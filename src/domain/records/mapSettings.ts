import { z } from 'zod';

import {
  getDefaultRange,
  luminanceRangeSchema,
  rampSchema,
  scaleTypeSchema,
  type ColorScale,
} from '../colorScale';
import { DEFAULT_GLARE_THRESHOLD_CDM2, DEFAULT_REFERENCE_MULTIPLE } from '../glare';
import type { ImageSummary, Statistics } from '../measurement';
import { idSchema } from './id';
import type { Settings } from './settings';

export const mapModeSchema = z.enum(['original', 'falseColor', 'coverage']);
export type MapMode = z.infer<typeof mapModeSchema>;

export const glareSettingsSchema = z.object({
  thresholdType: z.enum(['absolute', 'relative']),
  /** In displayed units: a criterion that does not follow the calibration. */
  thresholdCdm2: z.number().positive(),
  /** The relative threshold, as a multiple of the reference region's mean. */
  referenceMultiple: z.number().positive(),
  /** The lux meter's reading at the lens, facing the way the camera did. */
  illuminanceLx: z.number().positive().nullable(),
});
export type GlareSettings = z.infer<typeof glareSettingsSchema>;

const DEFAULT_GLARE_SETTINGS: GlareSettings = {
  thresholdType: 'absolute',
  thresholdCdm2: DEFAULT_GLARE_THRESHOLD_CDM2,
  referenceMultiple: DEFAULT_REFERENCE_MULTIPLE,
  illuminanceLx: null,
};

export const mapSettingsSchema = z.object({
  /** The id of the session or time-lapse. */
  id: idSchema,
  scale: scaleTypeSchema,
  /**
   * A session's limits are uncalibrated, so that they follow the calibration; a time-lapse's are in displayed units.
   * Null selects the 1st to 99th percentile.
   */
  range: luminanceRangeSchema.nullable(),
  ramp: rampSchema,
  mode: mapModeSchema,
  /** The region that ratios and the relative glare threshold refer to. */
  referenceRegionId: idSchema.nullable(),
  glare: glareSettingsSchema,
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
    glare: DEFAULT_GLARE_SETTINGS,
  };
}

/** Returns the scale that the screen and the exports show. */
export function resolveColorScale(
  { ramp, scale, range }: MapSettings,
  percentiles: Pick<ImageSummary, 'percentile1' | 'percentile99'>,
  factorK: number,
): ColorScale {
  const { min, max } = range ?? getDefaultRange(percentiles);
  return { ramp, scale, min: min * factorK, max: max * factorK };
}

/** Returns the glare threshold in displayed units. Without a reference region, the fixed threshold applies. */
export function resolveGlareThreshold(
  glare: GlareSettings,
  reference: Statistics | undefined,
  factorK: number,
): { cdm2: number; isRelative: boolean } {
  return glare.thresholdType === 'relative' && reference !== undefined && reference.mean > 0
    ? { cdm2: glare.referenceMultiple * reference.mean * factorK, isRelative: true }
    : { cdm2: glare.thresholdCdm2, isRelative: false };
}
