import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { decode } from 'jpeg-js';

import { createNodeEngine } from '../fakes/nodeEngine';

const directory = mkdtempSync(path.join(tmpdir(), 'frames-'));
afterAll(() => rmSync(directory, { recursive: true }));

export const resolvePath = (name: string) => path.join(directory, name);
export const engine = createNodeEngine(resolvePath);

export function writeFrame(file: Uint8Array, name = 'frame') {
  writeFileSync(resolvePath(name), file);
  return name;
}

export const inspectFile = (file: Uint8Array) => engine.inspectFrame({ path: writeFrame(file) });
export const meterFile = (file: Uint8Array) => engine.meterFrame({ path: writeFrame(file) });

export async function renderFile(file: Uint8Array, maxSizePx = 1024) {
  const size = await engine.renderFrame({ path: writeFrame(file), outputPath: 'rendered.jpg', maxSizePx });
  const bytes = readFileSync(resolvePath('rendered.jpg'));
  const { width, data } = decode(bytes);
  const getColor = (x: number, y: number) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)];
  return { size, bytes, getColor };
}

/** Returns what the commands reveal of a frame's samples. A changed sample changes it, barring rounding. */
export async function readFingerprint(file: Uint8Array) {
  const { peakSignal, shadowSignal, medianSignal, saturatedFraction } = await meterFile(file);
  const { bytes } = await renderFile(file);
  return { peakSignal, shadowSignal, medianSignal, saturatedFraction, rendering: bytes.toString('base64') };
}
