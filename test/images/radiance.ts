/** Reads and writes Radiance RGBE files in the standard orientation (`-Y height +X width`). */
import { readFileSync } from 'node:fs';

import { multiplyMatrices, transformColor, XYZ_TO_SRGB, type Matrix } from './color';
import type { FloatImage } from './scene';

/** Pixels are in the file's units and primaries, divided by its EXPOSURE lines. */
export interface RadianceImage extends FloatImage {
  headerLines: string[];
}

export interface RadianceOptions {
  /** Written as given; an EXPOSURE line does not scale the pixels. */
  headerLines?: string[];
  isRunLengthEncoded?: boolean;
}

/** Lumens per watt. */
export const RADIANCE_EFFICACY = 179;

/** Radiance's standard primaries with equal-energy white. */
const RADIANCE_TO_XYZ: Matrix = [0.5141, 0.3239, 0.162, 0.2651, 0.6701, 0.0648, 0.0241, 0.1229, 0.853];

const EXPONENT_BIAS = 128;
const RUN_FLAG = 128;
const MAX_PACKET_LENGTH = 127;
const MIN_RUN_LENGTH = 4;

/** Decodes one scanline into interleaved RGBE and returns the offset after it. */
function decodeScanline(bytes: Buffer, start: number, rgbe: Uint8Array): number {
  if (bytes[start] !== 2 || bytes[start + 1] !== 2 || bytes[start + 2]! >= 128) {
    rgbe.set(bytes.subarray(start, start + rgbe.length));
    return start + rgbe.length;
  }
  let offset = start + 4;
  for (let channel = 0; channel < 4; channel++) {
    for (let index = channel; index < rgbe.length;) {
      const code = bytes.readUInt8(offset++);
      const isRun = code > RUN_FLAG;
      const length = isRun ? code - RUN_FLAG : code;
      for (let position = 0; position < length; position++, index += 4) {
        rgbe[index] = bytes[isRun ? offset : offset + position]!;
      }
      offset += isRun ? 1 : length;
    }
  }
  return offset;
}

export function decodeRadiance(bytes: Buffer): RadianceImage {
  const headerEnd = bytes.indexOf('\n\n');
  const resolutionEnd = bytes.indexOf('\n', headerEnd + 2);
  const headerLines = bytes.toString('utf8', 0, headerEnd).split('\n');
  const resolution = bytes.toString('latin1', headerEnd + 2, resolutionEnd);
  const match = /^-Y +(\d+) \+X +(\d+)$/.exec(resolution);
  if (!match) {
    throw new Error(`The resolution line must be "-Y height +X width", received "${resolution}"`);
  }
  const [height, width] = [Number(match[1]), Number(match[2])];
  const exposure = headerLines
    .filter((line) => line.startsWith('EXPOSURE='))
    .reduce((product, line) => product * Number(line.slice('EXPOSURE='.length)), 1);
  const scales = Float64Array.from({ length: 256 }, (_, exponent) =>
    exponent === 0 ? 0 : 2 ** (exponent - EXPONENT_BIAS - 8) / exposure,
  );
  const pixels = new Float32Array(width * height * 3);
  const rgbe = new Uint8Array(width * 4);
  let offset = resolutionEnd + 1;
  for (let row = 0; row < height; row++) {
    offset = decodeScanline(bytes, offset, rgbe);
    for (let column = 0; column < width; column++) {
      const scale = scales[rgbe[column * 4 + 3]!]!;
      for (let channel = 0; channel < 3; channel++) {
        pixels[(row * width + column) * 3 + channel] = (rgbe[column * 4 + channel]! + 0.5) * scale;
      }
    }
  }
  return { width, height, pixels, headerLines };
}

export function readRadiance(path: string): RadianceImage {
  return decodeRadiance(readFileSync(path));
}

/** Returns the luminance of one pixel in cd/m², as Radiance's tools compute it. */
export function getRadianceLuminance({ width, pixels }: FloatImage, column: number, row: number): number {
  const index = (row * width + column) * 3;
  return (
    RADIANCE_EFFICACY * (0.265 * pixels[index]! + 0.67 * pixels[index + 1]! + 0.065 * pixels[index + 2]!)
  );
}

