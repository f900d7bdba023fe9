import { PHONE_NOISE, type NoiseProfile } from './noise';
import type { Motion, Orientation, Size } from './scene';
import type { Shading } from './shading';
import type { ByteOrder, TiffDirectory } from './tiff';

/** What DNG and JPEG frames share. `width` and `height` are those of the upright, cropped image. */
export interface FrameSettings extends Size, Motion {
  /** The time that the file reports. */
  exposureSec: number;
  /** True exposure divided by the reported one; 0.85 makes the frame 15% darker than its metadata. */
  exposureFactor: number;
  iso: number;
  /** F-number. */
  aperture: number;
  orientation: Orientation;
  noise: NoiseProfile;
  seed: number;
  byteOrder: ByteOrder;
  /** EXIF form, `YYYY:MM:DD HH:MM:SS`. */
  dateTimeOriginal: string;
  focalLength35mm: number;
  /** Fields that replace or extend those of IFD0 and of the EXIF IFD. Null omits a tag. */
  rootTags: TiffDirectory;
  exifTags: TiffDirectory;
}

export interface DngSettings extends FrameSettings {
  /** `iphone`: raw data in a SubIFD under a thumbnail. `android`: everything in IFD0, as DngCreator writes it. */
  layout: 'iphone' | 'android';
  compression: 'none' | 'losslessJpeg';
  /** Null stores strips of `rowsPerStrip` rows. */
  tileSize: Size | null;
  rowsPerStrip: number;
  /** Uncompressed samples of other than 8 or 16 bits are packed. */
  bitsPerSample: number;
  /** Lossless JPEG parameters. */
  precision: number;
  predictor: number;
  componentCount: number;
  /** Colors of the active area's top-left 2×2 photosites, in row-major order. */
  cfaPattern: 'RGGB' | 'BGGR' | 'GRBG' | 'GBRG';
  /** One level, or four for a 2×2 pattern. */
  blackLevels: number[];
  whiteLevel: number;
  /** The value at which photosites saturate; null means `whiteLevel`. */
  saturationLevel: number | null;
  /** Ascending map from stored to linear values. */
  linearizationTable: number[] | null;
  /** Masked photosites around the ActiveArea. */
  maskedBorder: { top: number; left: number; bottom: number; right: number } | null;
  /** Active photosites on each side of the DefaultCrop. */
  cropMargin: number;
  shading: Shading;
  whiteBalanceTag: 'asShotNeutral' | 'asShotWhiteXy';
  /** Fields that replace or extend those of the raw IFD. Null omits a tag. */
  rawTags: TiffDirectory;
}

export interface JpegSettings extends FrameSettings {
  /** `phone` adds contrast and a highlight shoulder to the sRGB curve. A function maps linear [0, 1] to [0, 1]. */
  toneCurve: 'phone' | 'srgb' | ((signal: number) => number);
  /** 1 to 100. */
  quality: number;
  hasExif: boolean;
  /** An ICC profile, one chunk per segment. It relabels the samples without converting them. */
  iccChunks: Buffer[];
}

export type DngOptions = Partial<DngSettings>;
export type JpegOptions = Partial<JpegSettings>;

/** With these, green saturates at 4.8 / exposureSec cd/m² where the shading gain is 1. */
const FRAME_DEFAULTS: FrameSettings = {
  width: 64,
  height: 48,
  exposureSec: 1 / 100,
  exposureFactor: 1,
  iso: 100,
  aperture: 2,
  orientation: 1,
  noise: PHONE_NOISE,
  seed: 1,
  byteOrder: 'bigEndian',
  dateTimeOriginal: '2026:06:21 13:42:00',
  focalLength35mm: 26,
  rootTags: {},
  exifTags: {},
};

const IPHONE_DEFAULTS: DngSettings = {
  ...FRAME_DEFAULTS,
  layout: 'iphone',
  compression: 'losslessJpeg',
  tileSize: { width: 504, height: 378 },
  rowsPerStrip: 1,
  bitsPerSample: 16,
  precision: 12,
  predictor: 1,
  componentCount: 2,
  cfaPattern: 'BGGR',
  blackLevels: [528],
  whiteLevel: 4095,
  saturationLevel: null,
  linearizationTable: null,
  maskedBorder: null,
  cropMargin: 0,
  shading: 'vignetteRadial',
  whiteBalanceTag: 'asShotNeutral',
  rawTags: {},
};

const ANDROID_DEFAULTS: DngSettings = {
  ...IPHONE_DEFAULTS,
  layout: 'android',
  byteOrder: 'littleEndian',
  compression: 'none',
  tileSize: null,
  cfaPattern: 'GRBG',
  blackLevels: [63.75, 64, 64.25, 64.5],
  whiteLevel: 1023,
  cropMargin: 8,
  shading: 'gainMaps',
};

/** Small frames get small tiles, so that they too have several. */
const SMALL_TILE_SIZE = { width: 48, height: 32 };

export function resolveDngOptions(options: DngOptions): DngSettings {
  if (options.layout === 'android') {
    return { ...ANDROID_DEFAULTS, ...options };
  }
  const isSmall = (options.width ?? FRAME_DEFAULTS.width) < 1000;
  return { ...IPHONE_DEFAULTS, ...(isSmall && { tileSize: SMALL_TILE_SIZE }), ...options };
}

export function resolveJpegOptions(options: JpegOptions): JpegSettings {
  return { ...FRAME_DEFAULTS, toneCurve: 'phone', quality: 95, hasExif: true, iccChunks: [], ...options };
}

/** ISO 12232: D65 white of luminance L gives a green signal of L · ISO · t / (120 · N²). */
export function getSignalPerCdm2({ iso, exposureSec, exposureFactor, aperture }: FrameSettings): number {
  return (iso * exposureSec * exposureFactor) / (120 * aperture ** 2);
}
