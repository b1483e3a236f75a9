import fc from 'fast-check';

import { calculateContrastRatio, darkenUntilLegible } from './color-contrast';

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#ff0000', 4],
])('calculates the contrast of %s on white as %d', (color, expectedRatio) => {
  expect(calculateContrastRatio(color, '#ffffff')).toBeCloseTo(expectedRatio, 2);
});

test('leaves a legible color unchanged', () => {
  expect(darkenUntilLegible('#15803d')).toBe('#15803d');
});

test('reaches a contrast of 4.5 on white from any color', () => {
  const colors = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(colors, (color) => {
      expect(calculateContrastRatio(darkenUntilLegible(color), '#ffffff')).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, examples: [['#ffffff'], ['#FFFF00']] },
  );
});
