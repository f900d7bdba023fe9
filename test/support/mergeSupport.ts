import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PNG } from 'pngjs';

import type { CoverageClass } from '../../src/domain/measurement';
import type { MergeRequest } from '../../src/services/hdrEngine';
import { createNodeEngine, type NodeEngineOptions } from '../fakes/nodeEngine';
import { getRadianceLuminance, readRadiance, writeBracket, type BracketOptions, type Scene } from '../images';
import type { Area } from '../images/testScenes';

/** The palette of a coverage file, as red and green. */
const CLASSES_BY_COLOR: Record<string, CoverageClass> = {
  '128,128': 'valid',
  '255,200': 'uncertain',
  '0,80': 'tooDark',
  '255,0': 'clipped',
};

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'merge-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export const createEngine = (options?: NodeEngineOptions) =>
  createNodeEngine((absolutePath) => absolutePath, options);

export function writeFrames(scene: Scene, options: BracketOptions) {
  return writeBracket(mkdtempSync(path.join(rootDirectory, 'frames-')), scene, options);
}

/** The outputs go to a new, empty directory. */
export function createRequest(framePaths: string[]): MergeRequest {
  const outputDirectory = mkdtempSync(path.join(rootDirectory, 'output-'));
  return {
    framePaths,
    hdrPath: path.join(outputDirectory, 'image.hdr'),
    coveragePath: path.join(outputDirectory, 'coverage.png'),
    fieldOfViewDeg: null,
  };
}

export function listPixels({ x, y, width, height }: Area) {
  return Array.from({ length: width * height }, (_, index) => ({
    x: x + (index % width),
    y: y + Math.floor(index / width),
  }));
}

export const computeMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

export const computeRelativeError = (actual: number, expected: number) => Math.abs(actual / expected - 1);

/** Merges the frames, and reads the outputs with decoders that share no code with the engine. */
export async function mergeFrames(framePaths: string[], options?: NodeEngineOptions) {
  const request = createRequest(framePaths);
  const result = await createEngine(options).mergeBracket(request);
  const image = readRadiance(request.hdrPath);
  const coverageBytes = readFileSync(request.coveragePath);
  const coverage = PNG.sync.read(coverageBytes);
  const getLuminance = (x: number, y: number) => getRadianceLuminance(image, x, y);
  const getLuminances = (area: Area = { x: 0, y: 0, width: image.width, height: image.height }) =>
    listPixels(area).map(({ x, y }) => getLuminance(x, y));
  return {
    ...result,
    image,
    fileContents: Buffer.concat([readFileSync(request.hdrPath), coverageBytes]).toString('base64'),
    getLuminance,
    getLuminances,
    getMeanLuminance: (area?: Area) => computeMean(getLuminances(area)),
    getCoverage(x: number, y: number) {
      const offset = 4 * (y * coverage.width + x);
      return CLASSES_BY_COLOR[coverage.data.subarray(offset, offset + 2).join()];
    },
  };
}

export const mergeScene = (scene: Scene, options: BracketOptions) => mergeFrames(writeFrames(scene, options));
