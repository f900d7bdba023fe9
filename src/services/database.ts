export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

/** One SQLite database, opened on first use. Calls reject with `databaseFailed` or `storageFull`. */
export interface Database {
  selectRows(sql: string): Promise<Record<string, SqlValue>[]>;
  /** Runs the statements in one transaction; on failure none of them takes effect. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
}
