import {
  getScaleLuminance,
  getScalePosition,
  type ColorScale,
  type LuminanceRange,
  type ScaleType,
} from './colorScale';
import { formatCompact, formatExact } from './formatNumber';
import type { Locale } from './locale';

export type RangeLimit = keyof LuminanceRange;

/** The interval that luminance codes resolve. */
const MIN_LOG_LIMIT_CDM2 = 0.0001;
const MAX_LIMIT_CDM2 = 1e10;

/** The least distance between dragged limits, as a fraction of the axis. */
const MIN_LIMIT_GAP = 0.03;

/** Returns the range with one limit at `position` of `axis`, rounded to three digits and short of the other limit. */
export function moveRangeLimit(
  { min, max }: LuminanceRange,
  limit: RangeLimit,
  axis: ColorScale,
  position: number,
): LuminanceRange {
  const boundedPosition =
    limit === 'min'
      ? Math.max(Math.min(position, getScalePosition(axis, max) - MIN_LIMIT_GAP), 0)
      : Math.min(Math.max(position, getScalePosition(axis, min) + MIN_LIMIT_GAP), 1);
  const range = { min, max, [limit]: Number(getScaleLuminance(axis, boundedPosition).toPrecision(3)) };
  return describeRangeError(range, axis.scale) === null ? range : { min, max };
}

/** Returns the message that users see for an invalid range, or null for a valid one. */
export function describeRangeError({ min, max }: LuminanceRange, scale: ScaleType): string | null {
  if (min < 0 || max < 0) return 'Luminance cannot be negative.';
  if (scale === 'log' && min === 0) return 'A log scale needs a minimum above 0.';
  if (scale === 'log' && min < MIN_LOG_LIMIT_CDM2) return 'The minimum is too small for a log scale.';
  if (min >= max) return 'The minimum must be below the maximum.';
  if (max > MAX_LIMIT_CDM2) return 'The maximum is far brighter than the sun. Enter a smaller one.';
  return null;
}

/** Returns a range that is valid on `scale`: a minimum of 0 becomes `fallbackMin`, or a thousandth of the maximum. */
export function adaptRangeToScale(
  range: LuminanceRange,
  scale: ScaleType,
  fallbackMin: number,
): LuminanceRange {
  if (scale === 'linear' || range.min > 0) return range;
  return { min: fallbackMin < range.max ? fallbackMin : range.max / 1000, max: range.max };
}

/** Multiplies both limits: by k to display a stored range, by 1/k to store a displayed one. */
export function scaleRange({ min, max }: LuminanceRange, factor: number): LuminanceRange {
  return { min: min * factor, max: max * factor };
}

/** Formats a limit with three significant digits, or with up to five if the user chose it. */
export function formatRangeLimit(cdm2: number, isCustom: boolean, locale: Locale): string {
  return isCustom ? formatExact(Number(cdm2.toPrecision(5)), locale) : formatCompact(cdm2, locale);
}
