import type { Point, Shape, Size } from './geometry';

export const MAX_POINT_RADIUS_PX = 50;
export const MIN_POLYGON_VERTEX_COUNT = 3;

export function createPointShape(point: Point, radiusPx: number): Shape {
  return { type: 'point', points: [point], radiusPx };
}

/** Returns the polygon that covers every pixel of an image. */
export function createFrameShape({ width, height }: Size): Shape {
  const points = [
    { x: 0, y: 0 },
    { x: width - 1, y: 0 },
    { x: width - 1, y: height - 1 },
    { x: 0, y: height - 1 },
  ];
  return { type: 'polygon', points, radiusPx: null };
}

/** Returns only the geometry of a record that extends `Shape`. */
export function pickShape({ type, points, radiusPx }: Shape): Shape {
  return { type, points, radiusPx };
}

export function moveVertex(shape: Shape, vertexIndex: number, point: Point): Shape {
  return { ...shape, points: shape.points.map((vertex, index) => (index === vertexIndex ? point : vertex)) };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the point above which a shape's name is shown. */
export function getLabelAnchor({ type, points, radiusPx }: Shape): Point {
  const top = points.reduce((highest, point) => (point.y < highest.y ? point : highest));
  if (type !== 'polygon') return { x: top.x, y: top.y - (radiusPx ?? 0) };
  const xValues = points.map(({ x }) => x);
  return { x: (Math.min(...xValues) + Math.max(...xValues)) / 2, y: top.y };
}
