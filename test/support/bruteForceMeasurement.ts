/** A slow, direct reading of the shape and statistics definitions in src/domain, to compare the engine with. */
import type { Point, Shape, Size } from '../../src/domain/geometry';

function isOnSegment(point: Point, start: Point, end: Point): boolean {
  const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  const dot = (point.x - start.x) * (point.x - end.x) + (point.y - start.y) * (point.y - end.y);
  return cross === 0 && dot <= 0;
}

/** Casts a ray downward, whereas the engine scans along rows. */
function isInPolygon(point: Point, vertices: Point[]): boolean {
  const edges = vertices.map((start, index) => [start, vertices[(index + 1) % vertices.length]] as const);
  const crossings = edges.filter(
    ([start, end]) =>
      start.x > point.x !== end.x > point.x &&
      point.y < start.y + ((point.x - start.x) * (end.y - start.y)) / (end.x - start.x),
  );
  return crossings.length % 2 === 1 || edges.some(([start, end]) => isOnSegment(point, start, end));
}

function isOnLine(point: Point, start: Point, end: Point): boolean {
  const [major, minor] =
    Math.abs(end.x - start.x) >= Math.abs(end.y - start.y) ? (['x', 'y'] as const) : (['y', 'x'] as const);
  const [low, high] = [Math.min(start[major], end[major]), Math.max(start[major], end[major])];
  const step = Math.min(Math.max(point[major], low), high) - start[major];
  const offset = high === low ? 0 : (step * (end[minor] - start[minor])) / (end[major] - start[major]);
  return (
    point[major] >= Math.round(low) &&
    point[major] <= Math.round(high) &&
    point[minor] === Math.round(start[minor] + offset)
  );
}

function isInDisc({ x, y }: Point, center: Point, radiusPx: number): boolean {
  const isUnderCenter = x === Math.round(center.x) && y === Math.round(center.y);
  return isUnderCenter || (x - center.x) ** 2 + (y - center.y) ** 2 <= radiusPx ** 2;
}

export function listShapePixels({ type, points, radiusPx }: Shape, { width, height }: Size): Point[] {
  const containsPixel = {
    point: (pixel: Point) => isInDisc(pixel, points[0], radiusPx ?? 0),
    line: (pixel: Point) => isOnLine(pixel, points[0], points[1]),
    polygon: (pixel: Point) => isInPolygon(pixel, points),
  }[type];
  return Array.from({ length: width * height }, (_, index) => ({
    x: index % width,
    y: Math.floor(index / width),
  })).filter(containsPixel);
}

export function computeStatistics(values: number[]) {
  const sorted = Float64Array.from(values).sort();
  const computeMean = (terms: number[]) => terms.reduce((sum, term) => sum + term, 0) / terms.length;
  const computeQuantile = (fraction: number) => {
    const rank = fraction * (sorted.length - 1);
    return sorted[Math.floor(rank)] + (rank % 1) * (sorted[Math.ceil(rank)] - sorted[Math.floor(rank)]);
  };
  const mean = computeMean(values);
  return {
    mean,
    min: computeQuantile(0),
    percentile5: computeQuantile(0.05),
    median: computeQuantile(0.5),
    percentile95: computeQuantile(0.95),
    max: computeQuantile(1),
    standardDeviation: Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2))),
  };
}
