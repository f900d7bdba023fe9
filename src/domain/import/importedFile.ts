import { DateTime } from 'luxon';

import { createTimestamp } from '../dateTime';
import { splitFileName } from '../fileName';
import { MAX_NAME_LENGTH } from '../records/session';

export type ImportKind = 'archive' | 'radiance' | 'frame' | 'unsupported';

/** HEIC files count as frames, so that a bracket with one fails as a whole instead of merging without it. */
const KINDS_BY_EXTENSION = new Map<string, ImportKind>([
  ['zip', 'archive'],
  ...['hdr', 'pic', 'rgbe', 'xyze', 'unf'].map((extension) => [extension, 'radiance'] as const),
  ...['dng', 'jpg', 'jpeg', 'heic', 'heif'].map((extension) => [extension, 'frame'] as const),
]);

export function getImportKind(fileName: string): ImportKind {
  return KINDS_BY_EXTENSION.get(splitFileName(fileName).extension) ?? 'unsupported';
}

/** Returns the file's name without its extension, on one line and of a length that a session's name can have. */
export function createImportedName(fileName: string): string {
  const name = splitFileName(fileName).stem.normalize('NFC').replace(/\s+/g, ' ').trim();
  return [...name].slice(0, MAX_NAME_LENGTH).join('') || 'Imported session';
}

/** Returns the file's capture time, in the phone's zone unless it has an offset, or else the current time. */
export function createImportedTimestamp(capturedAt: string | null): string {
  return DateTime.fromISO(capturedAt ?? '', { setZone: true }).toISO() ?? createTimestamp();
}
