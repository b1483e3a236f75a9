import { and, count, countDistinct, inArray } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';
import { damageMarks, photos, reports } from '@/db/schema/report-tables';
import { ANGLES, type ReportState } from '@/domain/report';
import { listReportVersions, type ReportVersion } from '@/domain/report-versions';
import { parseSnapshotContent } from '@/schemas/report-snapshot';
import { groupByKey } from '@/utils/collections';

export interface ReportSummary {
  id: string;
  jobId: string;
  state: ReportState;
  createdAt: number;
  checkInSignedAt: number | null;
  handBackSignedAt: number | null;
  /** Angles photographed so far, from 0 to 8. */
  checkInPhotoCount: number;
  handBackPhotoCount: number;
  markCount: number;
  /** The front-left photo of the last signed phase; null for a draft. */
  coverPhotoId: string | null;
  /** The code of the last signed phase; null for a draft. */
  code: string | null;
}

const COVER_ANGLE = 2;

function applySignedVersion(
  draft: ReportSummary,
  { checkIn, handBack }: ReportVersion<ReportSnapshot>,
): ReportSummary {
  const checkInContent = parseSnapshotContent(checkIn.content);
  const lastContent = handBack ? parseSnapshotContent(handBack.content) : checkInContent;

  return {
    ...draft,
    state: handBack ? 'completed' : 'checkedIn',
    checkInSignedAt: checkIn.signedAt,
    handBackSignedAt: handBack?.signedAt ?? null,
    checkInPhotoCount: ANGLES.length,
    handBackPhotoCount: handBack ? ANGLES.length : draft.handBackPhotoCount,
    markCount: checkInContent?.phase === 'checkIn' ? checkInContent.marks.length : 0,
    coverPhotoId: lastContent?.photos.find((photo) => photo.angle === COVER_ANGLE)?.id ?? null,
    code: (handBack ?? checkIn).code,
  };
}

/** Returns the reports of `jobIds`, oldest first, in four statements. A signed report is listed even if its draft was deleted. */
export async function listJobReports({ orm }: Database, jobIds: readonly string[]): Promise<ReportSummary[]> {
  const reportRows = await orm
    .select()
    .from(reports)
    .where(inArray(reports.jobId, [...jobIds]))
    .orderBy(reports.createdAt, reports.id);
  const reportIds = reportRows.map((report) => report.id);

  const snapshotRows = await orm
    .select()
    .from(reportSnapshots)
    .where(inArray(reportSnapshots.reportId, reportIds));
  const photoRows = await orm
    .select({ reportId: photos.reportId, phase: photos.phase, angleCount: countDistinct(photos.angle) })
    .from(photos)
    .where(and(inArray(photos.reportId, reportIds), isNotDeleted(photos)))
    .groupBy(photos.reportId, photos.phase);
  const markRows = await orm
    .select({ reportId: damageMarks.reportId, markCount: count() })
    .from(damageMarks)
    .where(and(inArray(damageMarks.reportId, reportIds), isNotDeleted(damageMarks)))
    .groupBy(damageMarks.reportId);

  const snapshotsByReportId = groupByKey(snapshotRows, (snapshot) => snapshot.reportId);
  const photoRowsByReportId = groupByKey(photoRows, (row) => row.reportId);
  const markCountsByReportId = new Map(markRows.map((row) => [row.reportId, row.markCount]));

  return reportRows.flatMap(({ id, jobId, createdAt, deletedAt }) => {
    const phaseRows = photoRowsByReportId.get(id) ?? [];
    const draft: ReportSummary = {
      id,
      jobId,
      state: 'draft',
      createdAt,
      checkInSignedAt: null,
      handBackSignedAt: null,
      checkInPhotoCount: phaseRows.find((row) => row.phase === 'in')?.angleCount ?? 0,
      handBackPhotoCount: phaseRows.find((row) => row.phase === 'out')?.angleCount ?? 0,
      markCount: markCountsByReportId.get(id) ?? 0,
      coverPhotoId: null,
      code: null,
    };

    const [version] = listReportVersions(snapshotsByReportId.get(id) ?? []);
    if (version) return [applySignedVersion(draft, version)];

    return deletedAt === null ? [draft] : [];
  });
}
