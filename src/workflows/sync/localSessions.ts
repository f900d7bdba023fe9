import { getHash } from 'tinybase';
import { shallow } from 'zustand/vanilla/shallow';

import { isSessionReady, type ReadySession, type Session } from '../../domain/records/session';
import { serializeSessionFile } from '../../domain/sessionFile';
import { getDirectoryName } from '../../domain/sync/directoryName';
import type { LocalSession } from '../../domain/sync/planSync';
import type { RecordStore } from '../../store/RecordStore';
import { getSessionRecords } from '../../store/sessionRecords';
import { listPortableFiles } from '../sessions/sessionFiles';

const BATCH_SIZE = 20;

/** Records are immutable, so an entry is valid for as long as the same record objects make up the session. */
const cache = new WeakMap<Session, { dependencies: unknown[]; localSession: LocalSession }>();

export function isSyncable(session: Session | undefined): session is ReadySession {
  return isSessionReady(session) && session.deletedAt === null;
}

export function listSyncableSessions(store: RecordStore): ReadySession[] {
  return store.listRecords('sessions').filter(isSyncable);
}

export function getLocalSession(store: RecordStore, session: ReadySession): LocalSession {
  const records = getSessionRecords(store, session);
  // Apart from the lux reading, map settings change while a session is only viewed, which needs no upload.
  const illuminanceLx = records.mapSettings?.glare.illuminanceLx ?? null;
  const dependencies = [illuminanceLx, records.calibration, ...records.calibrationPoints, ...records.regions];
  const cached = cache.get(session);
  if (cached && shallow(cached.dependencies, dependencies)) return cached.localSession;

  const localSession = {
    id: session.id,
    revision: String(getHash(serializeSessionFile({ ...records, mapSettings: null }) + illuminanceLx)),
    filePaths: listPortableFiles(session),
    directoryName: getDirectoryName(session),
  };
  cache.set(session, { dependencies, localSession });
  return localSession;
}

/** True if the session can be synced and differs from the last session.json that was written for it. */
export function hasUnsyncedEdit(store: RecordStore, sessionId: string): boolean {
  const session = store.getRecord('sessions', sessionId);
  const writtenRevision = store.getRecord('syncStates', sessionId)?.revision;
  return isSyncable(session) && getLocalSession(store, session).revision !== writtenRevision;
}

/** Hashes new and changed sessions in batches, so that a large library does not block the UI. */
export async function cacheLocalSessions(store: RecordStore): Promise<void> {
  const sessions = listSyncableSessions(store).filter((session) => !cache.has(session));
  for (const [index, session] of sessions.entries()) {
    getLocalSession(store, session);
    if (index % BATCH_SIZE === BATCH_SIZE - 1) await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
