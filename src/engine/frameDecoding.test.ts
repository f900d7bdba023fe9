import { createField, encodeDng, exposeMosaic, Tag, type DngOptions, type Mosaic } from '../../test/images';
import { DNG_LAYOUTS } from '../../test/images/dngLayouts';
import { createSingleTileFields, encodeLosslessJpegVariant } from '../../test/images/losslessJpegVariants';
import { setUpFrameWorkspace } from '../../test/support/frameWorkspace';

const { meterFile, readFingerprint } = setUpFrameWorkspace();

const size = { width: 252, height: 70 };
const uncompressed: DngOptions = { ...size, compression: 'none', tileSize: null, shading: 'none' };
const scene = (x: number, y: number) => 20 + x + 3 * (y % 17);
const mosaic = exposeMosaic(scene, uncompressed);

function createMosaic(getSample: (x: number, y: number) => number, { width, height } = size): Mosaic {
  const samples = Uint16Array.from({ length: width * height }, (_, index) =>
    getSample(index % width, Math.floor(index / width)),
  );
  return { width, height, samples };
}

const getSample = (x: number, y: number) => mosaic.samples[y * mosaic.width + x] ?? 0;

describe('DNG layouts', () => {
  const levels: DngOptions = { shading: 'none', cfaPattern: 'BGGR', blackLevels: [528], whiteLevel: 4095 };

  it.each(Object.entries(DNG_LAYOUTS))('decodes %s like plain 16-bit strips', async (_name, encodeLayout) => {
    const expected = await readFingerprint(encodeDng(mosaic, uncompressed));

    expect(await readFingerprint(encodeLayout(mosaic, levels))).toEqual(expected);
  });

  it.each([8, 10])('decodes %i-bit strips like 16-bit strips', async (bitsPerSample) => {
    const options = { ...uncompressed, blackLevels: [16], whiteLevel: 255 };
    const shallowMosaic = exposeMosaic(scene, options);
    const expected = await readFingerprint(encodeDng(shallowMosaic, options));

    expect(await readFingerprint(encodeDng(shallowMosaic, { ...options, bitsPerSample }))).toEqual(expected);
  });

  it('shifts samples left by the point transform', async () => {
    const coarseMosaic = createMosaic((x, y) => getSample(x, y) & ~3);
    const stream = encodeLosslessJpegVariant(coarseMosaic, { pointTransform: 2 });
    const file = encodeDng(coarseMosaic, {
      ...size,
      ...levels,
      rawTags: createSingleTileFields(size, stream),
    });

    expect(await readFingerprint(file)).toEqual(await readFingerprint(encodeDng(coarseMosaic, uncompressed)));
  });

  it('decodes the difference 32768, which has no magnitude bits', async () => {
    const stripes = createMosaic((x) => (x % 8 < 4 ? 1000 : 33768));
    const expected = await readFingerprint(encodeDng(stripes, { ...uncompressed, whiteLevel: 65535 }));

    const file = encodeDng(stripes, { ...size, shading: 'none', precision: 16, whiteLevel: 65535 });

    expect(await readFingerprint(file)).toEqual(expected);
  });

  it.each(['none', 'losslessJpeg'] as const)(
    'ignores photosites outside an ActiveArea at an odd offset, with compression %s',
    async (compression) => {
      const maskedBorder = { top: 35, left: 51, bottom: 1, right: 1 };
      const bordered = createMosaic((x, y) => (x < 51 || y < 35 ? 4095 : getSample(x - 51, y - 35)), {
        width: size.width + 52,
        height: size.height + 36,
      });
      const file = encodeDng(bordered, { ...size, shading: 'none', compression, maskedBorder });

      expect(await readFingerprint(file)).toEqual(await readFingerprint(encodeDng(mosaic, uncompressed)));
    },
  );
});

describe('DNG signal levels', () => {
  const getQuarterSignal = (blackLevel: number) => blackLevel + (4000 - blackLevel) / 4;
  const options = { ...uncompressed, whiteLevel: 4000, blackLevels: [400] };
  const flatMetering = {
    peakSignal: expect.closeTo(0.25, 3),
    shadowSignal: expect.closeTo(0.25, 3),
  };

  it('maps stored values through the linearization table', async () => {
    const file = encodeDng(
      createMosaic(() => 1),
      { ...options, linearizationTable: [0, getQuarterSignal(400), 4000] },
    );

    expect(await meterFile(file)).toMatchObject(flatMetering);
  });

  it('maps values past the linearization table to its last entry', async () => {
    const file = encodeDng(
      createMosaic(() => 900),
      { ...options, linearizationTable: [0, getQuarterSignal(400)] },
    );

    expect(await meterFile(file)).toMatchObject(flatMetering);
  });

  it('subtracts the black level of each photosite of the Bayer cell', async () => {
    const blackLevels = [0, 400, 800, 1200];
    const flat = createMosaic((x, y) => getQuarterSignal(blackLevels[(y % 2) * 2 + (x % 2)]!));

    expect(await meterFile(encodeDng(flat, { ...options, blackLevels }))).toMatchObject(flatMetering);
  });

  it('subtracts a 4×4 black-level pattern', async () => {
    const blackLevels = Array.from({ length: 16 }, (_, index) => 100 * index);
    const flat = createMosaic((x, y) => getQuarterSignal(blackLevels[(y % 4) * 4 + (x % 4)]!));

    expect(await meterFile(encodeDng(flat, { ...options, blackLevels }))).toMatchObject(flatMetering);
  });

  it('subtracts the black-level deltas of rows and columns', async () => {
    const columnDeltas = Array.from({ length: size.width }, (_, x) => 4 * x);
    const rowDeltas = Array.from({ length: size.height }, (_, y) => -4 * y);
    const rawTags = {
      [Tag.BlackLevelDeltaH]: createField('signedRational', columnDeltas),
      [Tag.BlackLevelDeltaV]: createField('signedRational', rowDeltas),
    };
    const flat = createMosaic((x, y) => getQuarterSignal(400 + 4 * x - 4 * y));

    expect(await meterFile(encodeDng(flat, { ...options, rawTags }))).toMatchObject(flatMetering);
  });

  it('keeps the fraction of a rational black level', async () => {
    const file = encodeDng(
      createMosaic(() => 65),
      { ...options, blackLevels: [64.5], whiteLevel: 1023 },
    );

    expect((await meterFile(file)).medianSignal).toBeCloseTo(0.5 / 958.5, 7);
  });
});
