import { DateTime } from 'luxon';

import { formatDuration } from './dateTime';
import type { Locale } from './locale';
import { parseNumber } from './parseNumber';

const MIN_SHOT_COUNT = 2;
const MAX_SHOT_COUNT = 999;
const MIN_INTERVAL_SEC = 1;
const MAX_INTERVAL_SEC = 86_400;

/** What the user typed. An empty interval field is zero. */
export interface TimeLapseForm {
  count: string;
  hours: string;
  minutes: string;
  seconds: string;
  /** Unix time; null starts at once. */
  startMs: number | null;
}

export interface TimeLapseFormResult {
  /** Null if the count or the interval has an error. */
  schedule: { count: number; intervalSec: number } | null;
  /** Text for the user, by field. */
  errors: { count: string | null; interval: string | null; start: string | null };
  isValid: boolean;
}

interface FormConditions {
  /** Null while the bracket is unknown. */
  shortestIntervalSec: number | null;
  nowMs: number;
  locale: Locale;
}

export function validateTimeLapseForm(
  form: TimeLapseForm,
  { shortestIntervalSec, nowMs, locale }: FormConditions,
): TimeLapseFormResult {
  const count = parseWholeNumber(form.count, locale);
  const intervalSec = parseIntervalSec(form, locale);
  const isCountValid = count >= MIN_SHOT_COUNT && count <= MAX_SHOT_COUNT;
  const errors = {
    count: isCountValid ? null : `Enter ${MIN_SHOT_COUNT}–${MAX_SHOT_COUNT} shots.`,
    interval: findIntervalError(intervalSec, shortestIntervalSec),
    start: form.startMs !== null && form.startMs <= nowMs ? 'Choose a time in the future.' : null,
  };
  const schedule = errors.count === null && errors.interval === null ? { count, intervalSec } : null;
  return { schedule, errors, isValid: schedule !== null && errors.start === null };
}

/** Returns the next full hour that leaves at least five minutes to set up. */
export function suggestStartMs(nowMs: number): number {
  return DateTime.fromMillis(nowMs).plus({ hours: 1, minutes: 5 }).startOf('hour').toMillis();
}

function findIntervalError(intervalSec: number, shortestIntervalSec: number | null): string | null {
  if (Number.isNaN(intervalSec)) return 'Enter whole hours, minutes and seconds.';
  if (intervalSec < MIN_INTERVAL_SEC || intervalSec > MAX_INTERVAL_SEC) {
    return 'Enter an interval from 1 second to 24 hours.';
  }
  if (shortestIntervalSec !== null && intervalSec < shortestIntervalSec) {
    return `Too short for this bracket. Use at least ${formatDuration(shortestIntervalSec)}.`;
  }
  return null;
}

/** Returns NaN if a field is not a whole number. "90" minutes is as good as 1 hour and 30 minutes. */
function parseIntervalSec({ hours, minutes, seconds }: TimeLapseForm, locale: Locale): number {
  const parseField = (text: string): number => (text.trim() === '' ? 0 : parseWholeNumber(text, locale));
  return parseField(hours) * 3600 + parseField(minutes) * 60 + parseField(seconds);
}

/** Returns NaN unless `text` is an integer of at least zero. */
function parseWholeNumber(text: string, locale: Locale): number {
  const value = parseNumber(text, locale);
  return value !== null && Number.isInteger(value) && value >= 0 ? value : NaN;
}
