import * as fc from 'fast-check';

import { createNormalSource } from '../../test/images';
import { computeStatistics, listShapePixels } from '../../test/support/bruteForceMeasurement';
import { matchNear, setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import type { Shape } from '../domain/geometry';
import { COVERAGE_CLASSES } from '../domain/measurement';

const { engine, createEngine, writeImage, readLuminanceRows } = setUpEngineWorkspace();

const SIZE = { width: 37, height: 29 };
const WHOLE_IMAGE: Shape = { type: 'point', points: [{ x: 0, y: 0 }], radiusPx: 10_000 };

const getNoise = createNormalSource(7);
const getCdm2 = (x: number, y: number) => 100 * Math.exp(2 * getNoise(y * 1000 + x));
const getCoverage = (x: number, y: number) => COVERAGE_CLASSES[((x * x + y * 3) % 7) % 4];

function matchStatistics(values: number[]) {
  const entries = Object.entries(computeStatistics(values));
  return {
    count: values.length,
    ...Object.fromEntries(entries.map(([name, value]) => [name, matchNear(value, 1e-4)])),
  };
}

// Quarter pixels often put a vertex or an edge exactly on a pixel center. The range extends past the image.
const coordinate = fc.oneof(
  fc.integer({ min: -8, max: 44 }),
  fc.integer({ min: -32, max: 176 }).map((quarters) => quarters / 4),
);
const createVertices = (minLength: number, maxLength: number) =>
  fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength, maxLength });

describe.each([
  ['point', createVertices(1, 1), fc.integer({ min: 0, max: 30 }).map((halves) => halves / 2)],
  ['line', createVertices(2, 2), fc.constant(null)],
  ['polygon', createVertices(3, 9), fc.constant(null)],
] as const)('a random %s', (type, points, radiusPx) => {
  it('has the statistics that brute force computes', async () => {
    const image = writeImage({ ...SIZE, getCdm2, getCoverage });
    const rows = readLuminanceRows(image.hdrPath);
    const shapes = fc
      .record({ type: fc.constant(type), points, radiusPx })
      .filter((shape) => listShapePixels(shape, SIZE).length > 0);

    const property = fc.asyncProperty(shapes, async (shape) => {
      const pixels = listShapePixels(shape, SIZE);
      const getFraction = (coverage: string) =>
        pixels.filter(({ x, y }) => getCoverage(x, y) === coverage).length / pixels.length;

      const { statistics } = await engine.measureRegion({ image, shape });

      expect(statistics).toEqual({
        ...matchStatistics(pixels.map(({ x, y }) => rows[y][x])),
        clippedFraction: getFraction('clipped'),
        tooDarkFraction: getFraction('tooDark'),
        uncertainFraction: getFraction('uncertain'),
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});

describe('a region large enough to be split across threads', () => {
  const largeImage = { width: 900, height: 600, getCdm2 };

  it('has the statistics that brute force computes', async () => {
    const image = writeImage(largeImage);

    const { statistics } = await engine.measureRegion({ image, shape: WHOLE_IMAGE });

    expect(statistics).toMatchObject(matchStatistics(readLuminanceRows(image.hdrPath).flat()));
  });

  it('has the quantiles that brute force computes when most pixels are equal', async () => {
    const image = writeImage({ ...largeImage, getCdm2: (x) => (x < 450 ? 0 : 300) });

    const { statistics } = await engine.measureRegion({ image, shape: WHOLE_IMAGE });

    expect(statistics).toMatchObject({
      percentile5: 0,
      median: matchNear(150),
      percentile95: matchNear(300),
    });
  });

  it('has the same measurement with any thread count', async () => {
    const request = { image: writeImage(largeImage), shape: WHOLE_IMAGE };

    const measurement = await createEngine({ threadCount: 5 }).measureRegion(request);

    expect(measurement).toEqual(await createEngine({ threadCount: 1 }).measureRegion(request));
  });
});

describe('a histogram', () => {
  it('counts each pixel in the bin of its log luminance', async () => {
    const image = writeImage({ ...SIZE, getCdm2 });
    const values = readLuminanceRows(image.hdrPath).flat();
    const { min, max } = computeStatistics(values);
    const counts = new Array(64).fill(0);
    for (const value of values) {
      counts[Math.min(Math.floor((64 * Math.log(value / min)) / Math.log(max / min)), 63)]++;
    }

    const { histogram } = await engine.measureRegion({ image, shape: WHOLE_IMAGE });

    expect(histogram).toEqual({ minCdm2: matchNear(min, 1e-6), maxCdm2: matchNear(max, 1e-6), counts });
  });

  it.each([0, 250])('has a positive range and one full bin when every pixel is %d cd/m²', async (cdm2) => {
    const image = writeImage({ width: 4, height: 4, getCdm2: () => cdm2 });

    const { histogram } = await engine.measureRegion({ image, shape: WHOLE_IMAGE });

    expect(histogram.maxCdm2).toBeGreaterThan(histogram.minCdm2);
    expect(histogram.counts.filter((count) => count > 0)).toEqual([16]);
  });

  it('starts at the lowest positive luminance and counts black pixels in its first bin', async () => {
    const image = writeImage({ width: 3, height: 1, getCdm2: (x) => [0, 10, 1000][x] });

    const { histogram } = await engine.measureRegion({ image, shape: WHOLE_IMAGE });

    expect([histogram.minCdm2, histogram.counts[0]]).toEqual([matchNear(10), 2]);
  });
});
