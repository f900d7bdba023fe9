import { existsSync } from 'node:fs';

import {
  createDng,
  createField,
  createJpeg,
  encodeDng,
  encodeOpcode,
  encodeOpcodeList,
  encodeVignetteOpcode,
  exposeMosaic,
  Tag,
  type TiffDirectory,
} from '../../test/images';
import { createSingleTileFields, encodeLosslessJpegVariant } from '../../test/images/losslessJpegVariants';
import { setUpFrameWorkspace } from '../../test/support/frameWorkspace';

const { engine, inspectFile, meterFile, renderFile, resolvePath, writeFrame } = setUpFrameWorkspace();

const scene = (x: number) => 100 + x;
const mosaic = exposeMosaic(scene);
const stream = encodeLosslessJpegVariant(mosaic);

const createDngWithRawTags = (rawTags: TiffDirectory) => encodeDng(mosaic, { rawTags });
const createDngWithStream = (bytes: Uint8Array) =>
  createDngWithRawTags(createSingleTileFields(mosaic, bytes));
const createOpcodeTags = (opcode: Buffer) => ({
  [Tag.OpcodeList2]: createField('undefined', encodeOpcodeList([opcode])),
});
const createError = (code: string, messagePart: string) => ({
  code,
  message: expect.stringContaining(messagePart),
});

/** Overwrites bytes at `offset` from the JPEG marker with the given code. */
function patchSegment(jpeg: Buffer, marker: number, offset: number, bytes: number[]) {
  const patched = Buffer.from(jpeg);
  patched.set(bytes, jpeg.indexOf(Buffer.of(0xff, marker)) + offset);
  return patched;
}

