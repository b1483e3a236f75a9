import type { Database } from '@/db/database';
import { type CustomerSummary, getCustomerSummary } from '@/db/repositories/customer-search-repository';
import { findLatestGalleryJob, type GalleryJob } from '@/db/repositories/gallery-repository';
import { isOwnerRetained } from '@/db/repositories/job-owner-repository';
import { type JobSummary, listJobHistory } from '@/db/repositories/job-summary-repository';
import { listOpenQuotes, type QuoteSummary } from '@/db/repositories/quote-repository';
import {
  type CustomerVehicle,
  getCustomerVehicle,
  listArchivedVehicles,
} from '@/db/repositories/vehicle-repository';
import type { Vehicle } from '@/db/schema/customer-tables';
import type { JobOwner } from '@/domain/job-owner';

const RECENT_JOB_COUNT = 5;

export interface OwnerHistory {
  recentJobs: JobSummary[];
  hasOlderJobs: boolean;
  latestGalleryJob: GalleryJob | null;
  /** True when a signed report or a payment rules out deletion. */
  isRetained: boolean;
}

export interface CustomerOverview extends OwnerHistory {
  customer: CustomerSummary;
  archivedVehicles: Vehicle[];
  openQuotes: QuoteSummary[];
}

export type VehicleOverview = CustomerVehicle & OwnerHistory;

async function getOwnerHistory(database: Database, owner: JobOwner): Promise<OwnerHistory> {
  const jobs = await listJobHistory(database, owner, { offset: 0, limit: RECENT_JOB_COUNT + 1 });

  return {
    recentJobs: jobs.slice(0, RECENT_JOB_COUNT),
    hasOlderJobs: jobs.length > RECENT_JOB_COUNT,
    latestGalleryJob: await findLatestGalleryJob(database, owner),
    isRetained: await isOwnerRetained(database, owner),
  };
}

export async function getCustomerOverview(database: Database, customerId: string): Promise<CustomerOverview> {
  return {
    customer: await getCustomerSummary(database, customerId),
    archivedVehicles: await listArchivedVehicles(database, customerId),
    openQuotes: await listOpenQuotes(database, customerId),
    ...(await getOwnerHistory(database, { customerId })),
  };
}

export async function getVehicleOverview(database: Database, vehicleId: string): Promise<VehicleOverview> {
  return {
    ...(await getCustomerVehicle(database, vehicleId)),
    ...(await getOwnerHistory(database, { vehicleId })),
  };
}
