import { act, renderHook } from '@testing-library/react-native';

import type { Point, ShapeType } from '../../domain/geometry';
import { useShapeDraft } from './useShapeDraft';

const CORNERS = [
  { x: 0, y: 0 },
  { x: 9, y: 0 },
  { x: 9, y: 9 },
];

async function drawShape(type: ShapeType, vertices: Point[]) {
  const onComplete = jest.fn();
  const { result } = await renderHook(() => useShapeDraft(type, 5, onComplete));
  await act(() => vertices.forEach(result.current.addVertex));
  return { result, onComplete };
}

it('completes a line at its second vertex', async () => {
  const { onComplete } = await drawShape('line', CORNERS.slice(0, 2));

  expect(onComplete).toHaveBeenCalledWith({ type: 'line', points: CORNERS.slice(0, 2), radiusPx: null });
});

it('does not complete a line of zero length', async () => {
  const { onComplete } = await drawShape('line', [CORNERS[0]!, CORNERS[0]!]);

  expect(onComplete).not.toHaveBeenCalled();
});

it('closes a polygon at a tap on its first vertex', async () => {
  const { result, onComplete } = await drawShape('polygon', CORNERS);

  await act(() => result.current.tapVertex(0, { x: 1, y: 1 }));

  expect(onComplete).toHaveBeenCalledWith({ type: 'polygon', points: CORNERS, radiusPx: null });
});

it('cannot close a polygon of two vertices', async () => {
  const { result } = await drawShape('polygon', CORNERS.slice(0, 2));

  expect(result.current.canClose).toBe(false);
});

it('undoes the last vertex', async () => {
  const { result } = await drawShape('polygon', CORNERS);

  await act(() => result.current.undoVertex());

  expect(result.current.shape?.points).toEqual(CORNERS.slice(0, 2));
});
