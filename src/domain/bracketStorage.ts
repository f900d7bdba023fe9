import type { FrameFormat, LensCapabilities } from './lens';

/** Upper estimates: an uncompressed 16-bit DNG, and a JPEG at the highest quality. */
const FRAME_BYTES_PER_PIXEL: Record<FrameFormat, number> = { raw: 2, processed: 0.5 };

/** The Radiance file, the coverage file and the previews. */
const RESULT_BYTES_PER_PIXEL = 4.5;

/** Left free for the database and the system. */
export const RESERVED_BYTES = 100_000_000;

export function estimateFramesBytes(lens: LensCapabilities, format: FrameFormat, frameCount: number): number {
  return lens.sensorWidth * lens.sensorHeight * FRAME_BYTES_PER_PIXEL[format] * frameCount;
}

/** Returns the size of the files that processing adds to one session. */
export function estimateResultBytes(lens: LensCapabilities): number {
  return lens.sensorWidth * lens.sensorHeight * RESULT_BYTES_PER_PIXEL;
}

interface TimeLapseStorageRequest {
  count: number;
  format: FrameFormat;
  frameCount: number;
  keepOriginals: boolean;
}

/** Without originals, the frames of only one shot are stored at a time. */
export function estimateTimeLapseBytes(
  lens: LensCapabilities,
  { count, format, frameCount, keepOriginals }: TimeLapseStorageRequest,
): number {
  const framesBytes = estimateFramesBytes(lens, format, frameCount);
  return estimateResultBytes(lens) * count + framesBytes * (keepOriginals ? count : 1);
}
