import { describeSpotRejection, getDefaultSpotRadiusPx, getSpotDiameterDeg } from './spot';

// The focal length is 10,000 px.
const view = { projection: 'perspective', horizontalDeg: 90, verticalDeg: 90 };
const image = { width: 20_000, height: 20_000, view };
const center = { x: 10_000, y: 10_000 };

describe('getDefaultSpotRadiusPx', () => {
  it('covers 1° on the axis, even where that exceeds 50 px', () => {
    expect(getDefaultSpotRadiusPx(image, center)).toBe(Math.round(10_000 * Math.tan(Math.PI / 360)));
  });

  it('covers the same solid angle 45° off the axis', () => {
    expect(getDefaultSpotRadiusPx(image, { x: 0, y: 10_000 })).toBe(Math.round(87.27 * 2 ** 0.75));
  });
});

describe('getSpotDiameterDeg', () => {
  it('is proportional to the radius in the center of an angular fisheye', () => {
    const fisheye = { width: 1800, height: 1800, view: { projection: 'angularFisheye', horizontalDeg: 180 } };

    expect(getSpotDiameterDeg(fisheye, { x: 900, y: 900 }, 10)).toBeCloseTo(2);
  });

  it('is null when the view is unknown', () => {
    expect(getSpotDiameterDeg({ ...image, view: null }, center, 10)).toBeNull();
  });
});

describe('describeSpotRejection', () => {
  const validSpot = { mean: 100, clippedFraction: 0, tooDarkFraction: 0 };

  it('accepts a valid spot', () => {
    expect(describeSpotRejection(validSpot)).toBeNull();
  });

  it('rejects a spot with a clipped pixel', () => {
    expect(describeSpotRejection({ ...validSpot, clippedFraction: 0.001 })).toContain('clipped');
  });

  it('rejects a spot with a too-dark pixel', () => {
    expect(describeSpotRejection({ ...validSpot, tooDarkFraction: 0.001 })).toContain('too dark');
  });
});
