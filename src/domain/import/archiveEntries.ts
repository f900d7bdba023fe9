import { AppError } from '../errors/AppError';
import { SESSION_FILE_NAME } from '../sessionFile';

/** Twice the largest frame or Radiance file that the engine reads. */
export const MAX_FILE_BYTES = 512_000_000;
export const MAX_JSON_FILE_BYTES = 16_000_000;
/** 32 frames and an HDR of 64 megapixels, with their exports. */
const MAX_BYTES_PER_SESSION = 6_000_000_000;
const MAX_ENTRY_COUNT = 100_000;

/** Finder keeps each file's metadata in a parallel tree under this name. */
export const FINDER_METADATA_DIRECTORY = '__MACOSX';

interface Entry {
  path: string;
  sizeBytes: number;
}

/**
 * Checks an archive's table of contents and returns the size of its extracted files.
 * Throws `archiveUnsafeEntry`, `archiveNotSession` or `archiveTooLarge`.
 */
export function validateArchiveEntries(entries: Entry[]): number {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new AppError(
      'archiveTooLarge',
      `entry count must be at most ${MAX_ENTRY_COUNT}, received ${entries.length}`,
    );
  }
  entries.forEach(checkEntryPath);

  const sessionCount = entries.filter(isSessionFile).length;
  if (sessionCount === 0) throw new AppError('archiveNotSession', `No entry is named ${SESSION_FILE_NAME}`);

  for (const { path, sizeBytes } of entries) {
    checkSize(`"${path}"`, sizeBytes, path.endsWith('.json') ? MAX_JSON_FILE_BYTES : MAX_FILE_BYTES);
  }
  const totalBytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  checkSize('all entries', totalBytes, sessionCount * MAX_BYTES_PER_SESSION);
  return totalBytes;
}

/** Some Windows tools separate segments with backslashes. */
function splitEntryPath(path: string): string[] {
  return path.split(/[/\\]/);
}

function checkEntryPath({ path }: Entry): void {
  const isAbsolute = /^([a-z]:)?[/\\]/i.test(path);
  if (isAbsolute || path.includes('\0') || splitEntryPath(path).includes('..')) {
    throw new AppError('archiveUnsafeEntry', `entry path must be inside the archive, received "${path}"`);
  }
}

function isSessionFile({ path }: Entry): boolean {
  const segments = splitEntryPath(path);
  return segments.at(-1) === SESSION_FILE_NAME && !segments.includes(FINDER_METADATA_DIRECTORY);
}

function checkSize(subject: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new AppError(
      'archiveTooLarge',
      `sizeBytes of ${subject} must be at most ${maxBytes}, received ${sizeBytes}`,
    );
  }
}
