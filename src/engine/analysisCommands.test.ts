import { rmSync } from 'node:fs';

import { encodeCoverage } from '../../test/images/coverage';
import { matchNear, setUpEngineWorkspace } from '../../test/support/engineWorkspace';
import type { Shape } from '../domain/geometry';

const { engine, resolvePath, writeFile, writeImage } = setUpEngineWorkspace();

const GRADIENT = { width: 16, height: 12, getCdm2: (x: number, y: number) => 100 * (y + 1) + 10 * x };

const createPoint = (x: number, y: number, radiusPx = 0): Shape => ({
  type: 'point',
  points: [{ x, y }],
  radiusPx,
});

describe('openImage', () => {
  it('returns the size and a histogram of 128 bins', async () => {
    const { width, height, histogram } = await engine.openImage({ image: writeImage(GRADIENT) });

    expect([width, height, histogram.counts.length]).toEqual([16, 12, 128]);
  });

  it('rejects a coverage file of another size', async () => {
    const { hdrPath } = writeImage(GRADIENT);
    writeFile(
      'other.png',
      encodeCoverage({ width: 4, height: 4 }, () => 'valid'),
    );

    await expect(engine.openImage({ image: { hdrPath, coveragePath: 'other.png' } })).rejects.toMatchObject({
      code: 'fileCorrupt',
    });
  });
});

describe('measureRegion', () => {
  it('reads the pixel under a point of radius 0 that lies between pixel centers', async () => {
    const { statistics } = await engine.measureRegion({
      image: writeImage(GRADIENT),
      shape: createPoint(4.6, 2.3),
    });

    expect(statistics).toMatchObject({ count: 1, mean: matchNear(350) });
  });

  it('lists the profile of a line from its first vertex', async () => {
    const image = writeImage({ ...GRADIENT, getCoverage: (x) => (x === 3 ? 'clipped' : 'valid') });
    const points = [
      { x: 3, y: 2 },
      { x: 1, y: 0 },
    ];

    const { profile } = await engine.measureRegion({
      image,
      shape: { type: 'line', points, radiusPx: null },
    });

    expect(profile).toEqual([
      { distancePx: 0, cdm2: matchNear(330), coverage: 'clipped' },
      { distancePx: matchNear(Math.SQRT2), cdm2: matchNear(220), coverage: 'valid' },
      { distancePx: matchNear(2 * Math.SQRT2), cdm2: matchNear(110), coverage: 'valid' },
    ]);
  });

  it('rejects a shape outside the image', async () => {
    const request = { image: writeImage(GRADIENT), shape: createPoint(-9, 3, 2) };

    await expect(engine.measureRegion(request)).rejects.toMatchObject({ code: 'regionEmpty' });
  });

  it.each<[string, Shape]>([
    ['a coordinate that is not a number', createPoint(NaN, 0)],
    ['a coordinate beyond the integer range', createPoint(1e12, 0)],
    ['a negative radius', createPoint(0, 0, -1)],
    ['a polygon of one vertex', { ...createPoint(0, 0), type: 'polygon' }],
  ])('rejects %s', async (_, shape) => {
    await expect(engine.measureRegion({ image: writeImage(GRADIENT), shape })).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  });

  it('reads the new pixels of a file that was replaced after it was opened', async () => {
    const image = writeImage({ width: 4, height: 4, getCdm2: () => 100 });
    await engine.openImage({ image });
    writeImage({ width: 4, height: 5, getCdm2: () => 700 });

    const { statistics } = await engine.measureRegion({ image, shape: createPoint(1, 1) });

    expect(statistics.mean).toEqual(matchNear(700));
  });

  it('rejects a file that was deleted after it was opened', async () => {
    const image = writeImage(GRADIENT);
    await engine.openImage({ image });
    rmSync(resolvePath(image.hdrPath));

    await expect(engine.measureRegion({ image, shape: createPoint(1, 1) })).rejects.toMatchObject({
      code: 'fileMissing',
    });
  });
});

describe('measureRegions', () => {
  it('returns the statistics of measureRegion for each shape, in order', async () => {
    const image = writeImage({ ...GRADIENT, getCoverage: (_, y) => (y === 8 ? 'clipped' : 'valid') });
    const shapes = [createPoint(9, 8, 2), createPoint(2, 4, 1)];
    const measurements = await Promise.all(shapes.map((shape) => engine.measureRegion({ image, shape })));

    expect(await engine.measureRegions({ image, shapes })).toEqual(
      measurements.map(({ statistics }) => statistics),
    );
  });

  it('returns an empty list for no shape', async () => {
    expect(await engine.measureRegions({ image: writeImage(GRADIENT), shapes: [] })).toEqual([]);
  });
});
