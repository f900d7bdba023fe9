import { ENGLISH_LOCALE } from '../../test/support/locales';
import { describeGlareClass, formatGlareProbability, listGlareCaveats } from './describeGlare';
import type { GlareRating } from './glare';

const rating: GlareRating = {
  status: 'rated',
  probability: 0.328,
  isLowerBound: false,
  glareClass: 'imperceptible',
  illuminanceLx: 2000,
  illuminanceSource: 'image',
  isViewPartial: false,
  rangeViolation: null,
  isReadingImplausible: false,
};
const clippedRating = { ...rating, isLowerBound: true, glareClass: null };

it('rounds a lower bound down', () => {
  expect(formatGlareProbability(clippedRating, ENGLISH_LOCALE)).toBe('≥ 0.32');
});

it('names no class for a lower bound', () => {
  expect(describeGlareClass(clippedRating)).toBe('Lower bound');
});

it('has no caveat for an unclipped fisheye within the range of the model', () => {
  expect(listGlareCaveats(rating, ENGLISH_LOCALE)).toEqual([]);
});

it('names the limit of the model that a rating violates', () => {
  expect(listGlareCaveats({ ...rating, rangeViolation: 'illuminanceTooLow' }, ENGLISH_LOCALE)).toEqual([
    expect.stringContaining('below 380 lx'),
  ]);
});
