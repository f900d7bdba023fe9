import { throwIfAborted } from '../../domain/errors/AppError';
import {
  createIdMapper,
  replaceSessionIds,
  replaceTimeLapseIds,
  type IdMapper,
} from '../../domain/import/replaceIds';
import { createId } from '../../domain/records/id';
import type { Session } from '../../domain/records/session';
import { isTimeLapseActive } from '../../domain/records/timeLapse';
import { serializeSessionFile, SESSION_FILE_NAME, type SessionRecords } from '../../domain/sessionFile';
import type { TimeLapseRecords } from '../../domain/timeLapseFile';
import type { StoragePath } from '../../services/fileSystem';
import type { RecordStore } from '../../store/RecordStore';
import type { TableName } from '../../store/schema';
import { setSessionRecords } from '../../store/sessionRecords';
import { setTimeLapseRecords } from '../../store/timeLapseRecords';
import type { WorkflowContext } from '../context';
import { getSessionDirectory } from '../storagePaths';

/** A complete session directory below the temporary directory, still without its session.json. */
export interface StagedSession {
  directory: StoragePath;
  records: SessionRecords;
}

export interface StagedImport {
  sessions: StagedSession[];
  timeLapses: TimeLapseRecords[];
}

/** The tables whose records an imported id could replace or be mistaken for. */
const ID_TABLES: TableName[] = [
  'sessions',
  'timeLapses',
  'calibrations',
  'calibrationPoints',
  'mapSettings',
  'regions',
  'syncStates',
];

/** Adds the staged sessions to the library and to the processing queue. It never changes an existing record. */
export async function commitSessions(
  context: WorkflowContext,
  { sessions, timeLapses }: StagedImport,
  onCommit: (sessionId: string) => void,
  signal: AbortSignal | undefined,
): Promise<void> {
  const timeLapsesByOldId = new Map<string | null, TimeLapseRecords>(
    timeLapses.map((records) => [records.timeLapse.id, prepareTimeLapse(context.store, records)]),
  );
  for (const staged of sessions) {
    throwIfAborted(signal);
    const timeLapseRecords = timeLapsesByOldId.get(staged.records.session.timeLapseId);
    onCommit(await commitSession(context, staged, timeLapseRecords));
  }
}

/** Once the directory is moved, a launch can recover the records from its session.json. */
async function commitSession(
  { services: { fileSystem }, store }: WorkflowContext,
  { directory, records: stagedRecords }: StagedSession,
  timeLapseRecords: TimeLapseRecords | undefined,
): Promise<string> {
  const { session: stagedSession, calibration, calibrationPoints, regions } = stagedRecords;
  const mapId = chooseIdMapper(store, [stagedSession, calibration, ...calibrationPoints, ...regions]);
  const mappedRecords = replaceSessionIds(stagedRecords, mapId);
  const session: Session = {
    ...mappedRecords.session,
    timeLapseId: timeLapseRecords?.timeLapse.id ?? null,
    shotIndex: timeLapseRecords ? stagedSession.shotIndex : null,
    state: 'processing',
    error: null,
    interruptionCount: 0,
    deletedAt: null,
    isPurging: false,
    sizeBytes: await fileSystem.getSizeBytes(directory),
  };
  const records = { ...mappedRecords, session };

  await fileSystem.writeFile(`${directory}/${SESSION_FILE_NAME}`, serializeSessionFile(records));
  await fileSystem.move(directory, getSessionDirectory(session.id));
  store.runTransaction(() => {
    if (timeLapseRecords && !store.getRecord('timeLapses', timeLapseRecords.timeLapse.id)) {
      setTimeLapseRecords(store, timeLapseRecords);
    }
    setSessionRecords(store, records);
  });
  return session.id;
}

/** A time-lapse that was exported while it ran must not start this phone's camera. */
function prepareTimeLapse(store: RecordStore, stagedRecords: TimeLapseRecords): TimeLapseRecords {
  const mapId = chooseIdMapper(store, [stagedRecords.timeLapse, ...stagedRecords.regions]);
  const records = replaceTimeLapseIds(stagedRecords, mapId);
  return isTimeLapseActive(records.timeLapse)
    ? { ...records, timeLapse: { ...records.timeLapse, state: 'stopped' } }
    : records;
}

/** Keeps the ids, unless any of them is in use. */
function chooseIdMapper(store: RecordStore, records: ({ id: string } | null)[]): IdMapper {
  const hasCollision = records.some(
    (record) => record !== null && ID_TABLES.some((table) => store.getRecord(table, record.id)),
  );
  return hasCollision ? createIdMapper(createId) : (id) => id;
}
