import type { Database } from '@/db/database';
import { restoreOwner } from '@/db/repositories/job-owner-repository';
import { updateJob } from '@/db/repositories/job-repository';
import { getJobSummary, type JobSummary } from '@/db/repositories/job-summary-repository';
import { isJobCheckedIn } from '@/db/repositories/report-draft-repository';
import { getCustomerVehicle } from '@/db/repositories/vehicle-repository';
import { UserFacingError } from '@/domain/errors';
import { assertJobDuration, createTimeRange } from '@/domain/job-time';
import type { EditedLine } from '@/domain/service-selection';

import { updateJobLines } from './update-job-lines';

/** The work that a job does, and on which vehicle. */
export interface JobOrder {
  vehicleId: string;
  lines: readonly EditedLine[];
  durationMinutes: number;
}

async function changeVehicle(transaction: Database, job: JobSummary, vehicleId: string): Promise<void> {
  if (await isJobCheckedIn(transaction, job.id)) {
    throw new UserFacingError(
      `job ${job.id} has a signed check-in`,
      'The signed check-in names this vehicle, so it can’t be changed.',
    );
  }

  const { customer } = await getCustomerVehicle(transaction, vehicleId);
  const hasOwnAddress = job.address !== job.customer.address;

  await restoreOwner(transaction, { customerId: customer.id });
  await updateJob(transaction, job.id, {
    vehicleId,
    customerId: customer.id,
    address: hasOwnAddress ? job.address : customer.address,
  });
}

/** Saves the order. The vehicle, and with it the customer, can change only until check-in is signed. */
export function updateJobOrder(
  database: Database,
  jobId: string,
  { vehicleId, lines, durationMinutes }: JobOrder,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    assertJobDuration(durationMinutes);

    const job = await getJobSummary(transaction, jobId);
    if (vehicleId !== job.vehicleId) await changeVehicle(transaction, job, vehicleId);

    await updateJob(transaction, jobId, createTimeRange(job.startAt, durationMinutes));
    await updateJobLines(transaction, jobId, lines);
  });
}
