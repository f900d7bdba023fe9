/** Exports a session as Radiance files and checks that pfstools reads the app's luminance from them. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Point, Size } from '../src/domain/geometry';
import { createPointShape } from '../src/domain/shapes';
import { getFactorK } from '../src/store/queries';
import type { WorkflowContext } from '../src/workflows/context';
import { getHdrImage } from '../src/workflows/storagePaths';
import { createFakeServices } from '../test/support/createFakeServices';
import { seedStorage } from '../test/support/seedStorage';
import { addAnalyzedSession, exportFile } from '../test/support/transfer';

const GRID_STEP_PX = 32;
/** pfstools omits Radiance's half mantissa step, so it reads low, and most in saturated colors. */
const MAX_PIXEL_ERROR = 0.02;
const MAX_MEAN_ERROR = 0.005;
const RADIANCE_WEIGHTS = [0.265, 0.67, 0.065];

/** Returns a function that gives a pixel's luminance in cd/m². `--radiance` applies the factor 179. */
function readWithPfstools(radiancePath: string, { width, height }: Size): (point: Point) => number {
  const stream = execFileSync('pfsinrgbe', ['--radiance', '--quiet', radiancePath], { maxBuffer: Infinity });
  const pfm = execFileSync('pfsoutpfm', ['-'], { input: stream, maxBuffer: Infinity });
  assert.match(pfm.toString('latin1', 0, 32), new RegExp(`^PF\\s${width} ${height}\\s-1`));
  // A PFM file ends with little-endian RGB floats, bottom row first.
  const samples = pfm.subarray(-width * height * 12);
  return ({ x, y }) => {
    const offset = ((height - 1 - y) * width + x) * 12;
    return RADIANCE_WEIGHTS.reduce(
      (sum, weight, index) => sum + weight * samples.readFloatLE(offset + 4 * index),
      0,
    );
  };
}

function listGridPoints({ width, height }: Size): Point[] {
  const points = [];
  for (let y = 0; y < height; y += GRID_STEP_PX) {
    for (let x = 0; x < width; x += GRID_STEP_PX) points.push({ x, y });
  }
  return points;
}

async function checkExports(context: WorkflowContext, radiancePath: string): Promise<void> {
  await context.services.fileSystem.createDirectory('temporary');
  const session = await addAnalyzedSession(context);
  const points = listGridPoints(session);
  const readouts = await context.services.engine.measureRegions({
    image: getHdrImage(session),
    shapes: points.map((point) => createPointShape(point, 0)),
  });

  for (const kind of ['uncalibratedHdr', 'calibratedHdr'] as const) {
    const factorK = kind === 'calibratedHdr' ? getFactorK(context.store, session) : 1;
    writeFileSync(radiancePath, (await exportFile(context, [session], [kind])).bytes);
    const getLuminance = readWithPfstools(radiancePath, session);
    const errors = points.map((point, index) =>
      Math.abs(getLuminance(point) / (factorK * readouts[index]!.mean) - 1),
    );
    const maxError = Math.max(...errors);
    const meanError = errors.reduce((sum, error) => sum + error) / errors.length;
    const report = `${kind}: relative error of ${points.length} pixels, mean ${meanError.toFixed(4)}, max ${maxError.toFixed(4)}`;
    assert.ok(meanError <= MAX_MEAN_ERROR && maxError <= MAX_PIXEL_ERROR, report);
    console.log(report);
  }
}

async function main(): Promise<void> {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'check-radiance-'));
  try {
    await seedStorage(createFakeServices(dataDirectory), (context) =>
      checkExports(context, join(dataDirectory, 'export.hdr')),
    );
  } finally {
    rmSync(dataDirectory, { recursive: true });
  }
}

void main();
