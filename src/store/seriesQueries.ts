import type { Calibration } from '../domain/records/calibration';
import type { Session } from '../domain/records/session';
import type { ShotMeasurement } from '../domain/records/shotMeasurement';
import { getCalibration } from './queries';
import type { RecordStore } from './RecordStore';

export function listCalibrations(store: RecordStore, sessions: Session[]): Calibration[] {
  return sessions.flatMap((session) => getCalibration(store, session) ?? []);
}

/** Returns the cached measurements of `sessions` by session id. */
export function getShotMeasurements(store: RecordStore, sessions: Session[]): Map<string, ShotMeasurement> {
  const measurements = sessions.flatMap(({ id }) => store.getRecord('shotMeasurements', id) ?? []);
  return new Map(measurements.map((measurement) => [measurement.id, measurement]));
}
