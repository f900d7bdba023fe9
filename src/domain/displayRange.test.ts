import { adaptRangeToScale, describeRangeError, moveRangeLimit } from './displayRange';

const axis = { ramp: 'inferno', scale: 'log', min: 1, max: 10_000 } as const;
const range = { min: 10, max: 1000 };

describe('moveRangeLimit', () => {
  it('moves one limit to the luminance at a position, with three digits', () => {
    expect(moveRangeLimit(range, 'max', axis, 0.625)).toEqual({ min: 10, max: 316 });
  });

  it('stops the minimum below the maximum', () => {
    expect(moveRangeLimit(range, 'min', axis, 0.9).min).toBeLessThan(1000);
  });

  it('stops a limit at the end of the axis', () => {
    expect(moveRangeLimit(range, 'min', axis, -0.5).min).toBe(1);
  });
});

describe('describeRangeError', () => {
  it('accepts a minimum of zero on a linear scale', () => {
    expect(describeRangeError({ min: 0, max: 100 }, 'linear')).toBeNull();
  });

  it.each([
    [0, 100, 'above 0'],
    [-5, 100, 'negative'],
    [100, 100, 'below the maximum'],
    [1, 1e12, 'smaller'],
  ])('rejects %d to %d on a log scale', (min, max, expectedText) => {
    expect(describeRangeError({ min, max }, 'log')).toContain(expectedText);
  });
});

describe('adaptRangeToScale', () => {
  it('replaces a minimum of zero on a log scale', () => {
    expect(adaptRangeToScale({ min: 0, max: 500 }, 'log', 4)).toEqual({ min: 4, max: 500 });
  });

  it('keeps the replacement below the maximum', () => {
    expect(adaptRangeToScale({ min: 0, max: 2 }, 'log', 4)).toEqual({ min: 0.002, max: 2 });
  });
});
