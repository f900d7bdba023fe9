import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Locale } from './locale';

/** ISO 8601 with the offset of the time zone in which it was recorded. */
export const timestampSchema = z.iso.datetime({ offset: true });

export function createTimestamp(epochMs: number = Date.now()): string {
  return DateTime.fromMillis(epochMs).toISO()!;
}

/** The app's text is English, so month names are too; only the clock follows the phone. */
function parseTimestamp(timestamp: string): DateTime {
  return DateTime.fromISO(timestamp, { locale: 'en-US' });
}

/** Formats the time of day in the phone's zone: "13:42" or "1:42 PM". */
export function formatTime(timestamp: string, locale: Locale): string {
  return parseTimestamp(timestamp).toFormat(locale.uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** Formats the date in the phone's zone: "10 Jan 2027". */
export function formatDate(timestamp: string): string {
  return parseTimestamp(timestamp).toFormat('d LLL yyyy');
}

export function formatDateTime(timestamp: string, locale: Locale): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp, locale)}`;
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(timestamp: string): string {
  const today = DateTime.now().startOf('day');
  const dayOffset = Math.round(parseTimestamp(timestamp).startOf('day').diff(today, 'days').days);
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(timestamp);
}

/** Formats whole seconds with the units that are not zero: "10 min", "1 h 30 min", "45 s". */
export function formatDuration(durationSec: number): string {
  const parts = [
    [Math.floor(durationSec / 3600), 'h'],
    [Math.floor((durationSec % 3600) / 60), 'min'],
    [durationSec % 60, 's'],
  ].filter(([value]) => value !== 0);
  return parts.map((part) => part.join(' ')).join(' ') || '0 s';
}
