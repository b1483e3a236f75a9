import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from '@/domain/diagram/diagram-body';

const DIAGRAM_POINTS_PER_UNIT = 0.5;

export const REPORT_PDF_STYLES = `
.code-panel { background: #f3f3f3; border-radius: 4pt; padding: 8pt 12pt; }
.code { font: 700 16pt/1.25 Menlo, 'Roboto Mono', 'DejaVu Sans Mono', monospace; }
.warning { border: 1.5pt solid #b91c1c; border-radius: 4pt; color: #991b1b; padding: 8pt 12pt; }

.diagram svg {
  display: block;
  height: ${DIAGRAM_HEIGHT * DIAGRAM_POINTS_PER_UNIT}pt;
  margin: 0 auto 4pt;
  width: ${DIAGRAM_WIDTH * DIAGRAM_POINTS_PER_UNIT}pt;
}
.diagram p { text-align: center; }
.checklist-entry { border-bottom: 0.75pt solid #e5e5e5; margin-bottom: 6pt; padding-bottom: 6pt; }
.checklist-answer { display: flex; justify-content: space-between; }

.photo-row { display: flex; gap: 10pt; padding-bottom: 8pt; }
.photo-row > * { flex: 1; min-width: 0; }
.photo {
  aspect-ratio: var(--aspect-ratio);
  background: #f3f3f3;
  display: block;
  object-fit: contain;
  width: 100%;
}
div.photo { align-items: center; display: flex; justify-content: center; padding: 8pt; text-align: center; }
figcaption { font-size: 8.5pt; margin-top: 4pt; }
.angle-caption { column-gap: 8pt; display: flex; flex-wrap: wrap; justify-content: space-between; }
.mark-caption { display: flex; gap: 5pt; }
.mark-number {
  border-radius: 50%;
  color: #ffffff;
  flex: none;
  font-size: 8pt;
  font-weight: 700;
  height: 15pt;
  line-height: 15pt;
  text-align: center;
  width: 15pt;
}

.paragraph { padding-bottom: 8pt; }
.disclaimer { border-top: 0.75pt solid #d4d4d4; margin-top: 12pt; padding-top: 8pt; }
`;
