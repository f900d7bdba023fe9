import { createTimestamp } from '../../domain/dateTime';
import { hasErrorCode } from '../../domain/errors/AppError';
import type { Session } from '../../domain/records/session';
import type { PersistedStore } from '../../store/PersistedStore';
import { DELETED_SESSIONS_KEY } from '../../store/schema';
import { deleteSessionRecords } from '../../store/sessionRecords';
import { deleteEmptyTimeLapse } from '../../store/timeLapseRecords';
import type { WorkflowContext } from '../context';
import type { ProcessingQueue } from '../processing/ProcessingQueue';
import { getSessionDirectory } from '../storagePaths';

export const RETENTION_DAYS = 30;
const MS_PER_DAY = 86_400_000;

type PurgeContext = WorkflowContext & { processing: ProcessingQueue };

/** Returns the whole days, rounded up, until a session in Recently deleted is purged. */
export function getRetentionDaysLeft({ deletedAt }: Session): number {
  const elapsedMs = deletedAt === null ? 0 : Date.now() - Date.parse(deletedAt);
  return Math.ceil(RETENTION_DAYS - elapsedMs / MS_PER_DAY);
}

/** Removes sessions and their files permanently, one at a time so that the UI stays responsive. */
export async function purgeSessions(
  { services, store, processing }: PurgeContext,
  sessionIds: string[],
): Promise<void> {
  const sessions = sessionIds.flatMap((id) => store.getRecord('sessions', id) ?? []);
  store.runTransaction(() => {
    for (const { id, deletedAt } of sessions) {
      store.updateRecord('sessions', id, { isPurging: true, deletedAt: deletedAt ?? createTimestamp() });
    }
  });
  for (const session of sessions) {
    await flushUnlessStorageFull(store);
    await processing.waitForSession(session.id);
    await services.fileSystem.remove(getSessionDirectory(session.id));
    deleteSessionRecords(store, session);
    // A shot that Stop discards was never in Recently deleted, and its time-lapse stays.
    if (session.timeLapseId !== null && session.deletedAt !== null)
      deleteEmptyTimeLapse(store, session.timeLapseId);
  }
  await store.flushChanges();
}

/** Removes the sessions whose retention has ended, and those whose removal was interrupted. */
export async function purgeExpiredSessions(context: PurgeContext): Promise<void> {
  const expiredIds = context.store
    .listIndexedRecords('sessionsByList', DELETED_SESSIONS_KEY)
    .filter((session) => session.isPurging || getRetentionDaysLeft(session) <= 0)
    .map((session) => session.id);
  await purgeSessions(context, expiredIds);
}

/** On a full volume, the database cannot be written until files have been removed. */
async function flushUnlessStorageFull(store: PersistedStore): Promise<void> {
  try {
    await store.flushChanges();
  } catch (error) {
    if (!hasErrorCode(error, 'storageFull')) throw error;
  }
}
