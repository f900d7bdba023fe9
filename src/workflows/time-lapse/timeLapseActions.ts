import { createShotName } from '../../domain/defaultNames';
import type { RecordStore } from '../../store/RecordStore';
import { deleteEmptyTimeLapse } from '../../store/timeLapseRecords';
import { deleteSessions } from '../sessions/sessionActions';
import type { TimeLapseRunner } from './TimeLapseRunner';

/** Renames a time-lapse and those of its sessions that still have their default name. */
export function renameTimeLapse(store: RecordStore, id: string, name: string): void {
  const timeLapse = store.getRecord('timeLapses', id);
  if (!timeLapse) return;
  store.runTransaction(() => {
    store.updateRecord('timeLapses', id, { name });
    for (const session of store.listIndexedRecords('sessionsByList', id)) {
      if (session.shotIndex !== null && session.name === createShotName(timeLapse.name, session.shotIndex)) {
        store.updateRecord('sessions', session.id, { name: createShotName(name, session.shotIndex) });
      }
    }
  });
}

/** Stops a time-lapse and moves its sessions to Recently deleted. Its record stays if there are any to restore. */
export async function deleteTimeLapse(
  { store, timeLapseRunner }: { store: RecordStore; timeLapseRunner: TimeLapseRunner },
  id: string,
): Promise<void> {
  await timeLapseRunner.stopTimeLapse(id);
  deleteSessions(store, store.listIndexedIds('sessionsByList', id));
  deleteEmptyTimeLapse(store, id);
}
