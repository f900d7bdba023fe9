import type { Unsubscribe } from '../../services/task';
import type { RecordStore } from '../../store/RecordStore';
import { DELETED_SESSIONS_KEY } from '../../store/schema';

/** Calls `listener` when a session enters Recently deleted, but not when it changes or is purged there. */
export function addDeletionListener(store: RecordStore, listener: (sessionId: string) => void): Unsubscribe {
  const deletedIds = new Set(store.listIndexedIds('sessionsByList', DELETED_SESSIONS_KEY));
  return store.addRecordListener('sessions', null, (_, id) => {
    if (!store.getRecord('sessions', id)?.deletedAt) {
      deletedIds.delete(id);
    } else if (!deletedIds.has(id)) {
      deletedIds.add(id);
      listener(id);
    }
  });
}
