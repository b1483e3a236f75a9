import { INVOICE_STATUS_LABELS, JOB_STATUS_LABELS } from '@/constants/labels';
import { INVOICE_STATUS_TONES, JOB_STATUS_TONES } from '@/constants/status-tones';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { getInvoiceStatus } from '@/domain/invoice';
import type { Tone } from '@/theme/colors';

export interface JobBadge {
  label: string;
  tone: Tone;
}

/** Returns the badge of a job in a list: its payment status once it is completed, otherwise its own status. */
export function getJobBadge({ status, totals, paidCents }: JobSummary): JobBadge {
  if (status !== 'completed') return { label: JOB_STATUS_LABELS[status], tone: JOB_STATUS_TONES[status] };

  const invoiceStatus = getInvoiceStatus(totals.totalCents, paidCents);
  return { label: INVOICE_STATUS_LABELS[invoiceStatus], tone: INVOICE_STATUS_TONES[invoiceStatus] };
}
