import { matchNear, setUpEngineWorkspace, type ImageDescription } from '../../test/support/engineWorkspace';
import type { View } from '../domain/geometry';

const { engine, writeImage } = setUpEngineWorkspace();

const SIDE = 300;
const CENTER = (SIDE - 1) / 2;
const PERSPECTIVE: View = { projection: 'perspective', horizontalDeg: 90, verticalDeg: 90 };
const ANGULAR: View = { projection: 'angularFisheye', horizontalDeg: 180, verticalDeg: 180 };
const HEMISPHERICAL: View = { ...ANGULAR, projection: 'hemisphericalFisheye' };

function findSources(view: View | null, scene: Pick<ImageDescription, 'getCdm2' | 'getCoverage'>) {
  return engine.findGlareSources({
    image: writeImage({ width: SIDE, height: SIDE, ...scene }),
    view,
    thresholdCdm2: 2000,
  });
}

const isInSquare = (x: number, y: number, left: number, top: number, side: number) =>
  x >= left && x < left + side && y >= top && y < top + side;

describe('a uniform field of luminance L', () => {
  it.each([ANGULAR, HEMISPHERICAL])('gives an illuminance of πL in a 180° $projection', async (view) => {
    const { illuminanceLx } = await findSources(view, { getCdm2: () => 1000 });

    expect(illuminanceLx).toEqual(matchNear(Math.PI * 1000, 0.006));
  });

  it('gives the illuminance of a square in a 90° perspective', async () => {
    const { illuminanceLx } = await findSources(PERSPECTIVE, { getCdm2: () => 1000 });

    expect(illuminanceLx).toEqual(matchNear(1000 * 2 * Math.SQRT2 * Math.atan(Math.SQRT1_2)));
  });

  it.each([
    { view: PERSPECTIVE, solidAngleSr: (4 * Math.PI) / 6 },
    { view: ANGULAR, solidAngleSr: 2 * Math.PI },
    { view: HEMISPHERICAL, solidAngleSr: 2 * Math.PI },
  ])('above the threshold is one source that fills a $view.projection', async ({ view, solidAngleSr }) => {
    const { sources } = await findSources(view, { getCdm2: () => 5000 });

    expect(sources).toMatchObject([
      { meanCdm2: matchNear(5000), solidAngleSr: matchNear(solidAngleSr, 0.02) },
    ]);
  });

  it('below the threshold has no source', async () => {
    expect(await findSources(PERSPECTIVE, { getCdm2: () => 1900 })).toMatchObject({
      sources: [],
      fractionAboveThreshold: 0,
    });
  });
});

describe('a cone of 30° around the line of sight', () => {
  it.each([
    { view: PERSPECTIVE, radiusRatio: Math.tan(Math.PI / 6) },
    { view: ANGULAR, radiusRatio: 30 / 90 },
    { view: HEMISPHERICAL, radiusRatio: Math.sin(Math.PI / 6) },
  ])('subtends 2π(1 − cos 30°) in a $view.projection', async ({ view, radiusRatio }) => {
    const getCdm2 = (x: number, y: number) =>
      Math.hypot(x - CENTER, y - CENTER) < (radiusRatio * SIDE) / 2 ? 9000 : 100;

    const { sources } = await findSources(view, { getCdm2 });

    expect(sources).toMatchObject([
      { solidAngleSr: matchNear(2 * Math.PI * (1 - Math.cos(Math.PI / 6)), 0.01) },
    ]);
  });
});

describe('findGlareSources', () => {
  it('points right and up for a source in the top right', async () => {
    // The square's center is (0.5, 0.5, 1) in the view plane.
    const { sources } = await findSources(PERSPECTIVE, {
      getCdm2: (x, y) => (isInSquare(x, y, 223, 73, 4) ? 9000 : 100),
    });

    const length = Math.hypot(0.5, 0.5, 1);
    expect(sources).toMatchObject([
      {
        center: { x: matchNear(224.5), y: matchNear(74.5) },
        direction: { x: matchNear(0.5 / length), y: matchNear(0.5 / length), z: matchNear(1 / length) },
      },
    ]);
  });

  it('lists separate sources by descending luminance times size', async () => {
    const getCdm2 = (x: number, y: number) =>
      isInSquare(x, y, 20, 20, 4) ? 9000 : isInSquare(x, y, 200, 200, 20) ? 3000 : 100;

    const { sources } = await findSources(null, { getCdm2 });

    expect(sources.map(({ pixelCount }) => pixelCount)).toEqual([400, 16]);
  });

  it('keeps a window behind blinds as one source', async () => {
    const { sources } = await findSources(PERSPECTIVE, {
      getCdm2: (x, y) => (isInSquare(x, y, 100, 100, 60) && y % 3 === 0 ? 9000 : 100),
    });

    expect(sources).toHaveLength(1);
  });

  it('separates the sun from the window around it', async () => {
    const getCdm2 = (x: number, y: number) =>
      isInSquare(x, y, 120, 120, 2) ? 1e8 : isInSquare(x, y, 100, 100, 60) ? 9000 : 100;

    const { sources } = await findSources(PERSPECTIVE, { getCdm2 });

    expect(sources.map(({ meanCdm2 }) => meanCdm2)).toEqual([matchNear(1e8), matchNear(9000)]);
  });

  // Near the center, 150 px span 1 rad.
  it.each([
    { distanceRad: 0.08, distancePx: 12, groupCount: 1 },
    { distanceRad: 0.16, distancePx: 24, groupCount: 2 },
  ])('forms $groupCount groups of two sources $distanceRad rad apart', async ({ distancePx, groupCount }) => {
    const getCdm2 = (x: number, y: number) =>
      isInSquare(x, y, 140, 148, 4) || isInSquare(x, y, 140 + distancePx, 148, 4) ? 9000 : 100;

    const { sources, sourceGroups } = await findSources(PERSPECTIVE, { getCdm2 });

    expect(sources).toHaveLength(2);
    expect(sourceGroups).toHaveLength(groupCount);
  });

  it('keeps the sun out of the group of the window around it', async () => {
    const getCdm2 = (x: number, y: number) =>
      isInSquare(x, y, 120, 120, 2) ? 1e8 : isInSquare(x, y, 100, 100, 60) ? 9000 : 100;

    const { sourceGroups } = await findSources(PERSPECTIVE, { getCdm2 });

    expect(sourceGroups.map(({ meanCdm2 }) => meanCdm2)).toEqual([matchNear(1e8), matchNear(9000)]);
  });

  it('reports the clipped fraction of a source and of the image', async () => {
    const result = await findSources(PERSPECTIVE, {
      getCdm2: (x, y) => (isInSquare(x, y, 0, 0, 30) ? 9000 : 100),
      getCoverage: (x) => (x < 3 ? 'clipped' : 'valid'),
    });

    expect(result).toMatchObject({ sources: [{ clippedFraction: 0.1 }], clippedFraction: 0.01 });
  });

  it('counts pixels and gives no angles when the view is unknown', async () => {
    const result = await findSources(null, { getCdm2: (x) => (x < 75 ? 9000 : 100) });

    expect(result).toMatchObject({
      sources: [{ solidAngleSr: null, direction: null }],
      fractionAboveThreshold: 0.25,
      illuminanceLx: null,
    });
  });

  it('rejects a perspective of 180°', async () => {
    const view = { ...PERSPECTIVE, horizontalDeg: 180 };

    await expect(findSources(view, { getCdm2: () => 1 })).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});
