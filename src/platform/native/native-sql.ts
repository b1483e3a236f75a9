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

export const nativeSql: Sql = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME);

    return {
      executeQuery: (sqlText, parameters) => executeQuery(database, sqlText, parameters),
      executeScript: (sqlText) => database.execAsync(sqlText),
    };
  },
};
