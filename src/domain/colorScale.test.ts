import { createColorTable, getDefaultRange, getScaleColor } from './colorScale';
import { encodeLuminance } from './luminanceCode';

const logScale = { ramp: 'viridis', scale: 'log', min: 10, max: 1000 } as const;

describe('getScaleColor', () => {
  it('gives the geometric mean the middle color on a log scale', () => {
    expect(getScaleColor(logScale, 100.1)).toBe('#21918c');
  });

  it('gives the arithmetic mean the middle color on a linear scale', () => {
    expect(getScaleColor({ ...logScale, scale: 'linear' }, 506)).toBe('#21918c');
  });

  it.each([
    [0, '#440154'],
    [1e6, '#fde725'],
  ])('gives %d cd/m², outside the range, the end color %s', (cdm2, expectedColor) => {
    expect(getScaleColor(logScale, cdm2)).toBe(expectedColor);
  });
});

describe('createColorTable', () => {
  it('starts the middle color at the uncalibrated value of the middle of the range', () => {
    expect(createColorTable(logScale, 2).startCodes[128]).toBe(encodeLuminance(50));
  });
});

describe('getDefaultRange', () => {
  it('is valid on a log scale for a black image', () => {
    const { min, max } = getDefaultRange({ percentile1: 0, percentile99: 0 });

    expect(min).toBeGreaterThan(0);
    expect(max).toBeGreaterThan(min);
  });
});
