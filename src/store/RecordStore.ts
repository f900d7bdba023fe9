import { createIndexes, createStore } from 'tinybase';

import type { Unsubscribe } from '../services/task';
import { INDEXES, type IndexedRecord, type IndexName, type TableName, type Tables } from './schema';

/** A row holds its record as JSON in this one cell, because TinyBase drops a text cell that starts with U+FFFD. */
const JSON_CELL = 'json';

export interface StoredRecord {
  table: TableName;
  id: string;
  json: string;
}

/**
 * Typed access to the TinyBase store. Records are immutable: `getRecord` returns the same object until the record
 * changes, which lets React skip unchanged rows.
 */
export class RecordStore {
  private readonly store = createStore();
  private readonly indexes = createIndexes(this.store);
  private readonly parsedRecords = new Map<string, unknown>();
  private isNotifying = false;

  /** Throws if a record is not valid JSON. */
  constructor(storedRecords: StoredRecord[] = []) {
    this.runTransaction(() => storedRecords.forEach((storedRecord) => this.setStoredRecord(storedRecord)));
    for (const [indexName, { table, getKey }] of Object.entries(INDEXES)) {
      this.indexes.setIndexDefinition(
        indexName,
        table,
        (_, id) => getKey(this.getRecord(table, id) as never),
        (_, id) => Date.parse(this.getRecord(table, id)!.createdAt),
      );
    }
  }

  getRecord<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    return this.parsedRecords.get(getRecordKey(table, id)) as Tables[Table] | undefined;
  }

  listRecords<Table extends TableName>(table: Table): Tables[Table][] {
    return this.store.getRowIds(table).map((id) => this.getRecord(table, id)!);
  }

  /** Indexes are updated when the outermost transaction ends. */
  listIndexedIds(index: IndexName, key: string): string[] {
    return this.indexes.getSliceRowIds(index, key);
  }

  hasIndexedRecords(index: IndexName, key: string): boolean {
    return this.indexes.hasSlice(index, key);
  }

  listIndexedRecords<Index extends IndexName>(index: Index, key: string): IndexedRecord<Index>[] {
    const table: (typeof INDEXES)[Index]['table'] = INDEXES[index].table;
    return this.listIndexedIds(index, key).flatMap((id) => this.getRecord(table, id) ?? []);
  }

  setRecord<Table extends TableName>(table: Table, record: Tables[Table]): void {
    this.setStoredRecord({ table, id: record.id, json: JSON.stringify(record) });
  }

  /** Does nothing if the record does not exist, so that late work cannot bring back a deleted record. */
  updateRecord<Table extends TableName>(table: Table, id: string, changes: Partial<Tables[Table]>): void {
    const record = this.getRecord(table, id);
    if (record) this.setRecord(table, { ...record, ...changes });
  }

  deleteRecord(table: TableName, id: string): void {
    this.checkWritable();
    this.parsedRecords.delete(getRecordKey(table, id));
    this.store.delRow(table, id);
  }

  /** Listeners see the changes of `mutate` together, and they are saved together. */
  runTransaction(mutate: () => void): void {
    this.store.transaction(mutate);
  }

  /**
   * Listens to one record; a null `table` or `id` matches any.
   * A listener that changes records must defer that with `queueMicrotask`.
   */
  addRecordListener(
    table: TableName | null,
    id: string | null,
    listener: (table: TableName, id: string) => void,
  ): Unsubscribe {
    const listenerId = this.store.addRowListener(table, id, (_, changedTable, changedId) => {
      this.isNotifying = true;
      try {
        listener(changedTable as TableName, changedId);
      } finally {
        this.isNotifying = false;
      }
    });
    return () => this.store.delListener(listenerId);
  }

  /** Calls `listener` once per transaction that changes the table. */
  addTableListener(table: TableName, listener: () => void): Unsubscribe {
    const listenerId = this.store.addTableListener(table, listener);
    return () => this.store.delListener(listenerId);
  }

  /** Listens to the membership and order of one group of an index. */
  addIndexListener(index: IndexName, key: string, listener: () => void): Unsubscribe {
    const listenerId = this.indexes.addSliceRowIdsListener(index, key, listener);
    return () => this.indexes.delListener(listenerId);
  }

  private setStoredRecord({ table, id, json }: StoredRecord): void {
    this.checkWritable();
    if (this.store.getCell(table, id, JSON_CELL) === json) return;
    this.parsedRecords.set(getRecordKey(table, id), JSON.parse(json));
    this.store.setCell(table, id, JSON_CELL, json);
  }

  /** TinyBase would silently discard the change. */
  private checkWritable(): void {
    if (this.isNotifying) throw new Error('A record listener must defer its changes with queueMicrotask');
  }
}

export function getRecordKey(table: string, id: string): string {
  return `${table}/${id}`;
}
