import { DateTime, FixedOffsetZone } from 'luxon';

import { AppError } from '../domain/errors/AppError';

/** The CAPDATE and GMT lines of a Radiance header. Their difference is the UTC offset. */
export interface RadianceTime {
  localTime: string | null;
  universalTime: string | null;
}

const TIME_FORMAT = 'yyyy:MM:dd HH:mm:ss';
/** The format has ASCII digits and Gregorian years, whatever the phone's locale. */
const FORMAT_OPTIONS = { locale: 'en-US', numberingSystem: 'latn', outputCalendar: 'gregory' } as const;
const MAX_OFFSET_MINUTES = 14 * 60;

export function formatRadianceTime(capturedAt: string): RadianceTime {
  const time = DateTime.fromISO(capturedAt, { ...FORMAT_OPTIONS, setZone: true });
  if (!time.isValid) {
    throw new AppError('invalidArgument', `capturedAt must be ISO 8601, received ${capturedAt}`);
  }
  return { localTime: time.toFormat(TIME_FORMAT), universalTime: time.toUTC().toFormat(TIME_FORMAT) };
}

function parseClockTime(text: string | null): DateTime {
  return DateTime.fromFormat(text ?? '', TIME_FORMAT, { ...FORMAT_OPTIONS, zone: 'utc' });
}

/** Returns ISO 8601, with an offset only if both times are given, or null without a valid local time. */
export function parseRadianceTime({ localTime, universalTime }: RadianceTime): string | null {
  const local = parseClockTime(localTime);
  const offsetMinutes = Math.round((local.toMillis() - parseClockTime(universalTime).toMillis()) / 60_000);
  const includeOffset = Math.abs(offsetMinutes) <= MAX_OFFSET_MINUTES;
  const zone = FixedOffsetZone.instance(includeOffset ? offsetMinutes : 0);
  return local.setZone(zone, { keepLocalTime: true }).toISO({ suppressMilliseconds: true, includeOffset });
}
