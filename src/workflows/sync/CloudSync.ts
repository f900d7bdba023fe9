import { createStore, type StoreApi } from 'zustand/vanilla';

import { toFailure, type Failure } from '../../domain/errors/AppError';
import { getScanDelayMs } from '../../domain/sync/backoff';
import type { Unsubscribe } from '../../services/task';
import { getSettings, updateSettings } from '../../store/queries';
import type { WorkflowContext } from '../context';
import { addDeletionListener } from './addDeletionListener';
import { hasUnsyncedEdit } from './localSessions';
import { applyScan, runSyncPass } from './runSyncPass';

/** Edits within this time share one scan. */
const EDIT_DELAY_MS = 500;

export interface DriveState {
  /** Null if the drive is unavailable; undefined until the first check. */
  accountId: string | null | undefined;
  /** Why the latest scan failed. */
  scanFailure: Failure | null;
  /** Sessions that have left the drive and await `removeMissingSessions` or `keepMissingSessions`. */
  missingSessionIds: string[];
}

/** Observes the store and mirrors it to the cloud drive, one pass at a time. */
export class CloudSync {
  readonly state: StoreApi<DriveState> = createStore<DriveState>(() => ({
    accountId: undefined,
    scanFailure: null,
    missingSessionIds: [],
  }));
  private readonly context: WorkflowContext;
  private readonly subscriptions: Unsubscribe[];
  private latestPass: Promise<void> = Promise.resolve();
  private queuedPass: Promise<void> | null = null;
  private abortController = new AbortController();
  private timer: { id: ReturnType<typeof setTimeout>; dueAtMs: number } | null = null;
  private unsettledScanCount = 0;
  private approvedRemovalIds: string[] = [];
  private isPromptPostponed = false;
  private isDisposed = false;

  constructor(context: WorkflowContext) {
    const { services, store } = context;
    this.context = context;
    const handleEdit = (): void => {
      if (getSettings(store).syncEnabled) this.scheduleScan(EDIT_DELAY_MS);
    };
    this.subscriptions = [
      services.appLifecycle.addListener((isActive) => {
        this.isPromptPostponed = false;
        if (isActive) void this.scan();
      }),
      addDeletionListener(store, (id) => this.recordDeletion(id)),
      store.addRecordListener('sessions', null, (_, id) => {
        if (store.getRecord('sessions', id)?.state === 'ready') handleEdit();
      }),
      store.addRecordListener('calibrations', null, handleEdit),
      store.addRecordListener('calibrationPoints', null, handleEdit),
      store.addRecordListener('regions', null, handleEdit),
      store.addRecordListener('mapSettings', null, (_, id) => {
        if (getSettings(store).syncEnabled && hasUnsyncedEdit(store, id)) handleEdit();
      }),
    ];
    void this.scan();
  }

  /** Resolves after a pass that starts later than this call. Never rejects: failures appear in `state`. */
  scan(): Promise<void> {
    this.queuedPass ??= this.latestPass.then(() => {
      this.queuedPass = null;
      return this.runPass();
    });
    this.latestPass = this.queuedPass;
    return this.queuedPass;
  }

  /** Leaves sync off if the drive is unavailable. */
  async enable(): Promise<void> {
    const { store } = this.context;
    const accountId = await this.checkAccount();
    if (accountId === null) return;
    store.runTransaction(() => {
      const foreignStates = store.listRecords('syncStates').filter((state) => state.accountId !== accountId);
      foreignStates.forEach(({ id }) => store.deleteRecord('syncStates', id));
      updateSettings(store, { syncEnabled: true });
    });
    await this.scan();
  }

  /** Removes nothing from the phone or the drive. */
  disable(): void {
    this.abortController.abort();
    updateSettings(this.context.store, { syncEnabled: false });
    this.suspend();
  }

  /** Repeats failed uploads without waiting for their backoff. */
  retryUploads(sessionIds: string[]): Promise<void> {
    for (const id of sessionIds) {
      this.context.store.updateRecord('syncStates', id, { errorCode: null, retryAtMs: 0 });
    }
    return this.scan();
  }

  /** Removes the listed sessions if another scan still finds them missing. */
  removeMissingSessions(): Promise<void> {
    this.approvedRemovalIds = this.takeMissingSessionIds();
    return this.scan();
  }

  /** Uploads the listed sessions again. */
  keepMissingSessions(): Promise<void> {
    for (const id of this.takeMissingSessionIds()) {
      this.context.store.updateRecord('syncStates', id, { isConfirmed: false });
    }
    return this.scan();
  }

  /** Asks again when the app next returns to the foreground. */
  postponeMissingSessions(): void {
    this.isPromptPostponed = true;
    this.takeMissingSessionIds();
  }

  /** True if deleting the session now also deletes a copy in the drive. */
  deletesCloudCopy(sessionId: string): boolean {
    const { store } = this.context;
    const state = store.getRecord('syncStates', sessionId);
    return (
      getSettings(store).syncEnabled &&
      state !== undefined &&
      state.accountId === this.state.getState().accountId
    );
  }

  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.abortController.abort();
    await this.latestPass;
    this.cancelTimer();
  }

  private takeMissingSessionIds(): string[] {
    const { missingSessionIds } = this.state.getState();
    this.state.setState({ missingSessionIds: [] });
    return missingSessionIds;
  }

  /** The cloud copy is deleted only if the confirmation said so at the time of the deletion. */
  private recordDeletion(sessionId: string): void {
    const changes = { isDeletionRequested: this.deletesCloudCopy(sessionId), isConfirmed: false };
    queueMicrotask(() => this.context.store.updateRecord('syncStates', sessionId, changes));
  }

  private async checkAccount(): Promise<string | null> {
    const accountId = await this.context.services.cloudDirectory.getAccountId().catch(() => null);
    this.state.setState({ accountId });
    return accountId;
  }

  private suspend(): void {
    applyScan(this.context.store, null);
    this.state.setState({ missingSessionIds: [], scanFailure: null });
  }

  private async runPass(): Promise<void> {
    const { services, store } = this.context;
    this.cancelTimer();
    if (this.isDisposed || !services.appLifecycle.isActive()) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    if ((await this.checkAccount()) === null || !getSettings(store).syncEnabled) return this.suspend();

    try {
      const result = await runSyncPass(this.context, this.approvedRemovalIds.splice(0), signal);
      const missingSessionIds = this.isPromptPostponed ? [] : result.missingSessionIds;
      this.state.setState({ missingSessionIds, scanFailure: null });
      if (result.isSettled || result.hasUploaded) this.unsettledScanCount = 0;
      if (result.isSettled) return;
    } catch (error) {
      if (signal.aborted) return;
      this.state.setState({ scanFailure: toFailure(error) });
    }
    this.unsettledScanCount += 1;
    this.scheduleScan(getScanDelayMs(this.unsettledScanCount));
  }

  private scheduleScan(delayMs: number): void {
    const dueAtMs = Date.now() + delayMs;
    if (this.timer && this.timer.dueAtMs <= dueAtMs) return;
    this.cancelTimer();
    this.timer = { id: setTimeout(() => void this.scan(), delayMs), dueAtMs };
  }

  private cancelTimer(): void {
    if (this.timer) clearTimeout(this.timer.id);
    this.timer = null;
  }
}
