import type { ImageSummary } from '../measurement';
import type { Calibration } from '../records/calibration';
import { isSessionReady, type ReadySession, type Session } from '../records/session';
import { isTimeLapseActive, type TimeLapse } from '../records/timeLapse';
import { getNextShotIndex, getShotTimeMs } from '../timeLapseSchedule';

/** Why a shot has no image. `pending` is not due yet, and `cancelled` was still pending when the run stopped. */
export type GapStatus = 'processing' | 'failed' | 'missed' | 'deleted' | 'pending' | 'cancelled';

interface ShotTiming {
  /** Zero-based position in the schedule. */
  index: number;
  scheduledAtMs: number;
  /** Unix time of the capture; `scheduledAtMs` if there is no session. */
  timeMs: number;
}

export interface ReadyShot extends ShotTiming {
  status: 'ready';
  session: ReadySession;
  calibration: Calibration | null;
  /** From uncalibrated to displayed luminance: 1 without a calibration. */
  factorK: number;
}

export interface GapShot extends ShotTiming {
  status: GapStatus;
  session: Session | null;
}

export type Shot = ReadyShot | GapShot;

export type Percentiles = Pick<ImageSummary, 'percentile1' | 'percentile99'>;

export function isShotReady(shot: Shot): shot is ReadyShot {
  return shot.status === 'ready';
}

export function isShotElapsed({ status }: Shot): boolean {
  return status !== 'pending' && status !== 'cancelled';
}

export function isShotLost(shot: Shot | undefined): boolean {
  return shot?.status === 'missed' || shot?.status === 'failed';
}

/** Returns one entry per scheduled shot. `sessions` excludes those in Recently deleted. */
export function listShots(timeLapse: TimeLapse, sessions: Session[], calibrations: Calibration[]): Shot[] {
  const sessionsByIndex = new Map(sessions.map((session) => [session.shotIndex, session]));
  const calibrationsById = new Map<string | null, Calibration>(
    calibrations.map((entry) => [entry.id, entry]),
  );
  const missedIndexes = new Set(timeLapse.missedIndexes);
  const startMs = getShotTimeMs(timeLapse, 0);

  function getGapStatus(index: number, session: Session | null): GapStatus {
    if (session) return session.state === 'failed' ? 'failed' : 'processing';
    if (missedIndexes.has(index)) return 'missed';
    if (index < getNextShotIndex(timeLapse)) return 'deleted';
    return isTimeLapseActive(timeLapse) ? 'pending' : 'cancelled';
  }

  return Array.from({ length: timeLapse.count }, (_, index): Shot => {
    const session = sessionsByIndex.get(index);
    const scheduledAtMs = startMs + index * timeLapse.intervalSec * 1000;
    const timing = { index, scheduledAtMs, timeMs: session ? Date.parse(session.createdAt) : scheduledAtMs };
    if (!isSessionReady(session)) {
      return { ...timing, status: getGapStatus(index, session ?? null), session: session ?? null };
    }
    const calibration = calibrationsById.get(session.calibrationId) ?? null;
    return { ...timing, status: 'ready', session, calibration, factorK: calibration?.factorK ?? 1 };
  });
}

/** Returns the shot whose time is closest to `timeMs`. `shots` must not be empty. */
export function findNearestShot<Entry extends Shot>(shots: Entry[], timeMs: number): Entry {
  return shots.reduce((nearest, shot) =>
    Math.abs(shot.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs) ? shot : nearest,
  );
}

/** Returns the displayed luminances that span the 1st to 99th percentile of every shot. */
export function getSeriesPercentiles(shots: ReadyShot[]): Percentiles {
  return {
    percentile1: Math.min(...shots.map(({ session, factorK }) => session.summary.percentile1 * factorK)),
    percentile99: Math.max(...shots.map(({ session, factorK }) => session.summary.percentile99 * factorK)),
  };
}
