import { encode } from 'jpeg-js';

import type { Lens } from '../../src/domain/lens';
import {
  createDng,
  createJpeg,
  encodeSrgb,
  getLuminance,
  type FloatImage,
  type FrameOptions,
} from '../images';
import { loadScene } from './cameraScenes';
import type { FrameRequest } from './cameraSettings';

export type RenderJob = { frame: FrameRequest } | { previewLens: Lens };

const PORTRAIT_ORIENTATION = 6;
const FILM_DIAGONAL_MM = Math.hypot(36, 24);
const PREVIEW_QUALITY = 88;
/** The preview maps this multiple of the scene's geometric mean luminance to half of white. */
const PREVIEW_HALF_WHITE_RATIO = 2.6;
const PREVIEW_CONTRAST = 0.3;

function getFocalLength35mm({ capabilities }: FrameRequest): number {
  const { fieldOfViewDeg, sensorWidth, sensorHeight } = capabilities;
  const longSideMm = (FILM_DIAGONAL_MM * sensorWidth) / Math.hypot(sensorWidth, sensorHeight);
  return Math.round(longSideMm / 2 / Math.tan((fieldOfViewDeg * Math.PI) / 360));
}

function renderFrame(request: FrameRequest): Uint8Array {
  const { lens, sensorWidth, sensorHeight, minIso, aperture } = request.capabilities;
  const options: FrameOptions = {
    width: sensorHeight,
    height: sensorWidth,
    orientation: PORTRAIT_ORIENTATION,
    iso: minIso,
    aperture,
    exposureSec: request.exposureSec,
    exposureFactor: request.lightFactor,
    seed: request.seed,
    dateTimeOriginal: request.dateTimeOriginal,
    focalLength35mm: getFocalLength35mm(request),
  };
  const scene = loadScene(lens, request.lightLevel, sensorHeight);
  return request.format === 'raw' ? createDng(scene, options) : createJpeg(scene, options);
}

function getPixelLuminance({ pixels }: FloatImage, pixel: number): number {
  return getLuminance([pixels[pixel * 3]!, pixels[pixel * 3 + 1]!, pixels[pixel * 3 + 2]!]);
}

function getGeometricMeanLuminance(scene: FloatImage): number {
  const pixelCount = scene.width * scene.height;
  let logSum = 0;
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    logSum += Math.log(getPixelLuminance(scene, pixel));
  }
  return Math.exp(logSum / pixelCount);
}

/** Reinhard's operator, halfway between its per-channel and its luminance form, then a contrast curve. */
function renderPreview(lens: Lens): Uint8Array {
  const scene = loadScene(lens, 'ordinary');
  const { width, height, pixels } = scene;
  const halfWhite = PREVIEW_HALF_WHITE_RATIO * getGeometricMeanLuminance(scene);
  const displayTable = Uint8Array.from({ length: 4096 }, (_, index) => {
    const encoded = encodeSrgb(index / 4095);
    return 255 * (encoded + PREVIEW_CONTRAST * (encoded * encoded * (3 - 2 * encoded) - encoded)) + 0.5;
  });
  const data = new Uint8Array(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const luminance = getPixelLuminance(scene, pixel);
    for (let channel = 0; channel < 3; channel++) {
      const value = Math.max(pixels[pixel * 3 + channel]!, 0);
      const compressed = Math.min(value / (halfWhite + (value + luminance) / 2), 1);
      data[pixel * 4 + channel] = displayTable[Math.round(compressed * 4095)]!;
    }
  }
  return encode({ width, height, data }, PREVIEW_QUALITY).data;
}

/** Returns the bytes of a DNG or JPEG file. */
export function runRenderJob(job: RenderJob): Uint8Array {
  return 'frame' in job ? renderFrame(job.frame) : renderPreview(job.previewLens);
}
