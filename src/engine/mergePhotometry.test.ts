import path from 'node:path';

import {
  convertRadianceToScene,
  createExposureSeries,
  getLuminance,
  NO_NOISE,
  readRadiance,
  renderScene,
  type Rgb,
} from '../../test/images';
import { addRectangle, createTexturedScene } from '../../test/images/testScenes';
import { computeRelativeError, listPixels, mergeScene } from '../../test/support/mergeSupport';

// At the default ISO 100 and f/2, green saturates at 4.8 / exposureSec cd/m²: from 30,720 down to 120 here.
const exposuresSec = createExposureSeries(1 / 6400, 5);
const center = { x: 24, y: 16, width: 16, height: 16 };
const centerInterior = { x: 27, y: 19, width: 10, height: 10 };

describe('luminance', () => {
  it.each([5, 100, 2000, 20_000])('measures a gray surface of %d cd/m² within 1 percent', async (cdm2) => {
    const merged = await mergeScene(() => cdm2, { exposuresSec });

    expect(computeRelativeError(merged.getMeanLuminance(center), cdm2)).toBeLessThan(0.01);
  });

  it.each<[string, Rgb]>([
    ['red', [900, 20, 20]],
    ['green', [20, 900, 20]],
    ['blue', [20, 20, 900]],
  ])('measures the CIE Y of saturated %s', async (_, color) => {
    const merged = await mergeScene(() => color, { exposuresSec });

    expect(computeRelativeError(merged.getMeanLuminance(center), getLuminance(color))).toBeLessThan(0.01);
  });

  it('does not take a surface of deep blue for a color fringe', async () => {
    const deepBlue: Rgb = [60, -50, 900];

    const merged = await mergeScene(() => deepBlue, { exposuresSec });

    // The file's mantissa step follows the blue channel, and is 9% of this luminance.
    expect(computeRelativeError(merged.getMeanLuminance(center), getLuminance(deepBlue))).toBeLessThan(0.05);
  });

  it.each(['RGGB', 'BGGR', 'GRBG', 'GBRG'] as const)(
    'reads the colors of a %s mosaic',
    async (cfaPattern) => {
      const color: Rgb = [900, 200, 20];

      const merged = await mergeScene(() => color, { exposuresSec, cfaPattern });

      expect(computeRelativeError(merged.getMeanLuminance(center), getLuminance(color))).toBeLessThan(0.01);
    },
  );

  it('subtracts the black level of each photosite of the Bayer cell', async () => {
    const merged = await mergeScene(() => 100, { exposuresSec, blackLevels: [400, 500, 600, 700] });

    expect(computeRelativeError(merged.getMeanLuminance(center), 100)).toBeLessThan(0.01);
  });

  it('gives one scene the same luminance with two different brackets', async () => {
    const scene = createTexturedScene(500, 3);

    const first = await mergeScene(scene, { exposuresSec });
    const second = await mergeScene(scene, { exposuresSec: createExposureSeries(1 / 2500, 7, 1), iso: 50 });

    expect(computeRelativeError(first.getMeanLuminance(), second.getMeanLuminance())).toBeLessThan(0.005);
  });

  it('gives the same luminance with AsShotWhiteXY as with AsShotNeutral', async () => {
    const scene = (): Rgb => [600, 300, 100];

    const neutral = await mergeScene(scene, { exposuresSec, whiteBalanceTag: 'asShotNeutral' });
    const whiteXy = await mergeScene(scene, { exposuresSec, whiteBalanceTag: 'asShotWhiteXy' });

    expect(computeRelativeError(whiteXy.getMeanLuminance(), neutral.getMeanLuminance())).toBeLessThan(0.001);
  });

  it.each([
    ['ISO', { 0: { iso: 25 }, 2: { iso: 400 } }],
    ['aperture', { 0: { aperture: 4 }, 2: { aperture: 1 } }],
  ])('merges frames that differ only in %s', async (_, frames) => {
    const merged = await mergeScene(() => 100, { exposuresSec: [0.01, 0.01, 0.01], frames });

    expect(computeRelativeError(merged.getMeanLuminance(center), 100)).toBeLessThan(0.01);
    expect(merged.report.frames.map((frame) => frame.exposureCorrection.toFixed(1))).toEqual([
      '1.0',
      '1.0',
      '1.0',
    ]);
  });

  it('merges a single frame', async () => {
    const merged = await mergeScene(() => 100, { exposuresSec: [0.01] });

    expect(computeRelativeError(merged.getMeanLuminance(center), 100)).toBeLessThan(0.01);
  });

  it('merges 32 frames', async () => {
    const merged = await mergeScene(() => 230, { exposuresSec: createExposureSeries(0.01, 32, 0.01) });

    expect(computeRelativeError(merged.getMeanLuminance(center), 230)).toBeLessThan(0.01);
  });

  it('weights the frames by the hat function', async () => {
    // The frames are too small to compare, so the error of the second stays. Signals: 0.1 and 1.08 × 0.4.
    const frames = { 1: { exposureFactor: 1.08 } };
    const options = { width: 8, height: 8, noise: NO_NOISE, shading: 'none' } as const;
    const [shortWeight, longWeight] = [0.1 - 0.02, 0.432 - 0.02];

    const merged = await mergeScene(() => 48, { ...options, exposuresSec: [0.01, 0.04], frames });

    const expectedCdm2 = (48 * (shortWeight + 1.08 * longWeight)) / (shortWeight + longWeight);
    expect(computeRelativeError(merged.getMeanLuminance(), expectedCdm2)).toBeLessThan(0.007);
  });

  it('keeps the dark side of a 1000:1 edge free of ringing', async () => {
    const merged = await mergeScene(
      addRectangle(() => 10, center, 10_000),
      { exposuresSec },
    );

    const besideEdge = merged.getLuminances({ x: center.x - 3, y: center.y + 2, width: 3, height: 12 });
    expect(Math.max(...besideEdge.map((cdm2) => computeRelativeError(cdm2, 10)))).toBeLessThan(0.2);
  });

  it('makes no pixel of the office much darker than the darkest point around it', async () => {
    const office = convertRadianceToScene(
      readRadiance(path.join(__dirname, '../../test/fixtures/scenes/office-wide.hdr')),
    );
    const size = { width: office.width / 2, height: office.height / 2 };
    const { pixels } = renderScene(office, size);
    const getSceneCdm2 = ({ x, y }: { x: number; y: number }) => {
      const offset = 3 * (y * size.width + x);
      return getLuminance([pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!]);
    };

    const merged = await mergeScene(office, { ...size, exposuresSec: createExposureSeries(1 / 4000, 6) });

    const undershoots = listPixels({ x: 2, y: 2, width: size.width - 4, height: size.height - 4 })
      .filter((pixel) => merged.getLuminance(pixel.x, pixel.y) < getSceneCdm2(pixel) / 2)
      .filter(({ x, y }) =>
        listPixels({ x: x - 2, y: y - 2, width: 5, height: 5 }).every(
          (neighbor) => merged.getLuminance(x, y) < getSceneCdm2(neighbor) / 2,
        ),
      );
    expect(undershoots).toEqual([]);
  });
});

