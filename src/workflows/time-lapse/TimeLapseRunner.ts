import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTimestamp } from '../../domain/dateTime';
import { createNumberedName } from '../../domain/defaultNames';
import { AppError, toFailure } from '../../domain/errors/AppError';
import { createId } from '../../domain/records/id';
import { createTimeLapse, isTimeLapseActive, type TimeLapse } from '../../domain/records/timeLapse';
import type { Unsubscribe } from '../../services/task';
import type { RecordStore } from '../../store/RecordStore';
import type { CaptureContext } from '../capture/captureContext';
import type { CaptureActivity } from '../capture/captureState';
import { runTimeLapse } from './runTimeLapse';
import { scheduleReminder } from './scheduleReminder';

export type TimeLapseRequest = Pick<
  TimeLapse,
  'count' | 'intervalSec' | 'startAt' | 'lens' | 'format' | 'exposuresSec' | 'keepOriginals'
>;

/** Returns the scheduled or running time-lapse. There is at most one. */
export function findActiveTimeLapse(store: RecordStore): TimeLapse | undefined {
  return store.listRecords('timeLapses').find(isTimeLapseActive);
}

/** Runs the active time-lapse while the app is active, on any screen, and resumes it after a lock or a relaunch. */
export class TimeLapseRunner {
  /** The progress of the shot being taken. The counts are in the time-lapse's record. */
  readonly activity: StoreApi<CaptureActivity> = createStore<CaptureActivity>(() => ({ phase: 'idle' }));
  private readonly context: CaptureContext;
  private readonly unsubscribe: Unsubscribe;
  private abortController = new AbortController();
  private latestRun: Promise<void> = Promise.resolve();

  constructor(context: CaptureContext) {
    this.context = context;
    this.unsubscribe = context.services.appLifecycle.addListener(() => this.restartRun(Date.now()));
    this.restartRun(Date.now());
  }

  /** Starts a time-lapse, or schedules it with a reminder, and resolves with its id. Rejects with `cameraBusy` if one is active. */
  async startTimeLapse(request: TimeLapseRequest): Promise<string> {
    const { store } = this.context;
    if (findActiveTimeLapse(store)) throw new AppError('cameraBusy', 'Another time-lapse is active');
    const nowMs = Date.now();
    const names = store.listRecords('timeLapses').map((timeLapse) => timeLapse.name);
    const timeLapse = createTimeLapse({
      ...request,
      id: createId(),
      name: createNumberedName('Time-lapse', names),
      createdAt: createTimestamp(nowMs),
      state: request.startAt === null ? 'running' : 'scheduled',
    });
    store.setRecord('timeLapses', timeLapse);
    this.restartRun(nowMs);
    const isReminderSet = await scheduleReminder(this.context.services.notifications, timeLapse);
    store.updateRecord('timeLapses', timeLapse.id, { isReminderSet });
    return timeLapse.id;
  }

  /** Ends the time-lapse, discards a shot in progress and cancels the reminder. Its sessions stay. */
  async stopTimeLapse(id: string): Promise<void> {
    const { services, store } = this.context;
    if (findActiveTimeLapse(store)?.id !== id) return;
    this.abortController.abort();
    await this.latestRun;
    if (findActiveTimeLapse(store)?.id === id) {
      store.updateRecord('timeLapses', id, { state: 'stopped', error: null });
    }
    // A reminder that the system fails to cancel must not prevent the stop or a deletion that follows it.
    await services.notifications.cancelReminder(id).catch(() => undefined);
  }

  /** Ends the run but leaves the time-lapse active, so that the next launch resumes it. */
  async dispose(): Promise<void> {
    this.unsubscribe();
    this.abortController.abort();
    await this.latestRun;
  }

  private restartRun(activeSinceMs: number): void {
    const { services, store } = this.context;
    this.abortController.abort();
    const timeLapse = findActiveTimeLapse(store);
    if (!timeLapse || !services.appLifecycle.isActive()) return;

    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const onActivity = (activity: CaptureActivity): void => this.activity.setState(activity, true);
    this.latestRun = this.latestRun
      .then(() => runTimeLapse(this.context, timeLapse.id, activeSinceMs, { signal, onActivity }))
      .catch((error: unknown) => {
        if (signal.aborted) return;
        store.updateRecord('timeLapses', timeLapse.id, { state: 'stopped', error: toFailure(error) });
      });
  }
}
