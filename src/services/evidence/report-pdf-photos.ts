import { DAMAGE_TYPE_COLORS } from '@/constants/diagram-style';
import type { SignedMark } from '@/schemas/report-snapshot';
import { type Html, html, renderMultilineText } from '@/services/pdf/html';
import { renderSection } from '@/services/pdf/pdf-blocks';
import { splitIntoChunks } from '@/utils/collections';
import { describeMark } from '@/utils/describe-mark';
import { formatDateTimeAtOffset } from '@/utils/format-signed-time';

import { isMostlyPortrait, listAnglePhotos } from './report-photos';
import type { SignedReport } from './signed-report';
import { type FailureReason, findFailureReason, type VerificationFailure } from './verify-report';

export interface PrintableReport extends SignedReport {
  failures: readonly VerificationFailure[];
  dataUrisByFileId: ReadonlyMap<string, string | null>;
}

interface GridLayout {
  columnCount: number;
  /** Of each frame. A photo of another shape is letterboxed, never cropped. */
  aspectRatio: string;
}

const LANDSCAPE_GRID: GridLayout = { columnCount: 2, aspectRatio: '4 / 3' };
const PORTRAIT_GRID: GridLayout = { columnCount: 4, aspectRatio: '3 / 4' };
const LANDSCAPE_CLOSEUP_GRID: GridLayout = { columnCount: 3, aspectRatio: '4 / 3' };
// In a narrow column, the longest notes would be taller than a page.
const MAX_NARROW_NOTE_LENGTH = 300;

const PLACEHOLDER_TEXTS: Record<FailureReason, string> = {
  missing: 'The signed photo is missing',
  altered: 'Not shown: altered since signing',
};

function renderPhoto(report: PrintableReport, photoId: string): Html {
  const reason = findFailureReason(report.failures, photoId);
  if (reason) return html`<div class="photo warning">${PLACEHOLDER_TEXTS[reason]}</div>`;

  return html`<img class="photo" alt="" src="${report.dataUrisByFileId.get(photoId)}" />`;
}

/** Returns one block for each row, so that a page breaks only between rows. */
function renderGridRows(figures: readonly Html[], { columnCount, aspectRatio }: GridLayout): Html[] {
  return splitIntoChunks(figures, columnCount).map((rowFigures) => {
    const cells = Array.from({ length: columnCount }, (_, index) => rowFigures[index] ?? html`<div></div>`);

    return html`<div class="photo-row" style="--aspect-ratio: ${aspectRatio}">${cells}</div>`;
  });
}

function renderMark(report: PrintableReport, mark: SignedMark): Html {
  const { closeup } = mark;

  return html`
    <figure>
      ${closeup ? renderPhoto(report, closeup.id) : html`<div class="photo muted small">No close-up was taken</div>`}
      <figcaption class="mark-caption">
        <span class="mark-number" style="background: ${DAMAGE_TYPE_COLORS[mark.type]}">${mark.number}</span>
        <div>
          <p class="strong">${describeMark(mark)}</p>
          <p>${renderMultilineText(mark.note)}</p>
          <p class="muted">
            ${closeup && formatDateTimeAtOffset(closeup.takenAt, report.checkIn.utcOffsetMinutes)}
          </p>
        </div>
      </figcaption>
    </figure>
  `;
}

function selectMarksLayout(marks: readonly SignedMark[]): GridLayout {
  if (marks.some(({ note }) => note.length > MAX_NARROW_NOTE_LENGTH)) return LANDSCAPE_GRID;

  return isMostlyPortrait(marks.flatMap((mark) => mark.closeup ?? []))
    ? PORTRAIT_GRID
    : LANDSCAPE_CLOSEUP_GRID;
}

export function renderMarksSection(report: PrintableReport): Html | null {
  const figures = report.checkIn.marks.map((mark) => renderMark(report, mark));
  if (figures.length === 0) return null;

  const layout = selectMarksLayout(report.checkIn.marks);

  return renderSection('Damage found before work began', renderGridRows(figures, layout));
}

export function renderAnglePhotosSection(report: PrintableReport): Html {
  const photos = listAnglePhotos(report);
  const figures = photos.map(
    (photo) => html`
      <figure>
        ${renderPhoto(report, photo.id)}
        <figcaption class="angle-caption">
          <span class="strong">${photo.label}</span>
          <span class="muted">${photo.dateTimeText}</span>
        </figcaption>
      </figure>
    `,
  );

  return renderSection(
    report.handBack ? 'Before and after' : 'Check-in photos',
    renderGridRows(figures, isMostlyPortrait(photos) ? PORTRAIT_GRID : LANDSCAPE_GRID),
  );
}
