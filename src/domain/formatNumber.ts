import type { Locale } from './locale';

const LUMINANCE_SIGNIFICANT_DIGITS = 3;
const MAX_FRACTION_DIGITS = 6;
/** Cameras label the exact times 1/16, 1/32, 1/64... with these denominators. */
const NOMINAL_SHUTTER_DENOMINATORS = [
  15, 30, 60, 125, 250, 500, 1000, 2000, 4000, 8000, 16000, 32000, 64000, 128000,
];
const NOMINAL_SHUTTER_TOLERANCE = 0.07;
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** Formats with exactly `fractionDigitCount` decimals and the locale's separators. */
export function formatNumber(value: number, locale: Locale, fractionDigitCount = 0): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  const [integerPart = '', fractionPart] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '-' : '';
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator);
  return sign + groupedPart + (fractionPart === undefined ? '' : locale.decimalSeparator + fractionPart);
}

/** Formats with `digitCount` significant digits, keeping trailing zeros: "41.0". */
export function formatSignificant(value: number, locale: Locale, digitCount: number): string {
  if (value === 0) return '0';
  const rounded = Number(value.toPrecision(digitCount));
  const fractionDigitCount = digitCount - 1 - Math.floor(Math.log10(Math.abs(rounded)));
  return formatNumber(rounded, locale, Math.min(Math.max(fractionDigitCount, 0), MAX_FRACTION_DIGITS));
}

/** Formats with as many decimals as the value has, up to six: "1,234.5". */
export function formatExact(value: number, locale: Locale): string {
  const fractionPart = value.toFixed(MAX_FRACTION_DIGITS).replace(/0+$/, '').split('.')[1] ?? '';
  return formatNumber(value, locale, fractionPart.length);
}

/** Formats with up to three significant digits and no trailing zeros, for ticks and limits: "0.5", "5,000". */
export function formatCompact(value: number, locale: Locale): string {
  return formatExact(Number(value.toPrecision(LUMINANCE_SIGNIFICANT_DIGITS)), locale);
}

/** Formats a luminance without its unit. A clipped value is a lower bound: "≥ 92,000". */
export function formatLuminance(cdm2: number, locale: Locale, isLowerBound = false): string {
  return (isLowerBound ? '≥ ' : '') + formatSignificant(cdm2, locale, LUMINANCE_SIGNIFICANT_DIGITS);
}

/** Formats a fraction as a percentage with one decimal. A positive fraction never reads as zero. */
export function formatPercent(fraction: number, locale: Locale): string {
  if (fraction === 0) return '0%';
  if (fraction > 0 && fraction < 0.0005) return `< ${formatNumber(0.1, locale, 1)}%`;
  return `${formatNumber(fraction * 100, locale, 1)}%`;
}

export function formatFactorK(factorK: number, locale: Locale): string {
  return formatSignificant(factorK, locale, 4);
}

/** Formats a size in decimal units, as phones do: "1.4 GB", "41 GB". */
export function formatBytes(byteCount: number, locale: Locale): string {
  const unitIndex = Math.min(Math.floor(Math.log10(Math.max(byteCount, 1)) / 3), BYTE_UNITS.length - 1);
  const value = byteCount / 1000 ** unitIndex;
  return `${formatNumber(value, locale, unitIndex > 0 && value < 10 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats a shutter time as photographers write it: "1/125", "1/2", "0.7″", "2″". */
export function formatShutter(exposureSec: number, locale: Locale): string {
  const denominator = 1 / exposureSec;
  const nominalDenominator = NOMINAL_SHUTTER_DENOMINATORS.find(
    (nominal) => Math.abs(denominator / nominal - 1) < NOMINAL_SHUTTER_TOLERANCE,
  );
  if (nominalDenominator !== undefined) return `1/${nominalDenominator}`;
  const isUnitFraction =
    denominator >= 4 || (denominator > 1.5 && Math.abs(denominator - Math.round(denominator)) < 0.1);
  if (isUnitFraction) return `1/${Math.round(Number(denominator.toPrecision(3)))}`;
  return `${formatCompact(Number(exposureSec.toPrecision(2)), locale)}″`;
}

/** Formats a count with its English noun: "1 frame", "7 frames". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
