import { type GalleryJob, listGalleryJobs } from '@/db/repositories/gallery-repository';
import { archiveOwner, restoreOwner } from '@/db/repositories/job-owner-repository';
import { type JobSummary, listJobHistory } from '@/db/repositories/job-summary-repository';
import type { JobOwner } from '@/domain/job-owner';
import { deleteOwner } from '@/services/customers/delete-owner';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { type PagedQuery, usePagedQuery } from './use-service-query';

export function useJobHistoryQuery(owner: JobOwner): PagedQuery<JobSummary> {
  return usePagedQuery(['jobHistory', owner], ({ database }, page) => listJobHistory(database, owner, page));
}

export function useGalleryQuery(owner: JobOwner): PagedQuery<GalleryJob> {
  return usePagedQuery(['gallery', owner], ({ database }, page) => listGalleryJobs(database, owner, page));
}

export function useArchiveOwner(owner: JobOwner): ServiceMutation {
  return useServiceMutation(({ database }) => archiveOwner(database, owner));
}

export function useRestoreOwner(owner: JobOwner): ServiceMutation {
  return useServiceMutation(({ database }) => restoreOwner(database, owner));
}

export function useDeleteOwner(owner: JobOwner): ServiceMutation {
  return useServiceMutation(({ database }) => deleteOwner(database, owner));
}
