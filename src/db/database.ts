import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { getNextRevision } from '@/domain/revision';
import type { SqlConnection } from '@/platform/sql';

/** The handle that repositories take, inside or outside a transaction. */
export interface Database {
  orm: SqliteRemoteDatabase;
  deviceId: string;
  getNow(): number;
  createId(): string;
  /** Call inside a transaction, which stores the clock's state. */
  createRevision(): string;
  /** Makes later revisions greater than one from another device. Call inside a transaction. */
  observeRevision(revision: string): void;
  /**
   * Runs `work` atomically; a nested call joins the open transaction.
   * `work` must use only its `transaction` argument: awaiting the outer database deadlocks.
   */
  runTransaction<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that created or observed a revision. Returns the unsubscribe function. */
  subscribeToRecordChanges(listener: () => void): () => void;
}

interface DatabaseOptions extends Pick<Database, 'deviceId' | 'getNow' | 'createId'> {
  connection: SqlConnection;
  initialRevision: string;
  saveLastRevision(transaction: Database, revision: string): Promise<void>;
}

export function createOrm(executeQuery: SqlConnection['executeQuery']): SqliteRemoteDatabase {
  return drizzle(
    async (sqlText, parameters, method) => {
      const rows = await executeQuery(sqlText, parameters);
      // For `get`, drizzle expects the first row alone, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The driver reads `casing` only from its third argument; the second is an optional batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

export function createDatabase(options: DatabaseOptions): Database {
  const { connection, deviceId, getNow, createId } = options;
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let lastRevision = options.initialRevision;
  let hasRecordChanges = false;

  const database: Database = {
    orm: createOrm((sqlText, parameters) =>
      mutex.runExclusive(() => connection.executeQuery(sqlText, parameters)),
    ),
    deviceId,
    getNow,
    createId,
    createRevision() {
      lastRevision = getNextRevision(lastRevision, getNow(), deviceId);
      hasRecordChanges = true;
      return lastRevision;
    },
    observeRevision(revision) {
      if (revision > lastRevision) lastRevision = revision;
      hasRecordChanges = true;
    },
    runTransaction: (work) => mutex.runExclusive(() => commitWork(work)),
    subscribeToRecordChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  // Used only while `commitWork` holds the mutex.
  const transaction: Database = {
    ...database,
    orm: createOrm((sqlText, parameters) => connection.executeQuery(sqlText, parameters)),
    runTransaction: (work) => work(transaction),
  };

  async function commitWork<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result> {
    hasRecordChanges = false;

    const result = await runSqlTransaction(connection, async () => {
      const workResult = await work(transaction);
      if (hasRecordChanges) await options.saveLastRevision(transaction, lastRevision);
      return workResult;
    });

    if (hasRecordChanges) listeners.forEach((listener) => listener());
    return result;
  }

  return database;
}

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');

  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails; `error` is the cause to report.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
