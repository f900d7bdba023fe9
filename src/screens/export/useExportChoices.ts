import { useRuntime } from '../../components/RuntimeContext';
import { listExportChoices, type ExportChoice } from '../../domain/export/exportChoices';
import { isSessionReady, type ReadySession } from '../../domain/records/session';
import { useTableSelector } from '../../store/hooks';
import { getSessionRecords } from '../../store/sessionRecords';

/** Leaves out sessions that were deleted or are not ready. */
export function useReadySessions(sessionIds: string[]): ReadySession[] {
  return useTableSelector('sessions', (store) =>
    sessionIds
      .map((id) => store.getRecord('sessions', id))
      .filter(isSessionReady)
      .filter((session) => session.deletedAt === null),
  );
}

export function useExportChoices(sessions: ReadySession[]): ExportChoice[] {
  const { services, store } = useRuntime();
  // Calibration opens from this screen, and can add meter readings without changing a session.
  useTableSelector('calibrationPoints', () => store.listRecords('calibrationPoints').length);
  return listExportChoices(
    sessions.map((session) => getSessionRecords(store, session)),
    services.locale,
  );
}
