import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import type { SyncedTable } from '@/db/records';
import { type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';
import { photos } from '@/db/schema/report-tables';
import type { ArchiveRecord } from '@/schemas/archive-records';

/** Returns the revision of each of `ids` that exists, tombstones included. */
export async function getRevisionsById(
  database: Database,
  table: SyncedTable,
  ids: readonly string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();

  const rows = await database.orm
    .select({ id: table.id, revision: table.revision })
    .from(table)
    .where(inArray(table.id, ids));

  return new Map(rows.map((row) => [String(row.id), String(row.revision)]));
}

/** Returns the record of each of `ids` that exists, tombstones included. */
export async function getRecordsById<Table extends SyncedTable>(
  database: Database,
  table: Table,
  ids: readonly string[],
): Promise<Map<string, Table['$inferSelect']>> {
  const rows = await database.orm.select().from<SyncedTable>(table).where(inArray(table.id, ids));

  return new Map(rows.map((row) => [String(row.id), row]));
}

/** Returns the `records` for which the target of every foreign key exists. */
export async function filterRecordsWithParents(
  database: Database,
  table: SyncedTable,
  records: ArchiveRecord[],
): Promise<ArchiveRecord[]> {
  let remainingRecords = records;

  for (const foreignKey of getTableConfig(table).foreignKeys) {
    const { columns, foreignTable } = foreignKey.reference();
    const fieldName = String(columns[0]?.name);
    const parentIds = new Set(
      remainingRecords.flatMap((record) => (record[fieldName] as string | null) ?? []),
    );
    const parents = await getRevisionsById(database, foreignTable as SyncedTable, [...parentIds]);

    remainingRecords = remainingRecords.filter(
      (record) => record[fieldName] === null || parents.has(String(record[fieldName])),
    );
  }

  return remainingRecords;
}

/** Inserts or replaces `records` with the revisions that they carry. Call inside a transaction. */
export async function writeMergedRecords(
  transaction: Database,
  table: SyncedTable,
  records: ArchiveRecord[],
): Promise<void> {
  if (records.length === 0) return;

  const assignments = Object.keys(getTableColumns(table))
    .filter((fieldName) => fieldName !== 'id')
    .map((fieldName) => [fieldName, sql`excluded.${sql.identifier(toSnakeCase(fieldName))}`]);

  await transaction.orm
    .insert(table)
    .values(records)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });

  for (const record of records) transaction.observeRevision(record.revision);
}

/** Returns the snapshots of the report that `photoId` was taken for. */
export function listSnapshotsOfPhoto(
  database: Database,
  photoId: string,
): Promise<Pick<ReportSnapshot, 'content'>[]> {
  return database.orm
    .select({ content: reportSnapshots.content })
    .from(photos)
    .innerJoin(reportSnapshots, eq(reportSnapshots.reportId, photos.reportId))
    .where(eq(photos.id, photoId));
}
