import { toFailure } from '../../domain/errors/AppError';
import { isProcessable } from '../../domain/records/session';
import { isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import {
  addCompletedShot,
  addMissedShots,
  countOverdueShots,
  getAllowedLatenessMs,
  getNextShotIndex,
  getShotTimeMs,
} from '../../domain/timeLapseSchedule';
import type { Unsubscribe } from '../../services/task';
import type { RecordStore } from '../../store/RecordStore';
import type { CaptureContext } from '../capture/captureContext';
import { waitUntilTime } from '../capture/waitUntilTime';
import { purgeSessions } from '../sessions/purgeSessions';
import { captureShot, type ShotOptions } from './captureShot';

/** The camera is released, to save battery and stay cool, if the next shot is further away than this. */
const MAX_OPEN_WAIT_MS = 20_000;

/** A released camera opens this long before a shot, so that its focus has settled. */
const WARM_UP_MS = 3000;

/** A due shot waits for a single capture that began before the time-lapse did, and checks the camera this often. */
const BUSY_POLL_INTERVAL_MS = 200;

/**
 * Takes the remaining shots at their deadlines, until the time-lapse ends or `signal` aborts.
 * Shots that were due before `activeSinceMs` are missed.
 */
export async function runTimeLapse(
  context: CaptureContext,
  id: string,
  activeSinceMs: number,
  options: ShotOptions,
): Promise<void> {
  const { services, sharedCamera, store } = context;
  const releaseKeepAwake = services.keepAwake.acquire();
  let releaseCamera: Unsubscribe | null = null;
  try {
    await recoverInterruptedShot(context, id);
    while (true) {
      const timeLapse = getActiveTimeLapse(store, id);
      if (!timeLapse) return;
      const cutoffMs = Math.max(activeSinceMs, Date.now() - getAllowedLatenessMs(timeLapse));
      const overdueCount = countOverdueShots(timeLapse, cutoffMs);
      const shotTimeMs = getShotTimeMs(timeLapse, getNextShotIndex(timeLapse));
      const waitMs = shotTimeMs - Date.now();

      if (overdueCount > 0) {
        store.setRecord('timeLapses', addMissedShots(timeLapse, overdueCount));
      } else if (waitMs > MAX_OPEN_WAIT_MS) {
        releaseCamera?.();
        releaseCamera = null;
        await waitUntilTime(shotTimeMs - WARM_UP_MS, options.signal);
      } else {
        releaseCamera ??= sharedCamera.keepOpen(timeLapse.lens);
        if (waitMs > 0) await waitUntilTime(shotTimeMs, options.signal);
        else if (sharedCamera.isBusy())
          await waitUntilTime(Date.now() + BUSY_POLL_INTERVAL_MS, options.signal);
        else await runShot(context, timeLapse, options);
      }
    }
  } finally {
    releaseCamera?.();
    releaseKeepAwake();
  }
}

function getActiveTimeLapse(store: RecordStore, id: string): TimeLapse | undefined {
  const timeLapse = store.getRecord('timeLapses', id);
  return timeLapse && isTimeLapseActive(timeLapse) ? timeLapse : undefined;
}

/** Reads the record at the time of the change, because it can be renamed during a shot. */
function changeTimeLapse(store: RecordStore, id: string, change: (timeLapse: TimeLapse) => TimeLapse): void {
  const timeLapse = getActiveTimeLapse(store, id);
  if (timeLapse) store.setRecord('timeLapses', change(timeLapse));
}

async function runShot(context: CaptureContext, timeLapse: TimeLapse, options: ShotOptions): Promise<void> {
  const { store } = context;
  store.updateRecord('timeLapses', timeLapse.id, { state: 'running' });
  try {
    await captureShot(context, timeLapse, options);
    changeTimeLapse(store, timeLapse.id, addCompletedShot);
  } catch (cause) {
    if (options.signal.aborted) throw cause;
    const error = toFailure(cause);
    changeTimeLapse(store, timeLapse.id, (current) =>
      error.code === 'storageFull'
        ? { ...current, state: 'stopped', error }
        : { ...addMissedShots(current, 1), error },
    );
  } finally {
    options.onActivity({ phase: 'idle' });
  }
}

/** Accounts for the shot during which the app was killed: a whole bracket counts, and a partial one is removed. */
async function recoverInterruptedShot(context: CaptureContext, id: string): Promise<void> {
  const { store } = context;
  const timeLapse = getActiveTimeLapse(store, id);
  const session = store.listIndexedRecords('sessionsByList', id).at(-1);
  if (!timeLapse || session?.shotIndex !== getNextShotIndex(timeLapse)) return;
  if (isProcessable(session)) changeTimeLapse(store, id, addCompletedShot);
  else await purgeSessions(context, [session.id]);
}
