import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Calibration } from '../domain/records/calibration';
import { createMapSettings, type MapSettings } from '../domain/records/mapSettings';
import type { Session } from '../domain/records/session';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records/settings';
import type { RecordStore } from './RecordStore';
import { INDEXES, type IndexedRecord, type IndexName, type TableName, type Tables } from './schema';

export const RecordStoreContext = createContext<RecordStore | null>(null);

function useRecordStore(): RecordStore {
  const store = useContext(RecordStoreContext);
  if (!store) throw new Error('RecordStoreContext has no provider');
  return store;
}

/** Returns undefined if `id` is null or names no record. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string | null,
): Tables[Table] | undefined {
  const store = useRecordStore();
  const subscribe = useCallback(
    (onChange: () => void) => (id === null ? () => undefined : store.addRecordListener(table, id, onChange)),
    [store, table, id],
  );
  return useSyncExternalStore(subscribe, () => (id === null ? undefined : store.getRecord(table, id)));
}

/** Re-renders when the group's membership or order changes, but not when one of its records does. */
export function useIndexedIds(index: IndexName, key: string): string[] {
  const store = useRecordStore();
  const subscribe = useCallback(
    (onChange: () => void) => store.addIndexListener(index, key, onChange),
    [store, index, key],
  );
  const selectIds = useShallow(() => store.listIndexedIds(index, key));
  return useSyncExternalStore(subscribe, () => selectIds(store));
}

/** Runs `select` after each change to `table`, and re-renders if the result differs shallowly. */
export function useTableSelector<Result>(table: TableName, select: (store: RecordStore) => Result): Result {
  const store = useRecordStore();
  const subscribe = useCallback(
    (onChange: () => void) => store.addTableListener(table, onChange),
    [store, table],
  );
  const selectShallow = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectShallow(store));
}

export function useIndexedRecords<Index extends IndexName>(
  index: Index,
  key: string,
): IndexedRecord<Index>[] {
  return useTableSelector(INDEXES[index].table, (store) => store.listIndexedRecords(index, key));
}

export function useSettings(): Settings {
  return useRecord('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export function useMapSettings(id: string): MapSettings {
  const settings = useSettings();
  const storedSettings = useRecord('mapSettings', id);
  return useMemo(() => storedSettings ?? createMapSettings(id, settings), [storedSettings, id, settings]);
}

export function useCalibration(session: Session | undefined): Calibration | undefined {
  return useRecord('calibrations', session?.calibrationId ?? null);
}
