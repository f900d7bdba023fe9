import { createIndexes, createStore, type Indexes, type Row, type Store } from 'tinybase';

import type { Unsubscribe } from '../services/task';
import { INDEXES, type IndexedRecord, type IndexName, type TableName, type Tables } from './schema';

/**
 * Typed access to the TinyBase store. Records are immutable: `getRecord` returns the same object until the record
 * changes, which lets React skip unchanged rows.
 */
export class RecordStore {
  private readonly store: Store;
  private readonly indexes: Indexes;
  private readonly recordCache = new Map<string, object>();

  constructor(initialTables: Record<string, Record<string, Row>> = {}) {
    this.store = createStore().setTables(initialTables);
    this.indexes = createIndexes(this.store);
    for (const [indexName, { table, getKey }] of Object.entries(INDEXES)) {
      this.indexes.setIndexDefinition(
        indexName,
        table,
        (getCell) => getKey(getCell as never),
        (getCell) => Date.parse(getCell('createdAt') as string),
      );
    }
  }

  getRecord<Table extends TableName>(table: Table, id: string): Tables[Table] | undefined {
    const cacheKey = getRecordKey(table, id);
    if (!this.recordCache.has(cacheKey) && this.store.hasRow(table, id)) {
      this.recordCache.set(cacheKey, this.store.getRow(table, id));
    }
    return this.recordCache.get(cacheKey) as Tables[Table] | undefined;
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
    this.recordCache.delete(getRecordKey(table, record.id));
    this.store.setRow(table, record.id, record as unknown as Row);
  }

  /** Does nothing if the record does not exist, so that late work cannot bring back a deleted record. */
  updateRecord<Table extends TableName>(table: Table, id: string, changes: Partial<Tables[Table]>): void {
    const record = this.getRecord(table, id);
    if (record) this.setRecord(table, { ...record, ...changes });
  }

  deleteRecord(table: TableName, id: string): void {
    this.recordCache.delete(getRecordKey(table, id));
    this.store.delRow(table, id);
  }

  /** Listeners see the changes of `mutate` together, and they are saved together. */
  runTransaction(mutate: () => void): void {
    this.store.transaction(mutate);
  }

  /**
   * Listens to one record; a null `table` or `id` matches any.
   * TinyBase discards changes made inside a listener, so defer them with `queueMicrotask`.
   */
  addRecordListener(
    table: TableName | null,
    id: string | null,
    listener: (table: TableName, id: string) => void,
  ): Unsubscribe {
    const listenerId = this.store.addRowListener(table, id, (_, changedTable, changedId) =>
      listener(changedTable as TableName, changedId),
    );
    return () => this.store.delListener(listenerId);
  }

  /** Listens to the membership and order of one group of an index. */
  addIndexListener(index: IndexName, key: string, listener: () => void): Unsubscribe {
    const listenerId = this.indexes.addSliceRowIdsListener(index, key, listener);
    return () => this.indexes.delListener(listenerId);
  }
}

export function getRecordKey(table: string, id: string): string {
  return `${table}/${id}`;
}
