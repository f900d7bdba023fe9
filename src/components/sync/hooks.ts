import { useStore } from 'zustand';

import { useSettings, useTableSelector } from '../../store/hooks';
import type { DriveState } from '../../workflows/sync/CloudSync';
import { useRuntime } from '../RuntimeContext';

export function useDriveState<Value>(select: (state: DriveState) => Value): Value {
  return useStore(useRuntime().sync.state, select);
}

/** True while the user has turned sync on and the drive is available. */
export function useIsSyncOn(): boolean {
  const { syncEnabled } = useSettings();
  const isAvailable = useDriveState((state) => state.accountId !== null);
  return syncEnabled && isAvailable;
}

/** True if deleting these sessions also deletes a cloud copy, which the delete confirmation must say. */
export function useDeletesCloudCopy(sessionIds: string[]): boolean {
  const { sync } = useRuntime();
  const isSyncOn = useIsSyncOn();
  return useTableSelector('syncStates', () => isSyncOn && sessionIds.some((id) => sync.deletesCloudCopy(id)));
}
