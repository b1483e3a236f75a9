// A pickup truck as a signed distance field, in meters: x points forward, y up, z to the passenger's side.

export type Vector = readonly [number, number, number];

export interface Material {
  color: Vector;
  gloss: number;
}

const FRONT_AXLE_X = 1.75;
const REAR_AXLE_X = -1.6;
const WHEEL_RADIUS = 0.43;

const PAINT: Material = { color: [0.05, 0.2, 0.55], gloss: 0.3 };
const GLASS: Material = { color: [0.02, 0.04, 0.06], gloss: 0.35 };
const TRIM: Material = { color: [0.025, 0.025, 0.03], gloss: 0.02 };
const CHROME: Material = { color: [0.62, 0.64, 0.68], gloss: 0.4 };
const HEADLIGHT: Material = { color: [1, 1, 0.92], gloss: 0.3 };
const TAILLIGHT: Material = { color: [0.7, 0.02, 0.02], gloss: 0.3 };

export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Each argument is the distance beyond the box's half extent on one axis. */
function getBoxDistance(x: number, y: number, z: number, cornerRadius: number): number {
  const innerX = x + cornerRadius;
  const innerY = y + cornerRadius;
  const innerZ = z + cornerRadius;
  const outsideDistance = getLength(Math.max(innerX, 0), Math.max(innerY, 0), Math.max(innerZ, 0));

  return outsideDistance + Math.min(Math.max(innerX, innerY, innerZ), 0) - cornerRadius;
}

function getAxleOffset(x: number): number {
  return x - (x > 0 ? FRONT_AXLE_X : REAR_AXLE_X);
}

export function getTruckDistance(x: number, y: number, signedZ: number): number {
  const z = Math.abs(signedZ);
  const axleDistance = getLength(getAxleOffset(x), y - WHEEL_RADIUS);
  const hoodDrop = Math.max(0, x - 1.2) * 0.05;
  const cabHeight = y - 1.25;

  const body = getBoxDistance(
    Math.abs(x) - 2.75,
    Math.max(y + hoodDrop - 1.3, 0.42 - y),
    z - 1 + 0.25 * (y - 0.9) ** 2,
    0.14,
  );
  const cab = getBoxDistance(
    Math.max((x - 1.4 + cabHeight * 1.05) * 0.7, -1.05 - x + cabHeight * 0.12),
    Math.abs(y - 1.45) - 0.47,
    z - 0.95 + cabHeight * 0.24,
    0.12,
  );
  const bed = getBoxDistance(Math.abs(x + 1.9) - 0.74, 1 - y, z - 0.82, 0.04);
  const wheelArch = Math.max(axleDistance - 0.53, 0.55 - z);
  const wheel = getBoxDistance(axleDistance - WHEEL_RADIUS, Math.abs(z - 0.85) - 0.16, -1, 0.07);
  const bumper = getBoxDistance(
    Math.abs(Math.abs(x) - 2.68) - 0.18,
    Math.abs(y - 0.54) - 0.11,
    z - 0.99,
    0.08,
  );
  const mirror = getBoxDistance(
    Math.abs(x - 1.02) - 0.05,
    Math.abs(y - 1.39) - 0.08,
    Math.abs(z - 1.04) - 0.14,
    0.04,
  );

  return Math.min(Math.max(body, -bed, -wheelArch), cab, wheel, bumper, mirror);
}

function getWheelMaterial(offsetX: number, offsetY: number): Material {
  const radius = getLength(offsetX, offsetY);
  const isSpoke = Math.cos(6 * Math.atan2(offsetY, offsetX)) > 0.1;

  return radius < 0.28 && (radius > 0.25 || radius < 0.08 || isSpoke) ? CHROME : TRIM;
}

function getCabMaterial(x: number, y: number, z: number): Material {
  const cabHeight = y - 1.25;
  if (z > 0.96) return TRIM;
  if (y > 1.8) return PAINT;
  if (z < 0.82 - cabHeight * 0.24) return GLASS;
  if (x < -0.82 || x > 1.18 - cabHeight * 1.05) return PAINT;

  return Math.abs(x - 0.02) < 0.05 ? TRIM : GLASS;
}

function getBodyMaterial(x: number, y: number, z: number): Material {
  if (Math.abs(x) > 2.49 && y < 0.655) return z < 0.17 ? HEADLIGHT : CHROME;
  if (x > 2.5 && z > 0.64 && Math.abs(y - 0.99) < 0.09) return HEADLIGHT;
  if (x > 2.7 && z < 0.6 && Math.abs(y - 0.9) < 0.19) return Math.sin(y * 66) > 0.6 ? CHROME : TRIM;
  if (x < -2.56 && z > 0.8 && Math.abs(y - 1) < 0.17) return TAILLIGHT;
  if (x < -2.7 && z < 0.14 && Math.abs(y - 1.1) < 0.03) return TRIM;

  const isDoorSeam = [1.15, 0.02, -0.92, -1.08].some((seamX) => Math.abs(x - seamX) < 0.008);
  const isDoorHandle =
    Math.abs(y - 1.13) < 0.022 && [0.22, -0.72].some((handleX) => Math.abs(x - handleX) < 0.1);

  return z > 0.85 && (isDoorSeam || isDoorHandle) ? TRIM : PAINT;
}

export function getTruckMaterial([x, y, signedZ]: Vector): Material {
  const z = Math.abs(signedZ);

  if (getLength(getAxleOffset(x), y - WHEEL_RADIUS) < 0.57)
    return z > 0.95 ? getWheelMaterial(getAxleOffset(x), y - WHEEL_RADIUS) : TRIM;
  if (Math.abs(x + 1.9) < 0.76 && z < 0.84) return TRIM;

  return y > 1.32 ? getCabMaterial(x, y, z) : getBodyMaterial(x, y, z);
}
