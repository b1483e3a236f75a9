import { and, desc, eq, exists, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted, type Page } from '@/db/records';
import { type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { reportSnapshots } from '@/db/schema/evidence-tables';
import { jobs } from '@/db/schema/job-tables';
import { type Photo, photos, reports } from '@/db/schema/report-tables';
import type { JobOwner } from '@/domain/job-owner';
import { groupByKey } from '@/utils/collections';

import { IS_JOB_VISIBLE } from './job-summary-repository';
import { belongsToOwner } from './job-owner-conditions';

export type GalleryPhoto = Pick<Photo, 'id' | 'phase' | 'angle' | 'takenAt'>;

export interface GalleryJob {
  id: string;
  startAt: number;
  vehicle: Vehicle;
  /** Check-in angles, close-ups, then hand-back angles. */
  photos: GalleryPhoto[];
}

// Another device can delete a draft's photo before it learns that a signed snapshot includes it.
const IS_PHOTO_VISIBLE = sql`(
  ${isNotDeleted(photos)} or exists (
    select 1 from ${reportSnapshots}
    where ${reportSnapshots.reportId} = ${photos.reportId} and instr(${reportSnapshots.content}, ${photos.id})
  )
)`;

const PHASE_ORDER = sql`case ${photos.phase} when 'in' then 0 when 'closeup' then 1 else 2 end`;

async function listJobsWithPhotos(
  { orm }: Database,
  owner: JobOwner,
  order: SQL[],
  page: Page,
): Promise<GalleryJob[]> {
  const jobPhotos = orm
    .select({ id: photos.id })
    .from(reports)
    .innerJoin(photos, eq(photos.reportId, reports.id))
    .where(and(eq(reports.jobId, jobs.id), IS_PHOTO_VISIBLE));
  const jobRows = await orm
    .select({ id: jobs.id, startAt: jobs.startAt, vehicle: vehicles })
    .from(jobs)
    .innerJoin(vehicles, eq(vehicles.id, jobs.vehicleId))
    .where(and(belongsToOwner(jobs, owner), IS_JOB_VISIBLE, exists(jobPhotos)))
    .orderBy(...order, jobs.id)
    .limit(page.limit)
    .offset(page.offset);
  const jobIds = jobRows.map((job) => job.id);

  const photoRows = await orm
    .select({
      id: photos.id,
      phase: photos.phase,
      angle: photos.angle,
      takenAt: photos.takenAt,
      jobId: reports.jobId,
    })
    .from(reports)
    .innerJoin(photos, eq(photos.reportId, reports.id))
    .where(and(inArray(reports.jobId, jobIds), IS_PHOTO_VISIBLE))
    .orderBy(PHASE_ORDER, photos.angle, photos.takenAt, photos.id);
  const photosByJobId = groupByKey(photoRows, (photo) => photo.jobId);

  return jobRows.map((job) => ({ ...job, photos: photosByJobId.get(job.id) ?? [] }));
}

/** Returns a page of the jobs that have photos, by vehicle and then newest first. */
export function listGalleryJobs(database: Database, owner: JobOwner, page: Page): Promise<GalleryJob[]> {
  return listJobsWithPhotos(
    database,
    owner,
    [desc(vehicles.createdAt), desc(vehicles.id), desc(jobs.startAt)],
    page,
  );
}

export async function findLatestGalleryJob(database: Database, owner: JobOwner): Promise<GalleryJob | null> {
  const [job] = await listJobsWithPhotos(database, owner, [desc(jobs.startAt)], { offset: 0, limit: 1 });

  return job ?? null;
}
