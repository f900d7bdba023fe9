import { DatabaseSync } from 'node:sqlite';

import { AppError } from '../../src/domain/errors/AppError';
import type { Database, SqlValue } from '../../src/services/database';

const SQLITE_FULL = 13;

/** `absolutePath` may be `:memory:`. */
export function createNodeDatabase(absolutePath: string): Database & { close(): void } {
  let connection: DatabaseSync | undefined;

  async function runQuery<T>(query: (connection: DatabaseSync) => T): Promise<T> {
    try {
      connection ??= new DatabaseSync(absolutePath);
      return query(connection);
    } catch (error) {
      if (connection?.isTransaction) {
        connection.exec('ROLLBACK');
      }
      const isFull = (error as { errcode?: number }).errcode === SQLITE_FULL;
      throw new AppError(isFull ? 'storageFull' : 'databaseFailed', String(error), { cause: error });
    }
  }

  return {
    selectRows: (sql) =>
      runQuery((database) =>
        Array.from(database.prepare(sql).all(), (row) => ({ ...row }) as Record<string, SqlValue>),
      ),
    runTransaction: (statements) =>
      runQuery((database) => {
        database.exec('BEGIN IMMEDIATE');
        for (const { sql, parameters } of statements) {
          database.prepare(sql).run(...parameters);
        }
        database.exec('COMMIT');
      }),
    close() {
      connection?.close();
      connection = undefined;
    },
  };
}
