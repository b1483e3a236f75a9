export interface Point {
  x: number;
  y: number;
}

const CURVE_SEGMENT_COUNT = 8;
const ARC_SEGMENT_COUNT = 40;

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function flattenCurve(start: Point, control: Point, end: Point): Point[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) => {
    const fraction = (index + 1) / CURVE_SEGMENT_COUNT;

    return interpolatePoint(
      interpolatePoint(start, control, fraction),
      interpolatePoint(control, end, fraction),
      fraction,
    );
  });
}

/** Returns the vertices of `pathData`, which is SVG path data with only absolute M, L and Q commands. */
export function flattenPath(pathData: string): Point[] {
  const points: Point[] = [];

  for (const command of pathData.split(/ (?=[LQ])/)) {
    const [x = 0, y = 0, endX = 0, endY = 0] = command.split(' ').slice(1).map(Number);
    const start = points.at(-1);

    if (start && command.startsWith('Q')) points.push(...flattenCurve(start, { x, y }, { x: endX, y: endY }));
    else points.push({ x, y });
  }

  return points;
}

export function getPointOnCircle(center: Point, radius: number, radians: number): Point {
  return { x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians) };
}

export function createArc(
  center: Point,
  radius: number,
  startRadians = 0,
  endRadians = 2 * Math.PI,
): Point[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    getPointOnCircle(
      center,
      radius,
      startRadians + ((endRadians - startRadians) * index) / ARC_SEGMENT_COUNT,
    ),
  );
}

export function formatPathData(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getDistanceToEdge(point: Point, start: Point, end: Point): number {
  const squaredLength = getDistance(start, end) ** 2;
  if (squaredLength === 0) return getDistance(point, start);

  const projection = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = Math.min(1, Math.max(0, projection / squaredLength));

  return getDistance(point, interpolatePoint(start, end, fraction));
}

function isEdgeRightOfPoint(point: Point, start: Point, end: Point): boolean {
  const isStartBelow = start.y > point.y;
  const isEndBelow = end.y > point.y;
  if (isStartBelow === isEndBelow) return false;

  return interpolatePoint(start, end, (point.y - start.y) / (end.y - start.y)).x > point.x;
}

/** By the even-odd rule. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  const crossings = polygon.filter((end, index) =>
    isEdgeRightOfPoint(point, polygon.at(index - 1) ?? end, end),
  );

  return crossings.length % 2 === 1;
}

export function getDistanceToOutline(point: Point, polygon: readonly Point[]): number {
  return Math.min(
    ...polygon.map((end, index) => getDistanceToEdge(point, polygon.at(index - 1) ?? end, end)),
  );
}
