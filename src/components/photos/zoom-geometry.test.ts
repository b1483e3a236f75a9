import { constrainZoom, NO_ZOOM, scaleAroundPoint } from './zoom-geometry';

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 2000, height: 1500 };
const CENTER = { x: 200, y: 400 };

test('keeps the detail under the focal point stationary', () => {
  expect(scaleAroundPoint(NO_ZOOM, 3, { x: 300, y: 350 }, VIEWPORT)).toEqual({ scale: 3, x: -200, y: 100 });
});

test.each([
  [0.2, 1],
  [50, 6],
])('limits a requested scale of %d to %d', (requestedScale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, requestedScale, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('stops a drag at the edges of the photo', () => {
  expect(constrainZoom({ scale: 4, x: 5000, y: -5000 }, PHOTO, VIEWPORT)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});
