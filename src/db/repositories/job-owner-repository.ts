import { and, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { deleteRecord, deleteRecordsWhere, isNotDeleted, updateRecord } from '@/db/records';
import { customers, vehicles } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { quotes } from '@/db/schema/quote-tables';
import type { JobOwner } from '@/domain/job-owner';

import { type ArchivableTable, belongsToOwner, hasRetainedJob } from './job-owner-conditions';

function locateOwner(owner: JobOwner): { table: ArchivableTable; id: string } {
  return 'vehicleId' in owner
    ? { table: vehicles, id: owner.vehicleId }
    : { table: customers, id: owner.customerId };
}

/** Returns whether `owner` has a signed report or a payment. */
export async function isOwnerRetained({ orm }: Database, owner: JobOwner): Promise<boolean> {
  const { table, id } = locateOwner(owner);
  const rows = await orm
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, id), hasRetainedJob(table)));

  return rows.length > 0;
}

export async function listOwnerJobIds({ orm }: Database, owner: JobOwner): Promise<string[]> {
  const rows = await orm
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(belongsToOwner(jobs, owner), isNotDeleted(jobs)));

  return rows.map((job) => job.id);
}

export function archiveOwner(database: Database, owner: JobOwner): Promise<void> {
  const { table, id } = locateOwner(owner);

  return updateRecord(database, table, id, { archivedAt: database.getNow() });
}

/** Makes an archived record, or a tombstone, active again. */
export function restoreOwner(database: Database, owner: JobOwner): Promise<void> {
  const { table, id } = locateOwner(owner);

  return updateRecord(database, table, id, { archivedAt: null, deletedAt: null });
}

/** Deletes `owner`, its quotes and a customer's vehicles, but not its jobs. */
export function deleteOwnerRecords(database: Database, owner: JobOwner): Promise<void> {
  const { table, id } = locateOwner(owner);

  return database.runTransaction(async (transaction) => {
    await deleteRecordsWhere(transaction, quotes, belongsToOwner(quotes, owner));
    if (table === customers) await deleteRecordsWhere(transaction, vehicles, eq(vehicles.customerId, id));
    await deleteRecord(transaction, table, id);
  });
}
