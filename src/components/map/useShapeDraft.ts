import { useRef, useState } from 'react';

import type { Point, Shape, ShapeType } from '../../domain/geometry';
import { createPointShape, getDistance, MIN_POLYGON_VERTEX_COUNT } from '../../domain/shapes';

export interface ShapeDraft {
  /** The unfinished line or polygon. Give it to the map's `outlines` with `isOpen`, and to `ShapeHandles`. */
  shape: Shape | null;
  canClose: boolean;
  /** For the map's `onTap`. Completes a point at once and a line at its second vertex. */
  addVertex: (pixel: Point) => void;
  /** For `ShapeHandles.onTapVertex`. The first vertex closes a polygon; a tap beside another one adds a vertex. */
  tapVertex: (vertexIndex: number, pixel: Point) => void;
  /** For `ShapeHandles.onChange`. */
  setShape: (shape: Shape) => void;
  undoVertex: () => void;
  closePolygon: () => void;
  clear: () => void;
}

/** Collects taps into a shape of `type`. `radiusPx` applies to a point. Call `clear` when `type` changes. */
export function useShapeDraft(
  type: ShapeType,
  radiusPx: number,
  onComplete: (shape: Shape) => void,
): ShapeDraft {
  const [points, setPoints] = useState<Point[]>([]);
  // Two taps can arrive between renders.
  const latestPoints = useRef(points);
  const canClose = type === 'polygon' && points.length >= MIN_POLYGON_VERTEX_COUNT;

  function updatePoints(nextPoints: Point[]): void {
    latestPoints.current = nextPoints;
    setPoints(nextPoints);
  }

  function completeShape(vertices: Point[]): void {
    updatePoints([]);
    onComplete({ type, points: vertices, radiusPx: null });
  }

  function addVertex(pixel: Point): void {
    if (type === 'point') return onComplete(createPointShape(pixel, radiusPx));
    const previous = latestPoints.current.at(-1);
    if (previous && getDistance(previous, pixel) === 0) return;
    const vertices = [...latestPoints.current, pixel];
    if (type === 'line' && previous) completeShape(vertices);
    else updatePoints(vertices);
  }

  function closePolygon(): void {
    if (canClose) completeShape(latestPoints.current);
  }

  return {
    shape: points.length === 0 ? null : { type, points, radiusPx: null },
    canClose,
    addVertex,
    tapVertex: (vertexIndex, pixel) => (vertexIndex === 0 && canClose ? closePolygon() : addVertex(pixel)),
    setShape: (shape) => updatePoints(shape.points),
    undoVertex: () => updatePoints(points.slice(0, -1)),
    closePolygon,
    clear: () => updatePoints([]),
  };
}
