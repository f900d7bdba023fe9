import type { Locale } from './locale';

/** A first group without a leading zero, then groups of three with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’\u066c])\d{3}(\1\d{3})*$/;

/** The zero of each script that a phone's number pad can type: Arabic, Persian, Devanagari and Bengali. */
const ZERO_CHAR_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6];

/**
 * Parses a number as people type it, or returns null. The decimal separator is a comma, a point or the Arabic one.
 * Text that fits both readings, such as "1,234", follows the locale.
 */
export function parseNumber(text: string, locale: Locale): number | null {
  const [, sign, digits = ''] = /^([-−+]?)\s*(.*)$/s.exec(text.trim())!;
  const magnitude = parseMagnitude(digits.replace(/\D/g, convertToAsciiDigit), locale);
  if (magnitude === null || !Number.isFinite(magnitude)) return null;
  return sign === '' || sign === '+' ? magnitude : -magnitude;
}

/** Returns any other character unchanged. */
function convertToAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CHAR_CODES.find((candidate) => code >= candidate && code <= candidate + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

function parseMagnitude(text: string, locale: Locale): number | null {
  const [, integerPart = '', separator, fractionPart = ''] = /^(.*)([.,\u066b])(\d*)$/.exec(text) ?? [];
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
