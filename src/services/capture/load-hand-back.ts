import type { Database } from '@/db/database';
import { getReportDraft } from '@/db/repositories/report-draft-repository';
import { listJobReports } from '@/db/repositories/report-summary-repository';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import type { AnglePhoto } from '@/domain/report';
import { getSignedVersion, readCheckInContent } from '@/services/evidence/signed-report';

export interface OpenHandBack {
  reportId: string;
  body: DiagramBody;
  /** From the signed snapshot, whatever has happened to the draft's rows since. */
  checkInPhotos: AnglePhoto[];
  handBackPhotos: AnglePhoto[];
}

/** Returns null when no report of the job has a signed check-in and an unsigned hand-back. */
export async function loadHandBack(database: Database, jobId: string): Promise<OpenHandBack | null> {
  const jobReports = await listJobReports(database, [jobId]);
  const report = jobReports.find(({ state }) => state === 'checkedIn');
  if (!report) return null;

  const version = await getSignedVersion(database, { reportId: report.id });
  const content = readCheckInContent(version.checkIn);
  const draft = await getReportDraft(database, report.id);

  return {
    reportId: report.id,
    body: content.diagramBody,
    checkInPhotos: content.photos,
    handBackPhotos: draft.photos.out,
  };
}
