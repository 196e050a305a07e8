import { clampZoom, MAX_SCALE, NO_ZOOM, scaleToFit, zoomAround } from '../domain/geometry';

const VIEWPORT = { width: 400, height: 400 };

it.each([
  ['contain', { width: 400, height: 200 }],
  ['cover', { width: 800, height: 400 }],
] as const)('scales an image to %s the viewport', (fit, expected) => {
  expect(scaleToFit({ width: 2000, height: 1000 }, VIEWPORT, fit)).toEqual(expected);
});

it('keeps the focus in place while zooming', () => {
  expect(zoomAround(NO_ZOOM, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('limits a zoom by %d to scale %d', (factor, expected) => {
  expect(zoomAround(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expected);
});

it('stops panning at the edge of the image', () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 200 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
