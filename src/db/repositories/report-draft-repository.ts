import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getRecord, insertRecord, isNotDeleted } from '@/db/records';
import { reportSnapshots } from '@/db/schema/evidence-tables';
import { files } from '@/db/schema/file-tables';
import {
  type DamageMark,
  damageMarks,
  type Photo,
  photos,
  type Report,
  reports,
} from '@/db/schema/report-tables';
import {
  type Angle,
  type AnglePhase,
  ANGLES,
  type Checklist,
  type ReportPhase,
  type WizardStep,
} from '@/domain/report';

export interface DraftPhoto extends Photo {
  sha256: string;
}

export interface DraftAnglePhoto extends DraftPhoto {
  angle: Angle;
}

export interface DraftMark extends DamageMark {
  closeupPhoto: DraftPhoto | null;
}

export interface ReportDraft {
  id: string;
  jobId: string;
  wizardStep: WizardStep;
  checklist: Checklist;
  /** The current photo of each angle that has one, in angle order. */
  photos: Record<AnglePhase, DraftAnglePhoto[]>;
  /** In number order: the first is mark 1. */
  marks: DraftMark[];
}

/** Inserts an empty draft without checking the allowance. Screens call `startReport`. */
export function insertReport(database: Database, fields: { jobId: string; id?: string }): Promise<Report> {
  return insertRecord(database, reports, {
    ...fields,
    hasPersonalItems: false,
    personalItemsNote: '',
    hasWarningLights: false,
    warningLightsNote: '',
    odometerMiles: null,
    fuelPercent: null,
    wizardStep: 'checklist',
    createdAt: database.getNow(),
  });
}

export async function findLatestReport(database: Database, jobId: string): Promise<Report | null> {
  const [report] = await database.orm
    .select()
    .from(reports)
    .where(and(eq(reports.jobId, jobId), isNotDeleted(reports)))
    .orderBy(desc(reports.createdAt), reports.id)
    .limit(1);

  return report ?? null;
}

export async function isJobCheckedIn(database: Database, jobId: string): Promise<boolean> {
  return (await database.orm.$count(reportSnapshots, eq(reportSnapshots.jobId, jobId))) > 0;
}

export async function listSignedPhases(database: Database, reportId: string): Promise<ReportPhase[]> {
  const rows = await database.orm
    .select({ phase: reportSnapshots.phase })
    .from(reportSnapshots)
    .where(eq(reportSnapshots.reportId, reportId));

  return rows.map((row) => row.phase);
}

export async function isPhotoSigned(database: Database, photo: Photo): Promise<boolean> {
  const snapshotCount = await database.orm.$count(
    reportSnapshots,
    and(
      eq(reportSnapshots.reportId, photo.reportId),
      sql`instr(${reportSnapshots.content}, ${photo.id}) > 0`,
    ),
  );

  return snapshotCount > 0;
}

/** Returns the report's photos, oldest first. After a sync, one angle can have a photo from each device. */
export function listDraftPhotos(database: Database, reportId: string): Promise<DraftPhoto[]> {
  return database.orm
    .select({ ...getTableColumns(photos), sha256: files.sha256 })
    .from(photos)
    .innerJoin(files, eq(files.id, photos.id))
    .where(and(eq(photos.reportId, reportId), isNotDeleted(photos)))
    .orderBy(photos.takenAt, photos.revision);
}

export function listMarks(database: Database, reportId: string): Promise<DamageMark[]> {
  return database.orm
    .select()
    .from(damageMarks)
    .where(and(eq(damageMarks.reportId, reportId), isNotDeleted(damageMarks)))
    .orderBy(damageMarks.createdAt, damageMarks.id);
}

function selectAnglePhotos(draftPhotos: readonly DraftPhoto[], phase: AnglePhase): DraftAnglePhoto[] {
  return ANGLES.flatMap((angle) => {
    const photo = draftPhotos.findLast((candidate) => candidate.phase === phase && candidate.angle === angle);

    return photo ? [{ ...photo, angle }] : [];
  });
}

/** Reads the editable rows in three statements. A signed phase is displayed from its snapshot instead. */
export async function getReportDraft(database: Database, reportId: string): Promise<ReportDraft> {
  const report = await getRecord(database, reports, reportId);
  const draftPhotos = await listDraftPhotos(database, reportId);
  const marks = await listMarks(database, reportId);

  return {
    id: report.id,
    jobId: report.jobId,
    wizardStep: report.wizardStep,
    checklist: {
      hasPersonalItems: report.hasPersonalItems,
      personalItemsNote: report.personalItemsNote,
      hasWarningLights: report.hasWarningLights,
      warningLightsNote: report.warningLightsNote,
      odometerMiles: report.odometerMiles,
      fuelPercent: report.fuelPercent,
    },
    photos: { in: selectAnglePhotos(draftPhotos, 'in'), out: selectAnglePhotos(draftPhotos, 'out') },
    marks: marks.map((mark) => ({
      ...mark,
      closeupPhoto: draftPhotos.find((photo) => photo.id === mark.closeupPhotoId) ?? null,
    })),
  };
}
