import type { ErrorCode } from '../errors/codes';
import type { CloudPath } from '../sync/cloudListing';

/** The cloud copy of one session. These records are also the upload queue. */
export interface SyncState {
  /** The session's id. The record outlives a deleted session until its cloud copy is deleted. */
  id: string;
  accountId: string;
  directory: CloudPath;
  /** The user renamed or moved `directory`, so it no longer follows the session's name. */
  isDirectoryNamedByUser: boolean;
  /** The files that the app writes in `directory`. It deletes no others. */
  filePaths: string[];
  /** The revision of the last session.json written; null before the first. */
  revision: string | null;
  /** The drive reported every file of `revision` as uploaded, and has been observed ever since. */
  isConfirmed: boolean;
  /** The user was asked about this missing session, so only their answer removes it. */
  isAwaitingAnswer: boolean;
  /** The user deleted the session while sync was on. */
  isDeletionRequested: boolean;
  /** Upload attempts since the last confirmation. */
  attemptCount: number;
  /** Unix time before which a failed upload is not repeated. */
  retryAtMs: number;
  errorCode: ErrorCode | null;
}
