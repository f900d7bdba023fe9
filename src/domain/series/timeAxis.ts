import { scaleTime } from 'd3-scale';
import { DateTime } from 'luxon';

import type { Locale } from '../locale';

export interface TimeTick {
  timeMs: number;
  label: string;
}

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

function toDateTime(timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { locale: 'en-US' });
}

/** Formats the time of day in the phone's zone: "13:42", or "1:42:05 PM" with seconds. */
export function formatClockTime(timeMs: number, hasSeconds: boolean, locale: Locale): string {
  const seconds = hasSeconds ? ':ss' : '';
  return toDateTime(timeMs).toFormat(locale.uses24HourClock ? `HH:mm${seconds}` : `h:mm${seconds} a`);
}

export function formatMonthDay(timeMs: number): string {
  return toDateTime(timeMs).toFormat('d LLL');
}

/** Returns at most `maxTickCount` round clock times. A tick at midnight is labelled with its date. */
export function getTimeTicks(
  startMs: number,
  endMs: number,
  maxTickCount: number,
  locale: Locale,
): TimeTick[] {
  const candidates = scaleTime()
    .domain([startMs, endMs])
    .ticks(maxTickCount)
    .map(Number)
    .filter((timeMs) => timeMs % 1000 === 0);
  // d3 takes the count as a hint, and may exceed it or return no tick.
  const stride = Math.ceil(candidates.length / maxTickCount);
  const timesMs = candidates.length === 0 ? [startMs] : candidates.filter((_, index) => index % stride === 0);
  const hasSeconds = timesMs.some((timeMs) => timeMs % MS_PER_MINUTE !== 0);

  function formatTick(timeMs: number): string {
    if (toDateTime(timeMs).startOf('day').toMillis() === timeMs) return formatMonthDay(timeMs);
    const clockTime = formatClockTime(timeMs, hasSeconds, locale);
    return endMs - startMs > 2 * MS_PER_DAY ? `${formatMonthDay(timeMs)} ${clockTime}` : clockTime;
  }
  return timesMs.map((timeMs) => ({ timeMs, label: formatTick(timeMs) }));
}
