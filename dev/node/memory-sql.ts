import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Sql, SqlConnection } from '@/platform/sql';

/** Real SQLite in memory. The data outlives a connection, as a file does. */
export class MemorySql implements Sql {
  /** Called before each statement or script. Throwing from it fails that statement. */
  onStatement: ((sqlText: string) => void) | null = null;
  private database: SqlJsDatabase | undefined;

  async openConnection(): Promise<SqlConnection> {
    const { Database } = await initSqlJs();
    const database = (this.database ??= new Database());
    // As on a new expo-sqlite connection.
    database.run('PRAGMA foreign_keys = OFF');

    return {
      executeQuery: async (sqlText, parameters) => {
        this.onStatement?.(sqlText);
        const statement = database.prepare(sqlText, parameters);

        try {
          const rows: unknown[][] = [];
          while (statement.step()) rows.push(statement.get());
          return rows;
        } finally {
          statement.free();
        }
      },
      executeScript: async (sqlText) => {
        this.onStatement?.(sqlText);
        database.run(sqlText);
      },
    };
  }
}
