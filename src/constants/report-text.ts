import type { ReportPhase } from '@/domain/report';

export const REPORT_PHASE_LABELS: Record<ReportPhase, string> = {
  checkIn: 'Check-in',
  handBack: 'Hand-back',
};

export const PHOTO_PHASE_LABELS: Record<ReportPhase, string> = { checkIn: 'Before', handBack: 'After' };

export const CODE_LABELS: Record<ReportPhase, string> = {
  checkIn: 'Check-in code',
  handBack: 'Verification code',
};

export const HAND_BACK_STATEMENT_TEXT =
  'I have looked over the vehicle and the before and after photos, and they show its condition when the work was finished.';

export const CUSTOMER_ABSENT_TEXT = 'The customer was not present. Signed by the detailer.';

export const WAIVER_NOT_ACCEPTED_TEXT =
  'The customer was not present at check-in and did not sign this waiver.';

export const NO_MARKS_TEXT = 'No damage was marked at check-in.';

export const MOVED_AFTER_CHECK_IN_TEXT =
  'The signed check-in won’t show damage that happens before you return.';
