import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sql, SqlValue } from '@/platform/sql';

const DATABASE_NAME = 'curbshine.db';

async function executeQuery(
  database: SQLiteDatabase,
  sqlText: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(sqlText);

  try {
    const result = await statement.executeForRawResultAsync(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed step, finalizeAsync rejects too and would mask the statement's error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

/**
 * Every connection shares one native database object. On Android, a second `openDatabaseAsync` wraps the
 * same native handle, which is destroyed when either wrapper is garbage-collected. The app opens a second
 * connection whenever it mounts again, as after Android recreates the activity.
 */
export function createNativeSql(): Sql {
  let openedDatabase: SQLiteDatabase | undefined;
  const mutex = new Mutex();

  async function getDatabase(): Promise<SQLiteDatabase> {
    openedDatabase ??= await openDatabaseAsync(DATABASE_NAME);

    return openedDatabase;
  }

  return {
    async openConnection() {
      const database = await mutex.runExclusive(getDatabase);

      return {
        executeQuery: (sqlText, parameters) => executeQuery(database, sqlText, parameters),
        executeScript: (sqlText) => database.execAsync(sqlText),
      };
    },
  };
}
