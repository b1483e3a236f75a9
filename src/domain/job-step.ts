import { isJobOpen, type JobStatus } from './job';
import type { ReportState } from './report';

export type JobStep = 'startCheckIn' | 'resumeCheckIn' | 'startHandBack' | 'collectPayment' | 'bookAgain';

interface JobProgress {
  status: JobStatus;
  balanceCents: number;
  reports: readonly { state: ReportState }[];
}

export function getNextJobStep({ status, balanceCents, reports }: JobProgress): JobStep {
  if (status === 'completed' && balanceCents > 0) return 'collectPayment';
  if (!isJobOpen(status)) return 'bookAgain';
  if (reports.some((report) => report.state === 'checkedIn')) return 'startHandBack';

  return reports.some((report) => report.state === 'draft') ? 'resumeCheckIn' : 'startCheckIn';
}
