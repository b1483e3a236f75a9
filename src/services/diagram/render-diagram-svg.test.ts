import { getDiagramShapes } from '@/domain/diagram/diagram-shapes';

import { renderDiagramSvg } from './render-diagram-svg';

test('draws the shapes that panel naming reads, in order', () => {
  const drawnPaths = [...renderDiagramSvg('truck', []).matchAll(/<path d="([^"]+)"/g)].map(
    (match) => match[1],
  );

  expect(drawnPaths).toEqual(getDiagramShapes('truck').map((shape) => shape.pathData));
});

test('draws each mark with its number at its position', () => {
  const svg = renderDiagramSvg('car', [
    { x: 0.1, y: 0.1, type: 'dent' },
    { x: 0.5, y: 0.25, type: 'scratch' },
  ]);

  expect(svg).toMatch(/translate\(230\.0 105\.0\)"><circle [^>]+><text [^>]+>2</);
});
