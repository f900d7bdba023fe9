import { DateTime } from 'luxon';

import type { Session } from '../records/session';

/** At four UTF-8 bytes each, the whole name stays below the 255 bytes that file systems allow. */
const MAX_NAME_CODE_POINTS = 48;
const ID_SUFFIX_LENGTH = 6;

/** Path syntax, characters that Windows forbids, and control and text-direction characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

/** Returns a name such as "2027-01-10 14.05 Studio (k3f9a2)". It sorts by the local time of capture. */
export function getDirectoryName({
  id,
  name,
  createdAt,
}: Pick<Session, 'id' | 'name' | 'createdAt'>): string {
  const time = DateTime.fromISO(createdAt, { setZone: true, locale: 'en-US' }).toFormat('yyyy-MM-dd HH.mm');
  const safeName = [...name.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ')]
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('');
  return `${time} ${safeName} (${id.slice(-ID_SUFFIX_LENGTH)})`.replace(/\s+/g, ' ');
}
