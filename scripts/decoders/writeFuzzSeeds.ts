// Writes small valid files for each fuzz target of modules/hdr-engine/fuzz into OUTPUT_DIRECTORY/<target>.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  createDng,
  createField,
  createIccProfile,
  createJpeg,
  createTextField,
  DISPLAY_P3_COLORANTS,
  encodeLosslessJpeg,
  encodeRadiance,
  exposeMosaic,
  renderScene,
  Tag,
  type DngOptions,
} from '../../test/images';
import { DNG_LAYOUTS } from '../../test/images/dngLayouts';
import { encodeLosslessJpegVariant } from '../../test/images/losslessJpegVariants';

const size = { width: 24, height: 12 };
const scene = (x: number, y: number): number => (x < 8 ? 100 : 10 * x + y);
const mosaic = exposeMosaic(scene, size);

function createDngSeeds(): Buffer[] {
  const variants: DngOptions[] = [
    { tileSize: { width: 6, height: 4 }, maskedBorder: { top: 1, left: 3, bottom: 1, right: 1 } },
    { layout: 'android', orientation: 6, whiteBalanceTag: 'asShotWhiteXy' },
    { compression: 'none', bitsPerSample: 8, linearizationTable: [528, 1000, 2000, 4095] },
    {
      rawTags: {
        [Tag.BlackLevelDeltaH]: createField('signedRational', new Array<number>(size.width).fill(0.5)),
        [Tag.BlackLevelDeltaV]: createField('signedRational', new Array<number>(size.height).fill(-1)),
      },
    },
  ];
  return [
    ...Object.values(DNG_LAYOUTS).map((encodeLayout) => encodeLayout(mosaic, { shading: 'none' })),
    ...variants.map((options) => createDng(scene, { ...size, ...options })),
  ];
}

function createLosslessJpegSeeds(): Buffer[] {
  return [
    ...[1, 2, 3, 4].map((componentCount) =>
      encodeLosslessJpeg(mosaic.samples, {
        ...size,
        componentCount,
        precision: 12,
        predictor: componentCount,
      }),
    ),
    encodeLosslessJpegVariant(mosaic, { rowsPerInterval: 2, pointTransform: 1 }),
  ];
}

function createJpegSeeds(): Buffer[] {
  const exifTags = {
    [Tag.ShutterSpeedValue]: createField('signedRational', 6),
    [Tag.ApertureValue]: createField('rational', 2),
    [Tag.OffsetTimeOriginal]: createTextField('+02:00'),
  };
  return [
    createJpeg(scene, size),
    createJpeg(scene, { ...size, iccChunks: [createIccProfile(DISPLAY_P3_COLORANTS)] }),
    createJpeg(scene, { ...size, byteOrder: 'littleEndian', orientation: 6, exifTags }),
  ];
}

function createRadianceSeeds(): Buffer[] {
  const image = renderScene(scene, size);
  const headerLines = [
    'EXPOSURE= 2.5',
    'COLORCORR= 1 0.9 1.1',
    'VIEW= -vta -vh 180 -vv 180',
    'PRIMARIES= 0.64 0.33 0.3 0.6 0.15 0.06 0.3127 0.329',
    'CAPDATE= 2026:06:21 13:42:00',
    'GMT= 2026:06:21 11:42:00',
  ];
  const replaceText = (file: Buffer, text: string, replacement: string): Buffer =>
    Buffer.from(file.toString('latin1').replace(text, replacement), 'latin1');
  return [
    encodeRadiance(image, { headerLines }),
    encodeRadiance(image, { isRunLengthEncoded: false }),
    replaceText(encodeRadiance(image), '-Y 12 +X 24', '+X 12 -Y 24'),
    replaceText(encodeRadiance(image), 'rgbe', 'xyze'),
  ];
}

/** In the form that FuzzPng.cpp reads: no signature, no CRCs and uncompressed scanlines. */
function createPngSeeds(): Buffer[] {
  const createChunk = (type: string, data: number[]): number[] => [
    data.length,
    ...Buffer.from(type),
    ...data,
  ];
  const formats = [
    { bitDepth: 2, colorType: 3, rowByteCount: 1 },
    { bitDepth: 8, colorType: 3, rowByteCount: 4 },
    { bitDepth: 8, colorType: 0, rowByteCount: 4 },
    { bitDepth: 8, colorType: 2, rowByteCount: 12 },
    { bitDepth: 8, colorType: 6, rowByteCount: 16 },
  ];
  const filters = [0, 1, 2, 3, 4];
  return formats.map(({ bitDepth, colorType, rowByteCount }) =>
    Buffer.from([
      ...createChunk('IHDR', [0, 0, 0, 4, 0, 0, 0, filters.length, bitDepth, colorType, 0, 0, 0]),
      ...createChunk('PLTE', new Array<number>(12).fill(128)),
      ...createChunk(
        'IDAT',
        filters.flatMap((filter) => [filter, ...new Array<number>(rowByteCount).fill(0)]),
      ),
      ...createChunk('IEND', []),
    ]),
  );
}

const outputDirectory = process.argv[2];
if (outputDirectory === undefined) {
  throw new Error('Usage: writeFuzzSeeds.ts OUTPUT_DIRECTORY');
}
const seedsByTarget = {
  Dng: createDngSeeds(),
  LosslessJpeg: createLosslessJpegSeeds(),
  Jpeg: createJpegSeeds(),
  Radiance: createRadianceSeeds(),
  Png: createPngSeeds(),
};
for (const [target, seeds] of Object.entries(seedsByTarget)) {
  mkdirSync(path.join(outputDirectory, target), { recursive: true });
  seeds.forEach((seed, index) => writeFileSync(path.join(outputDirectory, target, `seed-${index}`), seed));
}
