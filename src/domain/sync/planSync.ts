import type { SyncState } from '../records/syncState';
import { SESSION_FILE_NAME } from '../sessionFile';
import { getRetryDelayMs } from './backoff';
import type { CloudListing, CloudPath, UploadState } from './cloudListing';
import { hasSessionFile, indexListing, type ScanIndex } from './scanIndex';

/** With this many sessions missing from one scan, the user is asked before any is removed. */
const MANY_MISSING_COUNT = 3;

/** A ready session that is not in Recently deleted. */
export interface LocalSession {
  id: string;
  /** Changes whenever its session.json does. */
  revision: string;
  /** The HDR and the originals, relative to the session's directory. */
  filePaths: string[];
  directoryName: string;
}

export interface CloudScan {
  listing: CloudListing;
  /** The session id in each directory of `getDirectoriesToIdentify`; null if a session.json could not be read. */
  sessionIdsByDirectory: Map<CloudPath, string> | null;
}

export interface SyncInput {
  sessions: LocalSession[];
  states: SyncState[];
  /** Null if sync is off or no account is signed in. */
  scan: CloudScan | null;
  /** Missing sessions that the user agreed to remove. */
  approvedRemovalIds: string[];
  nowMs: number;
}

/** Every decision's `state` must be stored before any decision is executed. */
export type SyncDecision =
  | { kind: 'keep' | 'deleteCloudCopy' | 'removeFromPhone' | 'askBeforeRemoving'; state: SyncState }
  | {
      kind: 'upload';
      state: SyncState;
      /** Copied before session.json is written. */
      filePaths: string[];
      /** The directory is renamed to this first. */
      newDirectory: CloudPath | null;
    };

export interface SyncPlan {
  /** Sync must be turned off, so that sessions do not reach an account that the user did not choose. */
  hasAccountChanged: boolean;
  decisions: SyncDecision[];
}

type PlanContext = CloudScan & {
  index: ScanIndex;
  directoriesBySessionId: Map<string, CloudPath>;
  nowMs: number;
};

/** Decides what one scan means for every session. Nothing else removes a session or a cloud copy for sync. */
export function planSync({ sessions, states, scan, approvedRemovalIds, nowMs }: SyncInput): SyncPlan {
  const hasAccountChanged =
    scan !== null && states.some((state) => state.accountId !== scan.listing.accountId);
  if (scan === null || hasAccountChanged) {
    // What happens to the drive while it is not observed must not count as a removal.
    return {
      hasAccountChanged,
      decisions: states.map((state) => createKeepDecision({ ...state, isConfirmed: false })),
    };
  }

  const directoriesBySessionId = new Map(
    [...(scan.sessionIdsByDirectory ?? [])].map(([directory, id]) => [id, directory]),
  );
  const context: PlanContext = { ...scan, index: indexListing(scan.listing), directoriesBySessionId, nowMs };
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const trackedIds = new Set(states.map((state) => state.id));
  const newStates = sessions
    .filter((session) => !trackedIds.has(session.id))
    .map((session) => createState(session, scan.listing.accountId));
  const decisions = [...states, ...newStates].map((state) =>
    decideSession(state, sessionsById.get(state.id), context),
  );

  const missingCount = decisions.filter(({ kind }) => kind === 'removeFromPhone').length;
  const needsApproval = ({ kind, state }: SyncDecision): boolean =>
    kind === 'removeFromPhone' &&
    (missingCount >= MANY_MISSING_COUNT || state.isAwaitingAnswer) &&
    !approvedRemovalIds.includes(state.id);
  return {
    hasAccountChanged,
    decisions: decisions.map((decision) =>
      needsApproval(decision)
        ? { kind: 'askBeforeRemoving', state: { ...decision.state, isAwaitingAnswer: true } }
        : decision,
    ),
  };
}

function createKeepDecision(state: SyncState): SyncDecision {
  return { kind: 'keep', state };
}

function createState(session: LocalSession, accountId: string): SyncState {
  return {
    id: session.id,
    accountId,
    directory: session.directoryName,
    isDirectoryNamedByUser: false,
    filePaths: [],
    revision: null,
    isConfirmed: false,
    isAwaitingAnswer: false,
    isDeletionRequested: false,
    attemptCount: 0,
    retryAtMs: 0,
    errorCode: null,
  };
}

