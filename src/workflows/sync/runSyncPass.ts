import { throwIfAborted, toFailure } from '../../domain/errors/AppError';
import type { SyncState } from '../../domain/records/syncState';
import { planSync, type CloudScan, type SyncDecision, type SyncPlan } from '../../domain/sync/planSync';
import { updateSettings } from '../../store/queries';
import type { RecordStore } from '../../store/RecordStore';
import type { WorkflowContext } from '../context';
import { deleteSessions } from '../sessions/sessionActions';
import { deleteCloudCopy, writeCloudCopy } from './cloudCopy';
import { cacheLocalSessions, getLocalSession, isSyncable, listSyncableSessions } from './localSessions';
import { scanCloud } from './scanCloud';

export interface PassResult {
  /** Sessions that have left the drive and await the user's answer. */
  missingSessionIds: string[];
  /** True if the pass wrote to the drive without an error. */
  hasUploaded: boolean;
  /** True if nothing is left that a later scan could finish. */
  isSettled: boolean;
}

/** Plans and updates the store in one synchronous step, so that no edit can fall between decision and removal. */
export function applyScan(
  store: RecordStore,
  scan: CloudScan | null,
  approvedRemovalIds: string[] = [],
): SyncPlan {
  const plan = planSync({
    sessions: scan ? listSyncableSessions(store).map((session) => getLocalSession(store, session)) : [],
    states: store.listRecords('syncStates'),
    scan,
    approvedRemovalIds,
    nowMs: Date.now(),
  });
  store.runTransaction(() => {
    if (plan.hasAccountChanged) updateSettings(store, { syncEnabled: false });
    for (const { kind, state } of plan.decisions) {
      if (kind === 'removeFromPhone') {
        store.deleteRecord('syncStates', state.id);
        deleteSessions(store, [state.id]);
      } else if (!state.isDeletionRequested && !store.getRecord('sessions', state.id)) {
        store.deleteRecord('syncStates', state.id);
      } else if (!isSameState(state, store.getRecord('syncStates', state.id))) {
        store.setRecord('syncStates', state);
      }
    }
  });
  return plan;
}

function isSameState(first: SyncState, second: SyncState | undefined): boolean {
  return (Object.keys(first) as (keyof SyncState)[]).every((key) => first[key] === second?.[key]);
}

/** Returns true if it uploaded. One session's failure is stored and does not block the others. */
async function executeDecision(
  context: WorkflowContext,
  decision: SyncDecision,
  signal: AbortSignal,
): Promise<boolean> {
  const { store } = context;
  const { id } = decision.state;
  // The user can delete or restore the session while earlier decisions are executed.
  const isOnPhone = isSyncable(store.getRecord('sessions', id));
  try {
    if (decision.kind === 'upload' && isOnPhone) {
      await writeCloudCopy(context, decision, signal);
      return true;
    }
    if (decision.kind === 'deleteCloudCopy' && !isOnPhone) await deleteCloudCopy(context, decision.state);
  } catch (error) {
    if (!signal.aborted) store.updateRecord('syncStates', id, { errorCode: toFailure(error).code });
  }
  return false;
}

/** Scans the drive once and executes the plan. Rejects if the drive cannot be listed or the store saved. */
export async function runSyncPass(
  context: WorkflowContext,
  approvedRemovalIds: string[],
  signal: AbortSignal,
): Promise<PassResult> {
  const { store } = context;
  await cacheLocalSessions(store);
  const scan = await scanCloud(context);
  throwIfAborted(signal);
  const { decisions } = applyScan(store, scan, approvedRemovalIds);
  await store.flushChanges();

  let hasUploaded = false;
  for (const decision of decisions.filter(({ kind }) => kind !== 'keep')) {
    throwIfAborted(signal);
    if (await executeDecision(context, decision, signal)) hasUploaded = true;
  }

  const hasUnconfirmed = store
    .listRecords('syncStates')
    .some(
      ({ id, isConfirmed, isDeletionRequested }) =>
        isDeletionRequested || (!isConfirmed && isSyncable(store.getRecord('sessions', id))),
    );
  const isScanConclusive = scan.listing.isComplete && scan.sessionIdsByDirectory !== null;
  return {
    hasUploaded,
    missingSessionIds: decisions
      .filter(({ kind }) => kind === 'askBeforeRemoving')
      .map(({ state }) => state.id),
    isSettled: isScanConclusive && !hasUnconfirmed,
  };
}
