import type { Session } from '../records/session';
import { getDirectoryName } from '../sync/directoryName';

/** A session or a time-lapse. */
export type ExportSubject = Pick<Session, 'id' | 'name' | 'createdAt'>;

/**
 * Returns a name such as "2027-01-10 14.05 Studio (k3f9a2) calibrated.hdr", which is valid on every system and
 * differs between subjects. `ending` is appended as it is: " calibrated.hdr", ".zip".
 */
export function getExportFileName(subject: ExportSubject, ending: string): string {
  return getDirectoryName(subject) + ending;
}
