import type { View } from './geometry';
import {
  assessGlare,
  classifyGlare,
  computePositionIndex,
  suppliesOwnIlluminance,
  type GlareInput,
} from './glare';
import type { GlareSource, GlareSources } from './glareSources';

const PHONE_VIEW: View = { projection: 'perspective', horizontalDeg: 54, verticalDeg: 68 };
const FISHEYE_VIEW: View = { projection: 'angularFisheye', horizontalDeg: 180, verticalDeg: 180 };

function createSource(overrides: Partial<GlareSource> = {}): GlareSource {
  return {
    center: { x: 0, y: 0 },
    meanCdm2: 10_000,
    solidAngleSr: 0.1,
    direction: { x: 0, y: 0, z: 1 },
    pixelCount: 100,
    clippedFraction: 0,
    ...overrides,
  };
}

function assessScene(input: Partial<GlareInput> = {}, sources: Partial<GlareSources> = {}) {
  const glareSources = {
    sources: [createSource()],
    sourceGroups: [],
    fractionAboveThreshold: 0.1,
    illuminanceLx: 1000,
    clippedFraction: 0,
    ...sources,
  };
  return assessGlare({ glareSources, view: PHONE_VIEW, factorK: 1, meterIlluminanceLx: 2000, ...input });
}

describe('computePositionIndex', () => {
  const [sin30, cos30] = [0.5, Math.sqrt(3) / 2];

  it('is 1 on the line of sight', () => {
    expect(computePositionIndex({ x: 0, y: 0, z: 1 })).toBe(1);
  });

  it('is exp(0.03398 * 30 + 0.00021 * 30²) at 30° above', () => {
    expect(computePositionIndex({ x: 0, y: sin30, z: cos30 })).toBeCloseTo(3.348, 3);
  });

  it.each([sin30, -sin30])('is exp(0.0065 * 30 + 0.00021 * 30²) at 30° to the side, x = %d', (x) => {
    expect(computePositionIndex({ x, y: 0, z: cos30 })).toBeCloseTo(1.468, 3);
  });

  it('is that of atan(1.15 tan 30°) = 33.58° to the side at 30° below', () => {
    expect(computePositionIndex({ x: 0, y: -sin30, z: cos30 })).toBeCloseTo(1.576, 3);
  });

  it('is limited to 16', () => {
    expect(computePositionIndex({ x: 0, y: 1, z: 0 })).toBe(16);
  });
});

describe('classifyGlare', () => {
  it.each([
    [0.349, 'imperceptible'],
    [0.35, 'perceptible'],
    [0.4, 'disturbing'],
    [0.45, 'intolerable'],
  ])('classifies %d as %s', (probability, glareClass) => {
    expect(classifyGlare(probability)).toBe(glareClass);
  });
});

describe('suppliesOwnIlluminance', () => {
  it.each([
    [FISHEYE_VIEW, true],
    [{ ...FISHEYE_VIEW, verticalDeg: 120 }, false],
    [PHONE_VIEW, false],
    [null, false],
  ])('for %j is %s', (view, expected) => {
    expect(suppliesOwnIlluminance(view)).toBe(expected);
  });
});

describe('assessGlare', () => {
  it('follows the equation of Wienold and Christoffersen', () => {
    // 5.87e-5 * 2000 + 0.0918 * log10(1 + 1e8 * 0.1 / 2000^1.87) + 0.16
    expect(assessScene()).toEqual({
      status: 'rated',
      probability: expect.closeTo(0.3589, 4),
      isLowerBound: false,
      glareClass: 'perceptible',
      illuminanceLx: 2000,
      illuminanceSource: 'meter',
      isViewPartial: true,
      rangeViolation: null,
      isReadingImplausible: false,
    });
  });

  it('calibrates the sources but not the meter reading', () => {
    expect(assessScene({ factorK: 2 }, { sources: [createSource({ meanCdm2: 5000 })] })).toMatchObject({
      probability: expect.closeTo(0.3589, 4),
    });
  });

  it('rates the source groups when they glare more than the single sources', () => {
    const sources = [0.6, -0.6].map((x) =>
      createSource({ solidAngleSr: 0.05, direction: { x, y: 0, z: 0.8 } }),
    );

    expect(assessScene({}, { sources, sourceGroups: [createSource()] })).toMatchObject({
      probability: expect.closeTo(0.3589, 4),
    });
  });

  it('rates the single sources when their group glares less', () => {
    const sourceGroups = [createSource({ meanCdm2: 3000, solidAngleSr: 0.5 })];

    expect(assessScene({}, { sources: [createSource()], sourceGroups })).toMatchObject({
      probability: expect.closeTo(0.3589, 4),
    });
  });

  it('needs a meter reading for a phone lens', () => {
    expect(assessScene({ meterIlluminanceLx: null })).toEqual({ status: 'illuminanceRequired' });
  });

  it('takes the calibrated illuminance of a 180° fisheye', () => {
    expect(assessScene({ view: FISHEYE_VIEW, meterIlluminanceLx: null, factorK: 1.5 })).toMatchObject({
      illuminanceLx: 1500,
      illuminanceSource: 'image',
      isViewPartial: false,
    });
  });

  it('gives no rating when the view is unknown', () => {
    expect(assessScene({ view: null }, { illuminanceLx: null })).toEqual({ status: 'viewUnknown' });
  });

  it('gives a lower bound and no class when a pixel is clipped, even below the threshold', () => {
    expect(assessScene({}, { sources: [], clippedFraction: 1e-6 })).toMatchObject({
      isLowerBound: true,
      glareClass: null,
    });
  });

  it.each([
    [300, 'illuminanceTooLow'],
    [500, 'probabilityTooLow'],
    [12_000, 'probabilityTooHigh'],
  ])('reports %d lx without a source as %s', (meterIlluminanceLx, rangeViolation) => {
    expect(assessScene({ meterIlluminanceLx }, { sources: [] })).toMatchObject({ rangeViolation });
  });

  it('limits the probability to 1', () => {
    expect(assessScene({ meterIlluminanceLx: 50_000 })).toMatchObject({ probability: 1 });
  });

  it('flags a meter reading far below the light from the frame alone', () => {
    expect(assessScene({ meterIlluminanceLx: 600 })).toMatchObject({ isReadingImplausible: true });
  });
});
