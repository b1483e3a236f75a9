import { and, eq, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';

import { isNotDeleted } from '@/db/records';
import { customers, type vehicles } from '@/db/schema/customer-tables';
import { reportSnapshots } from '@/db/schema/evidence-tables';
import { invoices, payments } from '@/db/schema/invoice-tables';
import { jobs } from '@/db/schema/job-tables';
import type { quotes } from '@/db/schema/quote-tables';
import type { JobOwner } from '@/domain/job-owner';

export type ArchivableTable = typeof customers | typeof vehicles;

/** Matches a job that can never be deleted. */
export const HAS_SIGNATURE_OR_PAYMENT: SQL = sql`(
  exists (select 1 from ${reportSnapshots} where ${eq(reportSnapshots.jobId, jobs.id)})
  or exists (
    select 1 from ${invoices} join ${payments} on ${eq(payments.invoiceId, invoices.id)}
    where ${eq(invoices.jobId, jobs.id)} and ${isNotDeleted(payments)}
  )
)`;

export function belongsToOwner(table: typeof jobs | typeof quotes, owner: JobOwner): SQL {
  return 'vehicleId' in owner ? eq(table.vehicleId, owner.vehicleId) : eq(table.customerId, owner.customerId);
}

export function isActive(table: ArchivableTable): SQL | undefined {
  return and(isNull(table.archivedAt), isNotDeleted(table));
}

/** Matches a customer or vehicle that has a signed report or a payment, and so must stay reachable. */
export function hasRetainedJob(table: ArchivableTable): SQL {
  const ownerColumn = table === customers ? jobs.customerId : jobs.vehicleId;

  return sql`exists (select 1 from ${jobs} where ${eq(ownerColumn, table.id)} and ${HAS_SIGNATURE_OR_PAYMENT})`;
}

/** Also matches a tombstone from a device that had not yet received the signed report or the payment. */
export function isReachable(table: ArchivableTable): SQL | undefined {
  return or(isNotDeleted(table), hasRetainedJob(table));
}

export function isArchived(table: ArchivableTable): SQL | undefined {
  return and(or(isNotNull(table.archivedAt), isNotNull(table.deletedAt)), isReachable(table));
}
