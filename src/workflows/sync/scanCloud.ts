import { z } from 'zod';

import { SESSION_FILE_NAME } from '../../domain/sessionFile';
import type { CloudPath } from '../../domain/sync/cloudListing';
import type { CloudScan } from '../../domain/sync/planSync';
import { getDirectoriesToIdentify } from '../../domain/sync/scanIndex';
import type { WorkflowContext } from '../context';
import { isSyncable } from './localSessions';

/** Only the id is read, so that a file rewritten by a newer app or a desktop program is still recognized. */
const identitySchema = z.object({ session: z.object({ id: z.string() }) });

function parseSessionId(text: string): string | null {
  try {
    return identitySchema.parse(JSON.parse(text)).session.id;
  } catch {
    return null;
  }
}

/** Lists the drive and, if a session is not in its directory, reads which session each directory holds. */
export async function scanCloud({ services, store }: WorkflowContext): Promise<CloudScan> {
  const listing = await services.cloudDirectory.listFiles();
  // The retained cloud copy of a deleted session need not be located.
  const states = store
    .listRecords('syncStates')
    .filter(
      ({ id, isDeletionRequested }) => isDeletionRequested || isSyncable(store.getRecord('sessions', id)),
    );
  const sessionIdsByDirectory = new Map<CloudPath, string>();
  for (const directory of getDirectoriesToIdentify(listing, states)) {
    const text = await services.cloudDirectory
      .readText(`${directory}/${SESSION_FILE_NAME}`)
      .catch(() => null);
    if (text === null) return { listing, sessionIdsByDirectory: null };
    const sessionId = parseSessionId(text);
    if (sessionId !== null) sessionIdsByDirectory.set(directory, sessionId);
  }
  return { listing, sessionIdsByDirectory };
}
