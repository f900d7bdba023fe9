import type { Session } from '../domain/records/session';
import type { SessionRecords } from '../domain/sessionFile';
import { getCalibration } from './queries';
import type { RecordStore } from './RecordStore';

export function getSessionRecords(store: RecordStore, session: Session): SessionRecords {
  return {
    session,
    calibration: getCalibration(store, session) ?? null,
    calibrationPoints: store.listIndexedRecords('calibrationPointsBySession', session.id),
    mapSettings: store.getRecord('mapSettings', session.id) ?? null,
    regions: store.listIndexedRecords('regionsBySession', session.id),
  };
}

export function setSessionRecords(store: RecordStore, records: SessionRecords): void {
  store.runTransaction(() => {
    store.setRecord('sessions', records.session);
    if (records.calibration) store.setRecord('calibrations', records.calibration);
    if (records.mapSettings) store.setRecord('mapSettings', records.mapSettings);
    records.calibrationPoints.forEach((point) => store.setRecord('calibrationPoints', point));
    records.regions.forEach((region) => store.setRecord('regions', region));
  });
}

export function deleteSessionRecords(store: RecordStore, session: Session): void {
  const { calibration, calibrationPoints, regions } = getSessionRecords(store, session);
  store.runTransaction(() => {
    store.deleteRecord('sessions', session.id);
    store.deleteRecord('mapSettings', session.id);
    store.deleteRecord('shotMeasurements', session.id);
    if (calibration) store.deleteRecord('calibrations', calibration.id);
    calibrationPoints.forEach((point) => store.deleteRecord('calibrationPoints', point.id));
    regions.forEach((region) => store.deleteRecord('regions', region.id));
  });
}
