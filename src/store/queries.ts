import type { Calibration } from '../domain/records/calibration';
import { createMapSettings, type MapSettings } from '../domain/records/mapSettings';
import type { Session } from '../domain/records/session';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records/settings';
import type { RecordStore } from './RecordStore';

export function getSettings(store: RecordStore): Settings {
  return store.getRecord('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export function updateSettings(store: RecordStore, changes: Partial<Settings>): void {
  store.setRecord('settings', { ...getSettings(store), ...changes });
}

/** Returns the stored settings of a session or time-lapse, or the defaults if it has none. */
export function getMapSettings(store: RecordStore, id: string): MapSettings {
  return store.getRecord('mapSettings', id) ?? createMapSettings(id, getSettings(store));
}

export function updateMapSettings(store: RecordStore, id: string, changes: Partial<MapSettings>): void {
  store.setRecord('mapSettings', { ...getMapSettings(store, id), ...changes });
}

export function getCalibration(store: RecordStore, session: Session): Calibration | undefined {
  return session.calibrationId === null ? undefined : store.getRecord('calibrations', session.calibrationId);
}

/** Returns the factor from uncalibrated to displayed luminance: 1 without a calibration. */
export function getFactorK(store: RecordStore, session: Session): number {
  return getCalibration(store, session)?.factorK ?? 1;
}
