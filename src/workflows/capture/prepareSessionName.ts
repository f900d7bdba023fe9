import { createNumberedName } from '../../domain/defaultNames';
import type { Session } from '../../domain/records/session';
import { SINGLE_SESSIONS_KEY } from '../../store/schema';
import { purgeSessions } from '../sessions/purgeSessions';
import type { CaptureContext } from './captureContext';

/**
 * Returns the name of the next single capture. If the previous capture failed and its session holds neither files
 * nor user input, that session is removed and its name is reused, so that retries leave no empty sessions.
 */
export async function prepareSessionName(context: CaptureContext): Promise<string> {
  const sessions = context.store.listRecords('sessions');
  const previousSession = context.store.listIndexedRecords('sessionsByList', SINGLE_SESSIONS_KEY).at(-1);
  if (previousSession && isEmptyFailure(previousSession)) {
    const name = createNextName(sessions.filter(({ id }) => id !== previousSession.id));
    if (name === previousSession.name) {
      await purgeSessions(context, [previousSession.id]);
      return name;
    }
  }
  return createNextName(sessions);
}

function isEmptyFailure({ state, frames, sizeBytes, notes }: Session): boolean {
  return state === 'failed' && frames.length === 0 && sizeBytes === 0 && notes === '';
}

function createNextName(sessions: Session[]): string {
  const names = sessions.map(({ name }) => name);
  return createNumberedName('Session', names);
}
