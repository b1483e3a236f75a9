import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { Sql, SqlConnection } from '@/platform/sql';

/** Real SQLite in memory. The data outlives a connection, as a file does. */
export class MemorySql implements Sql {
  /** Called before each statement or script. Throwing from it fails that statement. */
  onStatement: ((sqlText: string) => void) | null = null;
  private database: SqlJsDatabase | undefined;

  /** `fileBytes` is a SQLite file to start from. */
  constructor(private readonly fileBytes?: Uint8Array) {}

  /** Returns the data as a SQLite file. */
  exportFile(): Uint8Array {
    if (!this.database) throw new Error('exportFile was called before openConnection');

    return this.database.export();
  }

  async openConnection(): Promise<SqlConnection> {
    const { Database } = await initSqlJs();
    const database = (this.database ??= new Database(this.fileBytes));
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