function decideSession(
  stored: SyncState,
  session: LocalSession | undefined,
  context: PlanContext,
): SyncDecision {
  const { listing, index, sessionIdsByDirectory } = context;
  const directory = locateDirectory(stored, context);
  const isScanConclusive = listing.isComplete && sessionIdsByDirectory !== null;
  if (directory === null && stored.revision !== null && !isScanConclusive) {
    return createKeepDecision(stored);
  }

  let state = stored;
  if (directory !== null && directory !== stored.directory) {
    state = { ...state, directory, isDirectoryNamedByUser: directory !== session?.directoryName };
  }
  const isReplaced = isOwnedByOther(state.directory, state.id, context);
  if (session === undefined) {
    if (!state.isDeletionRequested) {
      return createKeepDecision({ ...state, isConfirmed: false });
    }
    return { kind: 'deleteCloudCopy', state: isReplaced ? { ...state, filePaths: [] } : state };
  }

  const hasLeftDrive = directory === null && (isReplaced || !index.directories.has(state.directory));
  if (hasLeftDrive && listing.hasRoot && state.isConfirmed && state.revision === session.revision) {
    return { kind: 'removeFromPhone', state };
  }
  if (hasLeftDrive) {
    state = { ...state, directory: chooseDirectory(session, context), isDirectoryNamedByUser: false };
  }
  return decideUpload({ ...state, isAwaitingAnswer: false, isDeletionRequested: false }, session, context);
}

function isOwnedByOther(directory: CloudPath, sessionId: string, context: PlanContext): boolean {
  return (context.sessionIdsByDirectory?.get(directory) ?? sessionId) !== sessionId;
}

/** Returns the directory that holds the session's session.json, or null if the scan found none. */
function locateDirectory(state: SyncState, context: PlanContext): CloudPath | null {
  if (hasSessionFile(context.index, state.directory) && !isOwnedByOther(state.directory, state.id, context)) {
    return state.directory;
  }
  return context.directoriesBySessionId.get(state.id) ?? null;
}

function chooseDirectory(session: LocalSession, context: PlanContext): CloudPath {
  let directory = session.directoryName;
  for (let copyNumber = 2; isOwnedByOther(directory, session.id, context); copyNumber += 1) {
    directory = `${session.directoryName} ${copyNumber}`;
  }
  return directory;
}

function decideUpload(state: SyncState, session: LocalSession, { index, nowMs }: PlanContext): SyncDecision {
  const getUploadState = (path: string): UploadState | 'absent' =>
    index.uploadStates.get(`${state.directory}/${path}`) ?? 'absent';
  const needsWrite = (path: string): boolean => !['uploading', 'uploaded'].includes(getUploadState(path));
  const allPaths = [...session.filePaths, SESSION_FILE_NAME];
  const uploadStates = allPaths.map(getUploadState);
  const isCurrent = state.revision === session.revision;

  if (isCurrent && uploadStates.every((uploadState) => uploadState === 'uploaded')) {
    return createKeepDecision({
      ...state,
      isConfirmed: true,
      attemptCount: 0,
      retryAtMs: 0,
      errorCode: null,
    });
  }
  if (isCurrent && !allPaths.some(needsWrite)) {
    return createKeepDecision({ ...state, isConfirmed: false, errorCode: null });
  }

  let { errorCode } = state;
  if (uploadStates.includes('quotaExceeded')) {
    errorCode = 'cloudQuotaExceeded';
  } else if (uploadStates.includes('failed')) {
    errorCode = 'cloudFailed';
  }
  const isRetry = isCurrent || errorCode !== null;
  if (isRetry && nowMs < state.retryAtMs) {
    return createKeepDecision({ ...state, isConfirmed: false, errorCode });
  }

  const canRename =
    !state.isDirectoryNamedByUser &&
    index.directories.has(state.directory) &&
    !index.directories.has(session.directoryName);
  return {
    kind: 'upload',
    filePaths: session.filePaths.filter((path) => needsWrite(path) || !state.filePaths.includes(path)),
    newDirectory: canRename ? session.directoryName : null,
    state: {
      ...state,
      filePaths: [...new Set([...state.filePaths, ...allPaths])],
      isConfirmed: false,
      errorCode,
      attemptCount: state.attemptCount + 1,
      retryAtMs: nowMs + getRetryDelayMs(state.attemptCount + 1),
    },
  };
}
