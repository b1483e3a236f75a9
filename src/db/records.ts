import { and, eq, getTableName, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { RecordNotFoundError } from '@/domain/errors';
import { splitIntoChunks } from '@/utils/collections';

import type { Database } from './database';

// Every local write to a synced table goes through this file, which assigns the revision.

export type SyncedTable = SQLiteTable & Record<'id' | 'revision' | 'deletedAt', SQLiteColumn>;
export type RecordFields<Table extends SyncedTable> = Omit<
  Table['$inferSelect'],
  'id' | 'revision' | 'deletedAt'
>;
export type NewRecord<Table extends SyncedTable> = RecordFields<Table> & { id?: string };

export interface Page {
  offset: number;
  limit: number;
}

const ROWS_PER_INSERT = 200;

function buildRecord<Table extends SyncedTable>(
  transaction: Database,
  fields: NewRecord<Table>,
): Table['$inferSelect'] {
  return {
    ...fields,
    id: fields.id ?? transaction.createId(),
    revision: transaction.createRevision(),
    deletedAt: null,
  };
}

export function isNotDeleted(table: { deletedAt: SQLiteColumn }): SQL {
  return isNull(table.deletedAt);
}

/** Returns the record with `id`, including a tombstone, or null. */
export async function findRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  id: string,
): Promise<Table['$inferSelect'] | null> {
  const [record] = await database.orm.select().from<SyncedTable>(table).where(eq(table.id, id));

  return record ?? null;
}

/** Returns the record with `id`, including a tombstone. Throws `RecordNotFoundError` when there is none. */
export async function getRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const record = await findRecord(database, table, id);
  if (!record) throw new RecordNotFoundError(getTableName(table), id);

  return record;
}

export function insertRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  fields: NewRecord<Table>,
): Promise<Table['$inferSelect']> {
  return database.runTransaction(async (transaction) => {
    const record = buildRecord<Table>(transaction, fields);
    await transaction.orm.insert<SyncedTable>(table).values(record);
    return record;
  });
}

export function insertRecords<Table extends SyncedTable>(
  database: Database,
  table: Table,
  fieldsList: readonly NewRecord<Table>[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const chunk of splitIntoChunks(fieldsList, ROWS_PER_INSERT)) {
      await transaction.orm
        .insert<SyncedTable>(table)
        .values(chunk.map((fields) => buildRecord<Table>(transaction, fields)));
    }
  });
}

/** Inserts the record, or replaces the one with the same `id`, tombstone or not. */
export function upsertRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  fields: RecordFields<Table> & { id: string },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const record = buildRecord<Table>(transaction, fields);
    await transaction.orm
      .insert<SyncedTable>(table)
      .values(record)
      .onConflictDoUpdate({ target: table.id, set: record });
  });
}

/** Applies `changes`. An edit that changes no value takes no revision, so it cannot outrank another device's edit. */
export function updateRecord<Table extends SyncedTable>(
  database: Database,
  table: Table,
  id: string,
  changes: Partial<RecordFields<Table>> & { deletedAt?: null },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const record: Record<string, unknown> = await getRecord(transaction, table, id);
    const hasChanges = Object.entries(changes).some(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(record[name]),
    );
    if (!hasChanges) return;

    await transaction.orm
      .update<SyncedTable>(table)
      .set({ ...changes, revision: transaction.createRevision() })
      .where(eq(table.id, id));
  });
}

/** Turns the records that match `condition` into tombstones, which carry the deletion to other devices. */
export function deleteRecordsWhere(database: Database, table: SyncedTable, condition: SQL): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.orm
      .update(table)
      .set({ deletedAt: transaction.getNow(), revision: transaction.createRevision() })
      .where(and(condition, isNotDeleted(table)));
  });
}

export function deleteRecord(database: Database, table: SyncedTable, id: string): Promise<void> {
  return deleteRecordsWhere(database, table, eq(table.id, id));
}