/** Converts Radiance pixels to linear sRGB in cd/m² of the same luminance. Equal-energy white becomes D65. */
export function convertRadianceToScene({ width, height, pixels }: FloatImage): FloatImage {
  const toSrgb = multiplyMatrices(XYZ_TO_SRGB, RADIANCE_TO_XYZ);
  const white = transformColor(toSrgb, [1, 1, 1]);
  const matrix = Float64Array.from(toSrgb, (element, index) => element / white[Math.floor(index / 3)]!);
  const scene = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 3) {
    const [red, green, blue] = [pixels[index]!, pixels[index + 1]!, pixels[index + 2]!];
    const r = matrix[0]! * red + matrix[1]! * green + matrix[2]! * blue;
    const g = matrix[3]! * red + matrix[4]! * green + matrix[5]! * blue;
    const b = matrix[6]! * red + matrix[7]! * green + matrix[8]! * blue;
    const luminance = RADIANCE_EFFICACY * (0.265 * red + 0.67 * green + 0.065 * blue);
    const scale = luminance > 0 ? luminance / (0.2126 * r + 0.7152 * g + 0.0722 * b) : 0;
    scene[index] = r * scale;
    scene[index + 1] = g * scale;
    scene[index + 2] = b * scale;
  }
  return { width, height, pixels: scene };
}

function encodeRgbeRow({ width, pixels }: FloatImage, row: number): Uint8Array {
  const { floor, log2, max } = Math;
  const rgbe = new Uint8Array(width * 4);
  for (let column = 0; column < width; column++) {
    const index = (row * width + column) * 3;
    const peak = max(pixels[index]!, pixels[index + 1]!, pixels[index + 2]!);
    if (peak > 1e-32) {
      const exponent = floor(log2(peak)) + 1;
      const scale = 2 ** (8 - exponent);
      for (let channel = 0; channel < 3; channel++) {
        rgbe[column * 4 + channel] = max(pixels[index + channel]!, 0) * scale;
      }
      rgbe[column * 4 + 3] = exponent + EXPONENT_BIAS;
    }
  }
  return rgbe;
}

function compressScanline(rgbe: Uint8Array): Uint8Array {
  const width = rgbe.length / 4;
  const output = [2, 2, width >> 8, width & 0xff];
  for (let channel = 0; channel < 4; channel++) {
    // The index in `output` of the open literal packet's length, if one is open.
    let literalStart: number | null = null;
    for (let column = 0; column < width;) {
      const value = rgbe[column * 4 + channel]!;
      let runLength = 1;
      while (runLength < MAX_PACKET_LENGTH && rgbe[(column + runLength) * 4 + channel] === value) {
        runLength++;
      }
      if (runLength >= MIN_RUN_LENGTH) {
        output.push(RUN_FLAG + runLength, value);
        literalStart = null;
        column += runLength;
        continue;
      }
      if (literalStart === null || output[literalStart] === MAX_PACKET_LENGTH) {
        literalStart = output.push(0) - 1;
      }
      output[literalStart]!++;
      output.push(value);
      column++;
    }
  }
  return Uint8Array.from(output);
}

/** Returns a Radiance file of `image`, whose pixels are in the file's units (cd/m² divided by 179). */
export function encodeRadiance(image: FloatImage, options: RadianceOptions = {}): Buffer {
  // The format allows run-length encoding only for these widths.
  const { headerLines = [], isRunLengthEncoded = image.width >= 8 && image.width < 0x8000 } = options;
  const resolution = `-Y ${image.height} +X ${image.width}`;
  const header = ['#?RADIANCE', ...headerLines, 'FORMAT=32-bit_rle_rgbe', '', resolution, ''].join('\n');
  const rows = Array.from({ length: image.height }, (_, row) => encodeRgbeRow(image, row));
  return Buffer.concat([Buffer.from(header), ...(isRunLengthEncoded ? rows.map(compressScanline) : rows)]);
}
