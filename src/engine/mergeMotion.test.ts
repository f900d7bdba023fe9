import { createExposureSeries, type BracketOptions, type Motion } from '../../test/images';
import { addRectangle, createTexturedScene } from '../../test/images/testScenes';
import { computeMean, computeRelativeError, listPixels, mergeScene } from '../../test/support/mergeSupport';
import type { MergeResult } from '../domain/mergeReport';

const size = { width: 320, height: 240 };
const exposuresSec = createExposureSeries(1 / 6400, 5);
const background = createTexturedScene(700, 5);
const handHeldMotions: Required<Motion>[] = [
  { shiftX: 6.4, shiftY: -3.3, rotationDeg: 1 },
  { shiftX: -5.7, shiftY: 4.1, rotationDeg: -0.8 },
  { shiftX: 0, shiftY: 0, rotationDeg: 0 },
  { shiftX: 0.6, shiftY: -0.4, rotationDeg: 0.1 },
  { shiftX: -2.5, shiftY: 6.2, rotationDeg: -1 },
];
const handHeld: BracketOptions = { ...size, exposuresSec, frames: { ...handHeldMotions } };

/** Returns a bound on the position error of any pixel of any frame. */
function computeMaxErrorPx({ width, height, report }: MergeResult, motions: Motion[]) {
  const cornerPxPerDeg = (Math.hypot(width, height) / 2) * (Math.PI / 180);
  const errors = report.frames.map((frame, index) => {
    const { shiftX = 0, shiftY = 0, rotationDeg = 0 } = motions[index] ?? {};
    const shiftError = Math.hypot(frame.shiftXPx - shiftX, frame.shiftYPx - shiftY);
    return shiftError + Math.abs(frame.rotationDeg - rotationDeg) * cornerPxPerDeg;
  });
  return Math.max(...errors);
}

describe('alignment', () => {
  it.each([1, 2, 3])('finds hand-held motion within 0.25 px in scene %d', async (seed) => {
    const merged = await mergeScene(createTexturedScene(700, 5, seed), { ...handHeld, seed });

    expect(computeMaxErrorPx(merged, handHeldMotions)).toBeLessThan(0.25);
  });

  it.each([2, 3, 5, 6, 8] as const)(
    'reports motion in the upright image for orientation %d',
    async (orientation) => {
      const merged = await mergeScene(background, { ...handHeld, orientation });

      expect(computeMaxErrorPx(merged, handHeldMotions)).toBeLessThan(0.25);
    },
  );

  it('aligns processed frames', async () => {
    const merged = await mergeScene(background, { ...handHeld, format: 'jpeg' });

    expect(computeMaxErrorPx(merged, handHeldMotions)).toBeLessThan(0.25);
  });

  it("puts a hand-held bracket in the middle exposure's position", async () => {
    const merged = await mergeScene(background, handHeld);

    const errors = listPixels({ x: 16, y: 16, width: 288, height: 208 }).map(({ x, y }) =>
      computeRelativeError(merged.getLuminance(x, y), background(x + 0.5, y + 0.5)),
    );
    expect(computeMean(errors)).toBeLessThan(0.025);
  });

  it('corrects lens shading where each frame saw a surface, not where the result shows it', async () => {
    const scene = addRectangle(background, { x: 12, y: 12, width: 32, height: 32 }, 20_000);

    const merged = await mergeScene(scene, handHeld);

    const patchCdm2 = merged.getMeanLuminance({ x: 18, y: 18, width: 20, height: 20 });
    expect(computeRelativeError(patchCdm2, 20_000)).toBeLessThan(0.015);
  });

  it('takes no sample from outside a shifted frame', async () => {
    const scene = createTexturedScene(300, 1.5);

    const merged = await mergeScene(scene, {
      ...size,
      exposuresSec,
      frames: { 3: { shiftX: 5.5, shiftY: -4.5 } },
    });

    const errors = listPixels({ x: 0, y: 0, ...size }).map(({ x, y }) =>
      computeRelativeError(merged.getLuminance(x, y), scene(x + 0.5, y + 0.5)),
    );
    expect(errors.filter((error) => error > 0.2)).toEqual([]);
  });

  it('aligns hand-held frames that show nothing but a clipped light source', async () => {
    const scene = (x: number, y: number) => 20 + 1e6 / (1 + Math.exp(Math.hypot(x - 160, y - 120) - 12));
    const frames = { 0: { shiftX: 4.5, shiftY: -3 }, 1: { shiftX: -2, shiftY: 1 } };

    const merged = await mergeScene(scene, { ...size, exposuresSec, frames });

    expect(merged.report.frames[0]).toMatchObject({
      shiftXPx: expect.closeTo(4.5, 0),
      shiftYPx: expect.closeTo(-3, 0),
    });
  });

  it('takes no error from a frame that is too clipped to measure its exposure and motion', async () => {
    const scene = createTexturedScene(700, 5, 2);
    const frames = { 4: { shiftX: -1, shiftY: 0.4, rotationDeg: -0.5, exposureFactor: 1.15 } };

    const merged = await mergeScene(scene, { ...size, exposuresSec, frames, layout: 'android' });

    const darkRatios = listPixels({ x: 0, y: 0, ...size })
      .filter(({ x, y }) => scene(x + 0.5, y + 0.5) < 100)
      .map(({ x, y }) => merged.getLuminance(x, y) / scene(x + 0.5, y + 0.5));
    expect(computeRelativeError(computeMean(darkRatios), 1)).toBeLessThan(0.02);
  });

  it('keeps the identity for aligned frames, some nearly black or white', async () => {
    const merged = await mergeScene(background, {
      ...size,
      exposuresSec: createExposureSeries(1 / 400_000, 11),
    });

    expect(computeMaxErrorPx(merged, [])).toBe(0);
  });

  it('keeps the identity for a scene without detail', async () => {
    const merged = await mergeScene(() => 300, { ...size, exposuresSec });

    expect(computeMaxErrorPx(merged, [])).toBe(0);
  });

  it('keeps the identity for a repeating pattern', async () => {
    const blinds = (x: number, y: number) => 400 * 2 ** (2 * Math.sin(y / 1.5) + Math.sin(x / 2));

    const merged = await mergeScene(blinds, { ...size, exposuresSec });

    expect(computeMaxErrorPx(merged, [])).toBe(0);
  });
});

