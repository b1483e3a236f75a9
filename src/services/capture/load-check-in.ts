import type { Database } from '@/db/database';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import {
  findLatestReport,
  getReportDraft,
  isJobCheckedIn,
  type ReportDraft,
} from '@/db/repositories/report-draft-repository';
import { type DiagramBody, getDiagramBody } from '@/domain/diagram/diagram-body';
import { listMissingAngles, type WizardStep } from '@/domain/report';
import { formatVehicleName } from '@/utils/format-text';

export interface OpenCheckIn {
  draft: ReportDraft;
  step: WizardStep;
  body: DiagramBody;
  customerName: string;
  vehicleName: string;
}

function getCurrentStep({ wizardStep, photos }: ReportDraft): WizardStep {
  // A sync can deliver the stored step before the photos.
  const lacksPhotos = wizardStep !== 'checklist' && listMissingAngles(photos.in).length > 0;

  return lacksPhotos ? 'angles' : wizardStep;
}

/** Returns null when the job's check-in is not started or is already signed. */
export async function loadCheckIn(database: Database, jobId: string): Promise<OpenCheckIn | null> {
  const report = await findLatestReport(database, jobId);
  if (!report || (await isJobCheckedIn(database, jobId))) return null;

  const { customer, vehicle } = await getJobSummary(database, jobId);
  const draft = await getReportDraft(database, report.id);

  return {
    draft,
    step: getCurrentStep(draft),
    body: getDiagramBody(vehicle.size),
    customerName: customer.name,
    vehicleName: formatVehicleName(vehicle),
  };
}
