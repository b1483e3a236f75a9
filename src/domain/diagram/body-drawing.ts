/** A `line` is an open stroke; every other material fills a closed shape. */
export type Material = 'paint' | 'glass' | 'trim' | 'tire' | 'rim' | 'headlight' | 'taillight' | 'line';

/** A part whose `panelName` is null is decoration: a mark on it takes the name of the panel below. */
export type Part = readonly [panelName: string | null, material: Material, pathData: string];

/** One vehicle, 400 units long. Each list is in paint order. Paired and side parts get "left" or "right". */
export interface BodyDrawing {
  /** Top view of the parts on the right side: x from the center line, y from the front. */
  pairedParts: readonly Part[];
  /** Top view of the right half of each part that spans the center line. Painted over `pairedParts`. */
  centerParts: readonly Part[];
  /** As `pairedParts`, but painted over `centerParts`. */
  pairedFittings: readonly Part[];
  /** Side view: x from the front, y from the ground. */
  sideParts: readonly Part[];
  height: number;
  sillHeight: number;
  wheelRadius: number;
  /** Distances from the front. */
  axleOffsets: { front: number; rear: number };
}
