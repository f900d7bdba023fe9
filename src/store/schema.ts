import type { Calibration, CalibrationPoint, CalibrationProfile } from '../domain/records/calibration';
import type { ExportJob } from '../domain/records/exportJob';
import type { MapSettings } from '../domain/records/mapSettings';
import type { Region } from '../domain/records/region';
import type { Session } from '../domain/records/session';
import type { Settings } from '../domain/records/settings';
import type { ShotMeasurement } from '../domain/records/shotMeasurement';
import type { SyncState } from '../domain/records/syncState';
import type { TimeLapse } from '../domain/records/timeLapse';

/** The record type of each table. Every record has an `id`, and no field is undefined. */
export interface Tables {
  sessions: Session;
  timeLapses: TimeLapse;
  calibrations: Calibration;
  calibrationPoints: CalibrationPoint;
  calibrationProfiles: CalibrationProfile;
  mapSettings: MapSettings;
  regions: Region;
  shotMeasurements: ShotMeasurement;
  exportJobs: ExportJob;
  settings: Settings;
  syncStates: SyncState;
}
export type TableName = keyof Tables;

/** Keys of the `sessionsByList` index. A time-lapse's sessions are listed under its id. */
export const SINGLE_SESSIONS_KEY = ':single';
export const DELETED_SESSIONS_KEY = ':deleted';

/** The key of an index that lists a whole table. */
export const ALL_KEY = ':all';

export interface IndexDefinition<Table extends TableName> {
  table: Table;
  getKey: (record: Tables[Table]) => string;
}

function defineIndex<Table extends TableName>(
  table: Table,
  getKey: IndexDefinition<Table>['getKey'],
): IndexDefinition<Table> {
  return { table, getKey };
}

/** Each index groups a table's records by a key and orders each group by `createdAt`, oldest first. */
export const INDEXES = {
  sessionsByList: defineIndex('sessions', ({ deletedAt, timeLapseId }) =>
    deletedAt === null ? (timeLapseId ?? SINGLE_SESSIONS_KEY) : DELETED_SESSIONS_KEY,
  ),
  allTimeLapses: defineIndex('timeLapses', () => ALL_KEY),
  allCalibrationProfiles: defineIndex('calibrationProfiles', () => ALL_KEY),
  calibrationPointsBySession: defineIndex('calibrationPoints', ({ sessionId }) => sessionId),
  regionsBySession: defineIndex('regions', ({ sessionId }) => sessionId),
};
export type IndexName = keyof typeof INDEXES;
export type IndexedRecord<Index extends IndexName> = Tables[(typeof INDEXES)[Index]['table']];
