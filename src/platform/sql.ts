export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeQuery(sqlText: string, parameters: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements that have no parameters. */
  executeScript(sqlText: string): Promise<void>;
}

export interface Sql {
  openConnection(): Promise<SqlConnection>;
}
