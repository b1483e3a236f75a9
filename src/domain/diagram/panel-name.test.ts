import fc from 'fast-check';

import { DIAGRAM_BODIES, getDiagramBody } from './diagram-body';
import { getPanelName } from './panel-name';

test.each([
  ['car', 0.5, 0.04, 'front bumper'],
  ['car', 0.5, 0.15, 'hood'],
  ['car', 0.5, 0.34, 'windshield'],
  ['car', 0.5, 0.55, 'roof'],
  ['car', 0.5, 0.9, 'trunk'],
  ['car', 0.17, 0.42, 'left front door'],
  ['car', 0.83, 0.6, 'right rear door'],
  ['car', 0.27, 0.48, 'left front window'],
  ['car', 0.1, 0.48, 'left rocker panel'],
  ['car', 0.12, 0.2, 'left front wheel'],
  ['car', 0.88, 0.77, 'right rear wheel'],
  ['car', 0.675, 0.36, 'right mirror'],
  ['suv', 0.5, 0.8, 'roof'],
  ['suv', 0.5, 0.93, 'liftgate'],
  ['suv', 0.25, 0.8, 'left quarter window'],
  ['suv', 0.9, 0.92, 'right side of the rear bumper'],
  ['truck', 0.5, 0.8, 'truck bed'],
  ['truck', 0.5, 0.93, 'tailgate'],
  ['truck', 0.81, 0.7, 'right bed side'],
])('names the panel of a %s at %d, %d "%s"', (body, x, y, expected) => {
  expect(getPanelName(body, x, y)).toBe(expected);
});

test('names the nearest panel for a position beside the vehicle', () => {
  expect(getPanelName('car', 0, 0.2)).toBe('left front wheel');
});

test('never names a panel of the right side for a position in the left half', () => {
  const leftX = fc.integer({ min: 0, max: 499 }).map((value) => value / 1000);
  const anyY = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

  fc.assert(
    fc.property(fc.constantFrom(...DIAGRAM_BODIES), leftX, anyY, (body, x, y) => {
      expect(getPanelName(body, x, y)).toMatch(/^(?!right )[a-z ]+$/);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['coupe', 'car'],
  ['sedan', 'car'],
  ['smallSUV', 'suv'],
  ['largeSUV', 'suv'],
  ['truck', 'truck'],
  ['oversize', 'suv'],
])('draws a %s with the %s body', (size, expected) => {
  expect(getDiagramBody(size)).toBe(expected);
});
