/**
 * Display textures and color tables address luminance by a 16-bit code that is linear in log10.
 * One step is 0.05%. The engine uses the same constants.
 */
export const LUMINANCE_CODE_COUNT = 65536;
const MIN_LOG10_CDM2 = -4;
const MAX_LOG10_CDM2 = 10;
const CODES_PER_DECADE = (LUMINANCE_CODE_COUNT - 1) / (MAX_LOG10_CDM2 - MIN_LOG10_CDM2);

/** Returns the nearest code for an uncalibrated luminance, clamped to [0, 65535]. */
export function encodeLuminance(cdm2: number): number {
  const code = Math.round((Math.log10(Math.max(cdm2, 0)) - MIN_LOG10_CDM2) * CODES_PER_DECADE);
  return Math.min(Math.max(code, 0), LUMINANCE_CODE_COUNT - 1);
}

/** Returns the uncalibrated luminance of a code, in cd/m². */
export function decodeLuminance(code: number): number {
  return 10 ** (MIN_LOG10_CDM2 + code / CODES_PER_DECADE);
}

/** A log axis cannot show zero, so a chart ends at the darkest value that the map resolves. */
export const MIN_PLOTTED_CDM2 = decodeLuminance(0);

/** A run-length encoded lookup table from luminance code to color. */
export interface ColorTable {
  /** Colors as 0xRRGGBB. */
  colors: number[];
  /** `colors[i]` applies from `startCodes[i]` up to the next start code. Non-decreasing; the first is 0. */
  startCodes: number[];
}
