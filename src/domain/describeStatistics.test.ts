import { createStatistics } from '../../test/support/createStatistics';
import { ENGLISH_LOCALE } from '../../test/support/locales';
import { formatRatio, formatStatistic } from './describeStatistics';

const partlyClipped = createStatistics(400, { clippedFraction: 0.1 });

describe('formatStatistic', () => {
  it('applies the calibration factor', () => {
    expect(formatStatistic(createStatistics(1000), 'mean', 1.5, ENGLISH_LOCALE)).toBe('1,500');
  });

  it.each([
    ['mean', '≥ 400'],
    ['max', '≥ 400'],
    ['percentile95', '≥ 400'],
    ['median', '400'],
    ['min', '400'],
  ] as const)('shows the %s of a region with 10 percent clipped as %s', (name, expectedText) => {
    expect(formatStatistic(partlyClipped, name, 1, ENGLISH_LOCALE)).toBe(expectedText);
  });
});

describe('formatRatio', () => {
  it.each([
    [350, '3.5 : 1'],
    [25, '1 : 4'],
    [0, null],
  ])('formats a mean of %d against 100 as %s', (cdm2, expectedText) => {
    expect(formatRatio(createStatistics(cdm2), createStatistics(100), ENGLISH_LOCALE)).toBe(expectedText);
  });

  it('is a lower bound if the region is clipped', () => {
    expect(formatRatio(partlyClipped, createStatistics(100), ENGLISH_LOCALE)).toBe('≥ 4 : 1');
  });

  it('is an upper bound if the reference is clipped', () => {
    expect(formatRatio(createStatistics(100), partlyClipped, ENGLISH_LOCALE)).toBe('≤ 1 : 4');
  });
});
