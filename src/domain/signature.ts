export interface Point {
  x: number;
  y: number;
}

/** The points between one touch and its release. `y` is 0 on the signature line, so they follow it on rotation. */
export type Stroke = readonly Point[];

export interface PadSize {
  width: number;
  height: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const SIGNATURE_COLOR = '#171717';
export const SIGNATURE_BACKGROUND_COLOR = '#ffffff';
export const SIGNATURE_STROKE_WIDTH = 3;
/** The signature line's position, as a fraction of the pad's height. */
export const BASELINE_FRACTION = 0.7;

// A gloved finger drifts by several points during a tap, so a dot is rarely a single point.
const MIN_STROKE_EXTENT = 24;
// Lines are widened in proportion, so that a large signature stays visible when printed small.
const MAX_EXTENT_PER_STROKE_WIDTH = 90;

function getBounds(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }

  return bounds;
}

function getExtent({ left, top, right, bottom }: Bounds): number {
  return Math.max(right - left, bottom - top);
}

/** Returns false for a blank pad and for dots alone. */
export function isSignatureValid(strokes: readonly Stroke[]): boolean {
  return strokes.some((stroke) => getExtent(getBounds(stroke)) >= MIN_STROKE_EXTENT);
}

/** Returns the factor, at most 1, at which `strokes` fit a pad that was resized after they were drawn. */
export function getFitScale(strokes: readonly Stroke[], { width, height }: PadSize): number {
  const { top, right, bottom } = getBounds(strokes.flat());
  const baselineY = height * BASELINE_FRACTION;
  const overflowRatio = Math.max(1, right / width, -top / baselineY, bottom / (height - baselineY));

  return 1 / overflowRatio;
}

/** Returns SVG path data that curves through the midpoints of `stroke`. Also runs on the UI thread. */
export function buildStrokePath(stroke: Stroke): string {
  'worklet';
  const segments = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1] ?? point;
    const control = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    const end = `${((point.x + nextPoint.x) / 2).toFixed(1)} ${((point.y + nextPoint.y) / 2).toFixed(1)}`;

    return index === 0 ? `M${control}L${end}` : `Q${control} ${end}`;
  });

  return segments.join('');
}

/** Returns a standalone SVG document, cropped to `strokes`. */
export function renderSignatureSvg(strokes: readonly Stroke[]): string {
  const bounds = getBounds(strokes.flat());
  const strokeWidth = Math.max(
    SIGNATURE_STROKE_WIDTH,
    Math.round(getExtent(bounds) / MAX_EXTENT_PER_STROKE_WIDTH),
  );
  const left = Math.floor(bounds.left) - strokeWidth;
  const top = Math.floor(bounds.top) - strokeWidth;
  const width = Math.ceil(bounds.right) + strokeWidth - left;
  const height = Math.ceil(bounds.bottom) + strokeWidth - top;

  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">` +
    `<path transform="translate(${-left} ${-top})" d="${strokes.map(buildStrokePath).join('')}" fill="none" ` +
    `stroke="${SIGNATURE_COLOR}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>` +
    '</svg>'
  );
}
