import { and, count, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { isNotDeleted } from '@/db/records';
import { files } from '@/db/schema/file-tables';
import { recordChanges } from '@/db/schema/sync-tables';
import { SYNCED_TABLE_NAMES, SYNCED_TABLES } from '@/db/synced-tables';
import type { ArchiveRecord, SyncedTableName } from '@/schemas/archive-records';

/** By table name, the `sequence` of the last change that was read. An absent table starts at 0. */
export type ChangeCursor = Record<string, number>;

export interface ChangePage {
  tableName: SyncedTableName;
  changes: { sequence: number; source: string | null; record: ArchiveRecord | null }[];
}

const PAGE_SIZE = 500;

export function createChangeCursor(sequence: number): ChangeCursor {
  return Object.fromEntries(SYNCED_TABLE_NAMES.map((tableName) => [tableName, sequence]));
}

export function getLastSequence(cursor: ChangeCursor): number {
  return Math.max(0, ...Object.values(cursor));
}

function isAfterCursor(tableName: SyncedTableName, cursor: ChangeCursor): SQL | undefined {
  return and(eq(recordChanges.tableName, tableName), gt(recordChanges.sequence, cursor[tableName] ?? 0));
}

async function findFirstChangedTable(
  database: Database,
  cursor: ChangeCursor,
): Promise<SyncedTableName | undefined> {
  const conditions = SYNCED_TABLE_NAMES.map(
    (tableName) => sql`exists (select 1 from ${recordChanges} where ${isAfterCursor(tableName, cursor)})`,
  );
  const [flags] = await database.orm.values<number[]>(sql`select ${sql.join(conditions, sql`, `)}`);

  return SYNCED_TABLE_NAMES.find((_tableName, index) => flags?.[index] === 1);
}

/**
 * Returns the next changes of the first table that has any after `cursor`, or null.
 * Every earlier table is exhausted at that instant, so a record's parents are always returned before it,
 * even when the user keeps working between two pages.
 */
export function readChangePage(database: Database, cursor: ChangeCursor): Promise<ChangePage | null> {
  return database.runTransaction(async (transaction) => {
    const tableName = await findFirstChangedTable(transaction, cursor);
    if (!tableName) return null;

    const table = SYNCED_TABLES[tableName];
    const changes = await transaction.orm
      .select({ sequence: recordChanges.sequence, source: recordChanges.source, record: table })
      .from(recordChanges)
      .leftJoin(table, eq(table.id, recordChanges.recordId))
      .where(isAfterCursor(tableName, cursor))
      .orderBy(recordChanges.sequence)
      .limit(PAGE_SIZE);

    return { tableName, changes: changes as ChangePage['changes'] };
  });
}

export async function setChangeSource(
  database: Database,
  tableName: SyncedTableName,
  recordIds: readonly string[],
  source: string,
): Promise<void> {
  if (recordIds.length === 0) return;

  await database.orm
    .update(recordChanges)
    .set({ source })
    // The unary plus keeps SQLite from scanning the table's whole history through `record_changes_table`.
    .where(and(inArray(recordChanges.recordId, recordIds), sql`+${recordChanges.tableName} = ${tableName}`));
}

/** Returns the number of records changed after `afterSequence`, and the total size of their files. */
export async function measureChanges(
  database: Database,
  afterSequence: number,
  excludedSource?: string,
): Promise<{ recordCount: number; fileBytes: number }> {
  const [row] = await database.orm
    .select({ recordCount: count(), fileBytes: sql<number>`total(${files.byteSize})` })
    .from(recordChanges)
    .leftJoin(
      files,
      and(eq(recordChanges.tableName, 'files'), eq(files.id, recordChanges.recordId), isNotDeleted(files)),
    )
    .where(
      and(
        gt(recordChanges.sequence, afterSequence),
        excludedSource ? sql`${recordChanges.source} is not ${excludedSource}` : undefined,
      ),
    );

  return row ?? { recordCount: 0, fileBytes: 0 };
}

/** Returns when the user made the first change after `afterSequence` on this device, or null. */
export async function findFirstLocalChangeTime(
  database: Database,
  afterSequence: number,
): Promise<number | null> {
  const [row] = await database.orm
    .select({ changedAt: recordChanges.changedAt })
    .from(recordChanges)
    // Built-in records have the timestamp 0.
    .where(
      and(
        isNull(recordChanges.source),
        gt(recordChanges.sequence, afterSequence),
        gt(recordChanges.changedAt, 0),
      ),
    )
    .orderBy(recordChanges.sequence)
    .limit(1);

  return row?.changedAt ?? null;
}