describe('lens shading', () => {
  it.each(['vignetteRadial', 'gainMaps'] as const)('restores the corners with %s', async (shading) => {
    const merged = await mergeScene(() => 500, { exposuresSec, shading, width: 256, height: 240 });

    const cornerCdm2 = merged.getMeanLuminance({ x: 240, y: 224, width: 16, height: 16 });
    expect(computeRelativeError(cornerCdm2, 500)).toBeLessThan(0.01);
    expect(merged.report.isLensShadingCorrected).toBe(true);
  });

  it('reports a bracket without a correction', async () => {
    const merged = await mergeScene(() => 500, { exposuresSec, shading: 'none' });

    expect(merged.report.isLensShadingCorrected).toBe(false);
  });
});

describe('exposure refinement', () => {
  const gradient = (x: number) => 20 * 2 ** (x / 25);
  const options = { exposuresSec, width: 256, height: 96, frames: { 1: { exposureFactor: 0.85 } } };

  it('reports a frame that is 15 percent darker than its metadata', async () => {
    const { report } = await mergeScene(gradient, options);

    const corrections = report.frames.map((frame) => frame.exposureCorrection);
    expect(corrections).toEqual([1, 0.85, 1, 1, 1].map((expected) => expect.closeTo(expected, 2)));
  });

  it('leaves no step in a gradient where that frame joins the others', async () => {
    const merged = await mergeScene(gradient, options);

    const columnErrors = listPixels({ x: 4, y: 0, width: 248, height: 1 }).map(({ x }) =>
      computeRelativeError(merged.getMeanLuminance({ x, y: 0, width: 1, height: 96 }), gradient(x + 0.5)),
    );
    expect(Math.max(...columnErrors)).toBeLessThan(0.015);
  });

  it('does not take that frame for a moving object', async () => {
    expect((await mergeScene(gradient, options)).report.ghostFraction).toBe(0);
  });
});

