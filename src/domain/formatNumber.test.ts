import { ENGLISH_LOCALE, GERMAN_LOCALE } from '../../test/support/locales';
import { formatBytes, formatCompact, formatLuminance, formatPercent, formatShutter } from './formatNumber';

describe('formatLuminance', () => {
  it.each([
    [3804.2, '3,800'],
    [41, '41.0'],
    [2.634, '2.63'],
    [999.7, '1,000'],
    [0.012345, '0.0123'],
    [1234567, '1,230,000'],
    [0, '0'],
  ])('writes %d with three significant digits as %s', (cdm2, expectedText) => {
    expect(formatLuminance(cdm2, ENGLISH_LOCALE)).toBe(expectedText);
  });

  it('marks a lower bound', () => {
    expect(formatLuminance(92010, ENGLISH_LOCALE, true)).toBe('≥ 92,000');
  });

  it('uses the separators of the locale', () => {
    expect([formatLuminance(3804, GERMAN_LOCALE), formatLuminance(2.634, GERMAN_LOCALE)]).toEqual([
      '3.800',
      '2,63',
    ]);
  });
});

describe('formatCompact', () => {
  it.each([
    [10, '10'],
    [0.5, '0.5'],
    [5000.0001, '5,000'],
  ])('writes %d without trailing zeros as %s', (value, expectedText) => {
    expect(formatCompact(value, ENGLISH_LOCALE)).toBe(expectedText);
  });
});

describe('formatPercent', () => {
  it('does not round a small positive fraction to zero', () => {
    expect(formatPercent(0.00001, ENGLISH_LOCALE)).toBe('< 0.1%');
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [1_400_000_000, '1.4 GB'],
    [41_200_000_000, '41 GB'],
  ])('writes %d bytes as %s', (byteCount, expectedText) => {
    expect(formatBytes(byteCount, ENGLISH_LOCALE)).toBe(expectedText);
  });
});

describe('formatShutter', () => {
  it.each([
    [1 / 8000, '1/8000'],
    [0.0333, '1/30'],
    [1 / 64, '1/60'],
    [1 / 100, '1/100'],
    [0.5, '1/2'],
    [0.7, '0.7″'],
    [1, '1″'],
  ])('writes %d s as %s', (exposureSec, expectedText) => {
    expect(formatShutter(exposureSec, ENGLISH_LOCALE)).toBe(expectedText);
  });
});
