import { constrainZoom, NO_ZOOM, scaleZoom } from './zoom';

const CENTER = { x: 0, y: 0 };
const VIEWPORT = { width: 400, height: 600 };

it('keeps the point under the fingers in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  [0.2, 1],
  [20, 5],
])('limits a factor of %d to scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTER).scale).toBe(expectedScale);
});

it('stops a drag at the edges of the image', () => {
  const zoom = constrainZoom({ scale: 2, x: 900, y: -900 }, VIEWPORT, 1);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -100 });
});

it('centres an image that fits the viewport', () => {
  expect(constrainZoom({ scale: 1, x: 30, y: 30 }, VIEWPORT, 1)).toEqual(NO_ZOOM);
});
