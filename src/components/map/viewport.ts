import type { Point, Rectangle, Size } from '../../domain/geometry';

/** Positions the image in the map: its top-left corner is at (`x`, `y`), and a pixel is `scale` points wide. */
export type Viewport = { x: number; y: number; scale: number };

export interface MapLayout {
  imageSize: Size;
  /** The part of the map that nothing covers, in points. It starts at the map's top-left corner. */
  visibleSize: Size;
}

/** Points per image pixel at the highest zoom. */
const MAX_SCALE = 40;
/** The image fills the visible area at first if that enlarges it by no more than this factor. */
const MAX_FILL_RATIO = 1.85;
const DOUBLE_TAP_ZOOM_FACTOR = 4;

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the scale at which the whole image is visible. */
export function getMinScale({ imageSize, visibleSize }: MapLayout): number {
  'worklet';
  return Math.min(visibleSize.width / imageSize.width, visibleSize.height / imageSize.height);
}

function clampOffset(offset: number, imageLength: number, visibleLength: number): number {
  'worklet';
  const freeLength = visibleLength - imageLength;
  return freeLength >= 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

function clampScale(scale: number, layout: MapLayout): number {
  'worklet';
  return Math.max(Math.min(scale, MAX_SCALE), getMinScale(layout));
}

/** Centers the image along an axis where it fits, and otherwise leaves no gap at an edge. */
export function clampViewport(viewport: Viewport, layout: MapLayout): Viewport {
  'worklet';
  const scale = clampScale(viewport.scale, layout);
  return {
    x: clampOffset(viewport.x, layout.imageSize.width * scale, layout.visibleSize.width),
    y: clampOffset(viewport.y, layout.imageSize.height * scale, layout.visibleSize.height),
    scale,
  };
}

export function panViewport(viewport: Viewport, change: Point, layout: MapLayout): Viewport {
  'worklet';
  return clampViewport({ x: viewport.x + change.x, y: viewport.y + change.y, scale: viewport.scale }, layout);
}

/** Zooms by `factor`, keeping the pixel under `focus`, a position in the map, fixed. */
export function zoomViewport(viewport: Viewport, focus: Point, factor: number, layout: MapLayout): Viewport {
  'worklet';
  const scale = clampScale(viewport.scale * factor, layout);
  const ratio = scale / viewport.scale;
  return clampViewport(
    { x: focus.x - (focus.x - viewport.x) * ratio, y: focus.y - (focus.y - viewport.y) * ratio, scale },
    layout,
  );
}

/** Returns the position in the map of an image point. */
export function toMapPosition(viewport: Viewport, point: Point): Point {
  'worklet';
  return {
    x: viewport.x + (point.x + 0.5) * viewport.scale,
    y: viewport.y + (point.y + 0.5) * viewport.scale,
  };
}

/** Returns the pixel under a position in the map. It may lie outside the image. */
export function toImagePixel(viewport: Viewport, position: Point): Point {
  'worklet';
  return {
    x: Math.floor((position.x - viewport.x) / viewport.scale),
    y: Math.floor((position.y - viewport.y) / viewport.scale),
  };
}

export function clampPixel(pixel: Point, imageSize: Size): Point {
  'worklet';
  return {
    x: clampNumber(pixel.x, 0, imageSize.width - 1),
    y: clampNumber(pixel.y, 0, imageSize.height - 1),
  };
}

export function getInitialViewport(layout: MapLayout, shouldFill: boolean): Viewport {
  const minScale = getMinScale(layout);
  const fillScale = layout.visibleSize.width / layout.imageSize.width;
  const scale = shouldFill && fillScale <= minScale * MAX_FILL_RATIO ? fillScale : minScale;
  const y = (layout.visibleSize.height - layout.imageSize.height * scale) / 2;
  return clampViewport({ x: 0, y, scale }, layout);
}

/** Zooms in on `focus`, or out to the whole image if the map is zoomed in. */
export function toggleZoom(viewport: Viewport, focus: Point, layout: MapLayout): Viewport {
  const isZoomedIn = viewport.scale > getMinScale(layout) * MAX_FILL_RATIO;
  return zoomViewport(viewport, focus, isZoomedIn ? 0 : DOUBLE_TAP_ZOOM_FACTOR, layout);
}

/** Centers `point` unless it is already visible. */
export function revealPoint(viewport: Viewport, point: Point, layout: MapLayout): Viewport {
  const { x, y } = toMapPosition(viewport, point);
  const { width, height } = layout.visibleSize;
  if (x >= 0 && x <= width && y >= 0 && y <= height) return viewport;
  return panViewport(viewport, { x: width / 2 - x, y: height / 2 - y }, layout);
}

/** Returns the pixels that a map of `mapSize` shows. */
export function getVisibleRectangle(viewport: Viewport, mapSize: Size, imageSize: Size): Rectangle {
  const first = clampPixel(toImagePixel(viewport, { x: 0, y: 0 }), imageSize);
  const last = clampPixel(toImagePixel(viewport, { x: mapSize.width, y: mapSize.height }), imageSize);
  return { ...first, width: last.x - first.x + 1, height: last.y - first.y + 1 };
}
