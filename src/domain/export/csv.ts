import Papa from 'papaparse';

/** Null is an empty cell. */
export type CsvRow = Record<string, string | number | boolean | null>;

const SIGNIFICANT_DIGITS = 6;

/** Spreadsheets evaluate text that starts like this. Papa Parse's own pattern misses text with a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/**
 * Returns RFC 4180 text whose header is the first row's keys. Text that would be a formula gets a leading
 * apostrophe, and the byte order mark makes Excel read the file as UTF-8.
 */
export function formatCsv(rows: CsvRow[]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows.map(roundNumbers), { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

function roundNumbers(row: CsvRow): CsvRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      typeof value === 'number' && !Number.isInteger(value)
        ? Number(value.toPrecision(SIGNIFICANT_DIGITS))
        : value,
    ]),
  );
}
