import type { SyncState } from '../records/syncState';

export type SyncStatus = 'pending' | 'synced' | 'failed';

/** Returns the status of a ready session while sync is on. Being offline is not a failure. */
export function getSyncStatus(state: SyncState | undefined): SyncStatus {
  if (state?.isConfirmed) return 'synced';
  return state?.errorCode && state.errorCode !== 'cloudOffline' ? 'failed' : 'pending';
}

export function describeSyncProgress(statuses: SyncStatus[]): string {
  const syncedCount = statuses.filter((status) => status === 'synced').length;
  if (statuses.length === 0) return 'Nothing to sync yet';
  return syncedCount === statuses.length ? 'Up to date' : `${syncedCount} of ${statuses.length} synced`;
}
