import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, toFailure, type Failure } from '../domain/errors/AppError';
import type { Database, SqlStatement } from '../services/database';
import { getRecordKey, RecordStore, type StoredRecord } from './RecordStore';
import type { TableName } from './schema';

const DATABASE_FORMAT_VERSION = 1;

const CREATE_TABLE_SQL = `CREATE TABLE IF NOT EXISTS records (
  table_id TEXT NOT NULL, row_id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (table_id, row_id))`;
const UPSERT_SQL = 'INSERT OR REPLACE INTO records (table_id, row_id, json) VALUES (?, ?, ?)';
const DELETE_SQL = 'DELETE FROM records WHERE table_id = ? AND row_id = ?';

/** A record store that saves each changed record to SQLite. It exists only after a successful load. */
export class PersistedStore extends RecordStore {
  /** The failure of the latest save; null once a save succeeds. */
  readonly saveFailure: StoreApi<Failure | null> = createStore<Failure | null>(() => null);
  private readonly database: Database;
  private dirtyRecords = new Map<string, { table: TableName; id: string }>();
  private latestSave: Promise<void> = Promise.resolve();

  /** Rejects if the database cannot be read completely. */
  static async load(database: Database): Promise<PersistedStore> {
    await prepareSchema(database);
    const rows = await database.selectRows('SELECT table_id, row_id, json FROM records');
    return new PersistedStore(
      database,
      rows.map((row) => ({
        table: row.table_id as TableName,
        id: String(row.row_id),
        json: String(row.json),
      })),
    );
  }

  private constructor(database: Database, storedRecords: StoredRecord[]) {
    super(storedRecords);
    this.database = database;
    this.addRecordListener(null, null, (table, id) => {
      this.dirtyRecords.set(getRecordKey(table, id), { table, id });
      this.saveInBackground();
    });
  }

  /**
   * Writes the changed records in one transaction. On failure it rejects and they stay pending.
   * Await it before a file operation that depends on a record.
   */
  flushChanges(): Promise<void> {
    const saveRecords = (): Promise<void> => this.saveDirtyRecords();
    this.latestSave = this.latestSave.then(saveRecords, saveRecords);
    return this.latestSave;
  }

  /** Starts a save whose failure is reported only through `saveFailure`. */
  saveInBackground(): void {
    this.flushChanges().catch(() => undefined);
  }

  private async saveDirtyRecords(): Promise<void> {
    const records = this.dirtyRecords;
    if (records.size === 0) return;
    this.dirtyRecords = new Map();
    try {
      await this.database.runTransaction(
        [...records.values()].map(({ table, id }) => this.createStatement(table, id)),
      );
      this.saveFailure.setState(null, true);
    } catch (error) {
      this.dirtyRecords = new Map([...records, ...this.dirtyRecords]);
      this.saveFailure.setState(toFailure(error), true);
      throw error;
    }
  }

  private createStatement(table: TableName, id: string): SqlStatement {
    const record = this.getRecord(table, id);
    return record
      ? { sql: UPSERT_SQL, parameters: [table, id, JSON.stringify(record)] }
      : { sql: DELETE_SQL, parameters: [table, id] };
  }
}

async function prepareSchema(database: Database): Promise<void> {
  const [versionRow] = await database.selectRows('PRAGMA user_version');
  const version = Number(versionRow?.user_version);
  if (version > DATABASE_FORMAT_VERSION) {
    throw new AppError(
      'formatVersionTooNew',
      `user_version must be at most ${DATABASE_FORMAT_VERSION}, received ${version}`,
    );
  }
  if (version === 0) {
    await database.runTransaction([
      { sql: CREATE_TABLE_SQL, parameters: [] },
      { sql: `PRAGMA user_version = ${DATABASE_FORMAT_VERSION}`, parameters: [] },
    ]);
  }
}
