import { z } from 'zod';

// Turbo: Anton Mikhailov, Google (Apache-2.0). Inferno, Magma, Viridis: Nathaniel Smith, Stéfan van der Walt and
// Eric Firing (CC0).
import colorRamps from './colorRamps.json';
import { encodeLuminance, type ColorTable } from './luminanceCode';

export const rampSchema = z.enum(['turbo', 'inferno', 'magma', 'viridis']);
export type Ramp = z.infer<typeof rampSchema>;

export const RAMP_LABELS: Record<Ramp, string> = {
  turbo: 'Turbo',
  inferno: 'Inferno',
  magma: 'Magma',
  viridis: 'Viridis',
};

export const scaleTypeSchema = z.enum(['linear', 'log']);
export type ScaleType = z.infer<typeof scaleTypeSchema>;

export const SCALE_TYPE_OPTIONS: { value: ScaleType; label: string }[] = [
  { value: 'linear', label: 'Linear' },
  { value: 'log', label: 'Log' },
];

/** A luminance interval in cd/m², with `min < max`. */
export const luminanceRangeSchema = z.object({ min: z.number().nonnegative(), max: z.number().positive() });
export type LuminanceRange = z.infer<typeof luminanceRangeSchema>;

/** Maps displayed luminance (calibrated where there is a calibration) to color. A log scale needs `min > 0`. */
export interface ColorScale extends LuminanceRange {
  ramp: Ramp;
  scale: ScaleType;
}

const MIN_DEFAULT_CDM2 = 0.001;
const MIN_DEFAULT_RANGE_RATIO = 1.1;

/** Returns the ramp's 256 colors as `#rrggbb`, darkest first. */
export function getRampColors(ramp: Ramp): string[] {
  return colorRamps[ramp];
}

/** Returns the position of `cdm2` on the scale: 0 at `min`, 1 at `max`, not clamped. */
export function getScalePosition({ scale, min, max }: ColorScale, cdm2: number): number {
  return scale === 'log' ? Math.log(cdm2 / min) / Math.log(max / min) : (cdm2 - min) / (max - min);
}

/** The inverse of `getScalePosition`. */
export function getScaleLuminance({ scale, min, max }: ColorScale, position: number): number {
  return scale === 'log' ? min * (max / min) ** position : min + (max - min) * position;
}

/** Returns the color of `cdm2` as `#rrggbb`; values outside the range take the end colors. */
export function getScaleColor(colorScale: ColorScale, cdm2: number): string {
  const colors = getRampColors(colorScale.ramp);
  const index = Math.floor(getScalePosition(colorScale, cdm2) * colors.length);
  return colors[Math.min(Math.max(index, 0), colors.length - 1)]!;
}

/** Returns the table that colors uncalibrated luminance codes as `colorScale` colors `factorK` times their value. */
export function createColorTable(colorScale: ColorScale, factorK: number): ColorTable {
  const colors = getRampColors(colorScale.ramp);
  return {
    colors: colors.map((color) => parseInt(color.slice(1), 16)),
    startCodes: colors.map((_, index) =>
      index === 0 ? 0 : encodeLuminance(getScaleLuminance(colorScale, index / colors.length) / factorK),
    ),
  };
}

/** Returns the 1st to 99th percentile, widened where needed so that it is valid on a log scale. */
export function getDefaultRange(percentiles: { percentile1: number; percentile99: number }): LuminanceRange {
  const min = Math.max(percentiles.percentile1, MIN_DEFAULT_CDM2);
  return { min, max: Math.max(percentiles.percentile99, min * MIN_DEFAULT_RANGE_RATIO) };
}
