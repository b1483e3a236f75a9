import type { InvoiceStatus } from '@/domain/invoice';
import type { JobStatus } from '@/domain/job';
import type { QuoteStatus } from '@/domain/quote';
import type { Tone } from '@/theme/colors';

export const JOB_STATUS_TONES: Record<JobStatus, Tone> = {
  scheduled: 'neutral',
  enRoute: 'active',
  inProgress: 'active',
  completed: 'success',
  cancelled: 'danger',
};

export const QUOTE_STATUS_TONES: Record<QuoteStatus, Tone> = {
  draft: 'neutral',
  sent: 'active',
  approved: 'warning',
  booked: 'success',
  declined: 'danger',
};

export const INVOICE_STATUS_TONES: Record<InvoiceStatus, Tone> = {
  unpaid: 'danger',
  partial: 'warning',
  paid: 'success',
};
