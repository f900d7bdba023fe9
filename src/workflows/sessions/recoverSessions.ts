import { createTimestamp } from '../../domain/dateTime';
import { AppError, toFailure, type Failure } from '../../domain/errors/AppError';
import { idSchema } from '../../domain/records/id';
import { createSession, type Session } from '../../domain/records/session';
import { parseSessionFile, SESSION_FILE_NAME, type SessionRecords } from '../../domain/sessionFile';
import type { FileSystem, StoragePath } from '../../services/fileSystem';
import { setSessionRecords } from '../../store/sessionRecords';
import type { WorkflowContext } from '../context';
import { getSessionDirectory, getSessionPath, SESSIONS_DIRECTORY } from '../storagePaths';
import { queueBracket } from './sessionActions';

/** A merge that kills the app is not started a third time. */
const MAX_INTERRUPTION_COUNT = 2;

const CAPTURE_INTERRUPTED: Failure = { code: 'captureInterrupted', message: 'The app ended during capture' };
const PROCESSING_INTERRUPTED: Failure = {
  code: 'processingInterrupted',
  message: `interruptionCount reached ${MAX_INTERRUPTION_COUNT}`,
};

/**
 * Reconciles records and session directories after the app ended at an arbitrary point.
 * A failure in one session does not prevent the launch.
 */
export async function recoverSessions(context: WorkflowContext): Promise<void> {
  const { services, store } = context;
  for (const { name, isDirectory } of await services.fileSystem.listDirectory(SESSIONS_DIRECTORY)) {
    if (isDirectory && idSchema.safeParse(name).success && !store.getRecord('sessions', name)) {
      // A directory that cannot be read stays as it is until the next launch.
      await recoverDirectory(context, name).catch(() => undefined);
    }
  }
  for (const session of store.listRecords('sessions')) {
    if (session.state === 'capturing' || session.state === 'processing') {
      await recoverUnfinishedSession(context, session).catch((error: unknown) =>
        store.updateRecord('sessions', session.id, { state: 'failed', error: toFailure(error) }),
      );
    }
  }
}

async function recoverDirectory({ services, store }: WorkflowContext, id: string): Promise<void> {
  const records = await readRecoveryFile(services.fileSystem, id);
  if (records?.session.id !== id) {
    store.setRecord(
      'sessions',
      createSession({ id, name: 'Recovered session', createdAt: createTimestamp() }),
    );
    return;
  }
  const { timeLapseId } = records.session;
  const hasTimeLapse = timeLapseId !== null && store.getRecord('timeLapses', timeLapseId) !== undefined;
  setSessionRecords(store, {
    ...records,
    session: {
      ...records.session,
      ...(hasTimeLapse ? {} : { timeLapseId: null, shotIndex: null }),
      state: 'processing',
      interruptionCount: 0,
    },
  });
}

async function recoverUnfinishedSession(
  { services, store }: WorkflowContext,
  session: Session,
): Promise<void> {
  const { fileSystem } = services;
  const directory = getSessionDirectory(session.id);
  if (session.state === 'processing' && session.interruptionCount === 0) return;
  await removeTemporaryFiles(fileSystem, directory);

  if (session.state === 'capturing') {
    // The recovery file exists only if the whole bracket was stored.
    const frames = (await readRecoveryFile(fileSystem, session.id))?.session.frames ?? [];
    const sizeBytes = (await fileSystem.exists(directory)) ? await fileSystem.getSizeBytes(directory) : 0;
    if (frames.length === 0) {
      store.updateRecord('sessions', session.id, { state: 'failed', error: CAPTURE_INTERRUPTED, sizeBytes });
    } else {
      queueBracket(store, session, { frames, sizeBytes });
    }
  } else if (session.interruptionCount >= MAX_INTERRUPTION_COUNT) {
    store.updateRecord('sessions', session.id, { state: 'failed', error: PROCESSING_INTERRUPTED });
  }
}

/** Returns null if the session has no valid session.json. */
async function readRecoveryFile(fileSystem: FileSystem, sessionId: string): Promise<SessionRecords | null> {
  try {
    return parseSessionFile(await fileSystem.readText(getSessionPath(sessionId, SESSION_FILE_NAME)));
  } catch (error) {
    if (error instanceof AppError && ['fileMissing', 'sessionFileInvalid'].includes(error.code)) return null;
    throw error;
  }
}

async function removeTemporaryFiles(fileSystem: FileSystem, directory: StoragePath): Promise<void> {
  for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (isDirectory) await removeTemporaryFiles(fileSystem, path);
    else if (name.endsWith('.tmp')) await fileSystem.remove(path);
  }
}
