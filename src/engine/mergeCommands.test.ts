import { readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createExposureSeries, getLuminance, Tag, type BracketOptions, type Rgb } from '../../test/images';
import { addRectangle, createTexturedScene } from '../../test/images/testScenes';
import {
  computeRelativeError,
  createEngine,
  createRequest,
  mergeFrames,
  mergeScene,
  writeFrames,
} from '../../test/support/mergeSupport';

const engine = createEngine();
const exposuresSec = createExposureSeries(1 / 1600, 3);
const writeGrayFrames = (options?: Partial<BracketOptions>) =>
  writeFrames(() => 200, { exposuresSec, ...options });

describe('geometry', () => {
  const red: Rgb = [1500, 100, 50];
  const scene = addRectangle(() => 50, { x: 6, y: 4, width: 16, height: 12 }, red);
  const orientations = [1, 2, 3, 4, 5, 6, 7, 8] as const;

  describe.each<[string, Partial<BracketOptions>]>([
    ['DNG', { layout: 'android', cropMargin: 3 }],
    ['JPEG', { format: 'jpeg', toneCurve: 'srgb' }],
  ])('of a %s bracket', (_, options) => {
    it.each(orientations)('turns orientation %d upright', async (orientation) => {
      const merged = await mergeScene(scene, {
        exposuresSec,
        width: 63,
        height: 45,
        orientation,
        ...options,
      });

      const patchCdm2 = merged.getMeanLuminance({ x: 9, y: 7, width: 10, height: 6 });
      expect(merged).toMatchObject({ width: 63, height: 45 });
      expect(computeRelativeError(patchCdm2, getLuminance(red))).toBeLessThan(0.05);
    });
  });

  it('puts an edge at its pixel after removing the masked border and the crop margin', async () => {
    const maskedBorder = { top: 3, left: 5, bottom: 2, right: 4 };

    const merged = await mergeScene((x) => (x < 21 ? 100 : 1000), {
      exposuresSec,
      maskedBorder,
      cropMargin: 5,
    });

    expect([merged.getLuminance(20, 24) < 150, merged.getLuminance(21, 24) > 700]).toEqual([true, true]);
  });

  it.each([2, 6, 16, 18])('merges frames of %d pixels a side', async (side) => {
    const merged = await mergeScene(() => 200, { exposuresSec, width: side, height: side, shading: 'none' });

    expect(computeRelativeError(merged.getMeanLuminance(), 200)).toBeLessThan(0.05);
  });

  it('derives the view of a portrait image from the angle along its long side', async () => {
    const request = createRequest(writeGrayFrames({ width: 48, height: 64, orientation: 6 }));

    const { view } = await engine.mergeBracket({ ...request, fieldOfViewDeg: 90 });

    // 2 · atan(48 / 64) = 73.74°.
    expect(view).toMatchObject({ horizontalDeg: expect.closeTo(73.74), verticalDeg: expect.closeTo(90) });
  });

  it('derives the view from the 35 mm focal length otherwise', async () => {
    const { view } = await mergeFrames(writeGrayFrames({ width: 72, height: 48, focalLength35mm: 18 }));

    expect(view?.horizontalDeg).toBeCloseTo(90);
  });

  it('has no view without either', async () => {
    const { view } = await mergeFrames(writeGrayFrames({ exifTags: { [Tag.FocalLengthIn35mmFilm]: null } }));

    expect(view).toBeNull();
  });
});

