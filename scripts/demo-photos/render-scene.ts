import { getLength, getTruckDistance, getTruckMaterial, type Vector } from './truck-model';

export interface SceneView {
  cameraPosition: Vector;
  target: Vector;
  isDirty: boolean;
}

const FOCAL_LENGTH = 1.04;
const MAX_DISTANCE = 13;
const SURFACE_DISTANCE = 0.002;
const SUN_DIRECTION = normalizeVector([0.35, 0.85, -0.4]);

function normalizeVector([x, y, z]: Vector): Vector {
  const length = getLength(x, y, z);
  return [x / length, y / length, z / length];
}

function addScaled(origin: Vector, direction: Vector, scale: number): Vector {
  return [
    origin[0] + direction[0] * scale,
    origin[1] + direction[1] * scale,
    origin[2] + direction[2] * scale,
  ];
}

function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function mixColors(first: Vector, second: Vector, fraction: number): Vector {
  return addScaled(first, addScaled(second, first, -1), Math.min(1, Math.max(0, fraction)));
}

function getNoise(x: number, y: number): number {
  return (Math.sin(x * 1.7 + Math.sin(y * 2.3) * 2) + Math.sin(y * 3.1 + Math.sin(x * 4.1) * 1.5)) / 4 + 0.5;
}

function getSkyColor([x, y, z]: Vector): Vector {
  const azimuth = Math.abs(Math.atan2(z, x));
  const treeHeight = 0.045 + 0.05 * getNoise(azimuth * 5, 1) + 0.012 * getNoise(azimuth * 40, 2);
  if (y < treeHeight)
    return mixColors([0.05, 0.13, 0.05], [0.12, 0.24, 0.09], getNoise(azimuth * 50, y * 70));

  return mixColors([0.75, 0.85, 0.95], [0.25, 0.48, 0.88], y * 3);
}

function getGroundColor([x, , z]: Vector): Vector {
  const isLawn = Math.abs(z) > 4.5 || Math.abs(x) > 9;
  const isJoint = Math.abs((x + 30) % 3) < 0.025 || Math.abs((z + 31.5) % 3) < 0.025;
  const concrete = mixColors(
    [0.5, 0.49, 0.46],
    [0.3, 0.3, 0.29],
    isJoint ? 1 : getNoise(x * 2, z * 2) * 0.15,
  );
  const lawn = mixColors([0.13, 0.26, 0.07], [0.18, 0.32, 0.1], getNoise(x, z));

  return mixColors(
    [0.03, 0.03, 0.04],
    isLawn ? lawn : concrete,
    Math.max(Math.abs(x + 0.2) - 2.5, Math.abs(z - 0.2) - 0.85) * 1.5,
  );
}

function getTruckColor(point: Vector, direction: Vector, isDirty: boolean): Vector {
  const [x, y, z] = point;
  const distance = getTruckDistance(x, y, z);
  const normal = normalizeVector([
    getTruckDistance(x + SURFACE_DISTANCE, y, z) - distance,
    getTruckDistance(x, y + SURFACE_DISTANCE, z) - distance,
    getTruckDistance(x, y, z + SURFACE_DISTANCE) - distance,
  ]);

  const isScratch =
    z < 0 &&
    Math.abs(x - 0.45) < 0.16 &&
    Math.abs(y - 0.98 - (x - 0.45) * 0.2 - Math.sin(x * 30) * 0.003) < 0.003;
  const isChip = y > 1.1 && Math.min(getLength(x - 2.3, z - 0.3), getLength(x - 2.2, z - 0.42)) < 0.012;
  if (isScratch || isChip) return [0.8, 0.82, 0.85];

  const material = getTruckMaterial(point);
  const dirtFraction = isDirty
    ? 0.12 + Math.max(0, 1.15 - y) * (0.35 + 0.35 * getNoise((x + z) * 4, y * 5))
    : 0;
  const surfaceColor = mixColors(material.color, [0.3, 0.23, 0.15], dirtFraction);
  const litColor = mixColors([0, 0, 0], surfaceColor, 0.68 + 0.42 * getDotProduct(normal, SUN_DIRECTION));
  const incidence = getDotProduct(direction, normal);
  const reflectedColor = mixColors(
    [0.05, 0.06, 0.08],
    [0.7, 0.82, 1],
    addScaled(direction, normal, -2 * incidence)[1] * 3 + 0.3,
  );

  return mixColors(
    litColor,
    reflectedColor,
    material.gloss * (isDirty ? 0.3 : 1) * (0.35 + (1 + incidence) ** 3),
  );
}

function traceRay({ cameraPosition, isDirty }: SceneView, direction: Vector): Vector {
  const groundDistance = direction[1] < 0 ? -cameraPosition[1] / direction[1] : Infinity;

  for (let distance = 0; distance < Math.min(groundDistance, MAX_DISTANCE);) {
    const point = addScaled(cameraPosition, direction, distance);
    const stepDistance = getTruckDistance(point[0], point[1], point[2]);
    if (stepDistance < SURFACE_DISTANCE) return getTruckColor(point, direction, isDirty);
    distance += stepDistance * 0.9;
  }

  return groundDistance < 45
    ? getGroundColor(addScaled(cameraPosition, direction, groundDistance))
    : getSkyColor(direction);
}

/** Returns the RGBA pixels of the truck on a driveway, as seen from `view`. */
export function renderScene(view: SceneView, width: number, height: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  const forward = normalizeVector(addScaled(view.target, view.cameraPosition, -1));
  const right = normalizeVector([-forward[2], 0, forward[0]]);
  const up = normalizeVector(addScaled([0, 1, 0], forward, -forward[1]));

  for (let index = 0; index < width * height; index += 1) {
    const offsetX = ((index % width) - width / 2) / width / FOCAL_LENGTH;
    const offsetY = (height / 2 - Math.floor(index / width)) / width / FOCAL_LENGTH;
    const color = traceRay(view, normalizeVector(addScaled(addScaled(forward, right, offsetX), up, offsetY)));

    pixels.set(
      color.map((channel) => Math.sqrt(channel) * 255),
      index * 4,
    );
  }

  return pixels;
}
