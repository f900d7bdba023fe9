import { createStore, type StoreApi } from 'zustand/vanilla';

import { toFailure } from '../../domain/errors/AppError';
import type { Session } from '../../domain/records/session';
import type { Unsubscribe } from '../../services/task';
import type { WorkflowContext } from '../context';
import { processSession } from './processSession';

export interface ProcessingProgress {
  sessionId: string;
  fraction: number;
}

interface ActiveJob {
  sessionId: string;
  abortController: AbortController;
  completion: Promise<void>;
}

/**
 * Processes sessions one at a time, in the order in which they entered the `processing` state.
 * The store is the queue: set that state to add a session, and delete the session to cancel it.
 */
export class ProcessingQueue {
  /** The session being processed; null while the queue is idle. Not persisted. */
  readonly progress: StoreApi<ProcessingProgress | null> = createStore<ProcessingProgress | null>(() => null);
  private readonly context: WorkflowContext;
  private readonly waitingIds = new Set<string>();
  private readonly unsubscribe: Unsubscribe;
  private activeJob: ActiveJob | null = null;

  constructor(context: WorkflowContext) {
    this.context = context;
    this.unsubscribe = context.store.addRecordListener('sessions', null, (_, id) => this.updateSession(id));
    context.store.listRecords('sessions').forEach(({ id }) => this.updateSession(id));
  }

  /** Resolves when no job is using the session's files. */
  async waitForSession(sessionId: string): Promise<void> {
    if (this.activeJob?.sessionId === sessionId) await this.activeJob.completion;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeJob) await this.activeJob.completion;
  }

  /** Cancels the active job; its session stays in the `processing` state. */
  async dispose(): Promise<void> {
    this.unsubscribe();
    this.waitingIds.clear();
    this.activeJob?.abortController.abort();
    await this.waitUntilIdle();
  }

  private updateSession(sessionId: string): void {
    const isPending = needsProcessing(this.context.store.getRecord('sessions', sessionId));
    if (isPending) {
      this.waitingIds.add(sessionId);
      this.startNextJob();
      return;
    }
    this.waitingIds.delete(sessionId);
    if (this.activeJob?.sessionId === sessionId) this.activeJob.abortController.abort();
  }

  private startNextJob(): void {
    const [sessionId] = this.waitingIds;
    if (this.activeJob || sessionId === undefined) return;
    const abortController = new AbortController();
    // The job starts in a microtask because a store listener, which calls this method, must not change records.
    const completion = Promise.resolve()
      .then(() => this.runJob(sessionId, abortController.signal))
      .finally(() => {
        this.activeJob = null;
        this.progress.setState(null, true);
        this.startNextJob();
      });
    this.activeJob = { sessionId, abortController, completion };
  }

  private async runJob(sessionId: string, signal: AbortSignal): Promise<void> {
    const { store } = this.context;
    const session = store.getRecord('sessions', sessionId);
    if (!session || signal.aborted) return;
    const onProgress = (fraction: number): void => this.progress.setState({ sessionId, fraction }, true);
    onProgress(0);
    try {
      // Counted in advance and reset at the end, so that it remains only if the app is killed.
      store.updateRecord('sessions', sessionId, { interruptionCount: session.interruptionCount + 1 });
      await store.flushChanges();
      await processSession(this.context, session, { onProgress, signal });
    } catch (error) {
      const outcome = signal.aborted ? {} : { state: 'failed' as const, error: toFailure(error) };
      store.updateRecord('sessions', sessionId, { ...outcome, interruptionCount: 0 });
    }
  }
}

function needsProcessing(session: Session | undefined): boolean {
  return session?.state === 'processing' && session.deletedAt === null;
}
