/** Lossless JPEG features that phones do not use, but other DNG writers do. */
import type { Size } from './scene';
import type { Mosaic } from './sensor';
import { Tag } from './tags';
import { createField, type TiffDirectory } from './tiff';

export interface LosslessJpegVariant {
  /** Samples per row of the JPEG frame, which may differ from the mosaic's width. */
  rowSampleCount?: number;
  componentCount?: number;
  /** Rows between restart markers; 0 writes none. */
  rowsPerInterval?: number;
  pointTransform?: number;
}

const PRECISION = 16;
const LEFT_PREDICTOR = 1;

/** One code of each length from 2 to 15 and three of length 16, so that most differences have a long code. */
const CODE_COUNTS = [0, ...new Array<number>(14).fill(1), 3];
const CATEGORIES = Array.from({ length: 17 }, (_, category) => category);

function createCodes(): string[] {
  const codes: string[] = [];
  let code = 0;
  CODE_COUNTS.forEach((count, lengthIndex) => {
    for (let index = 0; index < count; index++) {
      codes.push((code++).toString(2).padStart(lengthIndex + 1, '0'));
    }
    code *= 2;
  });
  return codes;
}
const CODES = createCodes();

/** Returns the bits of a difference modulo 2^16, as a string of 0 and 1. */
function encodeDifference(unwrappedDifference: number): string {
  const difference = (unwrappedDifference << 16) >> 16;
  const category = 32 - Math.clz32(Math.abs(difference));
  const magnitude = difference < 0 ? difference + 2 ** category - 1 : difference;
  const hasMagnitude = category > 0 && category < 16;
  return CODES[category]! + (hasMagnitude ? magnitude.toString(2).padStart(category, '0') : '');
}

function encodeInterval(samples: Uint16Array, variant: Required<LosslessJpegVariant>): number[] {
  const { rowSampleCount, componentCount, pointTransform } = variant;
  const values = samples.map((sample) => sample >> pointTransform);
  const bits = Array.from(values, (value, index) => {
    const isRowStart = index % rowSampleCount < componentCount;
    const neighbor = values[index - (isRowStart ? rowSampleCount : componentCount)];
    return encodeDifference(value - (neighbor ?? 2 ** (PRECISION - pointTransform - 1)));
  }).join('');
  const bytes = bits.match(/.{1,8}/g)!.map((byteBits) => parseInt(byteBits.padEnd(8, '1'), 2));
  return bytes.flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte]));
}

function splitWord(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker: number, body: number[]): number[] {
  return [0xff, marker, ...splitWord(body.length + 2), ...body];
}

export function encodeLosslessJpegVariant(mosaic: Mosaic, options: LosslessJpegVariant = {}): Buffer {
  const variant = {
    rowSampleCount: mosaic.width,
    componentCount: 2,
    rowsPerInterval: 0,
    pointTransform: 0,
    ...options,
  };
  const { rowSampleCount, componentCount, rowsPerInterval, pointTransform } = variant;
  const rowCount = mosaic.samples.length / rowSampleCount;
  const columnCount = rowSampleCount / componentCount;
  const components = Array.from({ length: componentCount }, (_, component) => component);
  const intervalLength = (rowsPerInterval || rowCount) * rowSampleCount;
  const intervals = Array.from({ length: Math.ceil(mosaic.samples.length / intervalLength) }, (_, index) => [
    ...(index === 0 ? [] : [0xff, 0xd0 + ((index - 1) % 8)]),
    ...encodeInterval(mosaic.samples.subarray(index * intervalLength, (index + 1) * intervalLength), variant),
  ]);
  const startOfImage = [0xff, 0xd8];
  const frameHeader = encodeSegment(0xc3, [
    ...[PRECISION, ...splitWord(rowCount), ...splitWord(columnCount), componentCount],
    ...components.flatMap((component) => [component, 0x11, 0]),
  ]);
  const huffmanTable = encodeSegment(0xc4, [0, ...CODE_COUNTS, ...CATEGORIES]);
  const restartInterval = rowsPerInterval
    ? encodeSegment(0xdd, splitWord(rowsPerInterval * columnCount))
    : [];
  const scanHeader = encodeSegment(0xda, [
    componentCount,
    ...components.flatMap((component) => [component, 0]),
    ...[LEFT_PREDICTOR, 0, pointTransform],
  ]);
  const endOfImage = [0xff, 0xd9];
  return Buffer.from(
    [startOfImage, frameHeader, huffmanTable, restartInterval, scanHeader, ...intervals, endOfImage].flat(),
  );
}

/** Returns `rawTags` that replace the data of a tiled, compressed DNG with one tile of the mosaic's size. */
export function createSingleTileFields({ width, height }: Size, stream: Uint8Array): TiffDirectory {
  return {
    [Tag.TileWidth]: createField('long', width),
    [Tag.TileLength]: createField('long', height),
    [Tag.TileOffsets]: { blocks: [stream] },
    [Tag.TileByteCounts]: createField('long', stream.length),
  };
}
