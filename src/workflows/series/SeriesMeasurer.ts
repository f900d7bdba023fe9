import { createStore, type StoreApi } from 'zustand/vanilla';

import { throwIfAborted, toFailure, type Failure } from '../../domain/errors/AppError';
import { isSessionReady, type ReadySession } from '../../domain/records/session';
import type { ShotMeasurement } from '../../domain/records/shotMeasurement';
import { listUnmeasuredRegions } from '../../domain/series/shotRegions';
import type { TaskOptions, Unsubscribe } from '../../services/task';
import type { WorkflowContext } from '../context';
import { measureShot } from './measureShot';

/** Results are stored together at this interval, which limits database writes and chart redraws. */
const BATCH_DURATION_MS = 250;

/** By session id. */
export type MeasurementFailures = Record<string, Failure>;

/**
 * Measures the regions of every time-lapse in each of its ready shots, one shot at a time.
 * The store is the queue: what the cache lacks is the work that remains, so a relaunch resumes it.
 */
export class SeriesMeasurer {
  /** The shots that are skipped until `retryFailedShots` or the next launch. */
  readonly failures: StoreApi<MeasurementFailures> = createStore<MeasurementFailures>(() => ({}));
  private readonly context: WorkflowContext;
  private readonly waitingTimeLapseIds = new Set<string>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[];
  private activeBatch: Promise<void> | null = null;

  constructor(context: WorkflowContext) {
    const { store } = context;
    this.context = context;
    this.subscriptions = [
      store.addRecordListener('sessions', null, (_, id) =>
        this.enqueue(store.getRecord('sessions', id)?.timeLapseId),
      ),
      store.addRecordListener('regions', null, (_, id) =>
        this.enqueue(store.getRecord('regions', id)?.sessionId),
      ),
    ];
    this.enqueueAll();
  }

  retryFailedShots(): void {
    this.failures.setState({}, true);
    this.enqueueAll();
  }

  /** Resolves when each ready shot of the time-lapse is measured or has failed. */
  async waitUntilMeasured(timeLapseId: string, { onProgress, signal }: TaskOptions = {}): Promise<void> {
    const initialCount = this.listWaitingShots(timeLapseId).length;
    let waitingCount = initialCount;
    while (waitingCount > 0 && this.activeBatch) {
      throwIfAborted(signal);
      onProgress?.(Math.max(1 - waitingCount / initialCount, 0));
      await this.activeBatch;
      waitingCount = this.listWaitingShots(timeLapseId).length;
    }
  }

  async dispose(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.abortController.abort();
    await this.activeBatch;
  }

  private enqueueAll(): void {
    this.context.store.listRecords('timeLapses').forEach(({ id }) => this.enqueue(id));
  }

  private enqueue(timeLapseId: string | null | undefined): void {
    if (!timeLapseId) return;
    this.waitingTimeLapseIds.add(timeLapseId);
    this.startNextBatch();
  }

  private startNextBatch(): void {
    const [timeLapseId] = this.waitingTimeLapseIds;
    if (this.activeBatch || timeLapseId === undefined || this.abortController.signal.aborted) return;
    this.waitingTimeLapseIds.delete(timeLapseId);
    // The batch starts in a microtask because a store listener, which calls this method, must not change records.
    this.activeBatch = Promise.resolve()
      .then(() => this.runBatch(timeLapseId))
      .finally(() => {
        this.activeBatch = null;
        this.startNextBatch();
      });
  }

  private listWaitingShots(timeLapseId: string): ReadySession[] {
    const { store } = this.context;
    const regions = store.listIndexedRecords('regionsBySession', timeLapseId);
    if (regions.length === 0) return [];
    const failures = this.failures.getState();
    return store
      .listIndexedRecords('sessionsByList', timeLapseId)
      .filter(isSessionReady)
      .filter(
        (session) =>
          !failures[session.id] &&
          listUnmeasuredRegions(regions, session, store.getRecord('shotMeasurements', session.id)).length > 0,
      );
  }

  private async runBatch(timeLapseId: string): Promise<void> {
    const { signal } = this.abortController;
    const regions = this.context.store.listIndexedRecords('regionsBySession', timeLapseId);
    const sessions = this.listWaitingShots(timeLapseId);
    if (sessions.length === 0) return;

    const deadlineMs = Date.now() + BATCH_DURATION_MS;
    const measurements: ShotMeasurement[] = [];
    const failures: MeasurementFailures = {};
    for (const session of sessions) {
      try {
        measurements.push(await measureShot(this.context, session, regions, signal));
      } catch (error) {
        if (!signal.aborted) failures[session.id] = toFailure(error);
      }
      if (signal.aborted || Date.now() >= deadlineMs) break;
    }
    this.saveMeasurements(measurements);
    this.failures.setState(failures);
    this.waitingTimeLapseIds.add(timeLapseId);
  }

  private saveMeasurements(measurements: ShotMeasurement[]): void {
    const { store } = this.context;
    store.runTransaction(() => {
      for (const measurement of measurements) {
        // A shot can be purged while it is measured.
        if (store.getRecord('sessions', measurement.id)) store.setRecord('shotMeasurements', measurement);
      }
    });
  }
}
