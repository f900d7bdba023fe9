import { AppError } from './errors/AppError';
import type { FrameFormat, LensCapabilities } from './lens';

/** Throws `invalidArgument` if the lens cannot capture the request. */
export function checkBracketRequest(
  request: { format: FrameFormat; exposuresSec: number[]; outputPaths: string[] },
  { lens, isRawSupported }: LensCapabilities,
): void {
  const { format, exposuresSec, outputPaths } = request;
  if (exposuresSec.length === 0 || !exposuresSec.every((exposureSec) => exposureSec > 0)) {
    throw new AppError(
      'invalidArgument',
      `exposuresSec must hold positive times, received [${exposuresSec}]`,
    );
  }
  if (outputPaths.length !== exposuresSec.length) {
    throw new AppError(
      'invalidArgument',
      `outputPaths must have ${exposuresSec.length} entries, received ${outputPaths.length}`,
    );
  }
  if (format === 'raw' && !isRawSupported) {
    throw new AppError('invalidArgument', `format "raw" is not supported by lens "${lens}"`);
  }
}

export function clampExposure(
  exposureSec: number,
  { minExposureSec, maxExposureSec }: LensCapabilities,
): number {
  return Math.min(Math.max(exposureSec, minExposureSec), maxExposureSec);
}
