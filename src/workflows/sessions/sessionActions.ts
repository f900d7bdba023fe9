import { createTimestamp } from '../../domain/dateTime';
import { isProcessable, type Frame, type Session } from '../../domain/records/session';
import type { RecordStore } from '../../store/RecordStore';
import { calibrateNewCapture } from '../calibration/profileActions';
import type { WorkflowContext } from '../context';
import { getSessionDirectory } from '../storagePaths';
import { writeRecoveryFile } from './sessionFiles';

/** Records that the whole bracket of a capturing session is stored, which queues it for processing. */
export async function submitBracket(
  context: WorkflowContext,
  sessionId: string,
  frames: Frame[],
): Promise<void> {
  const { services, store } = context;
  const session = store.getRecord('sessions', sessionId);
  if (!session) return;
  await writeRecoveryFile(context, { ...session, frames });
  const sizeBytes = await services.fileSystem.getSizeBytes(getSessionDirectory(sessionId));
  queueBracket(store, session, { frames, sizeBytes });
}

/** Queues a new capture for processing, with the calibration profile that applies to it. */
export function queueBracket(
  store: RecordStore,
  session: Session,
  bracket: Pick<Session, 'frames' | 'sizeBytes'>,
): void {
  store.runTransaction(() => {
    store.updateRecord('sessions', session.id, { ...bracket, state: 'processing' });
    calibrateNewCapture(store, session);
  });
}

/** Queues a failed session again, unless its capture did not finish. */
export function retryProcessing(store: RecordStore, sessionId: string): void {
  const session = store.getRecord('sessions', sessionId);
  if (session?.state === 'failed' && isProcessable(session)) {
    store.updateRecord('sessions', sessionId, { state: 'processing', error: null, interruptionCount: 0 });
  }
}

/** Queues a ready session to rebuild its previews and, if it is missing or damaged, its HDR. Its records stay. */
export function repairSession(store: RecordStore, sessionId: string): void {
  if (store.getRecord('sessions', sessionId)?.state === 'ready') {
    store.updateRecord('sessions', sessionId, { state: 'processing' });
  }
}

/** Moves sessions to Recently deleted. Their files stay. */
export function deleteSessions(store: RecordStore, sessionIds: string[]): void {
  const deletedAt = createTimestamp();
  store.runTransaction(() => sessionIds.forEach((id) => store.updateRecord('sessions', id, { deletedAt })));
}

export function restoreSessions(store: RecordStore, sessionIds: string[]): void {
  const restorableIds = sessionIds.filter((id) => store.getRecord('sessions', id)?.isPurging === false);
  store.runTransaction(() =>
    restorableIds.forEach((id) => store.updateRecord('sessions', id, { deletedAt: null })),
  );
}