describe('a file that is not a frame', () => {
  it('is reported as missing', async () => {
    await expect(engine.inspectFrame({ path: 'absent.dng' })).rejects.toMatchObject({ code: 'fileMissing' });
  });

  it('is named in the error', async () => {
    const path = writeFrame(Buffer.from('plain text'), 'notes.dng');

    await expect(engine.inspectFrame({ path })).rejects.toMatchObject(
      createError('unsupportedFormat', 'notes.dng'),
    );
  });

  it.each([
    ['an empty file', 'fileEmpty', Buffer.alloc(0)],
    ['HEIC', 'unsupportedHeic', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    [
      'a TIFF without DNGVersion',
      'unsupportedFormat',
      createDng(scene, { rootTags: { [Tag.DngVersion]: null } }),
    ],
    [
      'a linear DNG',
      'unsupportedLinearDng',
      createDngWithRawTags({ [Tag.PhotometricInterpretation]: createField('short', 34892) }),
    ],
  ])('such as %s is rejected with %s', async (_name, code, file) => {
    await expect(inspectFile(file)).rejects.toMatchObject({ code });
  });
});

describe('a truncated frame', () => {
  it.each([
    ['compressed DNG', createDng(scene)],
    ['uncompressed DNG', createDng(scene, { layout: 'android' })],
    ['JPEG', createJpeg(scene)],
  ])('is rejected wherever a %s ends', async (_name, file) => {
    for (const length of [5, 30, file.length >> 2, file.length >> 1, file.length - 8]) {
      await expect(inspectFile(file.subarray(0, length))).rejects.toMatchObject({ code: 'fileTruncated' });
    }
  });

  it('is rejected if a tile extends past the end of the file', async () => {
    const rawTags = {
      ...createSingleTileFields(mosaic, stream),
      [Tag.TileByteCounts]: createField('long', 1e6),
    };

    await expect(inspectFile(createDngWithRawTags(rawTags))).rejects.toMatchObject({ code: 'fileTruncated' });
  });
});

describe('a frame without exposure data', () => {
  it.each([
    ['ExposureTime', Tag.ExposureTime],
    ['ISO', Tag.IsoSpeedRatings],
    ['FNumber', Tag.FNumber],
  ])('is rejected with an error that names %s', async (name, tag) => {
    const file = createDng(scene, { exifTags: { [tag]: null } });

    await expect(inspectFile(file)).rejects.toMatchObject(createError('missingExposure', name));
  });

  it('is rejected if it is a JPEG without EXIF', async () => {
    await expect(inspectFile(createJpeg(scene, { hasExif: false }))).rejects.toMatchObject({
      code: 'missingExposure',
    });
  });
});

describe('a frame over 64 megapixels', () => {
  it('is rejected from the size tags of a DNG', async () => {
    const file = createDngWithRawTags({
      [Tag.ImageWidth]: createField('long', 8063),
      [Tag.ImageLength]: createField('long', 8000),
    });

    await expect(inspectFile(file)).rejects.toMatchObject(createError('imageTooLarge', '8063x8000'));
  });

  it('is rejected from the frame header of a JPEG', async () => {
    const file = patchSegment(createJpeg(scene), 0xc0, 5, [0x40, 0, 0x40, 0]);

    await expect(inspectFile(file)).rejects.toMatchObject(createError('imageTooLarge', '16384x16384'));
  });
});

describe('an unsupported feature', () => {
  const mapPolynomialId = 8;

  it.each([
    ['Compression', { [Tag.Compression]: createField('short', 8) }],
    ['BitsPerSample', { [Tag.BitsPerSample]: createField('short', 32) }],
    ['CFAPattern', { [Tag.CfaPattern]: createField('byte', [0, 1, 2, 1]) }],
    ['mandatory opcode 8', createOpcodeTags(encodeOpcode(mapPolynomialId, 0, Buffer.alloc(44)))],
  ])('is named in the error: %s', async (name, rawTags) => {
    await expect(inspectFile(createDngWithRawTags(rawTags))).rejects.toMatchObject(
      createError('unsupportedFormat', name),
    );
  });

  it('is skipped if it is an optional opcode', async () => {
    const file = createDngWithRawTags(createOpcodeTags(encodeOpcode(mapPolynomialId, 1, Buffer.alloc(44))));

    await expect(inspectFile(file)).resolves.toMatchObject({ format: 'raw' });
  });

  it('is reported for an arithmetic-coded JPEG', async () => {
    const file = patchSegment(createJpeg(scene), 0xc0, 1, [0xc9]);

    await expect(inspectFile(file)).rejects.toMatchObject(createError('unsupportedFormat', 'SOF9'));
  });
});

describe('a corrupt JPEG', () => {
  it('is rejected if it lacks the restart markers that it declares', async () => {
    const jpeg = createJpeg(scene);
    const restartIntervalSegment = Buffer.of(0xff, 0xdd, 0, 4, 0, 8);
    const file = Buffer.concat([jpeg.subarray(0, 2), restartIntervalSegment, jpeg.subarray(2)]);

    await expect(inspectFile(file)).rejects.toMatchObject(createError('fileCorrupt', 'restart marker'));
  });

  it('fails to decode if a quantization table is invalid', async () => {
    const file = patchSegment(createJpeg(scene), 0xdb, 4, [0xf0]);

    await expect(meterFile(file)).rejects.toMatchObject(createError('fileCorrupt', 'JPEG decoding failed'));
  });
});

describe('a corrupt DNG', () => {
  const negativeVignette = encodeVignetteOpcode();
  negativeVignette.writeDoubleBE(-10, 16);

  it.each([
    ['BlackLevel', { [Tag.BlackLevel]: createField('short', 4095) }],
    ['WhiteLevel', { [Tag.WhiteLevel]: createField('short', 0) }],
    ['TileWidth', { [Tag.TileWidth]: createField('long', 0) }],
    ['TileByteCounts', { [Tag.TileByteCounts]: createField('long', 100) }],
    ['ActiveArea', { [Tag.ActiveArea]: createField('long', [0, 0, 49, 64]) }],
    ['DefaultCropOrigin', { [Tag.DefaultCropOrigin]: createField('long', [64, 0]) }],
    ['FixVignetteRadial', createOpcodeTags(negativeVignette)],
  ])('is rejected with an error that names %s', async (name, rawTags) => {
    await expect(inspectFile(createDngWithRawTags(rawTags))).rejects.toMatchObject(
      createError('fileCorrupt', name),
    );
  });

  it('is rejected before decoding if its tiles are too small for its size', async () => {
    const file = createDngWithRawTags({
      ...createSingleTileFields({ width: 8000, height: 8000 }, stream),
      [Tag.ImageWidth]: createField('long', 8000),
      [Tag.ImageLength]: createField('long', 8000),
    });

    await expect(inspectFile(file)).rejects.toMatchObject(createError('fileCorrupt', 'byte count'));
  });

  it('is rejected if its color matrix is singular', async () => {
    const rootTags = { [Tag.ColorMatrix2]: createField('signedRational', new Array(9).fill(1)) };

    await expect(renderFile(createDng(scene, { rootTags }))).rejects.toMatchObject(
      createError('fileCorrupt', 'singular'),
    );
  });

  it.each([
    ['data ends within row', stream.subarray(0, stream.length >> 1)],
    ['undefined Huffman code', patchSegment(stream, 0xda, 12, [0xff, 0, 0xff, 0])],
    ['too many codes', patchSegment(stream, 0xc4, 5, [3, 0, 0, 0])],
    ['predictor', patchSegment(stream, 0xda, 9, [8])],
    ['does not fill its tile', patchSegment(stream, 0xc3, 5, [0, 47])],
  ])('fails to decode with the cause "%s"', async (cause, bytes) => {
    await expect(meterFile(createDngWithStream(bytes))).rejects.toMatchObject(
      createError('fileCorrupt', cause),
    );
  });

  it('leaves no output of renderFrame', async () => {
    const path = writeFrame(createDngWithStream(stream.subarray(0, stream.length >> 1)));

    await expect(engine.renderFrame({ path, outputPath: 'failed.jpg', maxSizePx: 64 })).rejects.toThrow();
    expect(existsSync(resolvePath('failed.jpg'))).toBe(false);
  });
});