describe('clipping', () => {
  it('makes a source that clips in every frame the highest value, and marks it', async () => {
    const merged = await mergeScene(
      addRectangle(() => 25_000, center, 1e7),
      { exposuresSec, shading: 'none' },
    );

    const surroundingsCdm2 = Math.max(...merged.getLuminances({ x: 0, y: 0, width: 20, height: 48 }));
    expect(Math.min(...merged.getLuminances(centerInterior))).toBeGreaterThan(surroundingsCdm2);
    expect(merged.getCoverage(32, 24)).toBe('clipped');
  });

  it('keeps a clipped value a lower bound', async () => {
    const merged = await mergeScene(() => 40_000, { exposuresSec, shading: 'none', noise: NO_NOISE });

    expect(merged.getLuminance(32, 24)).toBeGreaterThan(30_720);
    expect(merged.getLuminance(32, 24)).toBeLessThan(40_000 * 1.01);
  });

  it('gives no weight to a red channel that clips alone', async () => {
    const red: Rgb = [2400, 0, 0];

    const merged = await mergeScene(() => red, { exposuresSec: [1 / 400, 1 / 100], shading: 'none' });

    expect(computeRelativeError(merged.getMeanLuminance(), getLuminance(red))).toBeLessThan(0.01);
  });

  it('marks a pixel as clipped if only its red channel is', async () => {
    const merged = await mergeScene(() => [2400, 0, 0], { exposuresSec: [1 / 100], shading: 'none' });

    expect(merged.report.clippedFraction).toBe(1);
  });

  it('gives no weight to a plateau below the WhiteLevel tag', async () => {
    const merged = await mergeScene(() => 2000, { exposuresSec, saturationLevel: 3300 });

    expect(computeRelativeError(merged.getMeanLuminance(), 2000)).toBeLessThan(0.01);
  });

  it('marks a plateau that every frame reaches as clipped', async () => {
    const merged = await mergeScene(
      addRectangle(() => 20, center, 1e7),
      { exposuresSec, saturationLevel: 3300 },
    );

    expect(merged.getCoverage(32, 24)).toBe('clipped');
  });

  it('does not take a bright, flat surface for a plateau', async () => {
    const merged = await mergeScene(() => 90, { exposuresSec, shading: 'none', noise: NO_NOISE });

    expect(merged.report.frames[4]!.saturatedFraction).toBe(0);
  });

  it('reports the saturated fraction of each frame', async () => {
    const { report } = await mergeScene((x) => (x < 16 ? 5000 : 50), { exposuresSec, shading: 'none' });

    expect(report.frames.map((frame) => frame.saturatedFraction)).toEqual([0, 0, 0.25, 0.25, 0.25]);
  });
});

describe('coverage', () => {
  it.each([
    [1, 'tooDark'],
    [5, 'uncertain'],
    [500, 'valid'],
    [25_000, 'uncertain'],
    [40_000, 'clipped'],
  ])('classifies %d cd/m² as %s', async (cdm2, expectedClass) => {
    const merged = await mergeScene(() => cdm2, { exposuresSec, shading: 'none' });

    expect(merged.getCoverage(32, 24)).toBe(expectedClass);
  });

  it('uses the longest unclipped frame where a gap in the bracket leaves no weight', async () => {
    const merged = await mergeScene(() => 500, { exposuresSec: [1 / 25_600, 1 / 6400, 1], shading: 'none' });

    expect(computeRelativeError(merged.getMeanLuminance(), 500)).toBeLessThan(0.02);
    expect(merged.getCoverage(32, 24)).toBe('uncertain');
  });

  it('reports the too-dark fraction', async () => {
    const { report } = await mergeScene((x) => (x < 32 ? 0.1 : 50), { exposuresSec, shading: 'none' });

    expect(report.tooDarkFraction).toBeCloseTo(0.5, 1);
  });

  it('writes no black pixel for a scene without light', async () => {
    const merged = await mergeScene(() => 0, { exposuresSec });

    expect(Math.min(...merged.getLuminances())).toBeGreaterThan(0);
  });
});
