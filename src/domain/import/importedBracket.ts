import { AppError } from '../errors/AppError';
import type { FrameInfo } from '../frameInfo';

export const MAX_IMPORTED_FRAME_COUNT = 32;

/** Frames that are further apart, beyond their exposure times, do not show the same light. */
const MAX_FRAME_GAP_SEC = 600;

export type NamedFrame = FrameInfo & { fileName: string };

/** Throws `mixedFormats`, `mixedSizes` or `framesNotBracket` unless the frames can be one bracket. */
export function checkImportedBracket(frames: NamedFrame[]): void {
  checkSameProperty(frames, 'mixedFormats', (frame) => frame.format);
  checkSameProperty(frames, 'mixedSizes', (frame) => `${frame.width}x${frame.height}`);
  checkDistinctExposures(frames);
  checkCaptureTimes(frames);
}

/** Returns a value proportional to the signal that one luminance causes. */
export function getRelativeExposure({ exposureSec, iso, aperture }: FrameInfo): number {
  return (exposureSec * iso) / aperture ** 2;
}

/** Names the first frame that differs from the most common value. */
function checkSameProperty(
  frames: NamedFrame[],
  code: 'mixedFormats' | 'mixedSizes',
  getValue: (frame: NamedFrame) => string,
): void {
  const values = frames.map(getValue);
  const counts = values.map((value) => countOccurrences(values, value));
  const expectedValue = values[counts.indexOf(Math.max(...counts))];
  const frame = frames.find((candidate) => getValue(candidate) !== expectedValue);
  if (frame) {
    throw new AppError(code, `frame must be ${expectedValue}, received ${getValue(frame)}`, {
      fileName: frame.fileName,
    });
  }
}

/** A camera at the end of its shutter range repeats one exposure; several brackets repeat more. */
function checkDistinctExposures(frames: NamedFrame[]): void {
  const exposures = frames.map(getRelativeExposure);
  const distinctExposures = [...new Set(exposures)];
  const repeatedCount = distinctExposures.filter((value) => countOccurrences(exposures, value) > 1).length;
  if (repeatedCount > 1 || repeatedCount === distinctExposures.length) {
    throw new AppError('framesNotBracket', `exposures must differ, received [${exposures}]`);
  }
}

function checkCaptureTimes(frames: NamedFrame[]): void {
  const timesSec = frames
    .flatMap(({ capturedAt }) => (capturedAt === null ? [] : Date.parse(capturedAt) / 1000))
    .sort((first, second) => first - second);
  const maxGapSec = MAX_FRAME_GAP_SEC + Math.max(...frames.map((frame) => frame.exposureSec));
  const gapSec = Math.max(...timesSec.slice(1).map((timeSec, index) => timeSec - timesSec[index]!));
  if (gapSec > maxGapSec) {
    throw new AppError('framesNotBracket', `gapSec must be at most ${maxGapSec}, received ${gapSec}`);
  }
}

function countOccurrences<Value>(values: Value[], value: Value): number {
  return values.filter((candidate) => candidate === value).length;
}