describe.each(['dng', 'jpeg'] as const)('the output of a %s bracket', (format) => {
  const scene = createTexturedScene(500, 3);
  const person = addRectangle(scene, { x: 60, y: 40, width: 30, height: 60 }, 20);
  const framePaths = writeFrames(scene, {
    format,
    width: 200,
    height: 150,
    exposuresSec: [1 / 1600, 1 / 400, 1 / 400, 1 / 100],
    frames: { 0: { shiftX: 2.5, rotationDeg: 0.4 }, 3: { scene: person } },
  });

  it('does not depend on the order of the frames, even if two have one exposure', async () => {
    const reversed = await mergeFrames([...framePaths].reverse());

    expect(reversed.fileContents).toBe((await mergeFrames(framePaths)).fileContents);
  });

  it('reports the frames in input order', async () => {
    const reversed = await mergeFrames([...framePaths].reverse());

    expect(reversed.report.frames.map((frame) => frame.shiftXPx > 2)).toEqual([false, false, false, true]);
  });

  it('does not depend on the number of threads', async () => {
    const single = await mergeFrames(framePaths, { threadCount: 1 });

    expect(single.fileContents).toBe((await mergeFrames(framePaths, { threadCount: 5 })).fileContents);
  });

  it('does not depend on other merges before or beside it', async () => {
    const alone = await mergeFrames(framePaths);

    const [, beside] = await Promise.all([mergeFrames(writeGrayFrames()), mergeFrames(framePaths)]);

    expect(beside.fileContents).toBe(alone.fileContents);
  });
});

describe('bad input', () => {
  it.each([
    ['fileMissing', (framePath: string) => rmSync(framePath)],
    ['fileEmpty', (framePath: string) => truncateSync(framePath, 0)],
    ['fileTruncated', (framePath: string) => truncateSync(framePath, 2000)],
    ['unsupportedFormat', (framePath: string) => writeFileSync(framePath, 'This is not an image.')],
  ])('rejects with %s and names the frame', async (code, damageFrame) => {
    const framePaths = writeGrayFrames().reverse();
    damageFrame(framePaths[2]!);

    await expect(engine.mergeBracket(createRequest(framePaths))).rejects.toMatchObject({
      code,
      details: { frameIndex: 2 },
      message: expect.stringContaining('frame-0.dng'),
    });
  });

  it.each<[string, string, Partial<BracketOptions>]>([
    ['size', 'mixedSizes', { width: 80 }],
    ['format', 'mixedFormats', { format: 'jpeg' }],
    ['color filter', 'mixedFormats', { cfaPattern: 'RGGB' }],
  ])('names the one frame whose %s differs, even if it is the first', async (_, code, options) => {
    const framePaths = [writeGrayFrames(options)[0]!, ...writeGrayFrames()];

    await expect(engine.mergeBracket(createRequest(framePaths))).rejects.toMatchObject({
      code,
      details: { frameIndex: 0 },
    });
  });

  it('rejects 33 frames without opening them', async () => {
    const request = createRequest(Array<string>(33).fill('missing.dng'));

    await expect(engine.mergeBracket(request)).rejects.toMatchObject({ code: 'tooManyFrames' });
  });

  it('rejects an empty list of frames', async () => {
    await expect(engine.mergeBracket(createRequest([]))).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  it('rejects a field of view of 180 degrees', async () => {
    const request = { ...createRequest(writeGrayFrames()), fieldOfViewDeg: 180 };

    await expect(engine.mergeBracket(request)).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  it('writes neither file if one cannot be written', async () => {
    const request = createRequest(writeGrayFrames());
    const coveragePath = path.join(path.dirname(request.hdrPath), 'missing', 'coverage.png');

    await expect(engine.mergeBracket({ ...request, coveragePath })).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(readdirSync(path.dirname(request.hdrPath))).toEqual([]);
  });
});

describe('a running merge', () => {
  it('leaves the frames unchanged', async () => {
    const framePaths = writeGrayFrames();
    const readFrames = () => framePaths.map((framePath) => readFileSync(framePath, 'base64'));
    const originals = readFrames();

    await mergeFrames(framePaths);

    expect(readFrames()).toEqual(originals);
  });

  it('reports increasing progress up to 1', async () => {
    const fractions: number[] = [];

    await engine.mergeBracket(createRequest(writeGrayFrames()), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([...new Set(fractions)].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const [framePath] = writeGrayFrames({
      width: 1600,
      height: 1200,
      exposuresSec: [0.01],
      layout: 'android',
    });
    const request = createRequest(Array<string>(32).fill(framePath!));
    const controller = new AbortController();

    const merge = engine.mergeBracket(request, { signal: controller.signal });
    controller.abort();

    await expect(merge).rejects.toMatchObject({ code: 'cancelled' });
    expect(readdirSync(path.dirname(request.hdrPath))).toEqual([]);
  });
});
