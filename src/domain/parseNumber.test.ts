import { ENGLISH_LOCALE, GERMAN_LOCALE } from '../../test/support/locales';
import { parseNumber, parsePositiveNumber } from './parseNumber';

describe('parseNumber', () => {
  it.each([
    ['1234.5', 1234.5],
    ['1234,5', 1234.5],
    ['1 234', 1234],
    ['1\u202f234,5', 1234.5],
    ['1’234.5', 1234.5],
    ['  42 ', 42],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['12.', 12],
    ['-3', -3],
    ['١٢٣٤٫٥', 1234.5],
    ['۱٫۲۳۴', 1.234],
    ['১২৩৪.৫', 1234.5],
  ])('reads "%s" as %d in any locale', (text, expectedValue) => {
    expect(parseNumber(text, ENGLISH_LOCALE)).toBe(expectedValue);
    expect(parseNumber(text, GERMAN_LOCALE)).toBe(expectedValue);
  });

  it('reads "1,234" by the locale', () => {
    expect([parseNumber('1,234', ENGLISH_LOCALE), parseNumber('1,234', GERMAN_LOCALE)]).toEqual([
      1234, 1.234,
    ]);
  });

  it('reads "1.234" by the locale', () => {
    expect([parseNumber('1.234', ENGLISH_LOCALE), parseNumber('1.234', GERMAN_LOCALE)]).toEqual([
      1.234, 1234,
    ]);
  });

  it.each(['', ' ', '.', 'abc', '12a', '1.2.3', '12 34', '1,23,4', '0x10', 'Infinity', '--1'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumber(text, ENGLISH_LOCALE)).toBeNull();
    },
  );
});

describe('parsePositiveNumber', () => {
  it.each(['0', '-5'])('explains that "%s" is not above zero', (text) => {
    expect(parsePositiveNumber(text, ENGLISH_LOCALE).error).toBe('Enter a value above zero.');
  });

  it('explains that text is not a number', () => {
    expect(parsePositiveNumber('bright', GERMAN_LOCALE).error).toBe('Enter a number, such as 1250 or 12,5.');
  });
});
