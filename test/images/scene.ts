import type { Rgb } from './color';

export interface Size {
  width: number;
  height: number;
}

/** Interleaved RGB rows, top row first. */
export interface FloatImage extends Size {
  pixels: Float32Array;
}

/**
 * Returns linear sRGB in cd/m², or the luminance of D65 white, at a position of the upright image.
 * Pixel (column, row) is centered at (column + 0.5, row + 0.5). Positions may lie outside the image.
 */
export type SceneFunction = (x: number, y: number) => number | Rgb;

/** An image is linear sRGB in cd/m², stretched over the frame. */
export type Scene = SceneFunction | FloatImage;

/** Returns the dot product of `weights` and the scene's color at a position. */
export type SceneSampler = (x: number, y: number, weights: Float64Array) => number;

/** Apparent motion of the scene in one frame: a rotation about the image center, then a shift. */
export interface Motion {
  /** Pixels of the upright image; positive moves the content right and down. */
  shiftX?: number;
  shiftY?: number;
  /** Positive turns the content clockwise. */
  rotationDeg?: number;
}

/** A TIFF Orientation. The value 9, which Android writes for "undefined", is stored like 1. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

type Position = readonly [x: number, y: number];

/** Maps a stored pixel to the scene: `origin + column · columnStep + row · rowStep`. */
export interface PixelMapping {
  origin: Position;
  columnStep: Position;
  rowStep: Position;
}

function createFunctionSampler(scene: SceneFunction): SceneSampler {
  return (x, y, weights) => {
    const color = scene(x, y);
    return typeof color === 'number'
      ? color * (weights[0]! + weights[1]! + weights[2]!)
      : color[0] * weights[0]! + color[1] * weights[1]! + color[2] * weights[2]!;
  };
}

/** Interpolates bilinearly and repeats the edge pixels. */
function createImageSampler({ width, height, pixels }: FloatImage, frameSize: Size): SceneSampler {
  const { min, max } = Math;
  const scaleX = width / frameSize.width;
  const scaleY = height / frameSize.height;
  return (x, y, weights) => {
    const imageX = min(max(x * scaleX - 0.5, 0), width - 1);
    const imageY = min(max(y * scaleY - 0.5, 0), height - 1);
    const column = imageX | 0;
    const row = imageY | 0;
    const right = column + 1 < width ? 3 : 0;
    const below = row + 1 < height ? width * 3 : 0;
    let sum = 0;
    for (let channel = 0; channel < 3; channel++) {
      const top = (row * width + column) * 3 + channel;
      const bottom = top + below;
      const upper = pixels[top]! + (pixels[top + right]! - pixels[top]!) * (imageX - column);
      const lower = pixels[bottom]! + (pixels[bottom + right]! - pixels[bottom]!) * (imageX - column);
      sum += weights[channel]! * (upper + (lower - upper) * (imageY - row));
    }
    return sum;
  };
}

export function createSceneSampler(scene: Scene, frameSize: Size): SceneSampler {
  return typeof scene === 'function' ? createFunctionSampler(scene) : createImageSampler(scene, frameSize);
}

/** Returns the size of the stored image whose upright size is `size`. */
export function getStoredSize({ width, height }: Size, orientation: Orientation): Size {
  const isTransposed = orientation >= 5 && orientation <= 8;
  return isTransposed ? { width: height, height: width } : { width, height };
}

function toUprightPosition([x, y]: Position, { width, height }: Size, orientation: Orientation): Position {
  const positions: Record<Orientation, Position> = {
    1: [x, y],
    2: [width - x, y],
    3: [width - x, height - y],
    4: [x, height - y],
    5: [y, x],
    6: [width - y, x],
    7: [width - y, height - x],
    8: [y, height - x],
    9: [x, y],
  };
  return positions[orientation];
}

function undoMotion([x, y]: Position, { width, height }: Size, motion: Motion): Position {
  const { shiftX = 0, shiftY = 0, rotationDeg = 0 } = motion;
  const angle = (rotationDeg * Math.PI) / 180;
  const offsetX = x - shiftX - width / 2;
  const offsetY = y - shiftY - height / 2;
  return [
    width / 2 + offsetX * Math.cos(angle) + offsetY * Math.sin(angle),
    height / 2 - offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  ];
}

/** `cropMargin` is the number of stored pixels above and left of the upright image's area. */
export function createPixelMapping(
  uprightSize: Size,
  orientation: Orientation,
  motion: Motion,
  cropMargin = 0,
): PixelMapping {
  function mapPixel(column: number, row: number): Position {
    const stored: Position = [column + 0.5 - cropMargin, row + 0.5 - cropMargin];
    return undoMotion(toUprightPosition(stored, uprightSize, orientation), uprightSize, motion);
  }
  const origin = mapPixel(0, 0);
  const subtractOrigin = ([x, y]: Position): Position => [x - origin[0], y - origin[1]];
  return { origin, columnStep: subtractOrigin(mapPixel(1, 0)), rowStep: subtractOrigin(mapPixel(0, 1)) };
}

/** Evaluates a scene at every pixel center. */
export function renderScene(scene: Scene, { width, height }: Size): FloatImage {
  const sampleScene = createSceneSampler(scene, { width, height });
  const channelWeights = [Float64Array.of(1, 0, 0), Float64Array.of(0, 1, 0), Float64Array.of(0, 0, 1)];
  const pixels = new Float32Array(width * height * 3);
  let index = 0;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      for (const weights of channelWeights) {
        pixels[index++] = sampleScene(column + 0.5, row + 0.5, weights);
      }
    }
  }
  return { width, height, pixels };
}
