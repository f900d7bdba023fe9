import { decode as decodeJpeg } from 'jpeg-js';

import {
  getPixel,
  matchNear,
  setUpEngineWorkspace,
  type ImageDescription,
} from '../../test/support/engineWorkspace';
import { decodeLuminance, encodeLuminance } from '../domain/luminanceCode';
import { COVERAGE_CLASSES } from '../domain/measurement';
import type { CropRequest, PreviewsRequest } from '../services/hdrEngine';

const { engine, writeImage, readFile, readPng, readLuminanceRows, listFiles } = setUpEngineWorkspace();

/** Eight gray bars of 32 px, from 1 to 16,384 cd/m². */
const BARS = { width: 256, height: 16, getCdm2: (x: number) => 4 ** Math.floor(x / 32) };

function renderPreviews(description: ImageDescription, overrides: Partial<PreviewsRequest> = {}) {
  const paths = { toneMappedPath: 'tone.jpg', overviewPath: 'overview.png', smallOverviewPath: 'small.png' };
  return engine.renderPreviews({ image: writeImage(description), whitePoint: null, ...paths, ...overrides });
}

function renderCrop(description: ImageDescription, overrides: Partial<CropRequest>) {
  const rectangle = { x: 0, y: 0, width: description.width, height: description.height };
  const defaults = {
    rectangle,
    layer: 'luminance',
    whitePoint: null,
    maxSizePx: 2048,
    outputPath: 'crop',
  } as const;
  return engine.renderCrop({ image: writeImage(description), ...defaults, ...overrides });
}

function readTexel(name: string, x: number, y: number) {
  const [high, low, coverageIndex] = getPixel(readPng(name), x, y);
  return {
    code: high * 256 + low,
    cdm2: decodeLuminance(high * 256 + low),
    coverage: COVERAGE_CLASSES[coverageIndex],
  };
}

const readJpegPixel = (name: string, x: number, y: number) => getPixel(decodeJpeg(readFile(name)), x, y);

describe('renderPreviews', () => {
  it('summarizes the whole image', async () => {
    const summary = await renderPreviews({
      width: 101,
      height: 1,
      getCdm2: (x) => 10 + (x <= 60 ? x + 40 : x - 61),
      getCoverage: (x) => (x === 60 ? 'clipped' : 'valid'),
    });

    expect(summary).toEqual({
      mean: matchNear(60),
      min: matchNear(10),
      max: matchNear(110),
      percentile1: matchNear(11),
      percentile99: matchNear(109),
      maxPosition: { x: 60, y: 0 },
      clippedFraction: 1 / 101,
    });
  });

  it('leaves black pixels, such as the corners of a fisheye, out of the percentiles', async () => {
    const summary = await renderPreviews({ width: 151, height: 1, getCdm2: (x) => (x < 50 ? 0 : x - 40) });

    expect(summary).toMatchObject({ min: 0, percentile1: matchNear(11), percentile99: matchNear(109) });
  });

  it('has percentiles of 0 for a black image', async () => {
    const summary = await renderPreviews({ width: 8, height: 8, getCdm2: () => 0 });

    expect(summary).toMatchObject({ percentile1: 0, percentile99: 0 });
  });

  it('limits the long side to 2048 and 640 px', async () => {
    await renderPreviews({ width: 32, height: 4096, getCdm2: () => 100 });

    expect(
      [decodeJpeg(readFile('tone.jpg')), readPng('overview.png'), readPng('small.png')].map(
        ({ width, height }) => [width, height],
      ),
    ).toEqual([
      [16, 2048],
      [16, 2048],
      [5, 640],
    ]);
  });

  it('writes the luminance codes that the domain computes', async () => {
    await renderPreviews({ width: 40, height: 1, getCdm2: (x) => (x === 0 ? 0 : 10 ** (0.43 * x - 5)) });

    const [luminances] = readLuminanceRows('image.hdr');
    expect(luminances.map((_, x) => readTexel('overview.png', x, 0).code)).toEqual(
      luminances.map(encodeLuminance),
    );
  });

  it('keeps 14 stops apart in the tone-mapped image', async () => {
    await renderPreviews(BARS);

    const levels = Array.from({ length: 8 }, (_, bar) => readJpegPixel('tone.jpg', bar * 32 + 16, 8)[1]);
    expect(Math.min(...levels.slice(1).map((level, index) => level - levels[index]))).toBeGreaterThan(5);
  });

  it('renders the white point neutral', async () => {
    // Illuminant A, (0.4476, 0.4074), in Radiance's primaries.
    await renderPreviews(
      { width: 16, height: 16, getCdm2: () => [151.0, 87.1, 24.9] },
      { whitePoint: { x: 0.4476, y: 0.4074 } },
    );

    const color = readJpegPixel('tone.jpg', 8, 8);
    expect(Math.max(...color) - Math.min(...color)).toBeLessThanOrEqual(3);
  });

  it('renders a black image black', async () => {
    await renderPreviews({ width: 8, height: 8, getCdm2: () => 0 });

    expect(readJpegPixel('tone.jpg', 4, 4)).toEqual([0, 0, 0]);
  });

  it('leaves no file when one output cannot be written', async () => {
    await expect(renderPreviews(BARS, { smallOverviewPath: 'absent/small.png' })).rejects.toMatchObject({
      code: 'writeFailed',
    });

    expect(listFiles()).toEqual(['image.hdr']);
  });
});

describe('renderCrop', () => {
  it('starts at the top-left pixel of the rectangle', async () => {
    const scene = { width: 9, height: 9, getCdm2: (x: number, y: number) => 100 * y + x + 1 };

    await renderCrop(
      { ...scene, getCoverage: (x, y) => (x === 5 && y === 2 ? 'tooDark' : 'valid') },
      { rectangle: { x: 5, y: 2, width: 3, height: 4 } },
    );

    expect(readTexel('crop', 0, 0)).toMatchObject({ cdm2: matchNear(206), coverage: 'tooDark' });
  });

  it('averages linear luminance by area when it reduces', async () => {
    await renderCrop({ width: 3, height: 1, getCdm2: (x) => [10, 1000, 100][x] }, { maxSizePx: 2 });

    expect([readTexel('crop', 0, 0).cdm2, readTexel('crop', 1, 0).cdm2]).toEqual([
      matchNear(510 / 1.5),
      matchNear(600 / 1.5),
    ]);
  });

  it('keeps a single clipped pixel visible when it reduces', async () => {
    await renderCrop(
      {
        width: 16,
        height: 16,
        getCdm2: () => 100,
        getCoverage: (x, y) => (x === 8 && y === 0 ? 'clipped' : 'valid'),
      },
      { maxSizePx: 2 },
    );

    expect([readTexel('crop', 0, 0).coverage, readTexel('crop', 1, 0).coverage]).toEqual([
      'valid',
      'clipped',
    ]);
  });

  it('uses the tone curve of the whole image', async () => {
    await renderPreviews(BARS);

    await renderCrop(BARS, { layer: 'toneMapped', rectangle: { x: 192, y: 0, width: 32, height: 16 } });

    expect(readJpegPixel('crop', 16, 8)).toEqual(readJpegPixel('tone.jpg', 208, 8));
  });

  it('rejects a rectangle that leaves the image', async () => {
    await expect(
      renderCrop(BARS, { rectangle: { x: 250, y: 0, width: 7, height: 1 } }),
    ).rejects.toMatchObject({ code: 'invalidArgument' });
  });
});
