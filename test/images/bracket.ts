import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDng } from './dng';
import type { DngOptions, JpegOptions } from './frameOptions';
import { createJpeg } from './jpeg';
import type { Scene } from './scene';

export type FrameOptions = DngOptions & JpegOptions;

export interface BracketOptions extends FrameOptions {
  exposuresSec: number[];
  format?: 'dng' | 'jpeg';
  /** Settings of single frames by index: motion, an exposure error, or another scene for a moving object. */
  frames?: Record<number, FrameOptions & { scene?: Scene }>;
}

/** Returns `count` exposure times, shortest first. */
export function createExposureSeries(shortestSec: number, count: number, stepEv = 2): number[] {
  return Array.from({ length: count }, (_, index) => shortestSec * 2 ** (index * stepEv));
}

/** Writes one frame per exposure, each with its own noise, and returns their paths in that order. */
export function writeBracket(outputDirectory: string, scene: Scene, options: BracketOptions): string[] {
  const { exposuresSec, format = 'dng', frames = {}, seed = 1, ...sharedOptions } = options;
  mkdirSync(outputDirectory, { recursive: true });
  return exposuresSec.map((exposureSec, index) => {
    const frame = { scene, ...sharedOptions, exposureSec, seed: seed * 1000 + index, ...frames[index] };
    const path = join(outputDirectory, `frame-${index}.${format === 'dng' ? 'dng' : 'jpg'}`);
    writeFileSync(path, format === 'dng' ? createDng(frame.scene, frame) : createJpeg(frame.scene, frame));
    return path;
  });
}
