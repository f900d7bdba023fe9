/** Writes coverage files: 2-bit indexed PNGs, which pngjs reads but cannot write. */
import { crc32, deflateSync } from 'node:zlib';

import { COVERAGE_CLASSES, type CoverageClass } from '../../src/domain/measurement';
import type { Size } from './scene';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 2;
const INDEXED_COLOR_TYPE = 3;
const PIXELS_PER_BYTE = 8 / BIT_DEPTH;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

export function encodeCoverage(
  { width, height }: Size,
  getClass: (x: number, y: number) => CoverageClass,
): Buffer {
  // Each row starts with a filter byte of 0.
  const stride = 1 + Math.ceil(width / PIXELS_PER_BYTE);
  const rows = Buffer.alloc(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const shift = 8 - BIT_DEPTH * (1 + (x % PIXELS_PER_BYTE));
      rows[y * stride + 1 + Math.floor(x / PIXELS_PER_BYTE)]! |=
        COVERAGE_CLASSES.indexOf(getClass(x, y)) << shift;
    }
  }
  const format = Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('PLTE', Buffer.alloc(3 * COVERAGE_CLASSES.length)),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
