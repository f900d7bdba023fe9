import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createExposureSeries, getRadianceLuminance, readRadiance, writeBracket } from '../test/images';

const FRAME_NAMES = ['frame-0.dng', 'frame-1.dng', 'frame-2.dng'];
let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'merge-script-'));
  writeBracket(directory, () => 200, { exposuresSec: createExposureSeries(1 / 1600, 3) });
});
afterEach(() => rmSync(directory, { recursive: true }));

/** Runs the script as npm does when the user is in `directory`. */
function runScript(...scriptArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/merge.ts', ...scriptArguments], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, INIT_CWD: directory },
    encoding: 'utf8',
  });
}

it("writes the scene's luminance to a path relative to the user's directory", () => {
  const { status } = runScript(...FRAME_NAMES, '--output', 'out.hdr');

  expect(status).toBe(0);
  expect(getRadianceLuminance(readRadiance(path.join(directory, 'out.hdr')), 32, 24) / 200).toBeCloseTo(1, 1);
});

it('replaces an earlier result', () => {
  writeFileSync(path.join(directory, 'out.hdr'), '#?RADIANCE\n');

  runScript(...FRAME_NAMES, '--output', 'out.hdr');

  expect(readRadiance(path.join(directory, 'out.hdr')).width).toBe(64);
});

it('names a truncated frame and the cause, exits with 1 and writes nothing', () => {
  truncateSync(path.join(directory, 'frame-1.dng'), 2000);

  const { status, stderr } = runScript(...FRAME_NAMES, '--output', 'out.hdr');

  expect(status).toBe(1);
  expect(stderr).toMatch(/fileTruncated.*frame-1\.dng/);
  expect(readdirSync(directory)).toEqual(FRAME_NAMES);
});

it('refuses to overwrite a frame, as `--output *.dng` would', () => {
  const original = readFileSync(path.join(directory, 'frame-0.dng'));

  const { status } = runScript('--output', ...FRAME_NAMES);

  expect(status).toBe(1);
  expect(readFileSync(path.join(directory, 'frame-0.dng')).equals(original)).toBe(true);
});

it('prints the usage when --output is missing', () => {
  expect(runScript(...FRAME_NAMES)).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});
