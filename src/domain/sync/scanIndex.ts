import type { SyncState } from '../records/syncState';
import { SESSION_FILE_NAME } from '../sessionFile';
import type { CloudListing, CloudPath, UploadState } from './cloudListing';

/** A listing arranged for look-up. Hidden directories are omitted, since Files moves deleted items to `.Trash`. */
export interface ScanIndex {
  uploadStates: Map<CloudPath, UploadState>;
  /** Every directory that has a file at any depth. */
  directories: Set<CloudPath>;
}

export function indexListing(listing: CloudListing): ScanIndex {
  const index: ScanIndex = { uploadStates: new Map(), directories: new Set() };
  for (const { path, uploadState } of listing.files) {
    const segments = path.split('/');
    if (segments.some((segment) => segment.startsWith('.'))) {
      continue;
    }
    index.uploadStates.set(path, uploadState);
    for (let depth = 1; depth < segments.length; depth += 1) {
      index.directories.add(segments.slice(0, depth).join('/'));
    }
  }
  return index;
}

export function hasSessionFile(index: ScanIndex, directory: CloudPath): boolean {
  return index.uploadStates.has(`${directory}/${SESSION_FILE_NAME}`);
}

/**
 * Returns the directories whose session.json must be read to find sessions that were renamed or moved: none while
 * every session is in its own directory, otherwise all.
 */
export function getDirectoriesToIdentify(listing: CloudListing, states: SyncState[]): CloudPath[] {
  const index = indexListing(listing);
  const isAnyDisplaced = states.some(
    (state) => state.revision !== null && !hasSessionFile(index, state.directory),
  );
  const isAnyShared = new Set(states.map((state) => state.directory)).size < states.length;
  return isAnyDisplaced || isAnyShared
    ? [...index.directories].filter((directory) => hasSessionFile(index, directory))
    : [];
}
