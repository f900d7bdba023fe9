import { DateTime } from 'luxon';

import { estimateBracketDurationSec, MIN_FRAME_COUNT } from './bracket';
import type { TimeLapse } from './records/timeLapse';

/** The interval must exceed the bracket's duration by this margin, which covers the metering. */
const INTERVAL_MARGIN_SEC = 1;

const MAX_LATENESS_MS = 10_000;

type Schedule = Pick<TimeLapse, 'createdAt' | 'startAt' | 'intervalSec'>;

/** Returns the Unix time at which a shot is due. It counts elapsed seconds, which no change of zone offset affects. */
export function getShotTimeMs({ createdAt, startAt, intervalSec }: Schedule, shotIndex: number): number {
  return DateTime.fromISO(startAt ?? createdAt)
    .plus({ seconds: shotIndex * intervalSec })
    .toMillis();
}

export function getEndTimeMs(timeLapse: Schedule & Pick<TimeLapse, 'count'>): number {
  return getShotTimeMs(timeLapse, timeLapse.count - 1);
}

export function getNextShotIndex({ completed, missed }: TimeLapse): number {
  return completed + missed;
}

/** A shot that cannot start within this time of its deadline is missed, so late shots never form a burst. */
export function getAllowedLatenessMs({ intervalSec }: TimeLapse): number {
  return Math.min((intervalSec * 1000) / 2, MAX_LATENESS_MS);
}

/** Returns the shortest whole interval that exceeds the bracket's duration plus the margin. */
export function getShortestIntervalSec(exposuresSec: number[]): number {
  return Math.floor(estimateBracketDurationSec(exposuresSec) + INTERVAL_MARGIN_SEC) + 1;
}

/** Drops the longest frames until the bracket fits the interval. `exposuresSec` is shortest first. */
export function fitBracketToInterval(exposuresSec: number[], intervalSec: number): number[] {
  return exposuresSec.filter(
    (_, index) =>
      index < MIN_FRAME_COUNT || getShortestIntervalSec(exposuresSec.slice(0, index + 1)) <= intervalSec,
  );
}

export function addCompletedShot(timeLapse: TimeLapse): TimeLapse {
  return updateRunState({ ...timeLapse, completed: timeLapse.completed + 1, error: null });
}

export function addMissedShots(timeLapse: TimeLapse, shotCount: number): TimeLapse {
  const indexes = Array.from({ length: shotCount }, (_, offset) => getNextShotIndex(timeLapse) + offset);
  return updateRunState({
    ...timeLapse,
    missed: timeLapse.missed + shotCount,
    missedIndexes: [...timeLapse.missedIndexes, ...indexes],
  });
}

/** Returns the number of remaining shots that were due before `timeMs`. */
export function countOverdueShots(timeLapse: TimeLapse, timeMs: number): number {
  const dueCount = Math.ceil((timeMs - getShotTimeMs(timeLapse, 0)) / (timeLapse.intervalSec * 1000));
  return Math.max(Math.min(dueCount, timeLapse.count) - getNextShotIndex(timeLapse), 0);
}

function updateRunState(timeLapse: TimeLapse): TimeLapse {
  return { ...timeLapse, state: getNextShotIndex(timeLapse) < timeLapse.count ? 'running' : 'done' };
}
