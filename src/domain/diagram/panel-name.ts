import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type DiagramBody } from './diagram-body';
import { getDiagramShapes } from './diagram-shapes';
import { getDistanceToOutline, isPointInPolygon } from './polygon';

/**
 * Returns the name of the topmost panel at the position, such as "left front door", or of the nearest panel.
 * `x` and `y` are fractions of the diagram's size.
 */
export function getPanelName(body: DiagramBody, x: number, y: number): string {
  const point = { x: x * DIAGRAM_WIDTH, y: y * DIAGRAM_HEIGHT };
  const panels = getDiagramShapes(body).flatMap(({ panelName, points }) =>
    panelName ? [{ panelName, points }] : [],
  );

  const topmostPanel = panels.findLast(({ points }) => isPointInPolygon(point, points));
  if (topmostPanel) return topmostPanel.panelName;

  return panels
    .map(({ panelName, points }) => ({ panelName, distance: getDistanceToOutline(point, points) }))
    .reduce((nearest, panel) => (panel.distance <= nearest.distance ? panel : nearest)).panelName;
}
