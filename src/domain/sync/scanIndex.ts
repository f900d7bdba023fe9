import type { SyncState } from '../records/syncState';
import { SESSION_FILE_NAME } from '../sessionFile';
import { getParentPath, type CloudListing, type CloudPath, type UploadState } from './cloudListing';

/** A listing arranged for look-up. Hidden directories are omitted, since Files moves deleted items to `.Trash`. */
export interface ScanIndex {
  uploadStates: Map<CloudPath, UploadState>;
  /** Every directory that has a file at any depth. */
  directories: Set<CloudPath>;
}

export function indexListing(listing: CloudListing): ScanIndex {
  const index: ScanIndex = { uploadStates: new Map(), directories: new Set() };
  for (const { path, uploadState } of listing.files) {
    if (path.startsWith('.') || path.includes('/.')) continue;
    index.uploadStates.set(path, uploadState);
    let directory = getParentPath(path);
    while (directory !== '' && !index.directories.has(directory)) {
      index.directories.add(directory);
      directory = getParentPath(directory);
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
  const sessionFiles = listing.files.filter(({ path }) => path.endsWith(SESSION_FILE_NAME));
  const index = indexListing({ ...listing, files: sessionFiles });
  const isAnyDisplaced = states.some(
    (state) => state.revision !== null && !hasSessionFile(index, state.directory),
  );
  const isAnyShared = new Set(states.map((state) => state.directory)).size < states.length;
  return isAnyDisplaced || isAnyShared
    ? [...index.directories].filter((directory) => hasSessionFile(index, directory))
    : [];
}
