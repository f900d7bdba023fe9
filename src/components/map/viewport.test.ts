import {
  getInitialViewport,
  getVisibleRectangle,
  panViewport,
  revealPoint,
  toImagePixel,
  toMapPosition,
  zoomViewport,
} from './viewport';

const layout = { imageSize: { width: 300, height: 400 }, visibleSize: { width: 150, height: 160 } };
const zoomedViewport = { x: -1000, y: -2000, scale: 10 };

it('starts with the whole image centered in the visible area', () => {
  expect(getInitialViewport(layout, false)).toEqual({ x: 15, y: 0, scale: 0.4 });
});

it('starts at the full width when asked to fill', () => {
  expect(getInitialViewport(layout, true)).toEqual({ x: 0, y: -20, scale: 0.5 });
});

it('assigns every position inside a zoomed pixel to that pixel', () => {
  expect(toImagePixel(zoomedViewport, { x: 20, y: 39.9 })).toEqual({ x: 102, y: 203 });
});

it('positions an image point at the center of its pixel', () => {
  expect(toMapPosition(zoomedViewport, { x: 102, y: 203 })).toEqual({ x: 25, y: 35 });
});

it('keeps the pixel under the fingers fixed during a zoom', () => {
  const viewport = zoomViewport(zoomedViewport, { x: 25, y: 35 }, 3, layout);

  expect(toMapPosition(viewport, { x: 102, y: 203 })).toEqual({ x: 25, y: 35 });
});

it('zooms out no further than the whole image', () => {
  expect(zoomViewport(zoomedViewport, { x: 0, y: 0 }, 0.001, layout)).toEqual({ x: 15, y: 0, scale: 0.4 });
});

it('pans until the bottom edge of the image meets that of the visible area', () => {
  expect(panViewport(zoomedViewport, { x: 0, y: -9999 }, layout).y).toBe(160 - 4000);
});

it('centers a point that is out of view', () => {
  const viewport = revealPoint(zoomedViewport, { x: 200, y: 50 }, layout);

  expect(toMapPosition(viewport, { x: 200, y: 50 })).toEqual({ x: 75, y: 80 });
});

it('includes partly visible pixels in the visible rectangle', () => {
  const rectangle = getVisibleRectangle(zoomedViewport, { width: 95, height: 45 }, layout.imageSize);

  expect(rectangle).toEqual({ x: 100, y: 200, width: 10, height: 5 });
});
