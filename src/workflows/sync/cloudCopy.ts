import { throwIfAborted } from '../../domain/errors/AppError';
import type { SyncState } from '../../domain/records/syncState';
import { serializeSessionFile, SESSION_FILE_NAME } from '../../domain/sessionFile';
import type { CloudPath } from '../../domain/sync/cloudListing';
import type { SyncDecision } from '../../domain/sync/planSync';
import type { CloudDirectory } from '../../services/cloudDirectory';
import { getSessionRecords } from '../../store/sessionRecords';
import type { WorkflowContext } from '../context';
import { FRAMES_DIRECTORY, getSessionPath } from '../storagePaths';
import { getLocalSession, isSyncable } from './localSessions';

/** Writes session.json last, so that a directory that has one is complete. */
export async function writeCloudCopy(
  { services: { cloudDirectory }, store }: WorkflowContext,
  { state, filePaths, newDirectory }: Extract<SyncDecision, { kind: 'upload' }>,
  signal: AbortSignal,
): Promise<void> {
  const isRenamed =
    newDirectory !== null && (await renameDirectory(cloudDirectory, state.directory, newDirectory));
  const directory = isRenamed ? newDirectory : state.directory;
  store.updateRecord('syncStates', state.id, { directory });
  for (const filePath of filePaths) {
    throwIfAborted(signal);
    await cloudDirectory.copyFile(getSessionPath(state.id, filePath), `${directory}/${filePath}`);
  }

  const session = store.getRecord('sessions', state.id);
  if (!isSyncable(session)) return;
  const { revision } = getLocalSession(store, session);
  const text = serializeSessionFile(getSessionRecords(store, session));
  await cloudDirectory.writeText(`${directory}/${SESSION_FILE_NAME}`, text);
  store.updateRecord('syncStates', state.id, { revision });
}

/** Resolves to false on failure, so that an existing `destination` does not block the upload. */
function renameDirectory(
  cloudDirectory: CloudDirectory,
  source: CloudPath,
  destination: CloudPath,
): Promise<boolean> {
  return cloudDirectory.moveDirectory(source, destination).then(
    () => true,
    () => false,
  );
}

/** Deletes the files that the app wrote, and their directories only if nothing else is in them. */
export async function deleteCloudCopy(
  { services: { cloudDirectory }, store }: WorkflowContext,
  { id, directory, filePaths }: SyncState,
): Promise<void> {
  for (const filePath of filePaths) {
    await cloudDirectory.removeFile(`${directory}/${filePath}`);
  }
  await cloudDirectory.removeEmptyDirectory(`${directory}/${FRAMES_DIRECTORY}`);
  await cloudDirectory.removeEmptyDirectory(directory);
  store.deleteRecord('syncStates', id);
}
