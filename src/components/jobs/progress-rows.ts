import { isSameDay } from 'date-fns/isSameDay';

import type { ReportSummary } from '@/db/repositories/report-summary-repository';
import type { Quote } from '@/db/schema/quote-tables';
import { isJobOpen } from '@/domain/job';
import type { JobStep } from '@/domain/job-step';
import { formatMoney } from '@/domain/money';
import { ANGLES } from '@/domain/report';
import type { JobOverview } from '@/services/jobs/job-overview';
import { formatDate, formatTime } from '@/utils/format-date';
import { formatCount, joinDetails } from '@/utils/format-text';

export type ProgressTarget = { step: JobStep } | { quoteId: string } | { reportId: string };

export interface ProgressRow {
  title: string;
  subtitle: string;
  isDone: boolean;
  /** What a press opens; null when the row is not pressable. */
  target: ProgressTarget | null;
}

const HAND_BACK_ROW: ProgressRow = {
  title: 'Hand-back',
  subtitle: `Retake ${ANGLES.length} photos, then sign`,
  isDone: false,
  target: null,
};

function formatTimeOrDate(timestamp: number, now: number): string {
  return isSameDay(timestamp, now) ? formatTime(timestamp) : formatDate(timestamp);
}

function formatUnsignedProgress(photoCount: number): string {
  return `${photoCount} of ${ANGLES.length} photos · not signed`;
}

function buildQuoteRow(quote: Quote, now: number): ProgressRow {
  const approvalMethod = quote.approvalSignatureFileId === null ? 'Marked approved' : 'Signed';

  return {
    title: 'Quote approved',
    subtitle: quote.approvedAt === null ? '' : `${approvalMethod} ${formatTimeOrDate(quote.approvedAt, now)}`,
    isDone: true,
    target: { quoteId: quote.id },
  };
}

function buildCheckInRow(job: JobOverview, report: ReportSummary, now: number): ProgressRow {
  if (report.checkInSignedAt === null) {
    return {
      title: 'Check-in',
      subtitle: formatUnsignedProgress(report.checkInPhotoCount),
      isDone: false,
      target: isJobOpen(job.status) ? { step: 'resumeCheckIn' } : null,
    };
  }

  return {
    title: 'Checked in',
    subtitle: joinDetails([
      formatCount(report.checkInPhotoCount, 'photo'),
      formatCount(report.markCount, 'mark'),
      `signed ${formatTimeOrDate(report.checkInSignedAt, now)}`,
    ]),
    isDone: true,
    target: { reportId: report.id },
  };
}

function buildHandBackRow(job: JobOverview, report: ReportSummary, now: number): ProgressRow {
  if (report.handBackSignedAt === null) {
    if (job.status === 'cancelled') return { ...HAND_BACK_ROW, subtitle: 'Not signed' };

    const hasPhotos = report.handBackPhotoCount > 0;

    return {
      ...HAND_BACK_ROW,
      subtitle: hasPhotos ? formatUnsignedProgress(report.handBackPhotoCount) : HAND_BACK_ROW.subtitle,
      target: { step: 'startHandBack' },
    };
  }

  return {
    title: 'Handed back',
    subtitle: joinDetails([
      formatCount(report.handBackPhotoCount, 'photo'),
      `signed ${formatTimeOrDate(report.handBackSignedAt, now)}`,
    ]),
    isDone: true,
    target: { reportId: report.id },
  };
}

function buildReportRows(job: JobOverview, report: ReportSummary, now: number): ProgressRow[] {
  const checkInRow = buildCheckInRow(job, report, now);
  if (report.state !== 'draft') return [checkInRow, buildHandBackRow(job, report, now)];

  return isJobOpen(job.status) ? [checkInRow, HAND_BACK_ROW] : [checkInRow];
}

function buildRowsWithoutReport({ status }: JobOverview): ProgressRow[] {
  if (status === 'cancelled') return [];
  if (status === 'completed')
    return [{ title: 'Work done', subtitle: 'No condition report', isDone: true, target: null }];

  return [
    {
      title: 'Check-in',
      subtitle: 'Photos and marks, then sign',
      isDone: false,
      target: { step: 'startCheckIn' },
    },
    HAND_BACK_ROW,
  ];
}

function buildPaymentRows({ status, invoiceId, paidCents, balanceCents }: JobOverview): ProgressRow[] {
  const row: ProgressRow = {
    title: 'Payment',
    subtitle: '',
    isDone: false,
    target: { step: 'collectPayment' },
  };
  const paidText = paidCents > 0 ? `${formatMoney(paidCents)} paid` : null;

  if (invoiceId === null && status === 'cancelled') return [];
  if (invoiceId === null && isJobOpen(status))
    return [{ ...row, subtitle: 'Send an invoice or take a deposit' }];
  if (balanceCents <= 0) return [{ ...row, subtitle: paidText ?? 'Nothing due', isDone: true }];

  return [{ ...row, subtitle: joinDetails([`${formatMoney(balanceCents)} due`, paidText]) }];
}

/** Lists the job's steps in order: its quote, both phases of each report, and payment. */
export function buildProgressRows(job: JobOverview, now: number): ProgressRow[] {
  const quoteRows = job.quote ? [buildQuoteRow(job.quote, now)] : [];
  const reportRows =
    job.reports.length > 0
      ? job.reports.flatMap((report) => buildReportRows(job, report, now))
      : buildRowsWithoutReport(job);

  return [...quoteRows, ...reportRows, ...buildPaymentRows(job)];
}
