import { NOT_LEGAL_ADVICE_TEXT } from '@/constants/legal-text';
import {
  CODE_LABELS,
  CUSTOMER_ABSENT_TEXT,
  NO_MARKS_TEXT,
  REPORT_PHASE_LABELS,
  WAIVER_NOT_ACCEPTED_TEXT,
} from '@/constants/report-text';
import type { Addendum } from '@/db/schema/evidence-tables';
import { formatVerificationCode } from '@/domain/verification-code';
import type { CheckInContent } from '@/schemas/report-snapshot';
import { renderDiagramSvg } from '@/services/diagram/render-diagram-svg';
import { type Html, html, renderMultilineText, trustMarkup } from '@/services/pdf/html';
import { renderCustomerAndVehicle, renderSection, renderSignature } from '@/services/pdf/pdf-blocks';
import { getPdfBranding } from '@/services/pdf/pdf-branding';
import { renderPdfDocument } from '@/services/pdf/pdf-document';
import type { ServiceContext } from '@/services/service-context';
import { describeChecklist } from '@/utils/describe-checklist';
import {
  formatDateAtOffset,
  formatDateTimeAtOffset,
  formatDateTimeWithOffset,
  getUtcOffsetMinutes,
} from '@/utils/format-signed-time';
import { formatCount } from '@/utils/format-text';

import { readReportImages } from './report-pdf-images';
import { type PrintableReport, renderAnglePhotosSection, renderMarksSection } from './report-pdf-photos';
import { REPORT_PDF_STYLES } from './report-pdf-styles';
import { DamagedSnapshotError, listReportPhases, type SignedPhase, type SignedReport } from './signed-report';
import { describeFailure, type VerificationFailure, verifyReport } from './verify-report';

const CODE_EXPLANATION =
  'Each code is computed from the details, photos and signature that were signed. Changing any of them changes the code, so keep this copy.';

function renderFailures(failures: readonly VerificationFailure[]): Html | null {
  if (failures.length === 0) return null;

  return html`
    <section class="warning">
      <p class="strong">This copy is incomplete. It leaves out files that no longer match what was signed.</p>
      <p class="small">${failures.map(describeFailure).join('. ')}.</p>
    </section>
  `;
}

function renderCodePanel({ phase, code, signer, signedAt, utcOffsetMinutes }: SignedPhase): Html {
  return html`
    <div class="code-panel">
      <p class="label">${CODE_LABELS[phase]}</p>
      <p class="code">${formatVerificationCode(code)}</p>
      <p class="muted small">
        ${REPORT_PHASE_LABELS[phase]} signed ${formatDateTimeAtOffset(signedAt, utcOffsetMinutes)}
      </p>
      ${signer.role === 'detailer' && html`<p class="strong small">${CUSTOMER_ABSENT_TEXT}</p>`}
    </div>
  `;
}

function renderCodes({ checkIn, handBack }: SignedReport): Html {
  const pendingPanel = html`
    <div class="code-panel">
      <p class="label">${CODE_LABELS.handBack}</p>
      <p class="muted">Issued when the hand-back is signed. This copy covers the check-in only.</p>
    </div>
  `;

  return html`<section class="columns">
    ${renderCodePanel(checkIn)} ${handBack ? renderCodePanel(handBack) : pendingPanel}
  </section>`;
}

function renderChecklistAndDiagram({ checklist, diagramBody, marks }: CheckInContent): Html {
  const entries = describeChecklist(checklist).map(
    ({ label, value, note }) => html`
      <div class="checklist-entry">
        <p class="checklist-answer"><span>${label}</span><span class="strong">${value}</span></p>
        <p class="muted small">${renderMultilineText(note)}</p>
      </div>
    `,
  );
  const diagramCaption =
    marks.length === 0
      ? NO_MARKS_TEXT
      : `${formatCount(marks.length, 'mark')}. Front at the top; left is the driver’s side.`;

  return html`
    <section class="columns">
      <div>
        <h2>Checklist</h2>
        ${entries}
      </div>
      <div>
        <div class="diagram keep-together">
          <h2>Damage diagram</h2>
          ${trustMarkup(renderDiagramSvg(diagramBody, marks))}
          <p class="muted small">${diagramCaption}</p>
        </div>
      </div>
    </section>
  `;
}

function renderParagraph(label: string, text: string): Html {
  return html`
    <div class="paragraph">
      <p class="label">${label}</p>
      <p>${renderMultilineText(text)}</p>
    </div>
  `;
}

function renderWaiverAndSignatures(report: PrintableReport): Html {
  const { checkIn, handBack } = report;
  const signatures = listReportPhases(report).map(
    ({ phase, code, signer, signature, signedAt, utcOffsetMinutes }) =>
      renderSignature({
        label: `${REPORT_PHASE_LABELS[phase]} signature`,
        dataUri: report.dataUrisByFileId.get(signature.id) ?? null,
        signerName: signer.name,
        details: [
          signer.role === 'detailer' ? CUSTOMER_ABSENT_TEXT : '',
          formatDateTimeWithOffset(signedAt, utcOffsetMinutes),
          `${CODE_LABELS[phase]} ${formatVerificationCode(code)}`,
        ],
      }),
  );

  // One block, so that the signatures are on the page of the text that they confirm.
  return renderSection('Waiver and signatures', [
    html`
      ${renderParagraph('At check-in', checkIn.waiverText)}
      ${checkIn.signer.role === 'detailer' && html`<p class="paragraph strong">${WAIVER_NOT_ACCEPTED_TEXT}</p>`}
      ${handBack && renderParagraph('At hand-back', handBack.statementText)}
      <div class="keep-together"><div class="columns">${signatures}</div></div>
    `,
  ]);
}

function renderAddenda(addenda: readonly Addendum[]): Html | null {
  if (addenda.length === 0) return null;

  return renderSection(
    'Addenda',
    addenda.map(({ text, createdAt }) => {
      const dateTimeText = formatDateTimeWithOffset(createdAt, getUtcOffsetMinutes(createdAt));

      return renderParagraph(`${dateTimeText} · Added by the detailer; not covered by the signatures`, text);
    }),
  );
}

/** Verifies the report and returns its HTML. A file that fails verification is named and left out. */
export async function renderReportHtml(context: ServiceContext, report: SignedReport): Promise<string> {
  const { checkIn, reportId, versionId } = report;
  const failures = await verifyReport(context, { reportId, snapshotId: versionId });
  if (failures.some((failure) => failure.fileId === null)) throw new DamagedSnapshotError(versionId);

  const dataUrisByFileId = await readReportImages(context.platform, report, failures);
  const printableReport = { ...report, failures, dataUrisByFileId };
  const sections = [
    renderFailures(failures),
    renderCustomerAndVehicle(checkIn.customer, checkIn.vehicle),
    renderCodes(report),
    renderChecklistAndDiagram(checkIn),
    renderMarksSection(printableReport),
    renderAnglePhotosSection(printableReport),
    renderWaiverAndSignatures(printableReport),
    renderAddenda(report.addenda),
  ].filter((section) => section !== null);

  return renderPdfDocument({
    branding: await getPdfBranding(context),
    title: 'Condition report',
    details: [formatDateAtOffset(checkIn.signedAt, checkIn.utcOffsetMinutes)],
    styles: REPORT_PDF_STYLES,
    body: sections.slice(0, -1),
    // The last section stays with the disclaimer, which would otherwise be alone on a page.
    closing: [
      sections.at(-1),
      html`<p class="disclaimer muted small">${NOT_LEGAL_ADVICE_TEXT} ${CODE_EXPLANATION}</p>`,
    ],
  });
}
