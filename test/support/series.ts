import { createTimestamp } from '../../src/domain/dateTime';
import type { Shape, Size } from '../../src/domain/geometry';
import type { Calibration } from '../../src/domain/records/calibration';
import type { Region } from '../../src/domain/records/region';
import { createSession, type Session } from '../../src/domain/records/session';
import { createTimeLapse, type TimeLapse } from '../../src/domain/records/timeLapse';
import { getShotTimeMs } from '../../src/domain/timeLapseSchedule';
import { createStatistics } from './createStatistics';

export const SERIES_ID = 'series';
export const SHOT_SIZE: Size = { width: 40, height: 30 };

/** Returns a finished time-lapse of `count` shots, 10 minutes apart. */
export function createSeries(count: number, fields: Partial<TimeLapse> = {}): TimeLapse {
  const missed = fields.missedIndexes?.length ?? 0;
  return createTimeLapse({
    id: SERIES_ID,
    name: 'South façade',
    createdAt: '2026-03-20T08:00:00.000+01:00',
    count,
    intervalSec: 600,
    state: 'done',
    completed: count - missed,
    missed,
    ...fields,
  });
}

/** Returns the fields that make a session the shot of `timeLapse` at `shotIndex`. */
export function getShotFields(timeLapse: TimeLapse, shotIndex: number) {
  return {
    id: `shot-${shotIndex}`,
    name: `${timeLapse.name}, shot ${shotIndex + 1}`,
    createdAt: createTimestamp(getShotTimeMs(timeLapse, shotIndex)),
    timeLapseId: timeLapse.id,
    shotIndex,
  };
}

/** Returns the record of a ready shot whose luminance spans a tenth to ten times `meanCdm2`. It has no files. */
export function createShotSession(
  timeLapse: TimeLapse,
  shotIndex: number,
  meanCdm2 = 100,
  fields: Partial<Session> = {},
): Session {
  const [min, max] = [meanCdm2 / 10, meanCdm2 * 10];
  return createSession({
    ...getShotFields(timeLapse, shotIndex),
    ...SHOT_SIZE,
    state: 'ready',
    hdrPath: 'image.hdr',
    summary: {
      mean: meanCdm2,
      min,
      max,
      percentile1: min,
      percentile99: max,
      maxPosition: { x: 0, y: 0 },
      clippedFraction: 0,
    },
    ...fields,
  });
}

export function createRectangle(left: number, top: number, right: number, bottom: number): Shape {
  const points = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return { type: 'polygon', points, radiusPx: null };
}

export function createSeriesRegion(fields: Partial<Region> = {}): Region {
  return {
    ...createRectangle(2, 2, 10, 10),
    id: 'window',
    sessionId: SERIES_ID,
    name: 'Window',
    createdAt: '2026-03-21T08:00:00.000+01:00',
    stats: createStatistics(1),
    imageSize: SHOT_SIZE,
    ...fields,
  };
}

/** Returns a calibration whose id is that of its session. */
export function createShotCalibration(sessionId: string, factorK: number): Calibration {
  const createdAt = '2026-03-21T08:00:00.000+01:00';
  return {
    id: sessionId,
    sessionId,
    source: 'meter',
    factorK,
    r2: null,
    maePct: null,
    createdAt,
    profile: null,
  };
}
