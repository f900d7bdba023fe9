import { createPaddedAxis, getLuminanceTicks } from './luminanceAxis';

describe('getLuminanceTicks', () => {
  it('marks the powers of ten of a wide log axis', () => {
    expect(getLuminanceTicks({ scale: 'log', min: 0.7, max: 12_000 }, 6)).toEqual([1, 10, 100, 1000, 10_000]);
  });

  it('adds multiples of two and five where they fit', () => {
    expect(getLuminanceTicks({ scale: 'log', min: 10, max: 200 }, 6)).toEqual([10, 20, 50, 100, 200]);
  });

  it('skips powers of ten that do not fit', () => {
    expect(getLuminanceTicks({ scale: 'log', min: 1, max: 1e6 }, 4)).toEqual([1, 100, 10_000, 1e6]);
  });

  it('spaces ticks evenly on a log axis of less than a decade', () => {
    expect(getLuminanceTicks({ scale: 'log', min: 110, max: 190 }, 4)).toEqual([120, 140, 160, 180]);
  });

  it('does not exceed the tick count on a linear axis', () => {
    expect(getLuminanceTicks({ scale: 'linear', min: 0, max: 1000 }, 5)).toEqual([0, 500, 1000]);
  });
});

describe('createPaddedAxis', () => {
  it.each(['log', 'linear'] as const)('gives a single value a %s axis around it', (scale) => {
    const { min, max } = createPaddedAxis(scale, { min: 100, max: 100 }, 0.1);

    expect(min).toBeLessThan(100);
    expect(max).toBeGreaterThan(100);
  });
});
