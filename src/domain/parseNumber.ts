import type { Locale } from './locale';

/** A first group without a leading zero, then groups of three with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;

/**
 * Parses a number as people type it, or returns null. Either a comma or a point is the decimal separator.
 * Text that fits both readings, such as "1,234", follows the locale.
 */
export function parseNumber(text: string, locale: Locale): number | null {
  const [, sign, digits = ''] = /^([-−+]?)\s*(.*)$/s.exec(text.trim())!;
  const magnitude = parseMagnitude(digits, locale);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return sign === '' || sign === '+' ? magnitude : -magnitude;
}

function parseMagnitude(text: string, locale: Locale): number | null {
  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isDecimal =
    separator !== undefined && !integerPart.includes(separator) && /\d/.test(integerPart + fractionPart);
  const isGrouped = GROUPED_INTEGER.test(text);
  if (!isDecimal || (isGrouped && separator === locale.groupingSeparator)) return parseInteger(text);

  const integer = integerPart === '' ? 0 : parseInteger(integerPart);
  return integer === null ? null : Number(`${integer}.${fractionPart}`);
}

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text) || GROUPED_INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

export type ParsedNumber = { value: number; error: null } | { value: null; error: string };

/** Parses a reading that must be above zero. The error is text for the user. */
export function parsePositiveNumber(text: string, locale: Locale): ParsedNumber {
  const value = parseNumber(text, locale);
  if (value === null)
    return { value, error: `Enter a number, such as 1250 or 12${locale.decimalSeparator}5.` };
  if (value <= 0) return { value: null, error: 'Enter a value above zero.' };
  return { value, error: null };
}
