// Checks that the engine and LibRaw both decode the test camera's DNG files to the samples that were written, so that
// our writer and our reader cannot share a mistake.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  convertRadianceToScene,
  encodeDng,
  exposeMosaic,
  readRadiance,
  type DngOptions,
  type Mosaic,
} from '../../test/images';
import { DNG_LAYOUTS } from '../../test/images/dngLayouts';

interface DecodingCase {
  name: string;
  file: Buffer;
  expected: Mosaic;
}

const MAX_OUTPUT_BYTE_COUNT = 2 ** 26;

/** LibRaw 0.20 rejects these layouts or leaves part of them empty, so only the written samples check them. */
const LAYOUTS_UNSUPPORTED_BY_LIBRAW = new Set<string>([
  'lossless JPEG strips',
  'a JPEG frame half as wide as its tile',
  'uncompressed tiles',
  'packed 13-bit tiles',
] satisfies (keyof typeof DNG_LAYOUTS)[]);

const office = convertRadianceToScene(
  readRadiance(path.join(__dirname, '../../test/fixtures/scenes/office-wide.hdr')),
);

function createCameraCase(name: string, options: DngOptions): DecodingCase {
  const expected = exposeMosaic(office, options);
  return { name, file: encodeDng(expected, options), expected };
}

function createCases(): DecodingCase[] {
  const size = { width: 300, height: 200 };
  const mosaic = exposeMosaic(office, size);
  const strips: DngOptions = { ...size, layout: 'android' };
  return [
    createCameraCase('iPhone, 12 MP', { layout: 'iphone', width: 3024, height: 4032, orientation: 6 }),
    createCameraCase('Android, 12 MP', { layout: 'android', width: 4000, height: 3000 }),
    createCameraCase('8-bit strips', { ...strips, bitsPerSample: 8, blackLevels: [0], whiteLevel: 255 }),
    createCameraCase('packed 10-bit strips', { ...strips, bitsPerSample: 10 }),
    createCameraCase('16-bit lossless JPEG', { ...size, precision: 16, whiteLevel: 65535 }),
    ...Object.entries(DNG_LAYOUTS).map(([name, encodeLayout]) => ({
      name,
      file: encodeLayout(mosaic),
      expected: mosaic,
    })),
  ];
}

function encodePgm({ width, height, samples }: Mosaic): Buffer {
  const header = Buffer.from(`P5\n${width} ${height}\n65535\n`);
  return Buffer.concat([header, Buffer.from(samples.slice().buffer).swap16()]);
}

function decodeWithLibRaw(dngPath: string): Buffer {
  execFileSync('unprocessed_raw', ['-q', dngPath]);
  return readFileSync(`${dngPath}.pgm`);
}

const [dumpMosaicPath, outputDirectory] = process.argv.slice(2);
if (dumpMosaicPath === undefined || outputDirectory === undefined) {
  throw new Error('Usage: compareWithLibRaw.ts DUMP_MOSAIC_PATH OUTPUT_DIRECTORY');
}
mkdirSync(outputDirectory, { recursive: true });
for (const [index, { name, file, expected }] of createCases().entries()) {
  const dngPath = path.join(outputDirectory, `${index}.dng`);
  writeFileSync(dngPath, file);
  const decodedByDecoder = {
    engine: execFileSync(dumpMosaicPath, [dngPath], { maxBuffer: MAX_OUTPUT_BYTE_COUNT }),
    ...(!LAYOUTS_UNSUPPORTED_BY_LIBRAW.has(name) && { LibRaw: decodeWithLibRaw(dngPath) }),
  };
  for (const [decoder, decoded] of Object.entries(decodedByDecoder)) {
    const isEqual = decoded.equals(encodePgm(expected));
    console.log(`${isEqual ? 'equal    ' : 'DIFFERENT'} ${decoder}: ${name}`);
    if (!isEqual) {
      process.exitCode = 1;
    }
  }
}
