import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PNG } from 'pngjs';

import type { Size } from '../../src/domain/geometry';
import type { CoverageClass } from '../../src/domain/measurement';
import type { HdrImage } from '../../src/services/hdrEngine';
import { createNodeEngine, type NodeEngineOptions } from '../fakes/nodeEngine';
import {
  encodeRadiance,
  getRadianceLuminance,
  RADIANCE_EFFICACY,
  readRadiance,
  renderScene,
  type Rgb,
} from '../images';
import { encodeCoverage } from '../images/coverage';

export interface ImageDescription extends Size {
  /** Gray luminance, or Radiance RGB, in cd/m² at integer pixel coordinates. */
  getCdm2: (x: number, y: number) => number | Rgb;
  getCoverage?: (x: number, y: number) => CoverageClass;
  headerLines?: string[];
}

/** Gives each test of the calling file an empty directory, and the real engine working in it. */
export function setUpEngineWorkspace() {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'hdr-engine-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  const resolvePath = (name: string) => join(directory, name);
  const writeFile = (name: string, contents: Uint8Array | string) =>
    writeFileSync(resolvePath(name), contents);
  const readFile = (name: string) => readFileSync(resolvePath(name));

  function writeImage({ getCdm2, getCoverage, headerLines, ...size }: ImageDescription): HdrImage {
    const scene = renderScene((x, y) => getCdm2(Math.floor(x), Math.floor(y)), size);
    const pixels = scene.pixels.map((cdm2) => cdm2 / RADIANCE_EFFICACY);
    writeFile('image.hdr', encodeRadiance({ ...size, pixels }, { headerLines }));
    if (getCoverage) {
      writeFile('coverage.png', encodeCoverage(size, getCoverage));
    }
    return { hdrPath: 'image.hdr', coveragePath: getCoverage ? 'coverage.png' : null };
  }

  /** Decodes a Radiance file without the engine and returns its luminance in cd/m², row by row. */
  function readLuminanceRows(name: string): number[][] {
    const image = readRadiance(resolvePath(name));
    return Array.from({ length: image.height }, (_, y) =>
      Array.from({ length: image.width }, (_, x) => getRadianceLuminance(image, x, y)),
    );
  }

  return {
    engine: createNodeEngine(resolvePath),
    createEngine: (options: NodeEngineOptions) => createNodeEngine(resolvePath, options),
    resolvePath,
    writeFile,
    readFile,
    writeImage,
    readLuminanceRows,
    readPng: (name: string) => PNG.sync.read(readFile(name)),
    listFiles: () => readdirSync(directory).sort(),
  };
}

/** Returns the RGB bytes of one pixel of a decoded PNG or JPEG. */
export function getPixel(
  { width, data }: { width: number; data: Uint8Array },
  x: number,
  y: number,
): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Matches a number within `relativeTolerance` of `expected`. The default is the precision of an RGBE pixel. */
export function matchNear(expected: number, relativeTolerance = 0.004) {
  return {
    asymmetricMatch: (actual: number) =>
      Math.abs(actual - expected) <= Math.abs(expected) * relativeTolerance,
    toAsymmetricMatcher: () => `${expected} ± ${relativeTolerance * 100}%`,
    $$typeof: Symbol.for('jest.asymmetricMatcher'),
  };
}
