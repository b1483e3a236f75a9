import type { DamageType } from '@/domain/report';
import type { VehicleSize } from '@/domain/vehicle';

export const DIAGRAM_BODIES = ['car', 'suv', 'truck'] as const;
export type DiagramBody = (typeof DIAGRAM_BODIES)[number];

/** In SVG user units, equal for every body. */
export const DIAGRAM_WIDTH = 460;
export const DIAGRAM_HEIGHT = 420;

/** `x` and `y` are fractions of the diagram's size. A mark's number is its index in the list plus 1. */
export interface DiagramMark {
  x: number;
  y: number;
  type: DamageType;
}

const BODY_BY_SIZE: Record<VehicleSize, DiagramBody> = {
  coupe: 'car',
  sedan: 'car',
  smallSUV: 'suv',
  largeSUV: 'suv',
  truck: 'truck',
  oversize: 'suv',
};

export function getDiagramBody(size: VehicleSize): DiagramBody {
  return BODY_BY_SIZE[size];
}
