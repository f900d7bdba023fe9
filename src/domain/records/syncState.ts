/** The cloud copy of one session. */
export interface SyncState {
  /** The session's id. */
  id: string;
  synced: boolean;
  cloudPath: string | null;
}
