/** Scenes with known luminance for tests of the merge. */
import type { Rgb } from './color';
import type { SceneFunction, Size } from './scene';

export interface Area extends Size {
  x: number;
  y: number;
}

/** Returns a repeatable value in [-1, 1] for a lattice point. */
function hashLatticePoint(column: number, row: number, seed: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ Math.imul(seed, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Smooth value noise in [-1, 1] with one lattice point per unit. */
function sampleValueNoise(x: number, y: number, seed: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const smoothX = (x - column) ** 2 * (3 - 2 * (x - column));
  const smoothY = (y - row) ** 2 * (3 - 2 * (y - row));
  const sampleRow = (rowIndex: number): number =>
    hashLatticePoint(column, rowIndex, seed) * (1 - smoothX) +
    hashLatticePoint(column + 1, rowIndex, seed) * smoothX;
  return sampleRow(row) * (1 - smoothY) + sampleRow(row + 1) * smoothY;
}

/** Returns a gray scene that varies by up to `rangeEv` around `medianCdm2`, with detail down to 10 px. */
export function createTexturedScene(
  medianCdm2: number,
  rangeEv: number,
  seed = 1,
): (x: number, y: number) => number {
  return (x, y) => {
    const noise =
      0.75 * sampleValueNoise(x / 60, y / 60, seed) + 0.25 * sampleValueNoise(x / 10, y / 10, seed + 1);
    return medianCdm2 * 2 ** (rangeEv * noise);
  };
}

/** Returns `background` with a flat rectangle in front of it. */
export function addRectangle(background: SceneFunction, area: Area, color: number | Rgb): SceneFunction {
  return (x, y) =>
    x >= area.x && x < area.x + area.width && y >= area.y && y < area.y + area.height
      ? color
      : background(x, y);
}
