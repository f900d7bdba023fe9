// Merges a bracket with the app's engine and writes the app's uncalibrated Radiance export.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { AppError } from '../src/domain/errors/AppError';
import type { MergeResult } from '../src/domain/mergeReport';
import { createNodeEngine } from '../test/fakes/nodeEngine';

const USAGE = 'Usage: npm run merge -- FRAME... --output OUT.hdr';
const RADIANCE_SIGNATURE = '#?';

/** npm runs scripts in the project's root, and passes the user's working directory in INIT_CWD. */
function resolvePath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** Tests the content rather than the name, which also protects a link to a frame and `--output *.dng`. */
function validateOutputPath(outputPath: string): void {
  const stats = statSync(resolvePath(outputPath), { throwIfNoEntry: false });
  if (stats === undefined) {
    return;
  }
  const isReplaceable =
    stats.isFile() &&
    (stats.size === 0 ||
      readFileSync(resolvePath(outputPath)).toString('latin1', 0, 2) === RADIANCE_SIGNATURE);
  if (!isReplaceable) {
    throw new Error(`${outputPath} exists and is not a Radiance file. Choose another --output.`);
  }
}

async function mergeToRadiance(
  framePaths: string[],
  outputPath: string,
  signal: AbortSignal,
): Promise<MergeResult> {
  const engine = createNodeEngine(resolvePath);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hdr-merge-'));
  try {
    const hdrPath = path.join(temporaryDirectory, 'merged.hdr');
    const coveragePath = path.join(temporaryDirectory, 'coverage.png');
    const result = await engine.mergeBracket(
      { framePaths, hdrPath, coveragePath, fieldOfViewDeg: null },
      { signal },
    );

    const firstFramePath = framePaths[0]!;
    const capturedAt =
      (await engine.inspectFrame({ path: firstFramePath })).capturedAt ??
      statSync(resolvePath(firstFramePath)).mtime.toISOString();
    await engine.exportRadiance(
      { hdrPath, outputPath, factorK: null, view: result.view, capturedAt },
      { signal },
    );
    return result;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function printReport(
  framePaths: string[],
  outputPath: string,
  { width, height, format, report }: MergeResult,
): void {
  const formatPercent = (fraction: number): string => `${(fraction * 100).toFixed(2)}%`;
  report.frames.forEach((frame, index) => {
    console.log(
      `${framePaths[index]}: shift ${frame.shiftXPx.toFixed(2)}, ${frame.shiftYPx.toFixed(2)} px; ` +
        `rotation ${frame.rotationDeg.toFixed(3)}°; exposure ×${frame.exposureCorrection.toFixed(3)}; ` +
        `saturated ${formatPercent(frame.saturatedFraction)}`,
    );
  });
  console.log(
    `${outputPath}: ${width}×${height} from ${format} frames, uncalibrated; ` +
      `clipped ${formatPercent(report.clippedFraction)}; too dark ${formatPercent(report.tooDarkFraction)}; ` +
      `ghosts ${formatPercent(report.ghostFraction)}; ` +
      `lens shading ${report.isLensShadingCorrected ? 'corrected' : 'not corrected'}`,
  );
}

async function runMerge(): Promise<void> {
  const { positionals: framePaths, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string', short: 'o' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (framePaths.length === 0 || !values.output) {
    throw new Error(USAGE);
  }
  validateOutputPath(values.output);

  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  process.on('SIGTERM', () => controller.abort());
  printReport(framePaths, values.output, await mergeToRadiance(framePaths, values.output, controller.signal));
}

runMerge().catch((error: Error) => {
  // The engine's messages name the frame.
  console.error(error instanceof AppError ? `Merge failed (${error.code}): ${error.message}` : error.message);
  process.exitCode = 1;
});
