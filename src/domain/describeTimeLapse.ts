import { Duration } from 'luxon';

import { createTimestamp, formatDay, formatDuration, formatTime } from './dateTime';
import { createShotName } from './defaultNames';
import type { ErrorCode } from './errors/codes';
import { formatCount } from './formatNumber';
import type { Locale } from './locale';
import type { Session } from './records/session';
import type { TimeLapse } from './records/timeLapse';
import { getEndTimeMs, getNextShotIndex, getShotTimeMs } from './timeLapseSchedule';

export type ShotStatus = 'completed' | 'missed' | 'pending';

const NO_BREAK_SPACE = '\u00a0';

const MISS_REASONS: Partial<Record<ErrorCode, string>> = {
  cameraTimeout: 'The camera did not respond in time.',
  cameraBusy: 'The camera was in use.',
  cameraInterrupted: 'The camera was interrupted.',
  cameraPermissionDenied: 'Camera access is off. Allow it in Settings.',
  exposureNotApplied: 'The camera ignored the shutter times.',
};

/** Formats a remaining time, rounded up: "4:18", "2:04:18", or "3 d 2 h" from one day on. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  // A fixed locale keeps Latin digits, as in every other number of the app.
  const duration = Duration.fromObject({ seconds }, { locale: 'en-US' });
  if (duration.as('days') >= 1) return duration.toFormat("d 'd' h 'h'");
  return duration.toFormat(duration.as('hours') >= 1 ? 'h:mm:ss' : 'm:ss');
}

/** Returns "at 18:00" for today, "tomorrow at 18:00", or "12 Jan 2027 at 18:00". */
export function formatMoment(timeMs: number, locale: Locale): string {
  const timestamp = createTimestamp(timeMs);
  const day = formatDay(timestamp);
  const time = `at ${formatTime(timestamp, locale)}`;
  if (day === 'Today') return time;
  return `${day === 'Tomorrow' || day === 'Yesterday' ? day.toLowerCase() : day} ${time}`;
}

/** Returns "08:00–18:00 · every 10 min". A stopped run ends with its last shot. */
export function describeSchedule(timeLapse: TimeLapse, locale: Locale): string {
  const lastIndex = Math.max(getNextShotIndex(timeLapse) - 1, 0);
  const start = createTimestamp(getShotTimeMs(timeLapse, 0));
  const end = createTimestamp(
    timeLapse.state === 'stopped' ? getShotTimeMs(timeLapse, lastIndex) : getEndTimeMs(timeLapse),
  );
  const [startTime, endTime] = [formatTime(start, locale), formatTime(end, locale)];
  const sameDaySpan = startTime === endTime ? startTime : `${startTime}–${endTime}`;
  const span =
    formatDay(start) === formatDay(end) ? sameDaySpan : `${startTime} until ${formatDay(end)}, ${endTime}`;
  const interval = `every ${formatDuration(timeLapse.intervalSec)}`.replaceAll(' ', NO_BREAK_SPACE);
  return `${span} · ${interval}`;
}

/** Returns "Shot 31" for a shot that has its default name, and otherwise the name that the user gave it. */
export function formatShotTitle({ name, shotIndex }: Session, timeLapseName: string): string {
  const hasDefaultName = shotIndex !== null && name === createShotName(timeLapseName, shotIndex);
  return hasDefaultName ? `Shot ${shotIndex + 1}` : name;
}

/** Says why the run stopped by itself or why shots were missed; null if neither happened. */
export function describeProblem({ state, error, missed }: TimeLapse): string | null {
  if (state === 'stopped' && error) {
    const cause = error.code === 'storageFull' ? 'the phone’s storage is full' : 'a shot could not be saved';
    return `Stopped because ${cause}. Completed shots are kept. Free some space before you start again.`;
  }
  if (missed === 0) return null;
  const reason = error
    ? (MISS_REASONS[error.code] ?? 'The camera could not finish a bracket.')
    : 'This happens when the app is not open or the camera is not ready.';
  return `${formatCount(missed, 'shot')} missed. ${reason}`;
}

/** Divides the shots into at most `maxGroupCount` consecutive groups. A group with any missed shot is missed. */
export function groupShotStatuses(timeLapse: TimeLapse, maxGroupCount: number): ShotStatus[] {
  const groupCount = Math.min(timeLapse.count, maxGroupCount);
  const getGroupIndex = (shotIndex: number): number => Math.floor((shotIndex * groupCount) / timeLapse.count);
  const missedGroupIndexes = new Set(timeLapse.missedIndexes.map(getGroupIndex));
  const firstPendingIndex = getGroupIndex(getNextShotIndex(timeLapse));
  return Array.from({ length: groupCount }, (_, index) => {
    if (missedGroupIndexes.has(index)) return 'missed';
    return index < firstPendingIndex ? 'completed' : 'pending';
  });
}
