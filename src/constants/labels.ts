import type { InvoiceStatus, PaymentMethod } from '@/domain/invoice';
import type { JobStatus } from '@/domain/job';
import type { QuoteStatus } from '@/domain/quote';
import type { Angle, DamageType } from '@/domain/report';
import type { VehicleSize } from '@/domain/vehicle';

export const VEHICLE_SIZE_LABELS: Record<VehicleSize, string> = {
  coupe: 'Coupe',
  sedan: 'Sedan',
  smallSUV: 'Small SUV',
  largeSUV: 'Large SUV',
  truck: 'Truck',
  oversize: 'Oversize',
};

export const QUOTE_STATUS_LABELS: Record<QuoteStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  approved: 'Approved',
  booked: 'Booked',
  declined: 'Declined',
};

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  enRoute: 'En route',
  inProgress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  unpaid: 'Unpaid',
  partial: 'Partial',
  paid: 'Paid',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  cardElsewhere: 'Card',
  venmo: 'Venmo',
  zelle: 'Zelle',
  cashApp: 'Cash App',
  check: 'Check',
};

export const DAMAGE_TYPE_LABELS: Record<DamageType, string> = {
  scratch: 'Scratch',
  chip: 'Rock chip',
  dent: 'Dent',
  curbRash: 'Curb rash',
  swirl: 'Swirls',
  stain: 'Stain',
  crack: 'Crack',
  other: 'Other',
};

export const ANGLE_LABELS: Record<Angle, string> = {
  1: 'Front',
  2: 'Front left',
  3: 'Left side',
  4: 'Rear left',
  5: 'Rear',
  6: 'Rear right',
  7: 'Right side',
  8: 'Front right',
};
