/** A customer or a vehicle: either has jobs, quotes and photos, and can be archived or deleted. */
export type JobOwner = { customerId: string } | { vehicleId: string };

/** A tombstone counts too: it is displayed only because a job or quote from another device refers to it. */
export function isOwnerArchived(record: { archivedAt: number | null; deletedAt: number | null }): boolean {
  return record.archivedAt !== null || record.deletedAt !== null;
}
