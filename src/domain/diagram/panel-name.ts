import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, type DiagramBody } from './diagram-body';
import { getDiagramShapes } from './diagram-shapes';
import { getDistanceToPolygon } from './polygon';

/**
 * Returns the name of the topmost panel at the position, such as "left front door", or of the nearest panel.
 * `x` and `y` are fractions of the diagram's size.
 */
export function getPanelName(body: DiagramBody, x: number, y: number): string {
  const point = { x: x * DIAGRAM_WIDTH, y: y * DIAGRAM_HEIGHT };
  let nearest = { panelName: '', distance: Infinity };

  for (const { panelName, points } of getDiagramShapes(body)) {
    if (panelName === null) continue;

    const distance = getDistanceToPolygon(point, points);
    // On a tie the later shape wins, because it is painted on top.
    if (distance <= nearest.distance) nearest = { panelName, distance };
  }

  return nearest.panelName;
}
