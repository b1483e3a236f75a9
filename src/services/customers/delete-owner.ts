import type { Database } from '@/db/database';
import { deleteOwnerRecords, isOwnerRetained, listOwnerJobIds } from '@/db/repositories/job-owner-repository';
import { deleteJobRecord } from '@/db/repositories/job-repository';
import { UserFacingError } from '@/domain/errors';
import type { JobOwner } from '@/domain/job-owner';

/** Deletes a customer or a vehicle with its quotes and jobs. Refuses one that has a signed report or a payment. */
export function deleteOwner(database: Database, owner: JobOwner): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (await isOwnerRetained(transaction, owner)) {
      throw new UserFacingError(
        `owner ${JSON.stringify(owner)} has a signed report or a payment`,
        'There’s a signed report or a payment on record, so this can only be archived.',
      );
    }

    for (const jobId of await listOwnerJobIds(transaction, owner)) await deleteJobRecord(transaction, jobId);
    await deleteOwnerRecords(transaction, owner);
  });
}
