import { buildStrokePath, getFitScale, isSignatureValid, renderSignatureSvg } from './signature';

function createLine(startX, startY, endX, endY) {
  return [
    { x: startX, y: startY },
    { x: endX, y: endY },
  ];
}

test.each([
  ['a blank pad', []],
  ['a stroke without points', [[]]],
  ['a dot', [[{ x: 50, y: 50 }]]],
  ['a tap that drifts', [createLine(50, 50, 60, 58)]],
  ['two distant dots', [[{ x: 10, y: 10 }], [{ x: 300, y: 200 }]]],
])('refuses %s', (_name, strokes) => {
  expect(isSignatureValid(strokes)).toBe(false);
});

test('accepts a small X', () => {
  expect(isSignatureValid([createLine(10, 10, 40, 40), createLine(40, 10, 10, 40)])).toBe(true);
});

test.each([
  [{ width: 360, height: 480 }, 1],
  [{ width: 600, height: 200 }, 0.5],
  [{ width: 75, height: 480 }, 0.25],
])('scales a drawing of 300 by 300 to fit %o', (padSize, expectedScale) => {
  expect(getFitScale([createLine(0, -280, 300, 20)], padSize)).toBe(expectedScale);
});

test('does not scale a blank pad', () => {
  expect(getFitScale([], { width: 360, height: 480 })).toBe(1);
});

test('builds a path from the first point to the last', () => {
  expect(buildStrokePath(createLine(0, 0, 10, 20))).toBe('M0.0 0.0L5.0 10.0Q10.0 20.0 10.0 20.0');
});

test('crops the SVG to the strokes', () => {
  const svg = renderSignatureSvg([createLine(100, 200, 300, 250)]);

  expect(svg).toContain('viewBox="0 0 206 56"');
  expect(svg).toContain('translate(-97 -197)');
});
