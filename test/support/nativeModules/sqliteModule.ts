import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

class NativeStatement {
  statement!: StatementSync;
  private remainingRows: unknown[][] = [];

  /** Returns the first row; `getAllAsync` returns the others. */
  async runAsync(_database: unknown, parametersByIndex: Record<number, SQLInputValue>) {
    const rows = this.statement.all(...Object.values(parametersByIndex)).map((row) => Object.values(row));
    this.remainingRows = rows.slice(1);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: rows[0] ?? [] };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

class NativeDatabase {
  private readonly connection: DatabaseSync;

  constructor(path: string) {
    this.connection = new DatabaseSync(path);
  }

  async initAsync() {}

  async execAsync(sql: string) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.connection.prepare(sql);
  }
}

/** The native half of expo-sqlite, over `node:sqlite`. */
export function createSqliteModule(defaultDatabaseDirectory: string) {
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory,
    ensureDatabasePathExistsAsync: async () => {},
  };
}
