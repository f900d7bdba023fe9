/** Simulates a phone's processed frame: shading-corrected, white-balanced, tone-mapped sRGB with EXIF. */
import { encode } from 'jpeg-js';

import { encodeSrgb } from './color';
import { createRootFields } from './exif';
import { getSignalPerCdm2, resolveJpegOptions, type JpegOptions, type JpegSettings } from './frameOptions';
import { encodeIccSegments } from './iccProfile';
import { createNormalSource } from './noise';
import { createPixelMapping, createSceneSampler, getStoredSize, type Scene } from './scene';
import { encodeTiff } from './tiff';

const TONE_TABLE_MAX_INDEX = 0xffff;
const START_OF_IMAGE_SIZE = 2;

/** The sRGB curve blended with a smoothstep of itself, which adds a toe and a shoulder. */
export function applyPhoneToneCurve(signal: number): number {
  const encoded = encodeSrgb(signal);
  return 0.5 * encoded + 0.5 * encoded * encoded * (3 - 2 * encoded);
}

function createToneTable({ toneCurve }: JpegSettings): Uint8Array {
  const namedCurves = { phone: applyPhoneToneCurve, srgb: encodeSrgb };
  const applyCurve = typeof toneCurve === 'function' ? toneCurve : namedCurves[toneCurve];
  const { round } = Math;
  return Uint8Array.from({ length: TONE_TABLE_MAX_INDEX + 1 }, (_, index) =>
    round(255 * applyCurve(index / TONE_TABLE_MAX_INDEX)),
  );
}

function exposeRgba(scene: Scene, settings: JpegSettings): Uint8Array {
  const { min, max, sqrt } = Math;
  const { shot, read } = settings.noise;
  const { width, height } = getStoredSize(settings, settings.orientation);
  const { origin, columnStep, rowStep } = createPixelMapping(settings, settings.orientation, settings);
  const sampleScene = createSceneSampler(scene, settings);
  const getNormalDeviate = createNormalSource(settings.seed);
  const toneTable = createToneTable(settings);
  const rgba = new Uint8Array(width * height * 4);
  for (let channel = 0; channel < 3; channel++) {
    const weights = new Float64Array(3);
    weights[channel] = getSignalPerCdm2(settings);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        const x = origin[0] + column * columnStep[0] + row * rowStep[0];
        const y = origin[1] + column * columnStep[1] + row * rowStep[1];
        const index = (row * width + column) * 4 + channel;
        const signal = max(sampleScene(x, y, weights), 0);
        const noisySignal = signal + sqrt(shot * signal + read) * getNormalDeviate(index);
        rgba[index] = toneTable[(min(max(noisySignal, 0), 1) * TONE_TABLE_MAX_INDEX + 0.5) | 0]!;
      }
    }
  }
  return rgba;
}

function encodeExifSegment(settings: JpegSettings): Buffer {
  const tiff = encodeTiff({ ...createRootFields(settings), ...settings.rootTags }, settings.byteOrder);
  const segment = Buffer.concat([Buffer.of(0xff, 0xe1, 0, 0), Buffer.from('Exif\0\0'), tiff]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** Returns the JPEG file that a phone would write for `scene`. */
export function createJpeg(scene: Scene, options: JpegOptions = {}): Buffer {
  const settings = resolveJpegOptions(options);
  const image = { ...getStoredSize(settings, settings.orientation), data: exposeRgba(scene, settings) };
  const jpeg = encode(image, settings.quality).data;
  if (!settings.hasExif) {
    return jpeg;
  }
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_SIZE),
    encodeExifSegment(settings),
    ...encodeIccSegments(settings.iccChunks),
    jpeg.subarray(START_OF_IMAGE_SIZE),
  ]);
}
