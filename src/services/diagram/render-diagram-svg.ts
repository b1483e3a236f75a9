import {
  DAMAGE_TYPE_COLORS,
  MARK_STYLE,
  MATERIAL_COLORS,
  OUTLINE_STYLE,
  SIDE_LABEL_FONT_SIZE,
  SIDE_LABELS,
} from '@/constants/diagram-style';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type DiagramBody,
  type DiagramMark,
} from '@/domain/diagram/diagram-body';
import { getDiagramShapes } from '@/domain/diagram/diagram-shapes';

function renderMark({ x, y, type }: DiagramMark, index: number): string {
  const { radius, borderWidth, baselineOffset, textColor } = MARK_STYLE;

  return [
    `<g transform="translate(${(x * DIAGRAM_WIDTH).toFixed(1)} ${(y * DIAGRAM_HEIGHT).toFixed(1)})">`,
    `<circle r="${radius}" fill="${DAMAGE_TYPE_COLORS[type]}" stroke="${textColor}" stroke-width="${borderWidth}"/>`,
    `<text y="${baselineOffset}" fill="${textColor}">${index + 1}</text>`,
    '</g>',
  ].join('');
}

/** Returns an `<svg>` element that takes its container's width. It contains no user text. */
export function renderDiagramSvg(body: DiagramBody, marks: readonly DiagramMark[]): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}">`,
    `<g stroke="${OUTLINE_STYLE.color}" stroke-width="${OUTLINE_STYLE.width}" stroke-linejoin="round">`,
    ...getDiagramShapes(body).map(
      ({ pathData, material }) => `<path d="${pathData}" fill="${MATERIAL_COLORS[material]}"/>`,
    ),
    '</g>',
    `<g fill="${OUTLINE_STYLE.color}" font-size="${SIDE_LABEL_FONT_SIZE}" font-weight="600" text-anchor="middle">`,
    ...SIDE_LABELS.map(({ text, x, y }) => `<text x="${x}" y="${y}">${text}</text>`),
    '</g>',
    `<g font-size="${MARK_STYLE.fontSize}" font-weight="700" text-anchor="middle">`,
    ...marks.map(renderMark),
    '</g></svg>',
  ].join('');
}