describe('sharp 1000:1 edges in a hand-held bracket', () => {
  const windowArea = { x: 101, y: 64, width: 117, height: 96 };

  function mergeWindow(wallCdm2: number) {
    return mergeScene(
      addRectangle(createTexturedScene(wallCdm2, 0.3), windowArea, 1000 * wallCdm2),
      handHeld,
    );
  }

  it.each([1, 10])('make no pixel much darker than a wall of %d cd/m²', async (wallCdm2) => {
    const merged = await mergeWindow(wallCdm2);

    const luminances = merged.getLuminances({ x: 90, y: 50, width: 140, height: 120 });
    expect(Math.min(...luminances)).toBeGreaterThan(0.4 * wallCdm2);
  });

  it('make no pixel much brighter than the window', async () => {
    const merged = await mergeWindow(10);

    expect(Math.max(...merged.getLuminances(windowArea))).toBeLessThan(1.2 * 10_000);
  });
});

describe('ghost removal', () => {
  const wall = createTexturedScene(600, 2);
  const path = { x: 30, y: 80, width: 260, height: 80 };

  function mergeWalkingPerson(personCdm2: number, stepPx: number, options: Partial<BracketOptions> = {}) {
    const frames = exposuresSec.map((_, index) => ({
      ...options.frames?.[index],
      scene: addRectangle(wall, { ...path, x: path.x + index * stepPx, width: 40 }, personCdm2),
    }));
    return mergeScene(wall, { ...size, exposuresSec, ...options, frames: { ...frames } });
  }

  function countBlendedPixels(merged: Awaited<ReturnType<typeof mergeScene>>, personCdm2: number) {
    return listPixels(path).filter(({ x, y }) =>
      [wall(x + 0.5, y + 0.5), personCdm2].every(
        (cdm2) => computeRelativeError(merged.getLuminance(x, y), cdm2) > 0.2,
      ),
    ).length;
  }

  it.each([
    [60, 55],
    [60, 12],
    [5000, 55],
    [5000, 12],
  ])(
    'blends under 1 percent of the path of a person of %d cd/m² who moves %d px a frame',
    async (cdm2, stepPx) => {
      const merged = await mergeWalkingPerson(cdm2, stepPx);

      expect(countBlendedPixels(merged, cdm2)).toBeLessThan(0.01 * path.width * path.height);
    },
  );

  it('removes a passer-by from a hand-held bracket', async () => {
    const merged = await mergeWalkingPerson(60, 55, handHeld);

    expect(countBlendedPixels(merged, 60)).toBeLessThan(0.01 * path.width * path.height);
  });

  it('shows a slowly moving person once and whole', async () => {
    const merged = await mergeWalkingPerson(30, 6);

    const row = merged.getLuminances({ ...path, y: 120, height: 1 });
    expect(row.map((cdm2) => (cdm2 < 60 ? '#' : '.')).join('')).toMatch(/^\.*#{39,41}\.*$/);
  });

  it('keeps the outline of a person who is too dark for every frame in which the wall is unclipped', async () => {
    const merged = await mergeWalkingPerson(8, 6);

    const personPixelCount = merged.getLuminances(path).filter((cdm2) => cdm2 < 30).length;
    expect(computeRelativeError(personPixelCount, 40 * path.height)).toBeLessThan(0.05);
  });

  it('keeps the noise of a single frame out of a dark person in front of a bright wall', async () => {
    const merged = await mergeWalkingPerson(20, 10, { noise: { shot: 1.7e-4, read: 1.7e-7 } });

    expect(countBlendedPixels(merged, 20)).toBeLessThan(0.01 * path.width * path.height);
  });

  it('makes no pixel of a person black who is below the noise of the selected frame', async () => {
    const personCdm2 = 0.3;

    const merged = await mergeWalkingPerson(personCdm2, 55);

    expect(Math.min(...merged.getLuminances(path))).toBeGreaterThan(personCdm2 / 10);
  });

  it('does not align the frames to a moving person', async () => {
    expect(computeMaxErrorPx(await mergeWalkingPerson(60, 3), [])).toBe(0);
  });

  it('marks ghost pixels as uncertain', async () => {
    const merged = await mergeWalkingPerson(60, 55);

    expect(merged.getCoverage(160, 120)).toBe('uncertain');
    expect(merged.getCoverage(160, 30)).toBe('valid');
  });

  it.each<[string, Partial<BracketOptions>]>([
    ['on a tripod', {}],
    ['hand-held', handHeld],
    ['with a noisy sensor', { noise: { shot: 2e-3, read: 2e-5 } }],
    ['as JPEG', { format: 'jpeg' }],
  ])('finds under 0.5 percent ghosts in a static scene %s', async (_, options) => {
    const { report } = await mergeScene(background, { ...size, exposuresSec, ...options });

    expect(report.ghostFraction).toBeLessThan(0.005);
  });
});
