import type { SceneRange } from '../../domain/bracket';
import {
  checkExposuresApplied,
  estimateSceneRange,
  getPeakProbeExposure,
  listProbeExposures,
  type Probe,
} from '../../domain/bracketMetering';
import { throwIfAborted } from '../../domain/errors/AppError';
import type { FrameFormat } from '../../domain/lens';
import { createId } from '../../domain/records/id';
import type { Services } from '../../services';
import { FRAMES_DIRECTORY, getFrameFile, TEMPORARY_DIRECTORY } from '../storagePaths';
import type { CameraConfiguration } from './captureContext';

/** Finds the scene's brightest and darkest parts from probe frames. The lens must be open. */
export async function meterScene(
  services: Services,
  { lens, format }: CameraConfiguration,
  signal: AbortSignal,
): Promise<SceneRange> {
  const probes = await captureProbes(services, format, listProbeExposures(lens), signal);
  checkExposuresApplied(probes);
  const peakExposureSec = getPeakProbeExposure(probes[0]!, lens);
  const peakProbes =
    peakExposureSec === null ? [] : await captureProbes(services, format, [peakExposureSec], signal);
  throwIfAborted(signal);
  return estimateSceneRange([...peakProbes, ...probes]);
}

async function captureProbes(
  { camera, engine, fileSystem }: Services,
  format: FrameFormat,
  exposuresSec: number[],
  signal: AbortSignal,
): Promise<Probe[]> {
  const directory = `${TEMPORARY_DIRECTORY}/probes-${createId()}`;
  const outputPaths = exposuresSec.map((_, index) => `${directory}/${getFrameFile(index, format)}`);
  await fileSystem.createDirectory(`${directory}/${FRAMES_DIRECTORY}`);
  try {
    await camera.captureBracket({ format, exposuresSec, outputPaths }, { signal });
    return await Promise.all(outputPaths.map((path) => engine.meterFrame({ path })));
  } finally {
    await fileSystem.remove(directory);
  }
}
