import type { FrameInfo, FrameMetering } from '../domain/frameInfo';
import type { Rectangle, Shape, Size, View } from '../domain/geometry';
import type { GlareSources } from '../domain/glareSources';
import type { ColorTable } from '../domain/luminanceCode';
import type { Histogram, ImageSummary, Measurement, Statistics } from '../domain/measurement';
import type { Chromaticity, MergeResult } from '../domain/mergeReport';
import type { StoragePath } from './fileSystem';
import type { TaskOptions } from './task';

/** The stored files of one luminance image. */
export interface HdrImage {
  /** Uncalibrated Radiance file. */
  hdrPath: StoragePath;
  /** Null if the image has no coverage data; every pixel then counts as valid. */
  coveragePath: StoragePath | null;
}

export interface MergeRequest {
  /** 1 to 32 frames of one size and format, in any order. */
  framePaths: StoragePath[];
  hdrPath: StoragePath;
  coveragePath: StoragePath;
  /** Full view angle along the long side. If null, FocalLengthIn35mmFilm is used where present. */
  fieldOfViewDeg: number | null;
}

export interface PreviewsRequest {
  image: HdrImage;
  /** The white that tone mapping renders neutral; null applies no white balance. */
  whitePoint: Chromaticity | null;
  /** JPEG of at most 2048 px. */
  toneMappedPath: StoragePath;
  /** Luminance texture of at most 2048 px. */
  overviewPath: StoragePath;
  /** Luminance texture of at most 640 px, the source of thumbnails and time-lapse playback. */
  smallOverviewPath: StoragePath;
}

export interface CropRequest {
  image: HdrImage;
  rectangle: Rectangle;
  /** A luminance texture, or a JPEG with the tone curve of `renderPreviews`. */
  layer: 'luminance' | 'toneMapped';
  whitePoint: Chromaticity | null;
  /** A larger rectangle is reduced to this size of its long side. */
  maxSizePx: number;
  outputPath: StoragePath;
}

export interface FalseColorRequest {
  /** A full-resolution image, or the path of a luminance texture. */
  source: HdrImage | StoragePath;
  colorTable: ColorTable;
  /** An 8-bit PNG to append below the map. It must be as wide as the map. */
  legendPath: StoragePath | null;
  /** RGB or indexed PNG with the exact colors of `colorTable`. */
  outputPath: StoragePath;
}

export interface RadianceExportRequest {
  hdrPath: StoragePath;
  outputPath: StoragePath;
  /** Multiplied into the pixels and marks the file as calibrated; null exports it uncalibrated. */
  factorK: number | null;
  view: View | null;
  /** ISO 8601 with offset. */
  capturedAt: string;
}

export interface RadianceInfo extends Size {
  view: View | null;
  /** True only if this app marked the file as calibrated. */
  isCalibrated: boolean;
  /** CAPDATE as ISO 8601, with an offset only if the file has one. */
  capturedAt: string | null;
}

/**
 * The image engine. Luminance is uncalibrated cd/m² throughout. Every output file is complete or absent, and its
 * directory must exist. Failures reject with an `AppError`.
 *
 * A luminance texture is an opaque 8-bit RGB PNG: red and green are the high and low byte of the luminance code,
 * and blue is the index in `COVERAGE_CLASSES`.
 */
export interface HdrEngine {
  /** Reads a DNG or JPEG frame's metadata without decoding its pixels. */
  inspectFrame(request: { path: StoragePath }): Promise<FrameInfo>;
  meterFrame(request: { path: StoragePath }): Promise<FrameMetering>;
  /** Writes an upright JPEG of one frame as it was exposed. */
  renderFrame(request: { path: StoragePath; outputPath: StoragePath; maxSizePx: number }): Promise<Size>;
  mergeBracket(request: MergeRequest, options?: TaskOptions): Promise<MergeResult>;
  renderPreviews(request: PreviewsRequest, options?: TaskOptions): Promise<ImageSummary>;
  /** Decodes the image into the engine's cache and returns its histogram. */
  openImage(request: { image: HdrImage }): Promise<Size & { histogram: Histogram }>;
  renderCrop(request: CropRequest, options?: TaskOptions): Promise<Size>;
  /** Never waits behind a merge. Rejects with `regionEmpty` if the shape covers no pixel. */
  measureRegion(request: { image: HdrImage; shape: Shape }): Promise<Measurement>;
  /** Measures in the background without entering the cache. Returns one entry per shape. */
  measureRegions(request: { image: HdrImage; shapes: Shape[] }, options?: TaskOptions): Promise<Statistics[]>;
  findGlareSources(
    request: { image: HdrImage; view: View | null; thresholdCdm2: number },
    options?: TaskOptions,
  ): Promise<GlareSources>;
  renderFalseColor(request: FalseColorRequest, options?: TaskOptions): Promise<Size>;
  exportRadiance(request: RadianceExportRequest, options?: TaskOptions): Promise<Size>;
  /** Converts any Radiance file to the stored form: upright, standard primaries, no EXPOSURE line. */
  importRadiance(
    request: { inputPath: StoragePath; hdrPath: StoragePath },
    options?: TaskOptions,
  ): Promise<RadianceInfo>;
}
