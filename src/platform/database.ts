import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlValue } from '../services/database';
import { createSerialQueue } from './serialQueue';
import { toWriteError } from './storageErrors';

const DATABASE_NAME = 'records.db';

export function createPhoneDatabase(): Database {
  // A query that ran during another caller's transaction would become part of it.
  const enqueue = createSerialQueue();
  let connection: SQLiteDatabase | undefined;

  function runQuery<Result>(query: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      try {
        connection ??= await openDatabaseAsync(DATABASE_NAME);
        return await query(connection);
      } catch (error) {
        throw toWriteError(error, 'databaseFailed');
      }
    });
  }

  return {
    selectRows: (sql) => runQuery((database) => database.getAllAsync<Record<string, SqlValue>>(sql)),
    runTransaction: (statements) =>
      runQuery((database) =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters } of statements) {
            await database.runAsync(sql, parameters);
          }
        }),
      ),
  };
}
