import type { BodyDrawing, Material, Part } from './body-drawing';
import { CAR_DRAWING } from './car-drawing';
import { DIAGRAM_WIDTH, type DiagramBody } from './diagram-body';
import { createArc, flattenPath, formatPathData, getPointOnCircle, type Point } from './polygon';
import { SUV_DRAWING } from './suv-drawing';
import { TRUCK_DRAWING } from './truck-drawing';

interface Outline {
  panelName: string | null;
  material: Material;
  points: Point[];
}

/** `points` and `pathData` describe the same outline, in the diagram's user units. */
export interface DiagramShape extends Outline {
  view: 'top' | 'side';
  pathData: string;
}

const DRAWINGS: Record<DiagramBody, BodyDrawing> = {
  car: CAR_DRAWING,
  suv: SUV_DRAWING,
  truck: TRUCK_DRAWING,
};

const CENTER_X = DIAGRAM_WIDTH / 2;
const FRONT_Y = 10;
/** From the center line to the roof of a side view. */
const SIDE_VIEW_OFFSET = 84;
const WHEEL_ARCH_GAP = 4;
const SPOKE_COUNT = 5;

const shapesByBody = new Map<DiagramBody, DiagramShape[]>();

function parsePart([panelName, material, pathData]: Part): Outline {
  return { panelName, material, points: flattenPath(pathData) };
}

function mirrorPoints(points: readonly Point[]): Point[] {
  return points.map(({ x, y }) => ({ x: -x, y }));
}

function createPair({ panelName, material, points }: Outline): Outline[] {
  return [
    { panelName: panelName && `left ${panelName}`, material, points: mirrorPoints(points) },
    { panelName: panelName && `right ${panelName}`, material, points },
  ];
}

function joinHalves(rightHalf: Outline): Outline {
  return { ...rightHalf, points: [...rightHalf.points, ...mirrorPoints(rightHalf.points).reverse()] };
}

function createWheel(
  { axleOffsets, wheelRadius, sillHeight }: BodyDrawing,
  axle: 'front' | 'rear',
): Outline[] {
  const center = { x: axleOffsets[axle], y: wheelRadius };
  const archRadius = wheelRadius + WHEEL_ARCH_GAP;
  const sillRadians = Math.asin((sillHeight - wheelRadius) / archRadius);
  const rimRadius = wheelRadius * 0.7;

  const spokeGaps = Array.from({ length: SPOKE_COUNT }, (_, index): Outline => {
    const radians = (2 * Math.PI * index) / SPOKE_COUNT;
    const outerPoints = [-0.36, -0.12, 0.12, 0.36].map((offset) =>
      getPointOnCircle(center, rimRadius * 0.84, radians + offset),
    );

    return {
      panelName: null,
      material: 'tire',
      points: [getPointOnCircle(center, rimRadius * 0.36, radians), ...outerPoints],
    };
  });

  return [
    {
      panelName: null,
      material: 'trim',
      points: createArc(center, archRadius, sillRadians, Math.PI - sillRadians),
    },
    { panelName: `${axle} wheel`, material: 'tire', points: createArc(center, wheelRadius) },
    { panelName: null, material: 'rim', points: createArc(center, rimRadius) },
    ...spokeGaps,
  ];
}

function createTopView(drawing: BodyDrawing): Outline[] {
  return [
    ...drawing.pairedParts.map(parsePart).flatMap(createPair),
    ...drawing.centerParts.map(parsePart).map(joinHalves),
    ...drawing.pairedFittings.map(parsePart).flatMap(createPair),
  ];
}

/** Folds each side outward, so that its roof is next to the top view and its wheels are at the edge. */
function createSideViews(drawing: BodyDrawing): Outline[] {
  const groundOffset = SIDE_VIEW_OFFSET + drawing.height;
  const outlines = [
    ...drawing.sideParts.map(parsePart),
    ...createWheel(drawing, 'front'),
    ...createWheel(drawing, 'rear'),
  ];

  return outlines
    .map((outline) => ({
      ...outline,
      points: outline.points.map(({ x, y }) => ({ x: groundOffset - y, y: x })),
    }))
    .flatMap(createPair);
}

function createShape(outline: Outline, view: DiagramShape['view']): DiagramShape {
  const points = outline.points.map(({ x, y }) => ({ x: CENTER_X + x, y: FRONT_Y + y }));
  const closeCommand = outline.material === 'line' ? '' : 'Z';

  return { ...outline, view, points, pathData: formatPathData(points) + closeCommand };
}

/** Returns the shapes in paint order. The screen, the PDF and panel naming all read this one geometry. */
export function getDiagramShapes(body: DiagramBody): readonly DiagramShape[] {
  const shapes = shapesByBody.get(body) ?? [
    ...createSideViews(DRAWINGS[body]).map((outline) => createShape(outline, 'side')),
    ...createTopView(DRAWINGS[body]).map((outline) => createShape(outline, 'top')),
  ];
  shapesByBody.set(body, shapes);

  return shapes;
}
